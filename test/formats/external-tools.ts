import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import type { PixelImage } from "@/engine/render/pixel-image";
import { createTemporaryDirectory } from "@/test/support/directory-drawing-store";

const MAX_OUTPUT_BYTE_COUNT = 512 * 1024 * 1024;
const TOOL_TIMEOUT_MS = 60_000;

const temporaryDirectory = createTemporaryDirectory();

export function createTemporaryPath(extension: string): string {
  return path.join(temporaryDirectory, randomUUID() + extension);
}

export function writeTemporaryFile(extension: string, content: Uint8Array | string): string {
  const filePath = createTemporaryPath(extension);
  writeFileSync(filePath, content);
  return filePath;
}

/** Returns the standard output. Throws if the program fails. */
export function runTool(program: string, args: readonly string[], input?: string): Buffer {
  return execFileSync(program, args, {
    input,
    stdio: "pipe",
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    timeout: TOOL_TIMEOUT_MS,
  });
}

/** Returns the stored samples as 8 bits, without color conversion. */
export function decodeWithImageMagick(
  filePath: string,
  channels: "rgba" | "cmyk" = "rgba",
): PixelImage {
  const sizeText = runTool("identify", ["-ping", "-format", "%w %h", filePath]).toString();
  const [width, height] = sizeText.split(" ").map(Number);
  const pixels = runTool("convert", ["-regard-warnings", filePath, "-depth", "8", `${channels}:-`]);
  return { width, height, pixels: new Uint8Array(pixels) };
}

/** Returns the peak signal-to-noise ratio of the color channels, which is infinite if they are equal. */
export function computePsnrDb(actual: PixelImage, expected: PixelImage): number {
  expect([actual.width, actual.height]).toEqual([expected.width, expected.height]);
  let squaredError = 0;
  for (let index = 0; index < expected.pixels.length; index++) {
    if (index % 4 !== 3) squaredError += (actual.pixels[index] - expected.pixels[index]) ** 2;
  }
  return 10 * Math.log10((255 ** 2 * 3 * expected.width * expected.height) / squaredError);
}

/** Unlike `toEqual`, it is fast for large images. */
export function expectEqualImages(actual: PixelImage, expected: PixelImage): void {
  expect([actual.width, actual.height]).toEqual([expected.width, expected.height]);
  expect(Buffer.compare(actual.pixels, expected.pixels)).toBe(0);
}
