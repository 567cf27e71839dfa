import { replaceAlpha } from "@/engine/color/color";
import { createBlendTool } from "@/engine/tools/blend-tool";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { createEraserTool } from "@/engine/tools/eraser/eraser-tool";
import { addGuideSnapping } from "@/engine/tools/guides/guide-snapping";
import { createSymmetricTool } from "@/engine/tools/guides/symmetry";
import { addShapeSnapping } from "@/engine/tools/shape-tool";
import type { BrushToolSettings, StrokeSource } from "@/engine/tools/stroke-gesture";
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

function getToolSettings(toolId: PaintToolId, scope: EditorScope): BrushToolSettings {
  const { services } = scope;
  const { brushes } = getBrushLibraryStore(services).getState();
  const { brush, diameterPx, opacity } = resolvePaintSettings(
    toolId,
    getPaintToolStore(services).getState()[toolId],
    brushes,
  );
  const toolBehaviorVersion = getSettingsStore(services).getState().acceptedToolVersion;
  return {
    brush,
    diameterPx,
    color: replaceAlpha(getPaintColor(scope), opacity),
    toolBehaviorVersion,
  };
}

/** Returns the plain stroke tool with the current settings. For the eraser, that is its area mode. */
export function getStrokeSource(toolId: PaintToolId, scope: EditorScope): StrokeSource {
  const sampleBelow = getPaintToolStore(scope.services).getState().blendSamplesBelow;
  return {
    settings: getToolSettings(toolId, scope),
    createTool(host, settings, onLazyStringChange) {
      switch (toolId) {
        case "brush":
          return createBrushTool(host, () => settings, onLazyStringChange);
        case "blend":
          return createBlendTool(host, () => ({ ...settings, sampleBelow }), onLazyStringChange);
        case "eraser":
          return createEraserTool(host, () => ({ ...settings, mode: "area" }), onLazyStringChange);
      }
    },
  };
}

/** A symmetric copy of a stroke shows no lazy string and no shape hint, so `showsFeedback` is false. */
function createStrokeTool(
  toolId: PaintToolId,
  scope: EditorScope,
  host: ToolHost,
  showsFeedback: boolean,
): Tool {
  const { services, editor } = scope;
  const { settings, createTool } = getStrokeSource(toolId, scope);
  const tool = createTool(
    host,
    settings,
    showsFeedback ? createLazyStringListener(editor) : undefined,
  );
  // With a lazy string, a pause is how one turns a corner.
  const hasLazyString = settings.brush.stabilization.lazyRadiusPx > 0;
  if (toolId !== "brush" || hasLazyString || !getSettingsStore(services).getState().snapsToShapes)
    return tool;

  return addShapeSnapping(host, tool, {
    getSettings: () => settings,
    onShapeChange(shapeKind) {
      if (!showsFeedback) return;
      if (shapeKind) services.haptics.playFeedback("selection");
      getSnappedShapeStore(editor).setState({ shapeKind });
    },
  });
}

/** Returns the tool for one gesture, with the current settings and guides. */
export function createPaintTool(toolId: PaintToolId, scope: EditorScope): Tool {
  const { editor, services } = scope;
  const mode = getPaintToolStore(services).getState().eraserMode;
  if (toolId === "eraser" && mode !== "area") {
    return createEraserTool(editor, () => ({ ...getToolSettings(toolId, scope), mode }));
  }
  const { guides } = editor.documentStore.getState().workspace;
  const tool = guides.symmetry
    ? createSymmetricTool(editor, guides.symmetry, (host, copyIndex) =>
        createStrokeTool(toolId, scope, host, copyIndex === 0),
      )
    : createStrokeTool(toolId, scope, editor, true);
  return addGuideSnapping(editor, guides, tool);
}
