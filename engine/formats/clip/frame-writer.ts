import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

export interface ClipFormat extends Size {
  readonly fps: number;
  readonly frameCount: number;
  readonly hasAlpha: boolean;
  readonly hasSound: boolean;
}

/** Encodes a clip one frame at a time, so that its memory is independent of the frame count. */
export interface FrameWriter {
  /**
   * A frame that equals the previous one passes the same `image` object. `soundSamples` is the output
   * of `mixAudio` for the duration of the frame, and is empty if the clip has no sound.
   */
  writeFrame(image: PixelImage, frameIndex: number, soundSamples: Int16Array): Job;
  finish(): Job;
}
