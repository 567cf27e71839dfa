export { CanvasView } from "./components/canvas-view";
export { PointerSurface } from "./components/pointer-surface";
export { animateViewport } from "./services/animate-viewport";
