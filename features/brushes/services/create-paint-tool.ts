import { replaceAlpha } from "@/engine/color/color";
import type { ShapeKind } from "@/engine/geometry/shapes/shape";
import { createBlendTool } from "@/engine/tools/blend-tool";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { createEraserTool } from "@/engine/tools/eraser/eraser-tool";
import { addGuideSnapping } from "@/engine/tools/guides/guide-snapping";
import { createSymmetricTool } from "@/engine/tools/guides/symmetry";
import { addShapeSnapping } from "@/engine/tools/shape-tool";
import type { BrushToolSettings } from "@/engine/tools/stroke-gesture";
import type { Tool, ToolHost } from "@/engine/tools/tool";
import { getBrushLibraryStore } from "@/features/brushes/store/brush-library-store";
import { createLazyStringListener } from "@/features/brushes/store/lazy-string-store";
import {
  getPaintToolStore,
  type PaintToolId,
  resolvePaintSettings,
} from "@/features/brushes/store/paint-tool-store";
import { getSnappedShapeStore } from "@/features/brushes/store/snapped-shape-store";
import { getPaintColor } from "@/store/color-store";
import type { EditorScope } from "@/store/editor-store";
import { getSettingsStore } from "@/store/settings-store";

/** A symmetric copy of a stroke shows no lazy string and no shape hint, so `showsFeedback` is false. */
function createStrokeTool(
  toolId: PaintToolId,
  scope: EditorScope,
  host: ToolHost,
  showsFeedback: boolean,
): Tool {
  const { services, editor } = scope;
  const getTools = getPaintToolStore(services).getState;
  const getLibrary = getBrushLibraryStore(services).getState;

  function getSettings(): BrushToolSettings {
    const { brush, diameterPx, opacity } = resolvePaintSettings(
      toolId,
      getTools()[toolId],
      getLibrary().brushes,
    );
    const toolBehaviorVersion = getSettingsStore(services).getState().acceptedToolVersion;
    return {
      brush,
      diameterPx,
      color: replaceAlpha(getPaintColor(scope), opacity),
      toolBehaviorVersion,
    };
  }

  function showSnappedShape(shapeKind: ShapeKind | null): void {
    if (!showsFeedback) return;
    if (shapeKind) services.haptics.playFeedback("selection");
    getSnappedShapeStore(editor).setState({ shapeKind });
  }

  const showLazyString = showsFeedback ? createLazyStringListener(editor) : undefined;

  switch (toolId) {
    case "brush": {
      const brushTool = createBrushTool(host, getSettings, showLazyString);
      // With a lazy string, a pause is how one turns a corner.
      const hasLazyString = getSettings().brush.stabilization.lazyRadiusPx > 0;
      return getSettingsStore(services).getState().snapsToShapes && !hasLazyString
        ? addShapeSnapping(host, brushTool, { getSettings, onShapeChange: showSnappedShape })
        : brushTool;
    }
    case "blend":
      return createBlendTool(
        host,
        () => ({ ...getSettings(), sampleBelow: getTools().blendSamplesBelow }),
        showLazyString,
      );
    case "eraser":
      return createEraserTool(
        host,
        () => ({ ...getSettings(), mode: getTools().eraserMode }),
        showLazyString,
      );
  }
}

/** Returns the tool for one gesture, with the current settings and guides. */
export function createPaintTool(toolId: PaintToolId, scope: EditorScope): Tool {
  const { editor, services } = scope;
  if (toolId === "eraser" && getPaintToolStore(services).getState().eraserMode !== "area") {
    return createStrokeTool(toolId, scope, editor, true);
  }
  const { guides } = editor.documentStore.getState().workspace;
  const tool = guides.symmetry
    ? createSymmetricTool(editor, guides.symmetry, (host, copyIndex) =>
        createStrokeTool(toolId, scope, host, copyIndex === 0),
      )
    : createStrokeTool(toolId, scope, editor, true);
  return addGuideSnapping(editor, guides, tool);
}
