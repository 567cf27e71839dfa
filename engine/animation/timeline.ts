// A "frame" is a child layer of a track. A "frame index" counts the steps of the whole timeline,
// which runs at the rate of its fastest track.
import type { Drawing } from "@/engine/drawing/drawing";
import { isTrackLayer, type Layer, type LayerId, type TrackLayer } from "@/engine/drawing/layer";
import { getLayerPath } from "@/engine/drawing/layer-tree";
import type { MediaClip } from "@/engine/drawing/track";
import { memoizeByIdentity } from "@/engine/memoize";

const DEFAULT_FPS = 12;
export const MS_PER_SECOND = 1000;
/** Absorbs the rounding error of converting an index to a time and back. */
const INDEX_EPSILON = 1e-6;

export function convertIndexToTimeMs(frameIndex: number, fps: number): number {
  return (frameIndex * MS_PER_SECOND) / fps;
}

/** Returns the index of the step that contains `timeMs`. */
export function convertTimeToIndex(timeMs: number, fps: number): number {
  return Math.floor((timeMs * fps) / MS_PER_SECOND + INDEX_EPSILON);
}

/** Returns the count of steps that start before `timeMs`. */
export function countFramesBefore(timeMs: number, fps: number): number {
  return Math.max(0, Math.ceil((timeMs * fps) / MS_PER_SECOND - INDEX_EPSILON));
}

const collectTracks = memoizeByIdentity((layers: readonly Layer[]): TrackLayer[] =>
  layers.flatMap((layer) => {
    if (isTrackLayer(layer)) return layer;
    return layer.kind === "group" ? collectTracks(layer.children) : [];
  }),
);

/** Returns the tracks, bottom first. */
export function listTracks({ layers }: Pick<Drawing, "layers">): readonly TrackLayer[] {
  return collectTracks(layers);
}

export function isAnimated(drawing: Pick<Drawing, "layers">): boolean {
  return listTracks(drawing).length > 0;
}

/** Returns the track that is or contains `layerId`. */
export function findEnclosingTrack(drawing: Drawing, layerId: LayerId): TrackLayer | null {
  return getLayerPath(drawing, layerId).find(isTrackLayer) ?? null;
}

export function getHoldCount(frame: Layer): number {
  return frame.holdCount ?? 1;
}

/** Returns the sum of the hold counts before each frame, and then their total. */
const accumulateHoldCounts = memoizeByIdentity((frames: readonly Layer[]) => {
  const sums = [0];
  for (const frame of frames) sums.push(sums[sums.length - 1] + getHoldCount(frame));
  return sums;
});

/** A `childIndex` equal to the count of frames gives the end of the last one. */
export function getFrameStartMs({ children, track }: TrackLayer, childIndex: number): number {
  return convertIndexToTimeMs(accumulateHoldCounts(children)[childIndex], track.fps);
}

/** Returns the index of the child that shows at `timeMs`, or -1 if the track has none. */
export function findChildIndexAt({ children, track }: TrackLayer, timeMs: number): number {
  const sums = accumulateHoldCounts(children);
  const elapsedCount = convertTimeToIndex(timeMs, track.fps);
  const stepIndex = track.repeats ? elapsedCount % sums[children.length] : elapsedCount;
  const nextIndex = sums.findIndex((sum) => sum > stepIndex);
  return (nextIndex < 0 ? children.length : nextIndex) - 1;
}

/** Returns the time at which `layerId` first shows. */
export function getLayerStartMs(drawing: Drawing, layerId: LayerId): number {
  const path = getLayerPath(drawing, layerId);
  const trackLayer = path.find(isTrackLayer);
  if (!trackLayer) return 0;
  const childIndex = trackLayer.children.findIndex((frame) => path.includes(frame));
  return getFrameStartMs(trackLayer, Math.max(0, childIndex));
}

export function getClipEndMs({ offsetMs, trimStartMs, trimEndMs }: MediaClip): number {
  return offsetMs + trimEndMs - trimStartMs;
}

export function isClipActive(clip: MediaClip, timeMs: number): boolean {
  return timeMs >= clip.offsetMs && timeMs < getClipEndMs(clip);
}

/** Converts a timeline time to a position in the source of `clip`. */
export function getSourceTimeMs(clip: MediaClip, timeMs: number): number {
  return timeMs - clip.offsetMs + clip.trimStartMs;
}

export function listAudibleClips(layers: readonly Layer[]): MediaClip[] {
  return layers.flatMap((layer) => {
    if (!layer.visible || layer.kind !== "group") return [];
    if (!layer.track) return listAudibleClips(layer.children);
    const { clip } = layer.track;
    return clip?.source.waveform && clip.volume > 0 ? clip : [];
  });
}

/** False for a track that only has sound. */
export function hasPicture({ track }: TrackLayer): boolean {
  return track.clip?.source.video !== null;
}

export function getTimelineFps(drawing: Drawing): number {
  const rates = listTracks(drawing)
    .filter(hasPicture)
    .map(({ track }) => track.fps);
  return rates.length > 0 ? Math.max(...rates) : DEFAULT_FPS;
}

/** Returns the step nearest to a keyframe, whose time is rounded to a millisecond. */
export function getKeyframeIndex(timeMs: number, fps: number): number {
  return Math.round((timeMs * fps) / MS_PER_SECOND);
}

function countTrackSteps(layer: TrackLayer, fps: number): number {
  const { keyframes, clip } = layer.track;
  return Math.max(
    countFramesBefore(getFrameStartMs(layer, layer.children.length), fps),
    countFramesBefore(clip ? getClipEndMs(clip) : 0, fps),
    getKeyframeIndex(keyframes.at(-1)?.timeMs ?? 0, fps) + 1,
  );
}

/** The timeline ends with its last frame, keyframe or clip. A still drawing has one step. */
export function getFrameCount(drawing: Drawing): number {
  const fps = getTimelineFps(drawing);
  return Math.max(1, ...listTracks(drawing).map((layer) => countTrackSteps(layer, fps)));
}

/** Returns 0 for a still drawing. */
export function getAnimationDurationMs(drawing: Drawing): number {
  return isAnimated(drawing)
    ? convertIndexToTimeMs(getFrameCount(drawing), getTimelineFps(drawing))
    : 0;
}
