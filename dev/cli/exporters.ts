import { randomUUID } from "node:crypto";

import { evaluateDrawing } from "@/engine/animation/evaluate-drawing";
import type { Drawing } from "@/engine/drawing/drawing";
import { encodeDrawingFile } from "@/engine/file/create-file";
import { collectBytes } from "@/engine/formats/export/byte-sink";
import { DEFAULT_STILL_OPTIONS } from "@/engine/formats/export/export-source";
import {
  canExport16Bit,
  canExportSize,
  computeImageSize,
  exportStill,
  STILL_FORMATS,
  type StillFormat,
} from "@/engine/formats/export/still-formats";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";

import { CliError } from "./cli-document";
import { CLIP_EXPORTERS } from "./clip-exporters";
import type { ConvertOptions } from "./parse-command";

export type Exporter = (
  context: RenderContext,
  drawing: Drawing,
  options: ConvertOptions,
) => Job<Uint8Array>;

/** An animated drawing exports its first frame. */
function createStillExporter(format: StillFormat): Exporter {
  return (context, drawing, options) => {
    const { colorSpace, bitDepth } = options;
    const source = {
      ...DEFAULT_STILL_OPTIONS,
      ...options,
      context,
      drawing: evaluateDrawing(drawing, 0),
    };
    const size = computeImageSize(format, drawing, options.scale);
    if (
      !format.colorSpaces.includes(colorSpace) ||
      (bitDepth === 16 && !canExport16Bit(format, colorSpace))
    ) {
      throw new CliError(`${format.label} can’t be exported as ${bitDepth}-bit ${colorSpace}.`);
    }
    if (!canExportSize(format, size)) {
      throw new CliError(`${size.width} × ${size.height} pixels is too large for ${format.label}.`);
    }
    return collectBytes((sink) => exportStill(format, source, sink));
  };
}

const STILL_EXPORTER_ENTRIES = Object.values(STILL_FORMATS).flatMap((format) =>
  format.extensions.map((extension) => [extension, createStillExporter(format)] as const),
);

const EXPORTERS_BY_EXTENSION: Readonly<Record<string, Exporter | undefined>> = {
  ...Object.fromEntries(STILL_EXPORTER_ENTRIES),
  ...CLIP_EXPORTERS,
  ".filbert": (_context, drawing) =>
    encodeDrawingFile(drawing, { id: randomUUID(), createdAtMs: Date.now() }),
};

export function getExporter(extension: string): Exporter {
  const exporter = EXPORTERS_BY_EXTENSION[extension.toLowerCase()];
  if (exporter) return exporter;
  const extensions = Object.keys(EXPORTERS_BY_EXTENSION).join(", ");
  throw new CliError(`Filbert can’t export “${extension}” files. Use one of ${extensions}.`);
}
