import type { SkPicture } from "@shopify/react-native-skia";

import { type ClipPlayer, createPlaybackClock } from "@/engine/animation/playback-clock";
import { convertIndexToTimeMs, convertTimeToIndex } from "@/engine/animation/timeline";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { clamp } from "@/engine/geometry/scalar";
import { createSkiaRect } from "@/engine/render/raster/raster";
import { FilterMode, MipmapMode } from "@/engine/render/skia-api";

import { type CachedFrame, createFrameCache, type FrameCacheOptions } from "./frame-cache";
import { computeReducedSize } from "./playback-size";

/** Sound that is off by more than this fraction of a frame is restarted. */
const SOUND_TOLERANCE_FRAMES = 0.5;
const MAX_LATE_FRAME_COUNT = 8;

export interface PlayerOptions extends FrameCacheOptions {
  /** The player takes ownership of them. */
  readonly clipPlayers: readonly ClipPlayer[];
  /** Calls back before the next screen refresh, with a monotonic time. */
  readonly requestFrame: (callback: (nowMs: number) => void) => void;
  /** Playback starts when the cache is full, or after this long. */
  readonly prerollTimeoutMs: number;
  readonly isLooping: () => boolean;
  /** Takes ownership of `picture`, which has the size `frameSize`. */
  readonly presentPicture: (picture: SkPicture, frameIndex: number) => void;
  readonly onFrameIndexChange: (frameIndex: number) => void;
  readonly onEnd: () => void;
}

/** Plays a frame source in real time. A frame that is not rendered in time is dropped. */
export interface Player {
  play(): void;
  pause(): void;
  seek(frameIndex: number): void;
  getFrameIndex(): number;
  getCacheByteCount(): number;
  dispose(): void;
}

export function createPlayer(options: PlayerOptions): Player {
  const { context, source, frameSize, clipPlayers, requestFrame } = options;
  const { fps, frameCount } = source;
  let cache = createFrameCache(options, presentFrame);
  const clock = createPlaybackClock(clipPlayers, convertIndexToTimeMs(SOUND_TOLERANCE_FRAMES, fps));
  const recorder = context.skia.PictureRecorder();
  const tilePaint = context.skia.Paint();
  // Antialiased edges would show as seams between the tiles.
  tilePaint.setAntiAlias(false);
  let frameIndex = 0;
  let presentedIndex = -1;
  let lateFrameCount = 0;
  /** Identifies the current run of `play`, so that the callbacks of an earlier one stop. */
  let runToken: symbol | null = null;

  function recordFrame({ tiles }: CachedFrame): SkPicture {
    const canvas = recorder.beginRecording(
      createSkiaRect(context.skia, createSizeBounds(frameSize)),
    );
    canvas.scale(
      frameSize.width / cache.frameSize.width,
      frameSize.height / cache.frameSize.height,
    );
    for (const { image, bounds } of tiles) {
      canvas.drawImageOptions(
        image,
        bounds.minX,
        bounds.minY,
        FilterMode.Linear,
        MipmapMode.None,
        tilePaint,
      );
    }
    return recorder.finishRecordingAsPicture();
  }

  function presentFrame(): void {
    const frame = cache.findFrame();
    if (!frame || frame.frameIndex <= presentedIndex) return;
    presentedIndex = frame.frameIndex;
    options.presentPicture(recordFrame(frame), frame.frameIndex);
  }

  /** If rendering cannot keep up, a lower resolution lets every frame stay cached for the later loops. */
  function handleLateFrame(): void {
    if (!options.isLooping() || ++lateFrameCount !== MAX_LATE_FRAME_COUNT) return;
    const reducedSize = computeReducedSize(frameSize, frameCount);
    if (!reducedSize) return;
    cache.dispose();
    cache = createFrameCache({ ...options, frameSize: reducedSize }, presentFrame);
  }

  function movePlayhead(nextIndex: number, isPlaying: boolean): void {
    frameIndex = nextIndex;
    options.onFrameIndexChange(frameIndex);
    cache.setPlayhead(frameIndex, isPlaying);
    presentFrame();
    if (isPlaying && presentedIndex < frameIndex) handleLateFrame();
  }

  function seek(requestedIndex: number): void {
    const nextIndex = clamp(requestedIndex, 0, frameCount - 1);
    clock.seek(convertIndexToTimeMs(nextIndex, fps));
    if (nextIndex < presentedIndex) presentedIndex = -1;
    movePlayhead(nextIndex, false);
  }

  function pause(): void {
    runToken = null;
    seek(frameIndex);
  }

  function advancePlayhead(elapsedMs: number): void {
    const nextIndex = convertTimeToIndex(clock.advance(elapsedMs), fps);
    if (nextIndex < frameCount) {
      if (nextIndex > frameIndex) movePlayhead(nextIndex, true);
    } else if (options.isLooping()) {
      seek(0);
      clock.advance(0);
    } else {
      runToken = null;
      seek(frameCount - 1);
      options.onEnd();
    }
  }

  function play(): void {
    const token = (runToken = Symbol("run"));
    let prerollEndMs: number | null = null;
    let previousMs: number | null = null;

    function handleRefresh(nowMs: number): void {
      if (token !== runToken) return;
      requestFrame(handleRefresh);
      prerollEndMs ??= nowMs + options.prerollTimeoutMs;
      if (previousMs === null && !cache.isFilled() && nowMs < prerollEndMs) return;
      advancePlayhead(nowMs - (previousMs ?? nowMs));
      previousMs = nowMs;
    }

    seek(frameIndex);
    requestFrame(handleRefresh);
  }

  return {
    play,
    pause,
    seek,
    getFrameIndex: () => frameIndex,
    getCacheByteCount: () => cache.getByteCount(),
    dispose() {
      runToken = null;
      clipPlayers.forEach(({ player }) => player.dispose());
      cache.dispose();
      recorder.dispose();
      tilePaint.dispose();
    },
  };
}
