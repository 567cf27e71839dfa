import { createAnimationSource } from "@/engine/animation/frame-source";
import { mixAudio } from "@/engine/animation/mix-audio";
import { getFrameCount, getTimelineFps, listAudibleClips } from "@/engine/animation/timeline";
import { type ClipContent, writeClip } from "@/engine/formats/clip/write-clip";
import { hasOpaqueBackground } from "@/engine/formats/export/export-source";
import { createMediaCache } from "@/services/media-cache";

import type { ClipEncoder, ClipRequest } from "./clip-encoders";
import { resolveClipSize } from "./clip-size-option";
import type { ExportPlan } from "./export-format";
import { resolveFrameRange } from "./frame-range";
import { createTransparencyOption } from "./still-options";

export function createAnimationPlan(encoder: ClipEncoder, request: ClipRequest): ExportPlan {
  const {
    scope: { services, drawingName },
    settings,
  } = request;
  const canHideBackground = encoder.supportsAlpha && request.drawing.backgroundVisible;
  const drawing =
    canHideBackground && settings.isTransparent
      ? { ...request.drawing, backgroundVisible: false }
      : request.drawing;
  const { firstNumber, lastNumber } = resolveFrameRange(
    settings.frameRange,
    drawingName,
    getFrameCount(drawing),
  );
  const { size, sizeOption } = resolveClipSize(encoder, request);
  const clips = listAudibleClips(drawing.layers);
  const startIndex = firstNumber - 1;
  const format = {
    ...size,
    fps: getTimelineFps(drawing),
    frameCount: lastNumber - startIndex,
    hasAlpha: encoder.supportsAlpha && !hasOpaqueBackground(drawing),
    hasSound: encoder.isVideo && clips.length > 0,
  };

  return {
    summary: `${(format.frameCount / format.fps).toFixed(1)} s at ${format.fps} fps`,
    options: canHideBackground ? [sizeOption, createTransparencyOption(settings)] : [sizeOption],
    note:
      clips.length > 0 && !format.hasSound
        ? "This format has no sound. HEVC and ProRes keep it."
        : undefined,
    *writeFiles(outputDirectory) {
      // The job has its own cache, because the editor's is deleted when the drawing closes.
      const mediaCache = createMediaCache(services);
      const content: ClipContent = {
        frames: createAnimationSource(drawing, mediaCache),
        startIndex,
        mixSound: (startMs, endMs) => mixAudio(mediaCache, clips, startMs, endMs),
      };
      try {
        return yield* encoder.encode({
          services,
          outputDirectory,
          baseName: drawingName,
          format,
          startIndex,
          writeFrames: (writer) => writeClip(services.renderContext, content, format, writer),
        });
      } finally {
        void mediaCache.clear();
      }
    },
  };
}
