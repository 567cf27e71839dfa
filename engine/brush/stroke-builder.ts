import { type Bounds, EMPTY_BOUNDS, uniteBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";

import { type Brush, isWetBrush, type Stabilization } from "./brush";
import { createCenterlineTracer } from "./centerline";
import type { CenterlineNode } from "./centerline-node";
import type { ColorSampler } from "./color-sampling";
import { NO_STABILIZATION } from "./default-brush";
import { encodePoints } from "./point-codec";
import { createQuantizedPoints, writeSample } from "./quantized-points";
import { createSmoothingFilter, pullLazyString } from "./stabilizer";
import { computePaintBounds } from "./stroke-bounds";
import type { StrokeData, StrokeSample, StrokeStyle } from "./stroke-data";
import type { StrokeSegment } from "./stroke-segment";
import { applyTaper } from "./taper";
import { createWetTracer } from "./wet-mixing";

/** The tail is rebuilt every frame, so it is shortest where a span costs the most. */
const SPANS_PER_SEGMENT: Record<Brush["geometry"], number> = { outline: 8, mesh: 4, stamps: 2 };
/** A snapped shape is not smoothed, so the usual rounding of its points would show as wobble. */
const GEOMETRIC_PRECISION_FACTOR = 32;
const FINGER_VALUES = { pressure: 0.75, tiltRad: 0, azimuthRad: 0, rollRad: 0 };

export interface StrokeOptions {
  /** Screen points per canvas pixel while drawing. The default is 1. */
  readonly screenScale?: number;
  /** True for input without pressure, which takes fixed values and the brush's `fingerTaper`. */
  readonly isFinger?: boolean;
  /** The default is none. */
  readonly stabilization?: Stabilization;
  /** Supplies the color beneath a wet brush. The default is a transparent canvas. */
  readonly sampleColor?: ColorSampler;
}

export interface StrokeBuilder {
  readonly style: StrokeStyle;
  addSample(sample: StrokeSample): void;
  /** Returns the end of the stroke, which a lazy string holds behind the pointer. */
  getTipPoint(): Point;
  /** The list only grows, and its entries never change. */
  getFinishedSegments(): readonly StrokeSegment[];
  /** Returns the rest of the stroke exactly as `finish` would commit it now. Only a sample changes it. */
  getTailSegment(): StrokeSegment;
  finish(): StrokeData;
}

export function createStrokeBuilder(
  style: StrokeStyle,
  firstSample: StrokeSample,
  {
    screenScale = 1,
    isFinger = false,
    stabilization = NO_STABILIZATION,
    sampleColor = () => 0,
  }: StrokeOptions = {},
): StrokeBuilder {
  const precisionFactor = style.isGeometric ? GEOMETRIC_PRECISION_FACTOR : 1;
  const points = createQuantizedPoints(screenScale * precisionFactor, isFinger);
  const dryTracer = createCenterlineTracer(style, points);
  const wetTracer = isWetBrush(style.brushSnapshot)
    ? createWetTracer(style, dryTracer, sampleColor)
    : null;
  const tracer = wetTracer ?? dryTracer;
  const smoothSample = createSmoothingFilter(stabilization, screenScale);
  const { taperLengthPx } = tracer;
  const finishedSegments: StrokeSegment[] = [];
  let finishedBounds = EMPTY_BOUNDS;
  let openNodes: CenterlineNode[] = [];
  let tailSegment: StrokeSegment | null = null;
  let tipSample = normalizeSample(firstSample);
  writeSample(points, 0, tipSample);

  function normalizeSample(sample: StrokeSample): StrokeSample {
    return {
      ...sample,
      ...(isFinger && FINGER_VALUES),
      timeMs: sample.timeMs - firstSample.timeMs,
    };
  }

  function createSegment(
    nodes: CenterlineNode[],
    lengthPx: number,
    hasEndCap: boolean,
  ): StrokeSegment {
    return {
      nodes: applyTaper(nodes, style, taperLengthPx, lengthPx),
      hasStartCap: finishedSegments.length === 0,
      hasEndCap,
    };
  }

  function uniteWithFinishedBounds({ nodes }: StrokeSegment): Bounds {
    return uniteBounds(finishedBounds, computePaintBounds(style.brushSnapshot, nodes));
  }

  /** Moves the nodes that neither taper can still change into finished segments. */
  function finishSegments(): void {
    const spanCount = SPANS_PER_SEGMENT[style.brushSnapshot.geometry];
    while (openNodes.length > spanCount) {
      const lengthPx = openNodes[openNodes.length - 1].distancePx;
      const segmentEndPx = openNodes[spanCount].distancePx;
      if (lengthPx < Math.max(segmentEndPx, taperLengthPx) + taperLengthPx) return;
      const segment = createSegment(openNodes.slice(0, spanCount + 1), lengthPx, false);
      finishedSegments.push(segment);
      finishedBounds = uniteWithFinishedBounds(segment);
      openNodes = openNodes.slice(spanCount);
    }
  }

  function getTailSegment(): StrokeSegment {
    if (!tailSegment) {
      const nodes = openNodes.concat(tracer.traceRemainder());
      tailSegment = createSegment(nodes, nodes[nodes.length - 1].distancePx, true);
    }
    return tailSegment;
  }

  return {
    style,
    addSample(sample) {
      const lazyRadiusPx = stabilization.lazyRadiusPx / screenScale;
      const pulledSample = pullLazyString(tipSample, normalizeSample(sample), lazyRadiusPx);
      if (!pulledSample) return;
      // The last point stays unsmoothed until another follows, so the line never lags the pointer.
      const tipIndex = points.x.length;
      writeSample(points, tipIndex - 1, smoothSample(tipSample));
      writeSample(points, tipIndex, pulledSample);
      tipSample = pulledSample;
      tailSegment = null;
      openNodes.push(...tracer.advance(tipIndex));
      finishSegments();
    },
    getTipPoint: () => tipSample,
    getFinishedSegments: () => finishedSegments,
    getTailSegment,
    finish() {
      return {
        ...style,
        points: encodePoints(points),
        pointCount: points.x.length,
        sampledColors: wetTracer?.getSampledColors() ?? null,
        localBounds: uniteWithFinishedBounds(getTailSegment()),
      };
    },
  };
}

export function buildStroke(
  style: StrokeStyle,
  samples: readonly StrokeSample[],
  options: StrokeOptions = {},
): StrokeData {
  if (samples.length === 0) throw new RangeError("samples is empty; a stroke needs at least 1");
  const builder = createStrokeBuilder(style, samples[0], options);
  samples.slice(1).forEach(builder.addSample);
  return builder.finish();
}
