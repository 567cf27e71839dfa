import { formatDuration } from "@/components/format-text";
import { omitHiddenImages } from "@/engine/animation/element-filter";
import {
  createTimelapseSource,
  getTimelapseDurationMs,
  type Timelapse,
} from "@/engine/animation/timelapse";
import { writeClip } from "@/engine/formats/clip/write-clip";

import { type ClipRequest, HEVC_ENCODER } from "./clip-encoders";
import { resolveClipSize } from "./clip-size-option";
import type { ExportFormat, ExportPlan } from "./export-format";
import { createChoices } from "./still-options";

const SHORT_DURATION_MS = 30_000;

export function createTimelapsePlan(timelapse: Timelapse, request: ClipRequest): ExportPlan {
  const {
    scope: { services, drawingName },
    settings: { timelapseLength },
  } = request;
  const durationMs =
    timelapseLength === "full" ? getTimelapseDurationMs(timelapse) : SHORT_DURATION_MS;
  const source = createTimelapseSource(timelapse, durationMs);
  const { size, sizeOption } = resolveClipSize(HEVC_ENCODER, request);
  const format = {
    ...size,
    fps: source.fps,
    frameCount: source.frameCount,
    hasAlpha: false,
    hasSound: false,
  };
  const choices = createChoices(
    "timelapseLength",
    ["full", "short"],
    timelapseLength,
    (length) => ({ label: length === "full" ? "Full length" : "30 seconds" }),
  );

  return {
    summary: formatDuration(durationMs),
    options: [{ kind: "chips", label: "Length", choices }, sizeOption],
    note: "Photos and videos that are now hidden or deleted are left out.",
    writeFiles(outputDirectory) {
      const content = { frames: omitHiddenImages(source, timelapse.finalDrawing), startIndex: 0 };
      return HEVC_ENCODER.encode({
        services,
        outputDirectory,
        baseName: `${drawingName} Timelapse`,
        format,
        startIndex: 0,
        writeFrames: (writer) => writeClip(services.renderContext, content, format, writer),
      });
    },
  };
}

export function createTimelapseFormat(timelapse: Timelapse): ExportFormat {
  return {
    id: "timelapse",
    label: "Timelapse",
    category: "Video",
    mimeType: "video/mp4",
    canSaveToPhotos: true,
    createPlan: (request) => createTimelapsePlan(timelapse, request),
  };
}
