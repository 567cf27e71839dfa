import { type Brush, isWetBrush } from "@/engine/brush/brush";
import { createStrokeBuilder } from "@/engine/brush/stroke-builder";
import { findPartBetweenIntersections } from "@/engine/drawing/stroke-crossings";
import { getScreenScale } from "@/engine/geometry/viewport";
import { memoizeByIdentity } from "@/engine/memoize";
import {
  type BrushToolSettings,
  createStrokeStyle,
  getStrokeOptions,
  type LazyStringListener,
} from "@/engine/tools/stroke-gesture";
import type { Tool, ToolHost } from "@/engine/tools/tool";

import { startAreaErase } from "./area-erase";
import { startStrokeErase } from "./stroke-erase";

export const ERASER_MODES = ["area", "stroke", "intersection"] as const;
/** A wider eraser would also touch the line that the user wants to trim back to. */
const MAX_INTERSECTION_RADIUS_PT = 4;

export type EraserMode = (typeof ERASER_MODES)[number];

export interface EraserToolSettings extends BrushToolSettings {
  readonly mode: EraserMode;
}

/** Returns `brush` without its wet behavior. Results are shared, so that a file stores each once. */
const getErasingBrush = memoizeByIdentity((brush: Brush): Brush =>
  isWetBrush(brush) ? { ...brush, mixing: 0 } : brush,
);

/** The alpha of the settings' `color` is the strength of an area erasure. */
export function createEraserTool(
  host: ToolHost,
  getSettings: () => EraserToolSettings,
  onLazyStringChange?: LazyStringListener,
): Tool {
  return {
    startGesture(sample, pointerType) {
      const layer = host.requestPaintTarget();
      if (!layer) return null;
      const settings = getSettings();
      const radiusPx = settings.diameterPx / 2;

      switch (settings.mode) {
        case "area": {
          const brush = getErasingBrush(settings.brush);
          const options = getStrokeOptions(host, brush, pointerType);
          const builder = createStrokeBuilder(
            createStrokeStyle({ ...settings, brush }),
            sample,
            options,
          );
          return startAreaErase(host, layer, builder, onLazyStringChange);
        }
        case "stroke":
          return startStrokeErase(host, layer, sample, {
            radiusPx,
            findPart: ({ pointCount }) => ({ startIndex: 0, endIndex: pointCount - 1 }),
          });
        case "intersection":
          return startStrokeErase(host, layer, sample, {
            radiusPx: Math.min(
              radiusPx,
              MAX_INTERSECTION_RADIUS_PT / getScreenScale(host.getLayerViewport()),
            ),
            findPart: (stroke, pointIndex) =>
              findPartBetweenIntersections(layer.elements, stroke, pointIndex),
          });
      }
    },
  };
}
