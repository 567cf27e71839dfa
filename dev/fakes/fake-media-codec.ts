import { PNG } from "pngjs";

import { openSoftwareVideoWriter } from "@/dev/software-video-writer";
import type { FileSystem } from "@/services/file-system";
import type { MediaCodec, MediaInfo } from "@/services/media-codec";

/** Differs from the export rate, so that tests cover resampling. */
const SAMPLE_RATE_HZ = 44_100;
const CLICK_DURATION_MS = 5;
const CLICK_SAMPLE_VALUE = 30_000;
const VIDEO_FRAME_DURATION_MS = 100;

/** The sound is silence with clicks. The red value of each video frame is its index at 10 fps. */
interface FakeMedia extends MediaInfo {
  readonly clickTimesMs: readonly number[];
}

/** Returns the bytes of a file that the fake codec decodes. */
export function encodeFakeMedia(fields: Partial<FakeMedia>): Uint8Array {
  const defaults: FakeMedia = {
    durationMs: 1000,
    hasAudio: true,
    videoSize: null,
    clickTimesMs: [],
  };
  return new TextEncoder().encode(JSON.stringify({ ...defaults, ...fields }));
}

function countSamples(durationMs: number): number {
  return Math.max(0, Math.round((durationMs * SAMPLE_RATE_HZ) / 1000));
}

export function createFakeMediaCodec(fileSystem: FileSystem): MediaCodec {
  async function readMedia(path: string): Promise<FakeMedia> {
    return JSON.parse(new TextDecoder().decode(await fileSystem.readFile(path)));
  }

  return {
    convertHeicToPng: (bytes) =>
      Promise.reject(new Error(`the fake codec cannot decode ${bytes.length} bytes of HEIC`)),
    openVideoWriter: (path, format) => openSoftwareVideoWriter(fileSystem, path, format),
    probeMedia: readMedia,

    async decodeAudio(path, startMs, durationMs) {
      const media = await readMedia(path);
      const samples = new Int16Array(
        countSamples(Math.min(durationMs, media.durationMs - startMs)),
      );
      for (const timeMs of media.clickTimesMs) {
        const offsetMs = timeMs - startMs;
        samples.fill(
          CLICK_SAMPLE_VALUE,
          countSamples(offsetMs),
          countSamples(offsetMs + CLICK_DURATION_MS),
        );
      }
      return { sampleRateHz: SAMPLE_RATE_HZ, channelCount: 1, samples };
    },

    async decodeVideoFrame(path, timeMs) {
      if (!(await readMedia(path)).videoSize) throw new Error(`path "${path}" has no video`);
      const image = new PNG({ width: 1, height: 1 });
      image.data.set([Math.floor(timeMs / VIDEO_FRAME_DURATION_MS), 0, 0, 255]);
      return new Uint8Array(PNG.sync.write(image));
    },
  };
}
