export type ColorProfile = "srgb" | "p3";

/** Gamma-encoded, unpremultiplied channels from 0 to 1, in the drawing's color profile. */
export type Color = readonly [red: number, green: number, blue: number, alpha: number];

export const BLACK: Color = [0, 0, 0, 1];
export const WHITE: Color = [1, 1, 1, 1];
export const TRANSPARENT: Color = [0, 0, 0, 0];

/** Returns `color` itself if it has that alpha, so that a file stores a shared color once. */
export function replaceAlpha(color: Color, alpha: number): Color {
  return color[3] === alpha ? color : [color[0], color[1], color[2], alpha];
}
