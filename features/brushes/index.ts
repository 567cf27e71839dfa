export { usePaintSettings } from "./hooks/use-paint-settings";
export { createPaintTool } from "./services/create-paint-tool";
export { getBrushLibraryStore, useBrushLibrary } from "./store/brush-library-store";
export type { PaintToolId } from "./store/paint-tool-store";
