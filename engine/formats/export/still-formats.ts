import type { Size } from "@/engine/geometry/point";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { MAX_CANVAS_SIDE_PX } from "@/engine/limits";

import type { ByteSink } from "./byte-sink";
import type { ExportColorSpace, ExportSource } from "./export-source";

type StillExporter = (source: ExportSource, sink: ByteSink) => Job;

/** What a file format can hold. The Export sheet and the CLI offer nothing else. */
export interface StillFormat {
  readonly label: string;
  /** The first is the one that Filbert writes. */
  readonly extensions: readonly string[];
  readonly mimeType: string;
  readonly colorSpaces: readonly ExportColorSpace[];
  readonly supportsAlpha: boolean;
  readonly supports16Bit?: boolean;
  readonly maxPixelCount: number;
  /** Keeps the encoder and its libraries from being evaluated at launch. */
  loadExporter(): Promise<StillExporter>;
}

export const STILL_FORMATS = {
  png: {
    label: "PNG",
    extensions: [".png"],
    mimeType: "image/png",
    colorSpaces: ["srgb"],
    supportsAlpha: true,
    maxPixelCount: Infinity,
    loadExporter: async () => (await import("@/engine/formats/png/export-png")).exportPng,
  },
} satisfies Record<string, StillFormat>;

export function canExport16Bit(format: StillFormat, colorSpace: ExportColorSpace): boolean {
  return format.supports16Bit === true && colorSpace !== "cmyk";
}

export function canExportSize(format: StillFormat, { width, height }: Size): boolean {
  return Math.max(width, height) <= MAX_CANVAS_SIDE_PX && width * height <= format.maxPixelCount;
}

export function* exportStill(format: StillFormat, source: ExportSource, sink: ByteSink): Job {
  const exportFormat = yield* awaitPromise(format.loadExporter());
  yield* exportFormat(source, sink);
}
