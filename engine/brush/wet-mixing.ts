import type { Color } from "@/engine/color/color";
import { type Job, runJobSync } from "@/engine/jobs/job";

import { isWetBrush } from "./brush";
import { type CenterlineTracer, computeCenterlineInSlices } from "./centerline";
import type { CenterlineNode } from "./centerline-node";
import {
  type ColorSampler,
  computeLanePoints,
  decodeSampledColors,
  encodeSampledColors,
  getLaneCount,
  type PackedColor,
  selectSampledNodes,
} from "./color-sampling";
import { createReservoirModel, type Reservoir, type ReservoirModel } from "./reservoirs";
import type { StrokeData, StrokeStyle } from "./stroke-data";

const SAMPLES_PER_YIELD = 64;

/** The paint in the brush at the last sampled node. */
interface WetState {
  readonly model: ReservoirModel;
  readonly reservoirs: readonly Reservoir[];
  readonly laneColors: readonly Color[];
  readonly distancePx: number;
}

export interface WetTracer extends CenterlineTracer {
  /** Returns the `sampledColors` of the stroke if it ended with the current points. */
  getSampledColors(): Uint8Array;
}

function createWetState(style: StrokeStyle): WetState {
  const model = createReservoirModel(style);
  return { model, reservoirs: model.initialReservoirs, laneColors: [], distancePx: 0 };
}

function advanceWetState(
  state: WetState,
  distancePx: number,
  sampledColors: readonly PackedColor[],
): WetState {
  const { model } = state;
  const reservoirs = model.advanceReservoirs(
    state.reservoirs,
    state.distancePx,
    distancePx,
    sampledColors,
  );
  return { model, reservoirs, laneColors: model.getDepositedColors(reservoirs), distancePx };
}

function interpolateLaneColors(
  before: WetState,
  after: WetState,
  distancePx: number,
): readonly Color[] {
  if (distancePx === after.distancePx) return after.laneColors;
  const fraction = (distancePx - before.distancePx) / (after.distancePx - before.distancePx);
  return before.laneColors.map((start, laneIndex) => {
    const end = after.laneColors[laneIndex];
    const alpha = start[3] + (end[3] - start[3]) * fraction;
    const endShare = alpha > 0 ? Math.min(1, (end[3] * fraction) / alpha) : 1;
    return [
      start[0] + (end[0] - start[0]) * endShare,
      start[1] + (end[1] - start[1]) * endShare,
      start[2] + (end[2] - start[2]) * endShare,
      alpha,
    ];
  });
}

/** Returns `nodes`, which end at a knot, with `laneColors`. `sampledColors` starts with them. */
function* mixLaneColors(
  style: StrokeStyle,
  initialState: WetState,
  nodes: readonly CenterlineNode[],
  sampledColors: readonly PackedColor[],
): Job<{ nodes: CenterlineNode[]; state: WetState }> {
  const laneCount = getLaneCount(style);
  const mixedNodes: CenterlineNode[] = [];
  let state = initialState;
  const sampledNodes = selectSampledNodes(style, nodes, state.distancePx);
  for (const [sampleIndex, sampledNode] of sampledNodes.entries()) {
    const colors = sampledColors.slice(sampleIndex * laneCount, (sampleIndex + 1) * laneCount);
    const nextState = advanceWetState(state, sampledNode.distancePx, colors);
    const endIndex = nodes.indexOf(sampledNode, mixedNodes.length) + 1;
    for (const node of nodes.slice(mixedNodes.length, endIndex)) {
      mixedNodes.push({
        ...node,
        laneColors: interpolateLaneColors(state, nextState, node.distancePx),
      });
    }
    state = nextState;
    if ((sampleIndex + 1) % SAMPLES_PER_YIELD === 0) yield;
  }
  return { nodes: mixedNodes, state };
}

/** Wraps `tracer` so that its nodes have `laneColors`, mixed from the canvas as they are traced. */
export function createWetTracer(
  style: StrokeStyle,
  tracer: CenterlineTracer,
  sampleColor: ColorSampler,
): WetTracer {
  const finalColors: PackedColor[][] = [];
  let state = createWetState(style);

  function sampleColors(nodes: readonly CenterlineNode[]): PackedColor[] {
    const sampledNodes = selectSampledNodes(style, nodes, state.distancePx);
    return sampledNodes.flatMap((node) => computeLanePoints(style, node).map(sampleColor));
  }

  return {
    taperLengthPx: tracer.taperLengthPx,

    advance(endIndex) {
      const nodes = tracer.advance(endIndex);
      const colors = sampleColors(nodes);
      const mixed = runJobSync(mixLaneColors(style, state, nodes, colors));
      finalColors.push(colors);
      state = mixed.state;
      return mixed.nodes;
    },

    traceRemainder() {
      const nodes = tracer.traceRemainder();
      return runJobSync(mixLaneColors(style, state, nodes, sampleColors(nodes))).nodes;
    },

    getSampledColors: () =>
      encodeSampledColors([...finalColors, sampleColors(tracer.traceRemainder())].flat()),
  };
}

/** Returns the centerline of a committed stroke, with `laneColors` if its brush is wet. */
export function* computeColoredCenterline(stroke: StrokeData): Job<readonly CenterlineNode[]> {
  const nodes = yield* computeCenterlineInSlices(stroke);
  if (!isWetBrush(stroke.brushSnapshot)) return nodes;
  const sampledColors = stroke.sampledColors ? decodeSampledColors(stroke.sampledColors) : [];
  return (yield* mixLaneColors(stroke, createWetState(stroke), nodes, sampledColors)).nodes;
}
