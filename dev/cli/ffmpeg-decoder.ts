import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { MediaDecoder } from "@/engine/animation/media-decoder";
import { MIX_CHANNEL_COUNT, MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import { countFramesBefore } from "@/engine/animation/timeline";
import { concatenateBytes } from "@/engine/bytes";
import type { MediaSource } from "@/engine/drawing/track";
import { memoizeByIdentity } from "@/engine/memoize";

import { CliError } from "./cli-document";

/** A frame that started up to this long before a requested time is still found. */
const MAX_FRAME_DURATION_MS = 1000;

/** Returns what ffmpeg writes to its standard output. */
function runFfmpeg(options: readonly string[]): Uint8Array<ArrayBuffer> {
  try {
    const args = ["-loglevel", "error", ...options, "-"];
    return new Uint8Array(execFileSync("ffmpeg", args, { maxBuffer: Infinity, stdio: "pipe" }));
  } catch (error) {
    throw new CliError(`A sound or video track couldn’t be decoded with ffmpeg. ${error}`);
  }
}

/** Stands in for a device's decoders with the `ffmpeg` program. */
export function createFfmpegDecoder(): MediaDecoder & { dispose(): void } {
  const directory = mkdtempSync(path.join(tmpdir(), "filbert-media-"));
  let fileCount = 0;

  const getInputOptions = memoizeByIdentity(({ chunks }: MediaSource) => {
    const filePath = path.join(directory, String(fileCount++));
    writeFileSync(filePath, concatenateBytes(chunks.map((chunk) => chunk.bytes)));
    return ["-protocol_whitelist", "file", "-i", filePath];
  });

  const getSamples = memoizeByIdentity((source: MediaSource) => {
    const format = ["-ar", `${MIX_SAMPLE_RATE_HZ}`, "-ac", `${MIX_CHANNEL_COUNT}`, "-f", "s16le"];
    return new Int16Array(runFfmpeg([...getInputOptions(source), ...format]).buffer);
  });

  const getSampleOffset = (timeMs: number): number =>
    countFramesBefore(timeMs, MIX_SAMPLE_RATE_HZ) * MIX_CHANNEL_COUNT;

  return {
    decodeAudio: async (source, startMs, durationMs) => ({
      sampleRateHz: MIX_SAMPLE_RATE_HZ,
      channelCount: MIX_CHANNEL_COUNT,
      samples: getSamples(source).subarray(
        getSampleOffset(startMs),
        getSampleOffset(startMs + durationMs),
      ),
    }),
    async decodeVideoFrame(source, timeMs) {
      const startMs = Math.max(0, timeMs - MAX_FRAME_DURATION_MS);
      // Reversing makes the last frame that starts before `timeMs` the first.
      const filter = `trim=end=${Math.ceil(timeMs - startMs)}ms,reverse`;
      const format = ["-vf", filter, "-frames:v", "1", "-c:v", "png", "-f", "image2pipe"];
      return runFfmpeg(["-ss", `${Math.floor(startMs)}ms`, ...getInputOptions(source), ...format]);
    },
    dispose: () => rmSync(directory, { recursive: true }),
  };
}
