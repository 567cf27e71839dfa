import { createAnimationSource } from "@/engine/animation/frame-source";
import { mixAudio } from "@/engine/animation/mix-audio";
import { listAudibleClips } from "@/engine/animation/timeline";
import { roundToEvenSize } from "@/engine/formats/clip/clip-size";
import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import { type ClipContent, writeClip } from "@/engine/formats/clip/write-clip";
import { collectBytes, type SeekableByteSink } from "@/engine/formats/export/byte-sink";
import { hasOpaqueBackground } from "@/engine/formats/export/export-source";
import { createGifWriter } from "@/engine/formats/gif/gif-writer";
import { createHevcWriter } from "@/engine/formats/hevc/hevc-writer";
import { createApngWriter } from "@/engine/formats/png/apng-writer";
import { createProresWriter } from "@/engine/formats/prores/prores-writer";
import { MAX_BITMAP_PIXEL_COUNT } from "@/engine/limits";
import { computeOutputSize } from "@/engine/render/render-region";
import type { SkiaApi } from "@/engine/render/skia-api";

import { CliError } from "./cli-document";
import type { Exporter } from "./exporters";
import { createFfmpegDecoder } from "./ffmpeg-decoder";

type WriterFactory = (format: ClipFormat, sink: SeekableByteSink, skia: SkiaApi) => FrameWriter;

function createClipExporter(
  createWriter: WriterFactory,
  { isHevc = false, supportsSound = false } = {},
): Exporter {
  return function* (context, drawing, { scale, colorSpace, bitDepth }) {
    const size = computeOutputSize(drawing, scale);
    if (colorSpace !== "srgb" || bitDepth !== 8)
      throw new CliError("Animations are exported as 8-bit sRGB.");
    if (size.width * size.height > MAX_BITMAP_PIXEL_COUNT)
      throw new CliError(`${size.width} × ${size.height} pixels is too large for an animation.`);

    const decoder = createFfmpegDecoder();
    const frames = createAnimationSource(drawing, decoder);
    const clips = listAudibleClips(drawing.layers);
    const format = {
      ...(isHevc ? roundToEvenSize(size) : size),
      fps: frames.fps,
      frameCount: frames.frameCount,
      hasAlpha: !isHevc && !hasOpaqueBackground(drawing),
      hasSound: supportsSound && clips.length > 0,
    };
    const content: ClipContent = {
      frames,
      startIndex: 0,
      mixSound: (startMs, endMs) => mixAudio(decoder, clips, startMs, endMs),
    };
    try {
      return yield* collectBytes((sink) =>
        writeClip(context, content, format, createWriter(format, sink, context.skia)),
      );
    } finally {
      decoder.dispose();
    }
  };
}

export const CLIP_EXPORTERS: Readonly<Record<string, Exporter>> = {
  ".gif": createClipExporter(createGifWriter),
  ".apng": createClipExporter((format, sink, skia) => createApngWriter(skia, format, sink)),
  ".mov": createClipExporter(
    (format, sink) => createProresWriter(format.hasAlpha ? "4444" : "422", format, sink),
    { supportsSound: true },
  ),
  ".mp4": createClipExporter(createHevcWriter, { isHevc: true, supportsSound: true }),
};
