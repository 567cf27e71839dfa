export type ColorProfile = "srgb" | "p3";

/** Gamma-encoded, unpremultiplied channels from 0 to 1, in the drawing's color profile. */
export type Color = readonly [red: number, green: number, blue: number, alpha: number];

export const BLACK: Color = [0, 0, 0, 1];
export const WHITE: Color = [1, 1, 1, 1];
export const TRANSPARENT: Color = [0, 0, 0, 0];

export function replaceAlpha([red, green, blue]: Color, alpha: number): Color {
  return [red, green, blue, alpha];
}
