import { createDataView } from "@/engine/bytes";
import type { Color } from "@/engine/color/color";
import {
  convertColorToPigment,
  convertPigmentToColor,
  mixPigments,
  type Pigment,
} from "@/engine/color/pigment";

import { isWetBrush } from "./brush";
import { computeCenterline } from "./centerline";
import type { CenterlineNode } from "./centerline-node";
import { LANE_COUNT, readLaneColor } from "./color-sampling";
import { hashToFraction } from "./random";
import type { StrokeData, StrokeStyle } from "./stroke-data";

/** The share of a reservoir that is exchanged per diameter of travel when `mixing` is 1. */
const MAX_PICKUP_RATE = 3;
/** The travel over which a reservoir releases 63% of its paint, at `wetness` 0 and 1. */
const MIN_CARRY_DIAMETERS = 0.25;
const MAX_CARRY_DIAMETERS = 8;
/** The travel after which the supply of the stroke's color has fallen to `paintLoad`. */
const SUPPLY_DIAMETERS = 6;
/** The largest ratio between the rates of two lanes of a textured tip. It draws streaks. */
const LANE_RATE_SPREAD = 4;

interface Reservoir {
  readonly pigment: Pigment;
  /** 0 to 1. It is the alpha of the deposited paint. */
  readonly amount: number;
}

/** The paint in each lane after the last mixed node. */
export interface WetState {
  readonly ownPigment: Pigment;
  readonly reservoirs: readonly Reservoir[];
  readonly laneRates: readonly number[];
  readonly distancePx: number;
}

export function createWetState({ brushSnapshot, color, randomSeed }: StrokeStyle): WetState {
  const ownPigment = convertColorToPigment(color);
  const reservoir = { pigment: ownPigment, amount: brushSnapshot.paintLoad > 0 ? 1 : 0 };
  const reservoirs = new Array<Reservoir>(LANE_COUNT).fill(reservoir);
  const spread = brushSnapshot.tipImage ? LANE_RATE_SPREAD : 1;
  const laneRates = reservoirs.map(
    (_, laneIndex) => spread ** (hashToFraction(randomSeed, laneIndex) - 0.5),
  );
  return { ownPigment, reservoirs, laneRates, distancePx: 0 };
}

/** Replaces `fraction` of the reservoir with `pigment` at a strength of `amount`. */
function exchangePaint(
  reservoir: Reservoir,
  pigment: Pigment,
  amount: number,
  fraction: number,
): Reservoir {
  const addedAmount = amount * fraction;
  const totalAmount = reservoir.amount * (1 - fraction) + addedAmount;
  return {
    pigment:
      addedAmount > 0
        ? mixPigments(reservoir.pigment, pigment, addedAmount / totalAmount)
        : reservoir.pigment,
    amount: Math.min(1, totalAmount),
  };
}

/** Picking up paint never empties a reservoir, and never fills it past the alpha of that paint. */
function pickUpPaint(
  reservoir: Reservoir,
  pigment: Pigment,
  alpha: number,
  fraction: number,
): Reservoir {
  const exchanged = exchangePaint(reservoir, pigment, alpha, fraction);
  return { pigment: exchanged.pigment, amount: Math.max(reservoir.amount, exchanged.amount) };
}

function unpackColor(rgba: number): Color {
  return [
    (rgba >>> 24) / 255,
    ((rgba >>> 16) & 255) / 255,
    ((rgba >>> 8) & 255) / 255,
    (rgba & 255) / 255,
  ];
}

/** Returns `nodes` with their `laneColors`. `sampledColors` starts at the first of `nodes`. */
export function mixLaneColors(
  { brushSnapshot: brush, color, diameterPx }: StrokeStyle,
  state: WetState,
  nodes: readonly CenterlineNode[],
  sampledColors: Uint8Array,
): { nodes: CenterlineNode[]; state: WetState } {
  const { ownPigment, laneRates } = state;
  const samples = createDataView(sampledColors);
  const carryDiameters =
    MIN_CARRY_DIAMETERS * (MAX_CARRY_DIAMETERS / MIN_CARRY_DIAMETERS) ** brush.wetness;
  const pickupRate = MAX_PICKUP_RATE * brush.mixing ** 2;
  const sampledPigments = new Map<number, Pigment>();
  let { reservoirs, distancePx } = state;

  function getSampledPigment(rgba: number): Pigment {
    const pigment = sampledPigments.get(rgba) ?? convertColorToPigment(unpackColor(rgba));
    sampledPigments.set(rgba, pigment);
    return pigment;
  }

  const mixedNodes = nodes.map((node, nodeIndex) => {
    const stepDiameters = (node.distancePx - distancePx) / diameterPx;
    const supply = brush.paintLoad ** (node.distancePx / diameterPx / SUPPLY_DIAMETERS);
    distancePx = node.distancePx;
    reservoirs = reservoirs.map((reservoir, laneIndex) => {
      const releaseFraction =
        1 - Math.exp(-stepDiameters / (carryDiameters * laneRates[laneIndex]));
      const refilled = exchangePaint(reservoir, ownPigment, supply, releaseFraction);
      const rgba = readLaneColor(samples, nodeIndex, laneIndex);
      const alpha = (rgba & 255) / 255;
      if (alpha === 0) return refilled;
      const pickupFraction = 1 - Math.exp(-stepDiameters * pickupRate * laneRates[laneIndex]);
      return pickUpPaint(refilled, getSampledPigment(rgba), alpha, pickupFraction);
    });
    const laneColors = reservoirs.map(({ pigment, amount }): Color =>
      pigment === ownPigment
        ? [color[0], color[1], color[2], amount]
        : convertPigmentToColor(pigment, amount),
    );
    return { ...node, laneColors };
  });

  return { nodes: mixedNodes, state: { ...state, reservoirs, distancePx } };
}

/** Returns the centerline of a committed stroke, with `laneColors` if its brush is wet. */
export function computeColoredCenterline(stroke: StrokeData): readonly CenterlineNode[] {
  const nodes = computeCenterline(stroke);
  if (!isWetBrush(stroke.brushSnapshot)) return nodes;
  const sampledColors = stroke.sampledColors ?? new Uint8Array(0);
  return mixLaneColors(stroke, createWetState(stroke), nodes, sampledColors).nodes;
}
