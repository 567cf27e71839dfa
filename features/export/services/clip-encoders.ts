import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import { createImageSequenceWriter } from "@/engine/formats/clip/image-sequence-writer";
import type { ProresProfile } from "@/engine/formats/prores/encode-slice";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import type { Services } from "@/services/services";

import type { ExportRequest } from "./export-format";
import type { OutputDirectory } from "./output-directory";

const FRAME_NUMBER_DIGIT_COUNT = 5;

export interface ClipRequest extends Pick<ExportRequest, "drawing" | "settings"> {
  readonly scope: Pick<ExportRequest["scope"], "services" | "drawingName">;
}

interface ClipTarget {
  readonly services: Services;
  readonly outputDirectory: OutputDirectory;
  /** The file name without its extension. */
  readonly baseName: string;
  readonly format: ClipFormat;
  readonly startIndex: number;
  /** Passes every frame of the clip to `writer`. */
  writeFrames(writer: FrameWriter): Job;
}

export interface ClipEncoder {
  /** Videos carry sound and have even dimensions. */
  readonly isVideo: boolean;
  readonly supportsAlpha: boolean;
  readonly sizeKey: "animatedImageSidePx" | "videoSidePx";
  readonly maxPixelCount?: number;
  /** May return a sentence for the user. */
  encode(target: ClipTarget): Job<string | void>;
}

export const GIF_ENCODER: ClipEncoder = {
  isVideo: false,
  supportsAlpha: true,
  sizeKey: "animatedImageSidePx",
  *encode({ outputDirectory, baseName, format, writeFrames }) {
    const { createGifWriter } = yield* awaitPromise(import("@/engine/formats/gif/gif-writer"));
    yield* writeFrames(
      createGifWriter(format, yield* outputDirectory.createFile(`${baseName}.gif`)),
    );
  },
};

export const APNG_ENCODER: ClipEncoder = {
  isVideo: false,
  supportsAlpha: true,
  sizeKey: "animatedImageSidePx",
  *encode({ services, outputDirectory, baseName, format, writeFrames }) {
    const { createApngWriter } = yield* awaitPromise(import("@/engine/formats/png/apng-writer"));
    const sink = yield* outputDirectory.createFile(`${baseName}.png`);
    yield* writeFrames(createApngWriter(services.renderContext.skia, format, sink));
  },
};

export const HEVC_ENCODER: ClipEncoder = {
  isVideo: true,
  supportsAlpha: false,
  sizeKey: "videoSidePx",
  // The limit of the hardware encoders in phones.
  maxPixelCount: 3840 * 2160,
  *encode({ services, outputDirectory, baseName, format, writeFrames }) {
    const path = outputDirectory.getPath(`${baseName}.mp4`);
    const writer = yield* awaitPromise(services.mediaCodec.openVideoWriter(path, format));
    try {
      yield* writeFrames(writer);
    } finally {
      writer.dispose();
    }
    return writer.isHevc ? undefined : "This device can’t make HEVC, so the video is H.264.";
  },
};

export function createProresEncoder(profile: ProresProfile): ClipEncoder {
  return {
    isVideo: true,
    supportsAlpha: profile === "4444",
    sizeKey: "videoSidePx",
    *encode({ outputDirectory, baseName, format, writeFrames }) {
      const { createProresWriter } = yield* awaitPromise(
        import("@/engine/formats/prores/prores-writer"),
      );
      yield* writeFrames(
        createProresWriter(profile, format, yield* outputDirectory.createFile(`${baseName}.mov`)),
      );
    },
  };
}

export const IMAGE_SEQUENCE_ENCODER: ClipEncoder = {
  isVideo: false,
  supportsAlpha: true,
  sizeKey: "videoSidePx",
  encode: ({ services, outputDirectory, baseName, startIndex, writeFrames }) =>
    writeFrames(
      createImageSequenceWriter(services.renderContext.skia, (frameIndex) => {
        const frameNumber = String(startIndex + frameIndex + 1).padStart(
          FRAME_NUMBER_DIGIT_COUNT,
          "0",
        );
        return outputDirectory.createFile(`${baseName} ${frameNumber}.png`);
      }),
    ),
};
