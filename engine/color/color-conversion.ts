import {
  convertHsvToRgb,
  convertP3ToXyz65,
  convertRgbToHsv,
  convertRgbToXyz65,
  convertXyz65ToP3,
  convertXyz65ToRgb,
  parseHex,
} from "culori/fn";

import { clamp } from "@/engine/geometry/scalar";

import type { Color, ColorProfile } from "./color";

export interface HsbColor {
  readonly hueDeg: number;
  /** 0 to 1. */
  readonly saturation: number;
  /** 0 to 1. */
  readonly brightness: number;
}

/** Accepts 3, 4, 6 or 8 digits, with or without "#". Returns null for any other `text`. */
export function parseHexColor(text: string): Color | null {
  const parsed = parseHex(text.trim());
  return parsed ? [parsed.r, parsed.g, parsed.b, parsed.alpha ?? 1] : null;
}

/** Returns "#RRGGBB" without alpha. It avoids culori, all of which would load as a drawing opens. */
export function formatHexColor(color: Color): string {
  const levels = color.slice(0, 3).map((channel) => Math.round(clamp(channel, 0, 1) * 255));
  return `#${levels.map((level) => level.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
}

/** A gray has no hue, so it takes `fallbackHueDeg`. */
export function convertColorToHsb([r, g, b]: Color, fallbackHueDeg: number = 0): HsbColor {
  const { h, s, v } = convertRgbToHsv({ r, g, b });
  return { hueDeg: h ?? fallbackHueDeg, saturation: s, brightness: v };
}

export function convertHsbToColor({ hueDeg, saturation, brightness }: HsbColor): Color {
  const { r, g, b } = convertHsvToRgb({ h: hueDeg, s: saturation, v: brightness });
  return [r, g, b, 1];
}

/** Keeps the appearance of `color`. Channels outside the gamut of `targetProfile` are clamped. */
export function convertColorProfile(
  color: Color,
  sourceProfile: ColorProfile,
  targetProfile: ColorProfile,
): Color {
  if (sourceProfile === targetProfile) return color;
  const source = { r: color[0], g: color[1], b: color[2] };
  const { r, g, b } =
    targetProfile === "p3"
      ? convertXyz65ToP3(convertRgbToXyz65(source))
      : convertXyz65ToRgb(convertP3ToXyz65(source));
  return [clamp(r, 0, 1), clamp(g, 0, 1), clamp(b, 0, 1), color[3]];
}
