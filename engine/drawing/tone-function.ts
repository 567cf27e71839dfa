import { createCubicSpline } from "@/engine/geometry/cubic-spline";
import { clamp, interpolateLinear } from "@/engine/geometry/scalar";

import type { ChannelSettings, CurvesParams, Levels, LevelsParams } from "./layer-effect";

export type ToneChannel = keyof ChannelSettings<unknown>;

const MIN_INPUT_RANGE = 1 / 255;

function applyLevels(levels: Levels, value: number): number {
  const inputRange = Math.max(levels.inputWhite - levels.inputBlack, MIN_INPUT_RANGE);
  const fraction = clamp((value - levels.inputBlack) / inputRange, 0, 1);
  return interpolateLinear(levels.outputBlack, levels.outputWhite, fraction ** (1 / levels.gamma));
}

/** Returns the mapping of one `channel`, from and to the range 0 to 1. */
export function createToneFunction(
  params: CurvesParams | LevelsParams,
  channel: ToneChannel,
): (value: number) => number {
  if (params.kind === "levels") return (value) => applyLevels(params.channels[channel], value);
  const evaluateSpline = createCubicSpline(params.channels[channel]);
  return (value) => clamp(evaluateSpline(value), 0, 1);
}
