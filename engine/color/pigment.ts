/**
 * Subtractive color mixing by Kubelka–Munk theory. The spectra come from spectral.js, reduced from
 * 38 wavelengths to 10 bands so that a mix is one short interpolation.
 */
import { Color as SpectralColor } from "spectral.js";

import type { Color } from "./color";

const WAVELENGTH_COUNT = 38;
/** The first wavelength index of each band. Bands are narrowest where the eye is most sensitive. */
const BAND_BOUNDARIES = [0, 7, 10, 12, 14, 16, 18, 20, 22, 25, WAVELENGTH_COUNT];
const BAND_COUNT = BAND_BOUNDARIES.length - 1;
/** Real paint reflects some light at every wavelength. Without it black would dominate any mix. */
const MIN_REFLECTANCE = 0.03;
/** Light paint scatters more. At this exponent, light and dark paint tint about equally. */
const SCATTERING_EXPONENT = 0.8;
const GAMMA = 2.2;

export interface Pigment {
  /** The absorption coefficient of each band. */
  readonly absorption: readonly number[];
  readonly scattering: number;
  /** The linear RGB that the bands fail to reproduce, so that an unmixed color is unchanged. */
  readonly residual: readonly number[];
}

function mapBands<Value>(computeValue: (startIndex: number, endIndex: number) => Value): Value[] {
  return BAND_BOUNDARIES.slice(1).map((endIndex, band) =>
    computeValue(BAND_BOUNDARIES[band], endIndex),
  );
}

function computeBandReflectances(red: number, green: number, blue: number): number[] {
  const spectrum = new SpectralColor([red * 255, green * 255, blue * 255]).R;
  return mapBands((startIndex, endIndex) => {
    const sum = spectrum.slice(startIndex, endIndex).reduce((total, value) => total + value);
    return sum / (endIndex - startIndex);
  });
}

const RED = computeBandReflectances(1, 0, 0);
const GREEN = computeBandReflectances(0, 1, 0);
const BLUE = computeBandReflectances(0, 0, 1);
const CYAN = computeBandReflectances(0, 1, 1);
const MAGENTA = computeBandReflectances(1, 0, 1);
const YELLOW = computeBandReflectances(1, 1, 0);

/** The linear RGB of a surface that reflects only that band. */
const BAND_COLORS = mapBands((startIndex, endIndex) => {
  const spectrum = new Array<number>(WAVELENGTH_COUNT).fill(0).fill(1, startIndex, endIndex);
  return new SpectralColor(spectrum).lRGB;
});

/** Ignores the alpha of `color`. */
export function convertColorToPigment(color: Color): Pigment {
  const red = color[0] ** GAMMA;
  const green = color[1] ** GAMMA;
  const blue = color[2] ** GAMMA;
  // A color is white plus at most one secondary and one primary (Smits, 1999).
  const white = Math.min(red, green, blue);
  const cyan = Math.min(green, blue) - white;
  const magenta = Math.min(red, blue) - white;
  const yellow = Math.min(red, green) - white;
  const pureRed = red - white - magenta - yellow;
  const pureGreen = green - white - cyan - yellow;
  const pureBlue = blue - white - cyan - magenta;
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const scattering = (MIN_REFLECTANCE + luminance) ** SCATTERING_EXPONENT;
  const absorption: number[] = [];
  const residual = [red, green, blue];

  for (let band = 0; band < BAND_COUNT; band++) {
    const secondaries = cyan * CYAN[band] + magenta * MAGENTA[band] + yellow * YELLOW[band];
    const primaries = pureRed * RED[band] + pureGreen * GREEN[band] + pureBlue * BLUE[band];
    const idealReflectance = Math.min(1, white + secondaries + primaries);
    const reflectance = MIN_REFLECTANCE + (1 - MIN_REFLECTANCE) * idealReflectance;
    absorption.push((scattering * (1 - reflectance) * (1 - reflectance)) / (2 * reflectance));
    residual[0] -= idealReflectance * BAND_COLORS[band][0];
    residual[1] -= idealReflectance * BAND_COLORS[band][1];
    residual[2] -= idealReflectance * BAND_COLORS[band][2];
  }
  return { absorption, scattering, residual };
}

function encodeChannel(linearValue: number): number {
  return linearValue <= 0 ? 0 : Math.min(1, linearValue ** (1 / GAMMA));
}

export function convertPigmentToColor(
  { absorption, scattering, residual }: Pigment,
  alpha: number,
): Color {
  let red = residual[0];
  let green = residual[1];
  let blue = residual[2];
  for (let band = 0; band < BAND_COUNT; band++) {
    const ratio = absorption[band] / scattering;
    const reflectance = 1 + ratio - Math.sqrt(ratio * (ratio + 2));
    const idealReflectance = (reflectance - MIN_REFLECTANCE) / (1 - MIN_REFLECTANCE);
    const bandColor = BAND_COLORS[band];
    red += idealReflectance * bandColor[0];
    green += idealReflectance * bandColor[1];
    blue += idealReflectance * bandColor[2];
  }
  return [encodeChannel(red), encodeChannel(green), encodeChannel(blue), alpha];
}

function interpolateValues(
  first: readonly number[],
  second: readonly number[],
  fraction: number,
): number[] {
  const values = first.slice();
  for (let index = 0; index < values.length; index++) {
    values[index] += (second[index] - first[index]) * fraction;
  }
  return values;
}

/** `secondFraction` is the share of `second` in the mixture, from 0 to 1. */
export function mixPigments(first: Pigment, second: Pigment, secondFraction: number): Pigment {
  if (first === second || secondFraction === 0) return first;
  return {
    absorption: interpolateValues(first.absorption, second.absorption, secondFraction),
    scattering: first.scattering + (second.scattering - first.scattering) * secondFraction,
    residual: interpolateValues(first.residual, second.residual, secondFraction),
  };
}
