import type { Drawing } from "@/engine/drawing/drawing";
import { getPageFrames, getPageLayout } from "@/engine/drawing/pages";
import type { ExportSource } from "@/engine/formats/export/export-source";
import type { Size } from "@/engine/geometry/point";

export const POINTS_PER_INCH = 72;
/** The implementation limit of ISO 32000-1, annex C. */
export const MAX_PAGE_SIDE_PT = 14_400;

export function getPageSizePt(drawing: Drawing): Size {
  const { width, height } = getPageLayout(drawing).pageSize;
  return {
    width: (width * POINTS_PER_INCH) / drawing.dpi,
    height: (height * POINTS_PER_INCH) / drawing.dpi,
  };
}

export function listPageSources(source: ExportSource): ExportSource[] {
  return getPageFrames(source.drawing).map((bounds) => ({ ...source, bounds }));
}
