export { QuickMenu } from "./components/quick-menu";
export { openQuickMenu, useQuickMenu } from "./store/quick-menu-store";
