import { isWetBrush } from "@/engine/brush/brush";
import { createStrokeBuilder } from "@/engine/brush/stroke-builder";
import type { StrokeData } from "@/engine/brush/stroke-data";
import type { Stroke } from "@/engine/drawing/element";
import { findLayer, getNextElementId } from "@/engine/drawing/layer-tree";
import { computePointBounds, expandBounds } from "@/engine/geometry/bounds";
import { createLayerSampleTiles } from "@/engine/render/color-sampler";
import type { Job } from "@/engine/jobs/job";
import { createStrokeMark } from "@/engine/render/elements/stroke-mark";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { startQueuedGesture } from "./queued-gesture";
import {
  type BrushToolSettings,
  createStrokeStyle,
  getStrokeOptions,
  getTargetName,
  type LazyStringListener,
  startStrokeGesture,
} from "./stroke-gesture";
import type { Tool, ToolGesture, ToolHost } from "./tool";

export type { BrushToolSettings };

/** False for a blending stroke that met no color. */
function hasPaint({ brushSnapshot, sampledColors }: StrokeData): boolean {
  return brushSnapshot.paintLoad > 0 || !sampledColors || sampledColors.some((byte) => byte > 0);
}

export function createBrushTool(
  host: ToolHost,
  getSettings: () => BrushToolSettings,
  onLazyStringChange?: LazyStringListener,
): Tool {
  return {
    startGesture(sample, pointerType) {
      const layer = host.requestPaintTarget();
      if (!layer) return null;
      const layerId = layer.id;
      const settings = getSettings();
      const preservesAlpha = layer.kind === "paint" && layer.alphaLocked;
      const style = createStrokeStyle(settings);
      const { brush, diameterPx } = settings;
      const sampleTiles = isWetBrush(brush)
        ? createLayerSampleTiles(host.renderContext, host.getVisibleDrawing(), layerId, {
            diameterPx,
            sampleBelow: brush.sampleBelow,
          })
        : null;
      const builder = createStrokeBuilder(style, sample, {
        ...getStrokeOptions(host, brush, pointerType),
        sampleColor: sampleTiles?.sampleColor,
      });
      const blendMode = preservesAlpha ? SkiaBlendMode.SrcATop : SkiaBlendMode.SrcOver;
      const liveMark = createStrokeMark(host.renderContext, builder, layerId, blendMode);

      function* commitStroke(strokeData: StrokeData): Job {
        // The layer can be deleted while the stroke is in the gesture queue.
        if (!hasPaint(strokeData) || !findLayer(host.getDrawing(), layerId)) return;
        const id = getNextElementId(host.getDrawing());
        const stroke: Stroke = { ...strokeData, kind: "stroke", id, modifiers: [], preservesAlpha };
        host.commitOperation(
          { kind: "addElements", layerId, elements: [stroke] },
          {
            category: "paint",
            title: `${brush.name} stroke`,
            detail: getTargetName(host, layerId),
          },
        );
      }

      const startGesture = (): ToolGesture =>
        startStrokeGesture(host, { builder, liveMark, onLazyStringChange, commitStroke });
      // A shape is drawn anew for each sample, which would cancel a sliced load before it ends.
      if (!sampleTiles || style.isGeometric) return startGesture();
      return startQueuedGesture(host.gestureQueue, {
        firstSample: sample,
        prepareSample: (point) =>
          sampleTiles.loadTiles(expandBounds(computePointBounds([point]), diameterPx / 2)),
        startGesture,
      });
    },
  };
}
