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
export const LANE_OFFSET = LABEL_WIDTH + LABEL_GAP;
export const CELL_RADIUS = 9;
export const CELL_GAP = 2;
/** The width of one step of the timeline when zoomed in. */
export const FULL_FRAME_WIDTH = ROW_HEIGHT + CELL_GAP;
const RULER_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const TAP_SNAP_DISTANCE = 12;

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

/** Otherwise a cell may hold several frames, so it neither drags nor marks the playhead. */
export function isFullyZoomedIn({ frameWidth }: TimelineWindow): boolean {
  return frameWidth === FULL_FRAME_WIDTH;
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

export function getFrameCenterX(frameIndex: number, { frameWidth }: TimelineWindow): number {
  return (frameIndex + 0.5) * frameWidth - CELL_GAP / 2;
}

/** Returns the frame at `x`, or the nearest of `snapIndexes` if frames are too narrow to aim at. */
export function findTappedIndex(
  x: number,
  snapIndexes: readonly number[],
  timeline: TimelineWindow,
): number {
  const getDistance = (index: number): number => Math.abs(getFrameCenterX(index, timeline) - x);
  const nearestIndex = snapIndexes
    .filter((index) => getDistance(index) <= TAP_SNAP_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);
  return nearestIndex ?? Math.floor(x / timeline.frameWidth);
}

/** Lists the frames whose number, which starts at 1, is a multiple of a round interval. */
export function listRulerIndexes({ frameWidth, startX, endX }: TimelineWindow): number[] {
  const minInterval = Math.ceil(FULL_FRAME_WIDTH / frameWidth);
  const interval = RULER_INTERVALS.find((candidate) => candidate >= minInterval) ?? minInterval;
  const [first, last] = [startX, endX].map((x) => Math.floor(x / (frameWidth * interval)));
  return Array.from({ length: last - first }, (_, index) => (first + index + 1) * interval - 1);
}
