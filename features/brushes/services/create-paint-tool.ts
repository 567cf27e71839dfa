import { type Color, replaceAlpha } from "@/engine/color/color";
import type { ShapeKind } from "@/engine/geometry/shapes/shape";
import { createBlendTool } from "@/engine/tools/blend-tool";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { createEraserTool } from "@/engine/tools/eraser/eraser-tool";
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
import type { Services } from "@/services/services";
import { getSettingsStore } from "@/store/settings-store";

/** Returns a tool that reads the stores at each gesture. `getColor` is in the drawing's profile. */
export function createPaintTool(
  toolId: PaintToolId,
  services: Services,
  host: ToolHost,
  getColor: () => Color,
): Tool {
  const getTools = getPaintToolStore(services).getState;
  const getLibrary = getBrushLibraryStore(services).getState;

  function getSettings(): BrushToolSettings {
    const { brush, diameterPx, opacity } = resolvePaintSettings(
      toolId,
      getTools()[toolId],
      getLibrary().brushes,
    );
    const toolBehaviorVersion = getSettingsStore(services).getState().acceptedToolVersion;
    return { brush, diameterPx, color: replaceAlpha(getColor(), opacity), toolBehaviorVersion };
  }

  function showSnappedShape(shapeKind: ShapeKind | null): void {
    if (shapeKind) services.haptics.playFeedback("selection");
    getSnappedShapeStore(host).setState({ shapeKind });
  }

  const showLazyString = createLazyStringListener(host);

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
