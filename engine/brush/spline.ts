import { computeDistance } from "@/engine/geometry/point";

import { type CenterlineNode, interpolateNodes, type TipState } from "./centerline-node";
import { computeMonotoneSlope } from "./response-curve";

const MAX_NODES_PER_SPAN = 4096;

export interface SplineResolution {
  readonly maxStepPx: number;
  readonly maxTurnRad: number;
  readonly minFirstStepCount: number;
  /** A knot at which the cosine of the turn is less than this is a corner. */
  readonly cornerCosine: number;
}

/** The progress of `extendSpline`. The span to `pendingTip` waits for the knot after it. */
export interface SplineCursor {
  /** The first node is provisional, and not yet appended, until its span is complete. */
  readonly lastNode: CenterlineNode | null;
  readonly pendingTip: TipState | null;
}

export const INITIAL_SPLINE_CURSOR: SplineCursor = { lastNode: null, pendingTip: null };

/** The tangent need not have unit length. */
function createNode(
  tip: TipState,
  tangentX: number,
  tangentY: number,
  radiusSlope: number,
  previous: CenterlineNode | null,
): CenterlineNode {
  const { x, y, radiusPx } = tip;
  const tangentLength = Math.sqrt(tangentX * tangentX + tangentY * tangentY);
  const stepPx = previous ? computeDistance(previous, tip) : 0;
  return {
    x,
    y,
    radiusPx,
    radiusSlope,
    flow: tip.flow,
    penAngleRad: tip.penAngleRad,
    pointIndex: tip.pointIndex,
    isKnot: true,
    directionX: tangentX / tangentLength,
    directionY: tangentY / tangentLength,
    distancePx: previous ? previous.distancePx + stepPx : 0,
    distanceDiameters: previous
      ? previous.distanceDiameters + stepPx / (previous.radiusPx + radiusPx)
      : 0,
  };
}

function computeRadiusSlope(start: TipState, end: TipState): number {
  return (end.radiusPx - start.radiusPx) / computeDistance(start, end);
}

function createNodeToward(
  tip: TipState,
  nextTip: TipState,
  previous: CenterlineNode | null,
): CenterlineNode {
  return createNode(
    tip,
    nextTip.x - tip.x,
    nextTip.y - tip.y,
    computeRadiusSlope(tip, nextTip),
    previous,
  );
}

/** Appends the first node, directed so that the curve to `end` starts with zero curvature. */
function appendFirstNode(
  nodes: CenterlineNode[],
  tip: CenterlineNode,
  end: CenterlineNode,
): CenterlineNode {
  const tangentX = 3 * (end.x - tip.x) - end.directionX * end.distancePx;
  const tangentY = 3 * (end.y - tip.y) - end.directionY * end.distancePx;
  const node = createNode(tip, tangentX, tangentY, tip.radiusSlope, null);
  nodes.push(node);
  return node;
}

/** Appends the nodes after `lastNode` up to `end`, and returns the last one. */
function appendSpan(
  nodes: CenterlineNode[],
  lastNode: CenterlineNode,
  end: CenterlineNode,
  { maxStepPx, maxTurnRad, minFirstStepCount }: SplineResolution,
): CenterlineNode {
  const isFirstSpan = lastNode.distancePx === 0;
  const start = isFirstSpan ? appendFirstNode(nodes, lastNode, end) : lastNode;
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const chordPx = end.distancePx - start.distancePx;
  const startOffsetPx = Math.abs(start.directionX * chordY - start.directionY * chordX);
  const endOffsetPx = Math.abs(end.directionX * chordY - end.directionY * chordX);
  const turnRad = (startOffsetPx + endOffsetPx) / chordPx;
  const minStepCount = isFirstSpan ? minFirstStepCount : 1;
  const requiredStepCount = Math.max(minStepCount, turnRad / maxTurnRad, chordPx / maxStepPx);
  const stepCount = Math.min(MAX_NODES_PER_SPAN, Math.ceil(requiredStepCount));
  for (let step = 1; step < stepCount; step++)
    nodes.push(interpolateNodes(start, end, step / stepCount));
  nodes.push(end);
  return end;
}

/** Appends a span that ends freely at `tip`, with zero curvature there. */
function appendOpenSpan(
  nodes: CenterlineNode[],
  start: CenterlineNode,
  tip: TipState,
  resolution: SplineResolution,
): CenterlineNode {
  const chordPx = computeDistance(start, tip);
  const tangentX = 3 * (tip.x - start.x) - start.directionX * chordPx;
  const tangentY = 3 * (tip.y - start.y) - start.directionY * chordPx;
  const end = createNode(tip, tangentX, tangentY, computeRadiusSlope(start, tip), start);
  return appendSpan(nodes, start, end, resolution);
}

/** Appends the span from `start` to `tip`, which arrives in the direction that suits `nextTip`. */
function appendInnerSpan(
  nodes: CenterlineNode[],
  start: CenterlineNode,
  tip: TipState,
  nextTip: TipState,
  resolution: SplineResolution,
): CenterlineNode {
  const inX = tip.x - start.x;
  const inY = tip.y - start.y;
  const outX = nextTip.x - tip.x;
  const outY = nextTip.y - tip.y;
  const inPx = Math.sqrt(inX * inX + inY * inY);
  const outPx = Math.sqrt(outX * outX + outY * outY);
  if (inX * outX + inY * outY < resolution.cornerCosine * inPx * outPx) {
    const corner = createNodeToward(tip, nextTip, appendOpenSpan(nodes, start, tip, resolution));
    nodes.push(corner);
    return corner;
  }
  // The tangent of the circle through the three knots.
  const outWeight = (inPx * inPx) / (outPx * outPx);
  const tangentX = inX + outX * outWeight;
  const tangentY = inY + outY * outWeight;
  const radiusSlope = computeMonotoneSlope(
    (tip.radiusPx - start.radiusPx) / inPx,
    (nextTip.radiusPx - tip.radiusPx) / outPx,
  );
  const end = createNode(tip, tangentX, tangentY, radiusSlope, start);
  return appendSpan(nodes, start, end, resolution);
}

/** Continues a smooth curve through `tips`, and appends to `nodes` the part that is now final. */
export function extendSpline(
  nodes: CenterlineNode[],
  cursor: SplineCursor,
  tips: readonly TipState[],
  resolution: SplineResolution,
): SplineCursor {
  let { lastNode, pendingTip } = cursor;
  for (const tip of tips) {
    if (pendingTip) {
      if (tip.x === pendingTip.x && tip.y === pendingTip.y) continue;
      if (lastNode) {
        lastNode = appendInnerSpan(nodes, lastNode, pendingTip, tip, resolution);
      } else {
        lastNode = createNodeToward(pendingTip, tip, null);
      }
    }
    pendingTip = tip;
  }
  return { lastNode, pendingTip };
}

/** Appends the rest of the curve to `nodes`. A curve with one knot has one node. */
export function finishSpline(
  nodes: CenterlineNode[],
  { lastNode, pendingTip }: SplineCursor,
  resolution: SplineResolution,
): void {
  if (!pendingTip) return;
  if (lastNode) appendOpenSpan(nodes, lastNode, pendingTip, resolution);
  else nodes.push(createNode(pendingTip, 1, 0, 0, null));
}
