import memoizeOne from "memoize-one";

import type { ByteSink } from "@/engine/formats/export/byte-sink";
import type { Job } from "@/engine/jobs/job";
import { encodePng } from "@/engine/render/pixel-image";
import type { SkiaApi } from "@/engine/render/skia-api";

import type { FrameWriter } from "./frame-writer";

/** Writes one PNG file for each frame. */
export function createImageSequenceWriter(
  skia: SkiaApi,
  createFile: (frameIndex: number) => Job<ByteSink>,
): FrameWriter {
  const encodeFrame = memoizeOne(encodePng);
  return {
    *writeFrame(image, frameIndex) {
      const sink = yield* createFile(frameIndex);
      yield* sink.write(encodeFrame(skia, image));
    },
    *finish() {},
  };
}
