import { randomUUID } from "node:crypto";

import { PNG } from "pngjs";

import type { Drawing } from "@/engine/drawing/drawing";
import { encodeDrawingFile } from "@/engine/file/create-file";
import type { Job } from "@/engine/jobs/job";
import { MAX_CANVAS_SIDE_PX } from "@/engine/limits";
import { CHANNEL_COUNT } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { computeOutputSize, renderRegion } from "@/engine/render/render-region";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

import { CliError } from "./cli-document";
import type { ConvertOptions } from "./parse-command";

const PNG_FILTER_UP = 2;

export type Exporter = (
  context: RenderContext,
  drawing: Drawing,
  options: ConvertOptions,
) => Job<Uint8Array>;

/** Renders in strips, because the image may exceed the limit of one `renderRegion` call. */
function* exportPng(
  context: RenderContext,
  drawing: Drawing,
  { scale, colorSpace, bitDepth }: ConvertOptions,
): Job<Uint8Array> {
  if (colorSpace !== "srgb" || bitDepth !== 8)
    throw new CliError("PNG exports as 8-bit sRGB only.");
  const { width, height } = computeOutputSize(drawing, scale);
  if (Math.max(width, height) > MAX_CANVAS_SIDE_PX)
    throw new CliError(`${width} × ${height} pixels is too large.`);
  const png = new PNG({ width, height });
  for (let row = 0; row < height; row += TILE_SIZE_PX) {
    const maxY = Math.min(height, row + TILE_SIZE_PX) / scale;
    const bounds = { minX: 0, minY: row / scale, maxX: drawing.width, maxY };
    const strip = yield* renderRegion(context, drawing, { bounds, scale, colorProfile: "srgb" });
    png.data.set(strip.pixels, row * width * CHANNEL_COUNT);
  }
  return PNG.sync.write(png, { filterType: PNG_FILTER_UP });
}

const EXPORTERS_BY_EXTENSION: Readonly<Record<string, Exporter | undefined>> = {
  ".png": exportPng,
  ".filbert": (_context, drawing) =>
    encodeDrawingFile(drawing, { id: randomUUID(), createdAtMs: Date.now() }),
};

export function getExporter(extension: string): Exporter {
  const exporter = EXPORTERS_BY_EXTENSION[extension.toLowerCase()];
  if (exporter) return exporter;
  const extensions = Object.keys(EXPORTERS_BY_EXTENSION).join(", ");
  throw new CliError(`Filbert can’t export “${extension}” files. Use one of ${extensions}.`);
}
