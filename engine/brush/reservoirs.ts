import type { Color } from "@/engine/color/color";
import {
  convertColorToPigment,
  convertPigmentToColor,
  mixPigments,
  type Pigment,
} from "@/engine/color/pigment";

import { getLaneCount, type PackedColor } from "./color-sampling";
import { hashToFraction } from "./random";
import type { StrokeStyle } from "./stroke-data";

/** The share of a reservoir that is exchanged per diameter of travel when `mixing` is 1. */
const MAX_PICKUP_RATE = 3;
/** The travel over which a reservoir releases 63% of its paint, at `wetness` 0 and 1. */
const MIN_CARRY_DIAMETERS = 0.25;
const MAX_CARRY_DIAMETERS = 8;
/** The travel after which the supply of the stroke's color has fallen to `paintLoad`. */
const SUPPLY_DIAMETERS = 6;
/** The largest ratio between the rates of two lanes of a textured tip. It draws streaks. */
const LANE_RATE_SPREAD = 4;
/** Paint flows into the empty part of a reservoir this many times faster than it displaces paint. */
const FILL_RATE_FACTOR = 6;
/** The share that adjacent lanes of a smooth tip exchange per diameter of travel. */
const DIFFUSION_RATE = 3.5;

/** The paint that one lane holds. */
export interface Reservoir {
  readonly pigment: Pigment;
  /** 0 to 1. */
  readonly amount: number;
  /** The part of `amount` that was not just picked up. It is the alpha of the deposited paint. */
  readonly carriedAmount: number;
}

/** How the lanes of one stroke exchange paint with the brush's supply and with the canvas. */
export interface ReservoirModel {
  readonly initialReservoirs: readonly Reservoir[];
  /** Returns `reservoirs` after moving from `startPx` to `endPx` over `sampledColors`. */
  advanceReservoirs(
    reservoirs: readonly Reservoir[],
    startPx: number,
    endPx: number,
    sampledColors: readonly PackedColor[],
  ): Reservoir[];
  getDepositedColors(reservoirs: readonly Reservoir[]): Color[];
}

/** Replaces `fraction` of the reservoir with `pigment` at a strength of `amount`. */
function exchangePaint(
  reservoir: Reservoir,
  pigment: Pigment,
  amount: number,
  fraction: number,
): Reservoir {
  const addedAmount = amount * fraction;
  const totalAmount = Math.min(1, reservoir.amount * (1 - fraction) + addedAmount);
  const addedShare = addedAmount > 0 ? addedAmount / totalAmount : 0;
  return {
    pigment: mixPigments(reservoir.pigment, pigment, addedShare),
    amount: totalAmount,
    carriedAmount: totalAmount,
  };
}

/** Picking up paint never empties a reservoir, and never fills it past the alpha of that paint. */
function pickUpPaint(
  reservoir: Reservoir,
  pigment: Pigment,
  alpha: number,
  fraction: number,
): Reservoir {
  const shortfall = Math.max(0, alpha - reservoir.amount);
  return {
    pigment: exchangePaint(reservoir, pigment, alpha, fraction).pigment,
    amount: reservoir.amount + shortfall * (1 - (1 - fraction) ** FILL_RATE_FACTOR),
    carriedAmount: reservoir.amount,
  };
}

/** Spreads paint across the lanes in both directions, which softens an edge along the stroke. */
function diffusePaint(reservoirs: readonly Reservoir[], fraction: number): Reservoir[] {
  const lanes = [...reservoirs];
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    for (let index = 1; index < lanes.length; index++) {
      const { pigment, amount } = exchangePaint(
        lanes[index],
        lanes[index - 1].pigment,
        lanes[index - 1].amount,
        fraction,
      );
      lanes[index] = { pigment, amount, carriedAmount: lanes[index].carriedAmount };
    }
    lanes.reverse();
  }
  return lanes;
}

function findFilledNeighbor(
  reservoirs: readonly Reservoir[],
  laneIndex: number,
): Reservoir | undefined {
  return reservoirs
    .slice(Math.max(0, laneIndex - 1), laneIndex + 2)
    .find(({ amount }) => amount > 0);
}

function readChannel(color: PackedColor, channelIndex: number): number {
  return ((color >>> (24 - 8 * channelIndex)) & 255) / 255;
}

export function createReservoirModel(style: StrokeStyle): ReservoirModel {
  const { brushSnapshot: brush, color, diameterPx, randomSeed } = style;
  const ownPigment = convertColorToPigment(color);
  const carryPx =
    diameterPx * MIN_CARRY_DIAMETERS * (MAX_CARRY_DIAMETERS / MIN_CARRY_DIAMETERS) ** brush.wetness;
  const pickupRatePerPx = (MAX_PICKUP_RATE * brush.mixing ** 2) / diameterPx;
  const laneRates = Array.from({ length: getLaneCount(style) }, (_, laneIndex) =>
    brush.tipImage ? LANE_RATE_SPREAD ** (hashToFraction(randomSeed, laneIndex) - 0.5) : 1,
  );
  const initialAmount = brush.paintLoad > 0 ? 1 : 0;
  const sampledPigments = new Map<number, Pigment>();

  function getSampledPigment(sample: PackedColor): Pigment {
    const rgb = sample >>> 8;
    let pigment = sampledPigments.get(rgb);
    if (!pigment) {
      pigment = convertColorToPigment([
        readChannel(sample, 0),
        readChannel(sample, 1),
        readChannel(sample, 2),
        1,
      ]);
      sampledPigments.set(rgb, pigment);
    }
    return pigment;
  }

  return {
    initialReservoirs: laneRates.map(() => ({
      pigment: ownPigment,
      amount: initialAmount,
      carriedAmount: initialAmount,
    })),

    advanceReservoirs(reservoirs, startPx, endPx, sampledColors) {
      const stepPx = endPx - startPx;
      // At a corner the stroke reverses but the brush does not turn, so left and right swap.
      if (stepPx === 0 && startPx > 0) return [...reservoirs].reverse();
      const supply = brush.paintLoad ** (endPx / diameterPx / SUPPLY_DIAMETERS);
      const advanced = reservoirs.map((reservoir, laneIndex) => {
        const releaseFraction = 1 - Math.exp(-stepPx / (carryPx * laneRates[laneIndex]));
        const refilled = exchangePaint(reservoir, ownPigment, supply, releaseFraction);
        // A restyled stroke may lack samples until it is sampled again.
        const sample = sampledColors[laneIndex] ?? 0;
        const alpha = readChannel(sample, 3);
        if (alpha === 0) return refilled;
        const pickupFraction = 1 - Math.exp(-stepPx * pickupRatePerPx * laneRates[laneIndex]);
        return pickUpPaint(refilled, getSampledPigment(sample), alpha, pickupFraction);
      });
      if (brush.tipImage) return advanced;
      return diffusePaint(advanced, 1 - Math.exp((-stepPx * DIFFUSION_RATE) / diameterPx));
    },

    getDepositedColors: (reservoirs) =>
      reservoirs.map((reservoir, laneIndex) => {
        // Skia interpolates vertex colors unpremultiplied, so an empty lane would tint its neighbor.
        const { pigment } =
          reservoir.amount > 0
            ? reservoir
            : (findFilledNeighbor(reservoirs, laneIndex) ?? reservoir);
        const alpha = reservoir.carriedAmount;
        return pigment === ownPigment
          ? [color[0], color[1], color[2], alpha]
          : convertPigmentToColor(pigment, alpha);
      }),
  };
}
