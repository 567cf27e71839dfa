import type { MediaClip } from "@/engine/drawing/track";
import { createScheduler } from "@/engine/jobs/scheduler";
import { createTestClip, UNUSED_DECODER } from "@/test/support/animation";

import type { MediaDecoder } from "./media-decoder";
import { mixAudio } from "./mix-audio";

const VALUES_PER_MS = 96;

/** Mono at 1 kHz. Each sample is 20 times its source time in milliseconds. */
const RAMP_DECODER: MediaDecoder = {
  ...UNUSED_DECODER,
  decodeAudio: async (_, startMs, durationMs) => ({
    sampleRateHz: 1000,
    channelCount: 1,
    samples: Int16Array.from({ length: durationMs }, (__, index) => 20 * (startMs + index)),
  }),
};

/** Returns the left and right sample at `timeMs`. */
async function mixAt(clips: MediaClip[], timeMs: number) {
  const samples = await createScheduler(setImmediate).runJob(
    mixAudio(RAMP_DECODER, clips, 0, 1000),
  );
  return [...samples.subarray(timeMs * VALUES_PER_MS, timeMs * VALUES_PER_MS + 2)];
}

test.each<[string, Partial<MediaClip>, number]>([
  ["mono plays on both channels", {}, 10_000],
  ["an offset delays a clip", { offsetMs: 200 }, 6000],
  ["a clip is silent before its offset", { offsetMs: 600 }, 0],
  ["a trimmed start skips into the source", { trimStartMs: 100 }, 12_000],
  ["a clip is silent after its trimmed end", { trimEndMs: 400 }, 0],
  ["volume scales a clip", { volume: 0.25 }, 2500],
])("%s", async (_, fields, expectedSample) => {
  expect(await mixAt([createTestClip(fields)], 500)).toEqual([expectedSample, expectedSample]);
});

test("loud clips saturate instead of wrapping around", async () => {
  expect(await mixAt([createTestClip(), createTestClip()], 900)).toEqual([32_767, 32_767]);
});
