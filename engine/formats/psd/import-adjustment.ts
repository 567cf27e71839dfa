import type {
  AdjustmentLayer as PsdAdjustment,
  CurvesAdjustmentChannel,
  HueSaturationAdjustment,
  LevelsAdjustmentChannel,
} from "ag-psd";

import {
  type AdjustmentParams,
  type ChannelSettings,
  DEFAULT_EFFECT_PARAMS,
  type HueSaturationParams,
  type HueSaturationShift,
  type Levels,
} from "@/engine/drawing/layer-effect";
import type { Point } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";

const GAMMA_RANGE = [0.01, 9.99] as const;
const INVERTING_CURVE: readonly Point[] = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
];

function convertLevel(level: number): number {
  return clamp(level / 0xff, 0, 1);
}

function convertChannels<Source, Value>(
  channels: readonly Source[] | undefined,
  convertChannel: (channel: Source | undefined) => Value,
): ChannelSettings<Value> {
  const [composite, red, green, blue] = [0, 1, 2, 3].map((index) =>
    convertChannel(channels?.[index]),
  );
  return { composite, red, green, blue };
}

function convertCurve(channel: CurvesAdjustmentChannel = []): readonly Point[] {
  const points = channel
    .map(({ input, output }) => ({ x: convertLevel(input), y: convertLevel(output) }))
    .sort((first, second) => first.x - second.x)
    .filter((point, index, sorted) => index === 0 || point.x > sorted[index - 1].x);
  return points.length >= 2 ? points : DEFAULT_EFFECT_PARAMS.curves.channels.composite;
}

function convertLevels(channel: LevelsAdjustmentChannel | undefined): Levels {
  if (!channel) return DEFAULT_EFFECT_PARAMS.levels.channels.composite;
  return {
    inputBlack: convertLevel(channel.shadowInput),
    inputWhite: convertLevel(channel.highlightInput),
    gamma: clamp(channel.midtoneInput, ...GAMMA_RANGE),
    outputBlack: convertLevel(channel.shadowOutput),
    outputWhite: convertLevel(channel.highlightOutput),
  };
}

function convertShift(shift: HueSaturationAdjustment["master"]): HueSaturationShift {
  const { hue = 0, saturation = 0, lightness = 0 } = shift ?? {};
  return {
    hueDeg: clamp(hue > 180 ? hue - 360 : hue, -180, 180),
    saturation: clamp(saturation / 100, -1, 1),
    lightness: clamp(lightness / 100, -1, 1),
  };
}

function convertHueSaturation(adjustment: HueSaturationAdjustment): HueSaturationParams {
  const { colorize = false, reds, yellows, greens, cyans, blues, magentas } = adjustment;
  return {
    kind: "hueSaturation",
    colorize,
    ...convertShift(colorize ? adjustment.colorization : adjustment.master),
    ranges: [reds, yellows, greens, cyans, blues, magentas]
      .filter((range) => range !== undefined)
      .map((range) => ({ ...convertShift(range), rangeDeg: [range.a, range.b, range.c, range.d] })),
  };
}

/** Returns null for a type that has no equivalent. */
export function convertAdjustment(adjustment: PsdAdjustment): AdjustmentParams | null {
  switch (adjustment.type) {
    case "curves":
      return { kind: "curves", channels: convertChannels(adjustment.channels, convertCurve) };
    case "levels":
      return { kind: "levels", channels: convertChannels(adjustment.channels, convertLevels) };
    case "hue/saturation":
      return convertHueSaturation(adjustment);
    case "invert":
      return {
        kind: "curves",
        channels: { ...DEFAULT_EFFECT_PARAMS.curves.channels, composite: INVERTING_CURVE },
      };
    default:
      return null;
  }
}
