import type { Drawing } from "@/engine/drawing/drawing";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { evaluateDrawing } from "./evaluate-drawing";
import { computeFrameKey } from "./frame-key";
import { loadVideoFrames, type MediaDecoder } from "./media-decoder";
import { convertIndexToTimeMs, getFrameCount, getTimelineFps } from "./timeline";

/** A sequence of still drawings, which playback and the exports render. */
export interface FrameSource {
  readonly fps: number;
  readonly frameCount: number;
  /** True if the frames change while they play, so that none can be rendered ahead. */
  readonly isLive?: boolean;
  /** Frames with equal keys look the same, in this source and in any other. */
  readonly getFrameKey?: (frameIndex: number) => string;
  /** `outputSidePx` is the longer side at which the drawing will be rendered. */
  getFrame(frameIndex: number, outputSidePx: number): Job<Drawing>;
}

export function createAnimationSource(drawing: Drawing, decoder: MediaDecoder): FrameSource {
  const fps = getTimelineFps(drawing);
  return {
    fps,
    frameCount: getFrameCount(drawing),
    getFrameKey: (frameIndex) => computeFrameKey(drawing, convertIndexToTimeMs(frameIndex, fps)),
    *getFrame(frameIndex, outputSidePx) {
      const timeMs = convertIndexToTimeMs(frameIndex, fps);
      const videoFrames = yield* awaitPromise(
        loadVideoFrames(decoder, drawing, timeMs, outputSidePx),
      );
      return evaluateDrawing(drawing, timeMs, videoFrames);
    },
  };
}
