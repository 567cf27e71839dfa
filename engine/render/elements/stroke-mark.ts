import memoizeOne from "memoize-one";

import type { SkCanvas } from "@shopify/react-native-skia";

import { isPlainOutlineBrush } from "@/engine/brush/brush";
import { buildSegmentMeshes, computeMinRadiusPx } from "@/engine/brush/segment-meshes";
import { computePaintBounds } from "@/engine/brush/stroke-bounds";
import type { StrokeBuilder } from "@/engine/brush/stroke-builder";
import type { StrokeStyle } from "@/engine/brush/stroke-data";
import { getOutlineSvgPath, writeOutline } from "@/engine/brush/stroke-outline";
import type { StrokeSegment } from "@/engine/brush/stroke-segment";
import { WHITE } from "@/engine/color/color";
import type { LayerId } from "@/engine/drawing/layer";
import { IDENTITY_MATRIX } from "@/engine/geometry/matrix";
import type { LiveMark, MarkSegment } from "@/engine/render/live-mark";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { getPixelScale } from "./canvas-helpers";
import { compositeCoverage } from "./composite-coverage";
import { drawClipped } from "./draw-fill";
import { getSolidPaint } from "./shared-paint";
import { createPath } from "./skia-path";
import { createStrokeVertices, drawStrokeVertices } from "./stroke-vertices";

function drawSegmentCoverage(
  context: RenderContext,
  canvas: SkCanvas,
  style: StrokeStyle,
  segment: StrokeSegment,
): void {
  const brush = style.brushSnapshot;
  if (brush.geometry === "outline") {
    const path = createPath(context.skia, [], (writer) =>
      writeOutline(writer, brush, segment.nodes),
    );
    canvas.drawPath(path, getSolidPaint(context, WHITE, SkiaBlendMode.SrcOver));
    path.dispose();
  } else {
    const meshes = buildSegmentMeshes(
      style,
      segment,
      computeMinRadiusPx(style, getPixelScale(canvas)),
    );
    const vertices = createStrokeVertices(context, meshes, []);
    drawStrokeVertices(context, canvas, brush, vertices);
    vertices.dispose();
  }
}

/** Returns a view of `builder` that the renderer shows while the stroke is in progress. */
export function createStrokeMark(
  context: RenderContext,
  builder: StrokeBuilder,
  layerId: LayerId,
  blendMode: SkiaBlendMode,
): LiveMark {
  const { style } = builder;
  const brush = style.brushSnapshot;
  const isVector =
    blendMode === SkiaBlendMode.SrcOver && style.color[3] === 1 && isPlainOutlineBrush(brush);
  const finishedSegments: MarkSegment[] = [];

  function createMarkSegment(segment: StrokeSegment): MarkSegment {
    return {
      bounds: computePaintBounds(brush, segment.nodes),
      getSvgPath: isVector ? () => getOutlineSvgPath(brush, segment.nodes) : undefined,
      draw: (canvas) =>
        drawClipped(context, canvas, style.clipPath, [], () =>
          drawSegmentCoverage(context, canvas, style, segment),
        ),
    };
  }

  const getTailMarkSegment = memoizeOne(createMarkSegment);

  return {
    layerId,
    vectorColor: isVector ? style.color : null,
    getFinishedSegments() {
      const newSegments = builder.getFinishedSegments().slice(finishedSegments.length);
      finishedSegments.push(...newSegments.map(createMarkSegment));
      return finishedSegments;
    },
    getTailSegment: () => getTailMarkSegment(builder.getTailSegment()),
    composite(canvas, drawBuffer) {
      const pixelScale = getPixelScale(canvas);
      const options = { blendMode, pixelScale, grainMatrix: IDENTITY_MATRIX, bounds: null };
      compositeCoverage(context, canvas, style, options, drawBuffer);
    },
  };
}
