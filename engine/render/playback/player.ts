import type { SkPicture } from "@shopify/react-native-skia";

import { type ClipPlayer, createPlaybackClock } from "@/engine/animation/playback-clock";
import { convertIndexToTimeMs, convertTimeToIndex } from "@/engine/animation/timeline";
import { clamp } from "@/engine/geometry/scalar";
import type { Scheduler } from "@/engine/jobs/scheduler";
import type { SkiaApi } from "@/engine/render/skia-api";

import type { FrameCache } from "./frame-cache";
import { createPlaybackRecorder } from "./playback-recorder";
import { type Preroll, startPreroll } from "./preroll";

/** Sound that is off by more than this fraction of a frame is restarted. */
const SOUND_TOLERANCE_FRAMES = 0.5;

export interface PlayerOptions {
  readonly skia: SkiaApi;
  readonly scheduler: Scheduler;
  /** The caller owns it, and must not change its source while the player exists. */
  readonly cache: FrameCache;
  /** The player takes ownership of them. */
  readonly clipPlayers: readonly ClipPlayer[];
  /** Calls back before the next screen refresh, with a monotonic time. */
  readonly requestFrame: (callback: (nowMs: number) => void) => void;
  /** With "wait", the clock rests until the remaining frames can play without a stall. */
  readonly lateFramePolicy: "wait" | "drop";
  readonly isLooping: () => boolean;
  /** Takes ownership of `picture`, which has the size `cache.frameSize`. */
  readonly presentPicture: (picture: SkPicture, frameIndex: number) => void;
  readonly onFrameIndexChange: (frameIndex: number) => void;
  /** Receives a `fraction` from 0 to 1 during a long wait for frames, and null when it ends. */
  readonly onPrerollProgress?: (fraction: number | null) => void;
  readonly onEnd: () => void;
}

/** Plays the source of a frame cache in real time. */
export interface Player {
  play(): void;
  pause(): void;
  seek(frameIndex: number): void;
  getFrameIndex(): number;
  dispose(): void;
}

export function createPlayer(options: PlayerOptions): Player {
  const { skia, scheduler, cache, clipPlayers, requestFrame } = options;
  const { fps, frameCount } = cache.getSource();
  const waitsForFrames = options.lateFramePolicy === "wait";
  const clock = createPlaybackClock(clipPlayers, convertIndexToTimeMs(SOUND_TOLERANCE_FRAMES, fps));
  const recorder = createPlaybackRecorder(skia, scheduler, cache.frameSize);
  let frameIndex = 0;
  let presentedIndex = -1;
  let preroll: Preroll | null = null;
  /** Identifies the current run of `play`, so that the callbacks of an earlier one stop. */
  let runToken: symbol | null = null;
  const unsubscribe = cache.subscribe(() => {
    preroll?.countRenderedFrame();
    presentFrame();
  });

  function presentFrame(): void {
    const entry = cache.findFrame();
    if (!entry || entry.frameIndex <= presentedIndex) return;
    if (waitsForFrames && entry.frameIndex < frameIndex) return;
    presentedIndex = entry.frameIndex;
    options.presentPicture(recorder.recordFrame(entry.frame), entry.frameIndex);
    recorder.preloadFrames(cache.listNextFrames());
  }

  function movePlayhead(nextIndex: number, isPlaying: boolean): void {
    frameIndex = nextIndex;
    options.onFrameIndexChange(frameIndex);
    // A wait can be long, so it shares the scheduler with other jobs, such as thumbnails.
    if (waitsForFrames) cache.prepareFrames(frameIndex);
    else cache.setPlayhead(frameIndex, isPlaying);
    presentFrame();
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

  function updatePreroll({ getProgress }: Preroll, nowMs: number): void {
    const remainingCount = cache.countFramesToPrepare();
    if (remainingCount === 0) {
      recorder.preloadFrames(cache.listNextFrames());
      if (!recorder.isPreloading()) preroll = null;
    }
    options.onPrerollProgress?.(preroll && getProgress(nowMs, remainingCount));
  }

  function play(): void {
    const token = (runToken = Symbol("run"));
    let previousMs: number | null = null;

    function handleRefresh(nowMs: number): void {
      if (token !== runToken) return;
      requestFrame(handleRefresh);
      if (waitsForFrames && !preroll && (previousMs === null || presentedIndex < frameIndex)) {
        preroll = startPreroll(nowMs);
        previousMs = null;
        seek(frameIndex);
      }
      if (preroll) updatePreroll(preroll, nowMs);
      if (preroll) return;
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
    dispose() {
      runToken = null;
      clipPlayers.forEach(({ player }) => player.dispose());
      unsubscribe();
      cache.stopRendering();
      recorder.dispose();
    },
  };
}
