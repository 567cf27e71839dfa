import { createFakeSoundPlayer } from "@/dev/fakes/fake-media";
import { createAnimationSource, type FrameSource } from "@/engine/animation/frame-source";
import { convertTimeToIndex, getSourceTimeMs } from "@/engine/animation/timeline";
import type { RenderContext } from "@/engine/render/render-context";
import { createTestAnimation, createTestClip, UNUSED_DECODER } from "@/test/support/animation";
import { createTestRenderContext } from "@/test/support/render-context";
import { createSimulatedScreen } from "@/test/support/simulated-playback";

import type { PlayerOptions } from "./player";

const FPS = 24;
const ONE_SECOND_SOURCE: FrameSource = {
  ...createAnimationSource(createTestAnimation({ fps: FPS }), UNUSED_DECODER),
  frameCount: FPS,
  getFrameKey: String,
};
const ALL_INDEXES = Array.from({ length: FPS }, (_, index) => index);
const FRAME_BYTE_COUNT = 20 * 20 * 4;

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

function startPlayback(
  options: Partial<PlayerOptions> = {},
  screen = createSimulatedScreen(context),
  cache = screen.createCache(ONE_SECOND_SOURCE),
) {
  const shownIndexes: number[] = [];
  const player = screen.createPlayer(cache, {
    presentPicture(picture, frameIndex) {
      picture.dispose();
      shownIndexes.push(frameIndex);
    },
    ...options,
  });
  player.play();
  return { screen, player, shownIndexes };
}

/** Each frame takes `getRenderMs(frameIndex)` of the screen's time to render. */
function startSlowPlayback(
  getRenderMs: (frameIndex: number) => number,
  options: Partial<PlayerOptions> = {},
) {
  const screen = createSimulatedScreen(context);
  const cache = screen.createCache({
    ...ONE_SECOND_SOURCE,
    *getFrame(frameIndex, outputSidePx) {
      yield screen.waitForDuration(getRenderMs(frameIndex));
      return yield* ONE_SECOND_SOURCE.getFrame(frameIndex, outputSidePx);
    },
  });
  return startPlayback(options, screen, cache);
}

/** Loops two sounds that start late and whose clocks run fast and slow. */
function startWithSound() {
  const screen = createSimulatedScreen(context);
  const clipPlayers = [
    {
      clip: createTestClip(),
      player: createFakeSoundPlayer(screen.getTimeMs, { latencyMs: 120, rate: 1.01 }),
    },
    {
      clip: createTestClip({ offsetMs: 300, trimStartMs: 200 }),
      player: createFakeSoundPlayer(screen.getTimeMs, { latencyMs: 130, rate: 0.99 }),
    },
  ];
  const playback = startPlayback({ clipPlayers, isLooping: () => true }, screen);

  /** Returns, for each refresh and each sound that is heard, how many frames it is from the picture. */
  async function measureOffsets(durationMs: number) {
    const offsets: number[] = [];
    await screen.advanceTime(durationMs, () => {
      const [pictureIndex] = playback.shownIndexes.slice(-1);
      for (const { clip, player } of clipPlayers) {
        const soundIndex = convertTimeToIndex(
          player.getPositionMs() - getSourceTimeMs(clip, 0),
          FPS,
        );
        if (player.isAudible()) offsets.push(Math.abs(soundIndex - pictureIndex));
      }
    });
    return offsets;
  }

  return { ...playback, measureOffsets };
}

test("playback shows every frame once, in order", async () => {
  const { screen, shownIndexes } = startPlayback();

  await screen.advanceTime(1500);

  expect(shownIndexes).toEqual(ALL_INDEXES);
});

test("playback without a loop ends on the last frame", async () => {
  const onEnd = jest.fn();
  const { screen, player } = startPlayback({ onEnd });

  await screen.advanceTime(1100);

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(player.getFrameIndex()).toBe(FPS - 1);
});

test("a cache smaller than the animation still supplies every frame", async () => {
  const screen = createSimulatedScreen(context);
  const cache = screen.createCache(ONE_SECOND_SOURCE, {
    maxByteCount: 2 * FRAME_BYTE_COUNT,
  });
  const { shownIndexes } = startPlayback({ isLooping: () => true }, screen, cache);

  await screen.advanceTime(2200);

  expect(shownIndexes.slice(0, 2 * FPS)).toEqual([...ALL_INDEXES, ...ALL_INDEXES]);
  expect(cache.getByteCount()).toBeLessThanOrEqual(3 * FRAME_BYTE_COUNT);
});

test("an animation that renders too slowly plays without a stall after a wait", async () => {
  const { screen, player } = startSlowPlayback(() => 100);
  const playingTimesMs: number[] = [];

  await screen.advanceTime(5000, () => {
    if (player.getFrameIndex() % (FPS - 1) > 0) playingTimesMs.push(screen.getTimeMs());
  });

  expect(player.getFrameIndex()).toBe(FPS - 1);
  expect(Math.max(...playingTimesMs) - playingTimesMs[0]).toBeLessThan(1000);
});

test("a long wait reports rising progress and then its end", async () => {
  const fractions: (number | null)[] = [];
  const { screen } = startSlowPlayback(() => 100, {
    onPrerollProgress: (fraction) => fractions.push(fraction),
  });

  await screen.advanceTime(5000);

  const shownFractions = fractions.filter((fraction) => fraction !== null);
  expect(shownFractions).toEqual([...shownFractions].sort((first, second) => first - second));
  expect(shownFractions.at(-1)).toBeGreaterThan(0.9);
  expect(fractions.at(-1)).toBeNull();
});

test("frames that become slow during playback are waited for", async () => {
  const { screen, shownIndexes } = startSlowPlayback((frameIndex) => (frameIndex < 20 ? 0 : 500));

  await screen.advanceTime(5000);

  expect(shownIndexes).toEqual(ALL_INDEXES);
});

test("the drop policy ends on time and leaves out late frames", async () => {
  const onEnd = jest.fn();
  const { screen, shownIndexes } = startSlowPlayback(() => 100, { lateFramePolicy: "drop", onEnd });

  await screen.advanceTime(1100);

  expect(onEnd).toHaveBeenCalled();
  expect(shownIndexes.length).toBeGreaterThan(4);
  expect(shownIndexes.length).toBeLessThan(FPS);
});

test("sound stays within one frame of the picture for 100 loops", async () => {
  const { measureOffsets, shownIndexes } = startWithSound();

  const offsets = await measureOffsets(120_000);

  expect(shownIndexes.filter((frameIndex) => frameIndex === 0).length).toBeGreaterThan(100);
  expect(offsets.length).toBeGreaterThan(9000);
  expect(Math.max(...offsets)).toBeLessThanOrEqual(1);
});

test.each([2, 10, 20])(
  "sound stays within one frame of the picture after a seek to %d",
  async (frameIndex) => {
    const { screen, player, measureOffsets } = startWithSound();
    await screen.advanceTime(700);

    player.seek(frameIndex);

    const offsets = await measureOffsets(600);
    expect(offsets).not.toEqual([]);
    expect(Math.max(...offsets)).toBeLessThanOrEqual(1);
  },
);

test("a sound that never starts does not hold up the picture", async () => {
  const clipPlayers = [{ clip: createTestClip(), player: createFakeSoundPlayer(() => 0) }];
  const { screen, player } = startPlayback({ clipPlayers });

  await screen.advanceTime(1600);

  expect(player.getFrameIndex()).toBe(FPS - 1);
});
