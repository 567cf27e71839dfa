import {
  convertIndexToTimeMs,
  findChildIndexAt,
  getFrameStartMs,
  MS_PER_SECOND,
} from "@/engine/animation/timeline";
import type { TrackLayer } from "@/engine/drawing/layer";

export const ROW_HEIGHT = 44;
export const ROW_GAP = 4;
export const RULER_HEIGHT = 28;
export const LABEL_WIDTH = 56;
export const LABEL_GAP = 8;
export const CELL_RADIUS = 9;
export const CELL_GAP = 2;
/** The width of one step of the timeline while editing. */
export const FULL_FRAME_WIDTH = ROW_HEIGHT + CELL_GAP;

/** The scale of the timeline and the part of it that is rendered. Lengths are in points. */
export interface TimelineWindow {
  readonly fps: number;
  readonly frameWidth: number;
  readonly startX: number;
  readonly endX: number;
}

export interface FrameCell {
  readonly childIndex: number;
  readonly left: number;
  readonly width: number;
}

export function convertTimeToX(timeMs: number, { fps, frameWidth }: TimelineWindow): number {
  return (timeMs * fps * frameWidth) / MS_PER_SECOND;
}

export function convertXToTimeMs(x: number, { fps, frameWidth }: TimelineWindow): number {
  return convertIndexToTimeMs(x / frameWidth, fps);
}

/** Lists the cells within `timeline`. Frames too narrow for a thumbnail share the cell of the first. */
export function listFrameCells(trackLayer: TrackLayer, timeline: TimelineWindow): FrameCell[] {
  const getLeft = (childIndex: number): number =>
    convertTimeToX(getFrameStartMs(trackLayer, childIndex), timeline);
  const frameCount = trackLayer.children.length;
  const cells: FrameCell[] = [];
  let childIndex = 0;
  for (let endIndex = 1; endIndex <= frameCount; endIndex++) {
    const left = getLeft(childIndex);
    const width = getLeft(endIndex) - left;
    if (width < ROW_HEIGHT && endIndex < frameCount) continue;
    if (left + width > timeline.startX && left < timeline.endX)
      cells.push({ childIndex, left, width });
    childIndex = endIndex;
  }
  return cells;
}

/** Returns the index that a frame takes when it is dropped at `x`. */
export function findDropIndex(trackLayer: TrackLayer, x: number, timeline: TimelineWindow): number {
  const track = { ...trackLayer.track, repeats: false };
  return findChildIndexAt({ ...trackLayer, track }, convertXToTimeMs(Math.max(0, x), timeline));
}
