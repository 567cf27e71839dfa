import { type Job, runJobSync } from "@/engine/jobs/job";

import { type Brush, isWetBrush } from "./brush";
import type { CenterlineNode } from "./centerline-node";
import { createDynamics } from "./dynamics";
import { createEndKnot, INITIAL_KNOT_CURSOR, selectEveryPoint, selectKnots } from "./knot-selector";
import { decodePoints } from "./point-codec";
import { getScreenPointPx, type QuantizedPoints } from "./quantized-points";
import { extendSpline, finishSpline, INITIAL_SPLINE_CURSOR, type SplineResolution } from "./spline";
import type { StrokeData, StrokeStyle } from "./stroke-data";
import { applyTaper, computeTaperLengthPx } from "./taper";

/** A round outline joins its nodes with curves, so it needs fewer of them than polygons do. */
const MAX_CURVED_TURN_RAD = 0.9;
const MAX_FACETED_TURN_RAD = 0.14;
/** A wide mesh would fan out at each small wobble, so it ignores detail far below its width. */
const KNOT_SPACING_DIAMETERS: Record<Brush["geometry"], number> = {
  outline: 0.08,
  mesh: 0.2,
  stamps: 0.08,
};
/** The turns at one knot that make a corner: about 100° freehand, and 10° in a snapped shape. */
const CORNER_COSINES = { freehand: -0.17, geometric: 0.985 };
const MIN_STEP_PT = 3;
const NODES_PER_TAPER = 4;
const WET_STEP_DIAMETERS = 0.2;
const POINTS_PER_YIELD = 128;

/** Converts a growing list of points to centerline nodes. It does not apply the taper. */
export interface CenterlineTracer {
  readonly taperLengthPx: number;
  /** Consumes the points before `endIndex` and returns the new nodes, which are final. */
  advance(endIndex: number): CenterlineNode[];
  /** Returns the nodes that would follow if the stroke ended with the current points. */
  traceRemainder(): CenterlineNode[];
}

function computeResolution(
  { brushSnapshot, diameterPx, isGeometric }: StrokeStyle,
  points: QuantizedPoints,
  taperLengthPx: number,
): SplineResolution {
  const isRoundOutline = brushSnapshot.geometry === "outline" && brushSnapshot.roundness === 1;
  const taperStepPx = taperLengthPx > 0 ? taperLengthPx / NODES_PER_TAPER : Infinity;
  const wetStepPx = isWetBrush(brushSnapshot) ? diameterPx * WET_STEP_DIAMETERS : Infinity;
  return {
    maxTurnRad: isRoundOutline ? MAX_CURVED_TURN_RAD : MAX_FACETED_TURN_RAD,
    cornerCosine: isGeometric ? CORNER_COSINES.geometric : CORNER_COSINES.freehand,
    // Without an inner node, a short tapered stroke would have only its two narrow ends.
    minFirstStepCount: taperLengthPx > 0 ? 2 : 1,
    maxStepPx: Math.max(MIN_STEP_PT * getScreenPointPx(points), Math.min(taperStepPx, wetStepPx)),
  };
}

export function createCenterlineTracer(
  style: StrokeStyle,
  points: QuantizedPoints,
): CenterlineTracer {
  const taperLengthPx = computeTaperLengthPx(style, points);
  const resolution = computeResolution(style, points, taperLengthPx);
  const knotSpacingPx = style.diameterPx * KNOT_SPACING_DIAMETERS[style.brushSnapshot.geometry];
  const computeTipState = createDynamics(style, points);
  const findKnots = style.isGeometric ? selectEveryPoint : selectKnots;
  let knotCursor = INITIAL_KNOT_CURSOR;
  let splineCursor = INITIAL_SPLINE_CURSOR;

  return {
    taperLengthPx,

    advance(endIndex) {
      const { knots, cursor } = findKnots(points, knotCursor, endIndex, knotSpacingPx);
      const nodes: CenterlineNode[] = [];
      knotCursor = cursor;
      splineCursor = extendSpline(nodes, splineCursor, knots.map(computeTipState), resolution);
      return nodes;
    },

    traceRemainder() {
      const { knots, cursor } = findKnots(points, knotCursor, points.x.length, knotSpacingPx);
      knots.push(createEndKnot(points, cursor));
      const nodes: CenterlineNode[] = [];
      const endCursor = extendSpline(nodes, splineCursor, knots.map(computeTipState), resolution);
      finishSpline(nodes, endCursor, resolution);
      return nodes;
    },
  };
}

/** Returns the tapered centerline of a committed stroke. It has at least one node. */
export function* computeCenterlineInSlices(stroke: StrokeData): Job<readonly CenterlineNode[]> {
  const tracer = createCenterlineTracer(stroke, decodePoints(stroke));
  const nodes: CenterlineNode[] = [];
  for (
    let endIndex = POINTS_PER_YIELD;
    endIndex < stroke.pointCount;
    endIndex += POINTS_PER_YIELD
  ) {
    for (const node of tracer.advance(endIndex)) nodes.push(node);
    yield;
  }
  const allNodes = nodes.concat(tracer.traceRemainder());
  const lengthPx = allNodes[allNodes.length - 1].distancePx;
  return applyTaper(allNodes, stroke, tracer.taperLengthPx, lengthPx);
}

export function computeCenterline(stroke: StrokeData): readonly CenterlineNode[] {
  return runJobSync(computeCenterlineInSlices(stroke));
}
