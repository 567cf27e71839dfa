export { CanvasView } from "./components/canvas-view";
export { DrawingSurface } from "./components/drawing-surface";
export { PointerSurface } from "./components/pointer-surface";
export { useCanvasClearOfSheet, useCanvasInArea } from "./hooks/use-canvas-clear-of-sheet";
export { animateViewport } from "./services/animate-viewport";
export { createPictureSlot, type PictureSlot } from "./services/picture-slot";
