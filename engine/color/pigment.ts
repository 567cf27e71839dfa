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

/**
 * The absorption coefficient of each band, the scattering coefficient, and the residual: the linear
 * RGB that the bands fail to reproduce, so that an unmixed color is unchanged. All mix linearly.
 */
export type Pigment = readonly number[];

const SCATTERING_INDEX = BAND_COUNT;
const RESIDUAL_INDEX = BAND_COUNT + 1;

interface Spectrum {
  /** The reflectance of each band above `MIN_REFLECTANCE`. */
  readonly reflectances: readonly number[];
  readonly linearRgb: readonly number[];
}

function mapBands<Value>(computeValue: (startIndex: number, endIndex: number) => Value): Value[] {
  return BAND_BOUNDARIES.slice(1).map((endIndex, band) =>
    computeValue(BAND_BOUNDARIES[band], endIndex),
  );
}

/** The linear RGB that each band adds per unit of reflectance. */
const BAND_COLORS = mapBands((startIndex, endIndex) => {
  const spectrum = new Array<number>(WAVELENGTH_COUNT).fill(0).fill(1, startIndex, endIndex);
  return new SpectralColor(spectrum).lRGB.map((value) => value / (1 - MIN_REFLECTANCE));
});

function computeLinearRgb(reflectances: readonly number[]): number[] {
  return [0, 1, 2].map((channel) =>
    reflectances.reduce((sum, value, band) => sum + value * BAND_COLORS[band][channel], 0),
  );
}

function createSpectrum(red: number, green: number, blue: number): Spectrum {
  const spectrum = new SpectralColor([red * 255, green * 255, blue * 255]).R;
  const reflectances = mapBands((startIndex, endIndex) => {
    const sum = spectrum.slice(startIndex, endIndex).reduce((total, value) => total + value);
    return (1 - MIN_REFLECTANCE) * Math.min(1, sum / (endIndex - startIndex));
  });
  return { reflectances, linearRgb: computeLinearRgb(reflectances) };
}

/** Indexed by the channel that they reflect. */
const PRIMARIES = [createSpectrum(1, 0, 0), createSpectrum(0, 1, 0), createSpectrum(0, 0, 1)];
/** Indexed by the channel that they absorb. */
const SECONDARIES = [createSpectrum(0, 1, 1), createSpectrum(1, 0, 1), createSpectrum(1, 1, 0)];
const WHITE_LINEAR_RGB = computeLinearRgb(mapBands(() => 1));

/** Ignores the alpha of `color`. */
export function convertColorToPigment(color: Color): Pigment {
  const red = color[0] ** GAMMA;
  const green = color[1] ** GAMMA;
  const blue = color[2] ** GAMMA;
  const linearRgb = [red, green, blue];
  // A color is white plus one secondary and one primary (Smits, 1999).
  const minValue = Math.min(red, green, blue);
  const maxValue = Math.max(red, green, blue);
  const middleValue = red + green + blue - minValue - maxValue;
  const secondary = SECONDARIES[linearRgb.indexOf(minValue)];
  const secondaryShare = middleValue - minValue;
  const primary = PRIMARIES[linearRgb.indexOf(maxValue)];
  const primaryShare = maxValue - middleValue;
  const grayReflectance = MIN_REFLECTANCE + (1 - MIN_REFLECTANCE) * minValue;
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const scattering = (MIN_REFLECTANCE + luminance) ** SCATTERING_EXPONENT;
  const halfScattering = scattering / 2;
  const pigment: number[] = [];

  for (let band = 0; band < BAND_COUNT; band++) {
    const reflectance =
      grayReflectance +
      secondaryShare * secondary.reflectances[band] +
      primaryShare * primary.reflectances[band];
    const absorptance = 1 - reflectance;
    pigment[band] = (halfScattering * absorptance * absorptance) / reflectance;
  }
  pigment[SCATTERING_INDEX] = scattering;
  for (let channel = 0; channel < linearRgb.length; channel++) {
    const reproducedValue =
      grayReflectance * WHITE_LINEAR_RGB[channel] +
      secondaryShare * secondary.linearRgb[channel] +
      primaryShare * primary.linearRgb[channel];
    pigment[RESIDUAL_INDEX + channel] = linearRgb[channel] - reproducedValue;
  }
  return pigment;
}

function encodeChannel(linearValue: number): number {
  if (linearValue >= 1) return 1;
  return linearValue > 0 ? linearValue ** (1 / GAMMA) : 0;
}

export function convertPigmentToColor(pigment: Pigment, alpha: number): Color {
  const scattering = pigment[SCATTERING_INDEX];
  let red = pigment[RESIDUAL_INDEX];
  let green = pigment[RESIDUAL_INDEX + 1];
  let blue = pigment[RESIDUAL_INDEX + 2];
  for (let band = 0; band < BAND_COUNT; band++) {
    const ratio = pigment[band] / scattering;
    const reflectance = 1 + ratio - Math.sqrt(ratio * (ratio + 2));
    const bandColor = BAND_COLORS[band];
    red += reflectance * bandColor[0];
    green += reflectance * bandColor[1];
    blue += reflectance * bandColor[2];
  }
  return [encodeChannel(red), encodeChannel(green), encodeChannel(blue), alpha];
}

/** `secondFraction` is the share of `second` in the mixture, from 0 to 1. */
export function mixPigments(first: Pigment, second: Pigment, secondFraction: number): Pigment {
  if (first === second || secondFraction === 0) return first;
  const mixture = first.slice();
  for (let index = mixture.length - 1; index >= 0; index--) {
    const value = first[index];
    mixture[index] = value + (second[index] - value) * secondFraction;
  }
  return mixture;
}
