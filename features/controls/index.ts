export { ControlsScreen } from "./components/controls-screen";
export { QuickMenu } from "./components/quick-menu";
export { useShortcuts } from "./hooks/use-shortcuts";
export { openQuickMenu, useQuickMenu } from "./store/quick-menu-store";
