import path from "node:path";

import { createFakeServices } from "@/dev/fakes/fake-services";
import { MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import type { Drawing } from "@/engine/drawing/drawing";
import { createScheduler } from "@/engine/jobs/scheduler";
import type { PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import type { ClipRequest } from "@/features/export/services/clip-encoders";
import type { ExportPlan } from "@/features/export/services/export-format";
import { createOutputDirectory } from "@/features/export/services/output-directory";
import {
  type ExportSettings,
  getExportSettingsStore,
} from "@/features/export/store/export-settings-store";

import { runTool, writeTemporaryFile } from "./external-tools";

const CLICK_THRESHOLD = 10_000;

export type PlanFactory = (request: ClipRequest) => ExportPlan;

/** Runs the app's export job at the size of the canvas, and returns the names and copies of its files. */
export async function exportClip(
  context: RenderContext,
  createPlan: PlanFactory,
  drawing: Drawing,
  changes: Partial<ExportSettings> = {},
) {
  const services = createFakeServices(context);
  const sidePx = Math.max(drawing.width, drawing.height);
  const settings = {
    ...getExportSettingsStore(services).getState(),
    videoSidePx: sidePx,
    animatedImageSidePx: sidePx,
    ...changes,
  };
  const outputDirectory = createOutputDirectory(services);
  const { runJob } = createScheduler(setImmediate);
  await runJob(
    createPlan({ scope: { services, drawingName: "Clip" }, drawing, settings }).writeFiles(
      outputDirectory,
    ),
  );
  await runJob(outputDirectory.flush());

  return Promise.all(
    (await outputDirectory.listPaths()).map(async (outputPath) => ({
      name: path.basename(outputPath),
      filePath: writeTemporaryFile(
        path.extname(outputPath),
        await services.fileSystem.readFile(outputPath),
      ),
    })),
  );
}

export function probeVideo(filePath: string) {
  const args = [
    "-v",
    "error",
    "-select_streams",
    "v",
    "-show_streams",
    "-show_entries",
    "packet=duration_time",
    "-of",
    "json",
    filePath,
  ];
  const {
    streams: [stream],
    packets,
  } = JSON.parse(runTool("ffprobe", args).toString());
  return {
    codec: [stream.codec_name, stream.profile].filter(Boolean).join(" "),
    width: stream.width,
    height: stream.height,
    frameCount: packets.length,
    durationMs: Math.round(
      1000 * packets.reduce((sum, packet) => sum + Number(packet.duration_time), 0),
    ),
  };
}

function runDecoder(filePath: string, outputOptions: string): Buffer {
  return runTool("ffmpeg", [
    "-v",
    "error",
    "-xerror",
    "-i",
    filePath,
    ...outputOptions.split(" "),
    "-",
  ]);
}

export function decodeFrames(filePath: string): PixelImage[] {
  const { width, height } = probeVideo(filePath);
  const bytes = runDecoder(
    filePath,
    "-fps_mode passthrough -sws_flags accurate_rnd+full_chroma_int+neighbor -pix_fmt rgba -f rawvideo",
  );
  const frameByteCount = width * height * 4;
  return Array.from({ length: bytes.length / frameByteCount }, (_, index) => ({
    width,
    height,
    pixels: new Uint8Array(bytes.subarray(index * frameByteCount, (index + 1) * frameByteCount)),
  }));
}

export function findClickTimeMs(filePath: string): number {
  const bytes = new Uint8Array(
    runDecoder(filePath, `-vn -ac 1 -ar ${MIX_SAMPLE_RATE_HZ} -f s16le`),
  );
  return (
    (1000 * new Int16Array(bytes.buffer).findIndex((sample) => sample > CLICK_THRESHOLD)) /
    MIX_SAMPLE_RATE_HZ
  );
}
