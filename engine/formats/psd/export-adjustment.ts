import type {
  AdjustmentLayer as PsdAdjustment,
  CurvesAdjustmentChannel,
  HueSaturationAdjustment,
  LevelsAdjustmentChannel,
} from "ag-psd";

import type {
  AdjustmentParams,
  ChannelSettings,
  HueSaturationParams,
  HueSaturationShift,
  Levels,
} from "@/engine/drawing/layer-effect";
import type { Point } from "@/engine/geometry/point";

const NO_SHIFT: HueSaturationShift = { hueDeg: 0, saturation: 0, lightness: 0 };
/** Photoshop's default ranges, which the file must hold even if they are unused. */
const HUE_RANGE_CENTERS_DEG = [0, 60, 120, 180, 240, 300];
const HUE_RANGE_OFFSETS_DEG = [-45, -15, 15, 45];

function convertLevel(level: number): number {
  return Math.round(level * 0xff);
}

function listChannels<Value>({ composite, red, green, blue }: ChannelSettings<Value>): Value[] {
  return [composite, red, green, blue];
}

function convertCurve(points: readonly Point[]): CurvesAdjustmentChannel {
  return points.map(({ x, y }) => ({ input: convertLevel(x), output: convertLevel(y) }));
}

function convertLevels(levels: Levels): LevelsAdjustmentChannel {
  return {
    shadowInput: convertLevel(levels.inputBlack),
    highlightInput: convertLevel(levels.inputWhite),
    midtoneInput: levels.gamma,
    shadowOutput: convertLevel(levels.outputBlack),
    highlightOutput: convertLevel(levels.outputWhite),
  };
}

function convertShift({
  hueDeg,
  saturation,
  lightness,
}: HueSaturationShift): Required<HueSaturationAdjustment>["master"] {
  return {
    hue: Math.round(hueDeg),
    saturation: Math.round(saturation * 100),
    lightness: Math.round(lightness * 100),
  };
}

function convertHueSaturation(params: HueSaturationParams): HueSaturationAdjustment {
  const { colorize, hueDeg, ranges } = params;
  const [reds, yellows, greens, cyans, blues, magentas] = HUE_RANGE_CENTERS_DEG.map(
    (centerDeg, index) => {
      const range = ranges.at(index);
      const [a, b, c, d] =
        range?.rangeDeg ??
        HUE_RANGE_OFFSETS_DEG.map((offsetDeg) => (centerDeg + offsetDeg + 360) % 360);
      return { a, b, c, d, ...convertShift(range ?? NO_SHIFT) };
    },
  );
  return {
    type: "hue/saturation",
    colorize,
    colorization: convertShift(colorize ? { ...params, hueDeg: (hueDeg + 360) % 360 } : NO_SHIFT),
    master: convertShift(colorize ? NO_SHIFT : params),
    reds,
    yellows,
    greens,
    cyans,
    blues,
    magentas,
  };
}

export function exportAdjustment(params: AdjustmentParams): PsdAdjustment {
  switch (params.kind) {
    case "curves":
      return { type: "curves", channels: listChannels(params.channels).map(convertCurve) };
    case "levels":
      return { type: "levels", channels: listChannels(params.channels).map(convertLevels) };
    case "hueSaturation":
      return convertHueSaturation(params);
  }
}
