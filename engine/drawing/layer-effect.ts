import type { Point } from "@/engine/geometry/point";

/** The color channels are applied first, then `composite` to all three. */
export type ChannelSettings<Value> = Readonly<
  Record<"composite" | "red" | "green" | "blue", Value>
>;

export interface HueSaturationShift {
  /** −180 to 180. */
  readonly hueDeg: number;
  /** −1 to 1. */
  readonly saturation: number;
  /** −1 to 1. */
  readonly lightness: number;
}

export interface HueRangeShift extends HueSaturationShift {
  /** The hues at which the weight starts to rise, reaches 1, starts to fall and reaches 0. */
  readonly rangeDeg: readonly [number, number, number, number];
}

/** All values but `gamma` run from 0 to 1. */
export interface Levels {
  readonly inputBlack: number;
  readonly inputWhite: number;
  readonly gamma: number;
  readonly outputBlack: number;
  readonly outputWhite: number;
}

export interface HueSaturationParams extends HueSaturationShift {
  readonly kind: "hueSaturation";
  /** When true, `hueDeg` and `saturation` replace those of the image instead of shifting them. */
  readonly colorize: boolean;
  readonly ranges: readonly HueRangeShift[];
}

export interface CurvesParams {
  readonly kind: "curves";
  /** At least two control points a channel, from 0 to 1, in ascending x order. */
  readonly channels: ChannelSettings<readonly Point[]>;
}

export interface LevelsParams {
  readonly kind: "levels";
  readonly channels: ChannelSettings<Levels>;
}

export type AdjustmentParams = HueSaturationParams | CurvesParams | LevelsParams;

/** Lengths are in canvas pixels. `radiusPx` is the standard deviation of a Gaussian. */
export type FilterParams =
  | { readonly kind: "blur"; readonly radiusPx: number }
  | { readonly kind: "sharpen"; readonly radiusPx: number; readonly amount: number }
  | { readonly kind: "noise"; readonly sizePx: number; readonly amount: number };

export type EffectParams = AdjustmentParams | FilterParams;

function repeatForChannels<Value>(value: Value): ChannelSettings<Value> {
  return { composite: value, red: value, green: value, blue: value };
}

/** The adjustments start neutral, and the filters at a visible strength. */
export const DEFAULT_EFFECT_PARAMS: {
  readonly [Params in EffectParams as Params["kind"]]: Params;
} = {
  hueSaturation: {
    kind: "hueSaturation",
    hueDeg: 0,
    saturation: 0,
    lightness: 0,
    colorize: false,
    ranges: [],
  },
  curves: {
    kind: "curves",
    channels: repeatForChannels([
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ]),
  },
  levels: {
    kind: "levels",
    channels: repeatForChannels({
      inputBlack: 0,
      inputWhite: 1,
      gamma: 1,
      outputBlack: 0,
      outputWhite: 1,
    }),
  },
  blur: { kind: "blur", radiusPx: 8 },
  sharpen: { kind: "sharpen", radiusPx: 2, amount: 1 },
  noise: { kind: "noise", sizePx: 2, amount: 0.2 },
};
