export { UnlockBanner } from "./components/unlock-banner";
export { UnlockScreen } from "./components/unlock-screen";
export { checkDrawingLimit } from "./services/drawing-limit";
export { watchEntitlement } from "./store/purchase-store";
