export { BrushLibrarySheet } from "./components/library/brush-library-sheet";
export { usePaintSettings } from "./hooks/use-paint-settings";
export { saveImportedBrushes } from "./services/import-brushes";
export { BLEND_TOOL, BRUSH_TOOL, ERASER_TOOL, stepBrushSize } from "./services/paint-tools";
export { openHiddenPad, warmUpPaintTool } from "./services/warm-up-tool";
export { getBrushLibraryStore, useBrushLibrary } from "./store/brush-library-store";
export type { PaintToolId } from "./store/paint-tool-store";
