import type { IconName } from "@/constants/icon-name";
import { PaintControls } from "@/features/brushes/components/paint-controls";
import { getBrushLibraryStore } from "@/features/brushes/store/brush-library-store";
import {
  getPaintToolStore,
  type PaintToolId,
  resolvePaintSettings,
} from "@/features/brushes/store/paint-tool-store";
import { LazyStringOverlay } from "@/features/brushes/components/lazy-string-overlay";
import { PaintToolPanel } from "@/features/brushes/components/paint-tool-panel";
import { SnappedShapeHint } from "@/features/brushes/components/snapped-shape-hint";
import { usePaintSettings } from "@/features/brushes/hooks/use-paint-settings";
import type { ReactElement } from "react";
import { type EditorScope, type ToolDefinition, useEditor } from "@/store/editor-store";

import { createPaintTool, getStrokeSource } from "./create-paint-tool";

function PaintOverlay({ toolId }: { readonly toolId: PaintToolId }): ReactElement {
  const editor = useEditor();
  const { stabilization } = usePaintSettings(toolId).brush;

  return (
    <>
      {stabilization.lazyRadiusPx > 0 && <LazyStringOverlay editor={editor} />}
      <SnappedShapeHint />
    </>
  );
}

function definePaintTool(toolId: PaintToolId, label: string, icon: IconName): ToolDefinition {
  return {
    label,
    icon,
    allowsQuickMenu: true,
    createTool: (scope) => createPaintTool(toolId, scope),
    getStrokeSource: (scope) => getStrokeSource(toolId, scope),
    Controls: () => <PaintControls toolId={toolId} />,
    SettingsPanel: ({ onClose }) => <PaintToolPanel toolId={toolId} onClose={onClose} />,
    Overlay: () => <PaintOverlay toolId={toolId} />,
  };
}

export const BRUSH_TOOL = definePaintTool("brush", "Brush", "material:brush");
export const BLEND_TOOL = definePaintTool("blend", "Blend", "material:water-opacity");
export const ERASER_TOOL = definePaintTool("eraser", "Eraser", "material:eraser");

const PAINT_TOOL_IDS = new Map<ToolDefinition, PaintToolId>([
  [BRUSH_TOOL, "brush"],
  [BLEND_TOOL, "blend"],
  [ERASER_TOOL, "eraser"],
]);
const SIZE_STEP_FRACTION = 0.15;

/** Makes the brush of the selected tool larger or smaller by one step. */
export function stepBrushSize({ services, uiStore }: EditorScope, direction: 1 | -1): void {
  const toolId = PAINT_TOOL_IDS.get(uiStore.getState().tool);
  if (!toolId) return;
  getPaintToolStore(services).setState(({ [toolId]: state }) => {
    const { brush, diameterPx } = resolvePaintSettings(
      toolId,
      state,
      getBrushLibraryStore(services).getState().brushes,
    );
    const nextDiameterPx = diameterPx + direction * Math.ceil(diameterPx * SIZE_STEP_FRACTION);
    return {
      [toolId]: {
        ...state,
        diametersPx: {
          ...state.diametersPx,
          [brush.id]: Math.max(brush.sizeMinPx, nextDiameterPx),
        },
      },
    };
  });
}
