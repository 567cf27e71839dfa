declare module "spectral.js" {
  export class Color {
    /** Takes three sRGB channels from 0 to 255, or a reflectance spectrum. */
    constructor(values: number[]);
    /** The reflectance at 38 wavelengths from 380 to 750 nm. */
    readonly R: number[];
    /** Linear sRGB. */
    readonly lRGB: number[];
  }
}
