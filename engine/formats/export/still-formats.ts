import type { Drawing } from "@/engine/drawing/drawing";
import { getPageLayout } from "@/engine/drawing/pages";
import type { Size } from "@/engine/geometry/point";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { MAX_BITMAP_PIXEL_COUNT, MAX_CANVAS_SIDE_PX } from "@/engine/limits";
import { computeOutputSize } from "@/engine/render/render-region";

import type { ByteSink } from "./byte-sink";
import type { ExportColorSpace, ExportSource } from "./export-source";

/** At 8 bytes a pixel, it keeps every offset within 32 bits. */
const MAX_TIFF_PIXEL_COUNT = 500_000_000;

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
  /** If true, the size limits apply to each page. */
  readonly hasPages?: boolean;
  /** The default is `MAX_CANVAS_SIDE_PX`. */
  readonly maxSidePx?: number;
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
  jpeg: {
    label: "JPEG",
    extensions: [".jpg", ".jpeg"],
    mimeType: "image/jpeg",
    colorSpaces: ["srgb", "cmyk"],
    supportsAlpha: false,
    maxPixelCount: Infinity,
    loadExporter: async () => (await import("@/engine/formats/jpeg/export-jpeg")).exportJpeg,
  },
  heic: {
    label: "HEIC",
    extensions: [".heic", ".heif"],
    mimeType: "image/heic",
    colorSpaces: ["srgb", "p3"],
    supportsAlpha: false,
    maxPixelCount: MAX_BITMAP_PIXEL_COUNT,
    loadExporter: async () => (await import("@/engine/formats/heic/export-heic")).exportHeic,
  },
  jxl: {
    label: "JPEG XL",
    extensions: [".jxl"],
    mimeType: "image/jxl",
    colorSpaces: ["srgb"],
    supportsAlpha: true,
    maxPixelCount: MAX_BITMAP_PIXEL_COUNT,
    loadExporter: async () => (await import("@/engine/formats/jxl/export-jxl")).exportJxl,
  },
  tiff: {
    label: "TIFF",
    extensions: [".tiff", ".tif"],
    mimeType: "image/tiff",
    colorSpaces: ["srgb", "p3", "cmyk"],
    supportsAlpha: true,
    supports16Bit: true,
    maxPixelCount: MAX_TIFF_PIXEL_COUNT,
    loadExporter: async () => (await import("@/engine/formats/tiff/export-tiff")).exportTiff,
  },
  psd: {
    label: "PSD",
    extensions: [".psd"],
    mimeType: "image/vnd.adobe.photoshop",
    colorSpaces: ["srgb"],
    supportsAlpha: true,
    maxSidePx: 30_000,
    maxPixelCount: MAX_BITMAP_PIXEL_COUNT,
    loadExporter: async () => (await import("@/engine/formats/psd/export-psd")).exportPsd,
  },
  svg: {
    label: "SVG",
    extensions: [".svg"],
    mimeType: "image/svg+xml",
    colorSpaces: ["srgb"],
    supportsAlpha: true,
    maxPixelCount: MAX_BITMAP_PIXEL_COUNT,
    loadExporter: async () => (await import("@/engine/formats/svg/export-svg")).exportSvg,
  },
  pdf: {
    label: "PDF",
    extensions: [".pdf"],
    mimeType: "application/pdf",
    colorSpaces: ["srgb", "cmyk"],
    supportsAlpha: false,
    hasPages: true,
    maxPixelCount: MAX_BITMAP_PIXEL_COUNT,
    loadExporter: async () => (await import("@/engine/formats/pdf/export-pdf")).exportPdf,
  },
} satisfies Record<string, StillFormat>;

export function canExport16Bit(format: StillFormat, colorSpace: ExportColorSpace): boolean {
  return format.supports16Bit === true && colorSpace !== "cmyk";
}

/** Returns the size of the exported image, or of each page. */
export function computeImageSize(format: StillFormat, drawing: Drawing, scale: number): Size {
  return computeOutputSize(format.hasPages ? getPageLayout(drawing).pageSize : drawing, scale);
}

export function canExportSize(
  { maxSidePx = MAX_CANVAS_SIDE_PX, maxPixelCount }: StillFormat,
  { width, height }: Size,
): boolean {
  return Math.max(width, height) <= maxSidePx && width * height <= maxPixelCount;
}

export function* exportStill(format: StillFormat, source: ExportSource, sink: ByteSink): Job {
  const exportFormat = yield* awaitPromise(format.loadExporter());
  yield* exportFormat(source, sink);
}
