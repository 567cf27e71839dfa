import { useBrushLibrary } from "@/features/brushes/store/brush-library-store";
import {
  type PaintSettings,
  type PaintToolId,
  type PaintToolState,
  resolvePaintSettings,
  selectBrush,
  usePaintTools,
  usePaintToolStore,
} from "@/features/brushes/store/paint-tool-store";

interface PaintControls extends PaintSettings {
  readonly setBrush: (brushId: string) => void;
  readonly setDiameter: (diameterPx: number) => void;
  readonly setOpacity: (opacity: number) => void;
}

/** Returns the persisted brush, size and opacity of one tool. */
export function usePaintSettings(toolId: PaintToolId): PaintControls {
  const store = usePaintToolStore();
  const toolState = usePaintTools((state) => state[toolId]);
  const brushes = useBrushLibrary((library) => library.brushes);
  const settings = resolvePaintSettings(toolId, toolState, brushes);

  function updateTool(getNextState: (state: PaintToolState) => PaintToolState): void {
    store.setState((state) => ({ [toolId]: getNextState(state[toolId]) }));
  }

  return {
    ...settings,
    setBrush: (brushId) => updateTool((state) => selectBrush(state, brushId)),
    setDiameter: (diameterPx) =>
      updateTool((state) => ({
        ...state,
        diametersPx: { ...state.diametersPx, [settings.brush.id]: diameterPx },
      })),
    setOpacity: (opacity) => updateTool((state) => ({ ...state, opacity })),
  };
}
