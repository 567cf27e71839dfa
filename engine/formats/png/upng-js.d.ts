declare module "upng-js" {
  /** A `colorCount` of 0 is lossless. */
  export function encode(
    frames: ArrayBuffer[],
    width: number,
    height: number,
    colorCount: number,
    delaysMs: number[],
    forbidsPalette: boolean,
  ): ArrayBuffer;
}
