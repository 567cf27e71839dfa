import path from "node:path";

import type { Drawing } from "@/engine/drawing/drawing";
import { collectBytes } from "@/engine/formats/export/byte-sink";
import {
  DEFAULT_STILL_OPTIONS,
  type ExportSource,
  type StillOptions,
} from "@/engine/formats/export/export-source";
import { exportStill, STILL_FORMATS } from "@/engine/formats/export/still-formats";
import { createScheduler } from "@/engine/jobs/scheduler";
import type { PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import type { RegionOptions } from "@/engine/render/render-region";
import { renderDrawing } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import {
  createTemporaryPath,
  decodeWithImageMagick,
  runTool,
  writeTemporaryFile,
} from "./external-tools";

export type FormatId = keyof typeof STILL_FORMATS;

export const { runJob } = createScheduler(setImmediate);

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

export function renderCanvas(drawing: Drawing, options: RegionOptions = {}): PixelImage {
  return renderDrawing(context, drawing, options);
}

export function createSource(drawing: Drawing, options: Partial<StillOptions> = {}): ExportSource {
  return { ...DEFAULT_STILL_OPTIONS, ...options, context, drawing };
}

/** Returns the path of the exported file. */
export async function exportFile(
  formatId: FormatId,
  drawing: Drawing,
  options: Partial<StillOptions> = {},
): Promise<string> {
  const format = STILL_FORMATS[formatId];
  const bytes = await runJob(
    collectBytes((sink) => exportStill(format, createSource(drawing, options), sink)),
  );
  return writeTemporaryFile(format.extensions[0], bytes);
}

export const MIN_PSNR_DB = 38;

export function flattenOverWhite(image: PixelImage): PixelImage {
  const pixels = image.pixels.map((value, index) => {
    const alpha = image.pixels[index - (index % 4) + 3] / 255;
    return index % 4 === 3 ? 255 : value * alpha + 255 * (1 - alpha) + 0.5;
  });
  return { ...image, pixels };
}

/** Returns the path of a file that ImageMagick reads, using the reference decoder of a newer format. */
export function convertForImageMagick(filePath: string): string {
  const decoder = { ".jxl": "djxl", ".heic": "heif-convert" }[path.extname(filePath)];
  if (!decoder) return filePath;
  const pngPath = createTemporaryPath(".png");
  runTool(decoder, [filePath, pngPath]);
  return pngPath;
}

export function decodeStill(filePath: string): PixelImage {
  return decodeWithImageMagick(convertForImageMagick(filePath));
}
