import type { FrameSource } from "@/engine/animation/frame-source";
import { convertIndexToTimeMs } from "@/engine/animation/timeline";
import { TRANSPARENT, WHITE } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { isEmptyBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { hideProgress } from "@/engine/jobs/progress";
import { createFrameRenderer } from "@/engine/render/playback/frame-renderer";
import type { RenderContext } from "@/engine/render/render-context";
import type { RenderedDrawing } from "@/engine/render/render-region";
import { buildScene } from "@/engine/render/scene/build-scene";
import { diffScenes } from "@/engine/render/scene/scene-diff";

import type { ClipFormat, FrameWriter } from "./frame-writer";

export interface ClipContent {
  readonly frames: FrameSource;
  /** The index in `frames` of the first exported frame. */
  readonly startIndex: number;
  /** Returns the sound between two times of `frames`. */
  readonly mixSound?: (startMs: number, endMs: number) => Job<Int16Array>;
}

function haveEqualPictures(first: Drawing, second: Drawing): boolean {
  return (
    first.width === second.width &&
    first.height === second.height &&
    isEmptyBounds(diffScenes(buildScene(first), buildScene(second)).dirtyBounds)
  );
}

/** Renders each frame with the renderer that playback uses, and passes it to `writer`. */
export function* writeClip(
  context: RenderContext,
  { frames, startIndex, mixSound }: ClipContent,
  format: ClipFormat,
  writer: FrameWriter,
): Job {
  const renderer = createFrameRenderer(context, format, format.hasAlpha ? TRANSPARENT : WHITE);
  const getTimeMs = (frameIndex: number): number =>
    convertIndexToTimeMs(startIndex + frameIndex, format.fps);
  let rendered: RenderedDrawing | null = null;

  function* writeFrame(frameIndex: number): Job {
    const drawing = yield* frames.getFrame(
      startIndex + frameIndex,
      Math.max(format.width, format.height),
    );
    if (!rendered || !haveEqualPictures(rendered.drawing, drawing)) {
      rendered = { drawing, image: yield* renderer.renderPixels(drawing) };
    }
    const soundSamples =
      format.hasSound && mixSound
        ? yield* mixSound(getTimeMs(frameIndex), getTimeMs(frameIndex + 1))
        : new Int16Array();
    yield* writer.writeFrame(rendered.image, frameIndex, soundSamples);
  }

  try {
    for (let frameIndex = 0; frameIndex < format.frameCount; frameIndex++) {
      yield* hideProgress(writeFrame(frameIndex));
      yield (frameIndex + 1) / format.frameCount;
    }
    yield* writer.finish();
  } finally {
    renderer.dispose();
  }
}
