import { type Bounds, getBoundsCenter } from "@/engine/geometry/bounds";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { MAX_CANVAS_SIDE_PX } from "@/engine/limits";

import type { Drawing, PageLayout } from "./drawing";

const MIN_COLUMN_COUNT = 2;
/** The gap between pages, as a fraction of the page width. */
const GUTTER_FRACTION = 0.12;

/** A drawing without pages counts as one page. */
export function getPageLayout({ pageLayout, width, height }: Drawing): PageLayout {
  return pageLayout ?? { pageCount: 1, pageSize: { width, height }, marginPx: 0 };
}

/** Returns the frames in reading order: two columns, or more if the canvas would be too tall. */
export function computePageFrames({
  pageCount,
  pageSize: { width, height },
}: PageLayout): Bounds[] {
  const gutterPx = Math.round(width * GUTTER_FRACTION);
  const maxRowCount = Math.floor((MAX_CANVAS_SIDE_PX + gutterPx) / (height + gutterPx));
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(pageCount / maxRowCount));
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const minX = (pageIndex % columnCount) * (width + gutterPx);
    const minY = Math.floor(pageIndex / columnCount) * (height + gutterPx);
    return { minX, minY, maxX: minX + width, maxY: minY + height };
  });
}

export function getPageFrames(drawing: Drawing): Bounds[] {
  return computePageFrames(getPageLayout(drawing));
}

export function findNearestPageIndex(frames: readonly Bounds[], point: Point): number {
  const distances = frames.map((frame) => computeDistance(getBoundsCenter(frame), point));
  return distances.indexOf(Math.min(...distances));
}

export function findPageFrame(drawing: Drawing, point: Point): Bounds {
  const frames = getPageFrames(drawing);
  return frames[findNearestPageIndex(frames, point)];
}
