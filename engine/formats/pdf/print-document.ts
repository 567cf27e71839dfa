import {
  type ExportSource,
  fitsNativeEncoder,
  getOutputSize,
} from "@/engine/formats/export/export-source";
import { renderOpaquePixels } from "@/engine/formats/export/render-opaque-pixels";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { MAX_BITMAP_PIXEL_COUNT } from "@/engine/limits";
import { encodePngDataUri } from "@/engine/render/pixel-image";

import { getPageSizePt, listPageSources, POINTS_PER_INCH } from "./pdf-pages";

/** The printer takes whole points, which would distort a smaller page. */
const MIN_PAGE_SIDE_PT = POINTS_PER_INCH;

export interface PrintDocument {
  readonly html: string;
  /** In whole points. */
  readonly pageSizePt: Size;
}

/** The printer's web view decodes all pages at once. */
export function canPrint(source: ExportSource): boolean {
  const pages = listPageSources(source);
  const { width, height } = getOutputSize(pages[0]);
  const pageSizePt = getPageSizePt(source.drawing);
  return (
    source.colorSpace === "srgb" &&
    fitsNativeEncoder(pages[0]) &&
    width * height * pages.length <= MAX_BITMAP_PIXEL_COUNT &&
    Math.min(pageSizePt.width, pageSizePt.height) >= MIN_PAGE_SIDE_PT
  );
}

/**
 * Lengths are relative to the page width, because web views scale absolute units differently. A
 * section is slightly shorter than its page, so that rounding never adds a blank page.
 */
function createStyleSheet({ width, height }: Size): string {
  return `@page { size: ${width}pt ${height}pt; margin: 0; }
body { margin: 0; }
section { position: relative; padding-top: calc(${(100 * height) / width}% - 0.5px); overflow: hidden; }
section + section { page-break-before: always; }
img { position: absolute; top: 0; width: 100%; height: calc(100% + 0.5px); }`;
}

/** Returns the pages as HTML with inlined, lossless images. */
export function* createPrintDocument(source: ExportSource): Job<PrintDocument> {
  const { width, height } = getPageSizePt(source.drawing);
  const pageSizePt = { width: Math.round(width), height: Math.round(height) };
  const sections = yield* mapJob(listPageSources(source), function* (page) {
    const uri = encodePngDataUri(source.context.skia, yield* renderOpaquePixels(page));
    return `<section><img src="${uri}" alt=""></section>`;
  });
  const html = `<!DOCTYPE html><html><head><style>${createStyleSheet(pageSizePt)}</style></head><body>${sections.join("")}</body></html>`;
  return { html, pageSizePt };
}
