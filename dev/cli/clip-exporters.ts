import { createAnimationSource } from "@/engine/animation/frame-source";
import { listTracks } from "@/engine/animation/timeline";
import { roundToEvenSize } from "@/engine/formats/clip/clip-size";
import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import { writeClip } from "@/engine/formats/clip/write-clip";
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

type WriterFactory = (format: ClipFormat, sink: SeekableByteSink, skia: SkiaApi) => FrameWriter;

function refuseMedia(): never {
  throw new CliError(
    "Sound and video tracks need a device’s decoders. Mute them, or export from the app.",
  );
}

function createClipExporter(createWriter: WriterFactory, { isHevc = false } = {}): Exporter {
  return (context, drawing, { scale, colorSpace, bitDepth }) => {
    const size = computeOutputSize(drawing, scale);
    if (colorSpace !== "srgb" || bitDepth !== 8)
      throw new CliError("Animations are exported as 8-bit sRGB.");
    if (size.width * size.height > MAX_BITMAP_PIXEL_COUNT)
      throw new CliError(`${size.width} × ${size.height} pixels is too large for an animation.`);
    if (listTracks(drawing).some(({ visible, track }) => visible && track.clip)) refuseMedia();

    const frames = createAnimationSource(drawing, {
      decodeAudio: refuseMedia,
      decodeVideoFrame: refuseMedia,
    });
    const format = {
      ...(isHevc ? roundToEvenSize(size) : size),
      fps: frames.fps,
      frameCount: frames.frameCount,
      hasAlpha: !isHevc && !hasOpaqueBackground(drawing),
      hasSound: false,
    };
    return collectBytes((sink) =>
      writeClip(
        context,
        { frames, startIndex: 0 },
        format,
        createWriter(format, sink, context.skia),
      ),
    );
  };
}

export const CLIP_EXPORTERS: Readonly<Record<string, Exporter>> = {
  ".gif": createClipExporter(createGifWriter),
  ".apng": createClipExporter((format, sink, skia) => createApngWriter(skia, format, sink)),
  ".mov": createClipExporter((format, sink) =>
    createProresWriter(format.hasAlpha ? "4444" : "422", format, sink),
  ),
  ".mp4": createClipExporter(createHevcWriter, { isHevc: true }),
};
