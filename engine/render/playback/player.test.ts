import { createFakeSoundPlayer } from "@/dev/fakes/fake-media";
import { createAnimationSource, type FrameSource } from "@/engine/animation/frame-source";
import { convertTimeToIndex, getSourceTimeMs } from "@/engine/animation/timeline";
import type { RenderContext } from "@/engine/render/render-context";
import { createTestAnimation, createTestClip, UNUSED_DECODER } from "@/test/support/animation";
import { createTestRenderContext } from "@/test/support/render-context";
import { createSimulatedScreen } from "@/test/support/simulated-playback";

import type { PlayerOptions } from "./player";

const FPS = 24;
const ONE_SECOND_SOURCE = {
  ...createAnimationSource(createTestAnimation({ fps: FPS }), UNUSED_DECODER),
  frameCount: FPS,
};

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

function startPlayback(
  options: Partial<PlayerOptions> = {},
  screen = createSimulatedScreen(context),
) {
  const shownIndexes: number[] = [];
  const player = screen.createPlayer(ONE_SECOND_SOURCE, {
    presentPicture(picture, frameIndex) {
      picture.dispose();
      shownIndexes.push(frameIndex);
    },
    ...options,
  });
  player.play();
  return { screen, player, shownIndexes };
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

  expect(shownIndexes).toEqual(Array.from({ length: FPS }, (_, index) => index));
});

test("playback without a loop ends on the last frame", async () => {
  const onEnd = jest.fn();
  const { screen, player } = startPlayback({ onEnd });

  await screen.advanceTime(1100);

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(player.getFrameIndex()).toBe(FPS - 1);
});

test("a cache smaller than the animation still supplies every frame", async () => {
  const { screen, player, shownIndexes } = startPlayback({
    maxFrameCount: 4,
    isLooping: () => true,
  });

  await screen.advanceTime(2000);

  expect(shownIndexes).toEqual(Array.from({ length: 2 * FPS }, (_, index) => index % FPS));
  expect(player.getCacheByteCount()).toBe(4 * 20 * 20 * 4);
});

test("an animation that renders too slowly plays every frame in a later loop", async () => {
  const screen = createSimulatedScreen(context);
  const shownIndexes: number[] = [];
  let finishFrame = () => {};
  const slowSource: FrameSource = {
    ...ONE_SECOND_SOURCE,
    *getFrame(...parameters) {
      yield new Promise<void>((resolve) => (finishFrame = resolve));
      return yield* ONE_SECOND_SOURCE.getFrame(...parameters);
    },
  };
  // Only eight frames of this size fit the cache.
  const frameSize = { width: 2000, height: 2000 };
  screen
    .createPlayer(slowSource, {
      frameSize,
      isLooping: () => true,
      presentPicture: (_, frameIndex) => shownIndexes.push(frameIndex),
    })
    .play();

  for (let renderCount = 0; renderCount < 2 * FPS; renderCount++) {
    await screen.advanceTime(200);
    finishFrame();
  }

  expect(new Set(shownIndexes.slice(-FPS)).size).toBe(FPS);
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
