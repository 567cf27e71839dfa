import type { IconName } from "@/components/icon";
import { PaintControls } from "@/features/brushes/components/paint-controls";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";
import { getPaintColor } from "@/store/color-store";
import { LazyStringOverlay } from "@/features/brushes/components/lazy-string-overlay";
import { PaintToolPanel } from "@/features/brushes/components/paint-tool-panel";
import { SnappedShapeHint } from "@/features/brushes/components/snapped-shape-hint";
import type { ReactElement } from "react";
import { type ToolDefinition, useEditor } from "@/store/editor-store";

import { createPaintTool } from "./create-paint-tool";

function PaintOverlay(): ReactElement {
  return (
    <>
      <LazyStringOverlay editor={useEditor()} />
      <SnappedShapeHint />
    </>
  );
}

function definePaintTool(toolId: PaintToolId, label: string, icon: IconName): ToolDefinition {
  return {
    label,
    icon,
    allowsQuickMenu: true,
    createTool: (scope) =>
      createPaintTool(toolId, scope.services, scope.editor, () => getPaintColor(scope)),
    Controls: () => <PaintControls toolId={toolId} />,
    SettingsPanel: ({ onClose }) => <PaintToolPanel toolId={toolId} onClose={onClose} />,
    Overlay: PaintOverlay,
  };
}

export const BRUSH_TOOL = definePaintTool("brush", "Brush", "material:brush");
export const BLEND_TOOL = definePaintTool("blend", "Blend", "material:water-opacity");
export const ERASER_TOOL = definePaintTool("eraser", "Eraser", "material:eraser");
