declare module "gifenc" {
  /** Rows of red, green and blue. */
  export type Palette = number[][];

  interface FrameOptions {
    palette: Palette;
    /** In milliseconds. */
    delay: number;
    transparent: boolean;
    transparentIndex: number;
  }

  interface Encoder {
    readonly stream: { reset(): void };
    writeFrame(indexes: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    /** Returns a copy of the bytes written since the last reset. */
    bytes(): Uint8Array;
  }

  export function GIFEncoder(): Encoder;
  /** Both functions read the whole buffer of `rgba`, so it must not be a subarray. */
  export function quantize(rgba: Uint8Array, maxColorCount: number): Palette;
  export function applyPalette(rgba: Uint8Array, palette: Palette): Uint8Array;
}
