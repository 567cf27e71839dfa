import { createAnimationSource } from "@/engine/animation/frame-source";
import type { Layer } from "@/engine/drawing/layer";
import type { RenderContext } from "@/engine/render/render-context";
import {
  createSquareFrame,
  createTestTrack,
  TRACK_ID,
  UNUSED_DECODER,
} from "@/test/support/animation";
import { BLUE, createTestDrawing, RED } from "@/test/support/drawing-builders";
import { computeMaxDifference, getPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";
import { createSimulatedScreen, readPicturePixels } from "@/test/support/simulated-playback";

import { getRawByteCount } from "./playback-budget";

const FRAMES = Array.from({ length: 8 }, (_, index) =>
  createSquareFrame(index + 1, 20 * index, RED),
);
const FRAME_SIZE = { width: 200, height: 200 };

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

function createSource(frames: readonly Layer[]) {
  const drawing = createTestDrawing({ layers: [createTestTrack(TRACK_ID, frames)] });
  const source = createAnimationSource(drawing, UNUSED_DECODER);
  return { ...source, getFrame: jest.fn(source.getFrame) };
}

function createTestCache() {
  const screen = createSimulatedScreen(context);
  const cache = screen.createCache(createSource([]), {
    frameSize: FRAME_SIZE,
    maxByteCount: 3 * getRawByteCount(FRAME_SIZE),
  });

  /** Returns the indexes of the frames that had to be rendered. */
  async function loadFrames(frames: readonly Layer[]) {
    const source = createSource(frames);
    cache.setSource(source);
    cache.setPlayhead(0, false);
    await screen.advanceTime(1);
    return source.getFrame.mock.calls.map(([frameIndex]) => frameIndex);
  }

  return { screen, cache, loadFrames };
}

test("a held frame is rendered once", async () => {
  const { loadFrames } = createTestCache();

  expect(await loadFrames([{ ...FRAMES[0], holdCount: 5 }, FRAMES[1]])).toEqual([0, 5]);
});

test("only an inserted frame is rendered, although the later ones move", async () => {
  const { loadFrames } = createTestCache();
  await loadFrames(FRAMES);

  const renderedIndexes = await loadFrames([
    FRAMES[0],
    createSquareFrame(9, 0, BLUE),
    ...FRAMES.slice(1),
  ]);

  expect(renderedIndexes).toEqual([1]);
});

test("frames are kept when the animation outgrows uncompressed storage", async () => {
  const { loadFrames } = createTestCache();
  await loadFrames(FRAMES.slice(0, 3));

  expect(await loadFrames(FRAMES)).toEqual([3, 4, 5, 6, 7]);
});

test("a deleted frame frees its memory", async () => {
  const { cache, loadFrames } = createTestCache();
  await loadFrames(FRAMES.slice(0, 2));
  const byteCount = cache.getByteCount();

  await loadFrames(FRAMES.slice(0, 1));

  expect(cache.getByteCount()).toBe(byteCount / 2);
});

test("a compressed frame shows its picture", async () => {
  const { screen, cache, loadFrames } = createTestCache();
  await loadFrames(FRAMES);
  const presentPicture = jest.fn();

  screen.createPlayer(cache, { presentPicture }).seek(2);

  const image = readPicturePixels(context, presentPicture.mock.calls[0][0], FRAME_SIZE);
  expect(computeMaxDifference(getPixel(image, 50, 10), [255, 0, 0, 255])).toBeLessThan(12);
  expect(getPixel(image, 150, 150)).toEqual([255, 255, 255, 255]);
});

test("compressed frames are decoded before playback starts", async () => {
  const { screen, cache, loadFrames } = createTestCache();
  await loadFrames(FRAMES);
  const player = screen.createPlayer(cache);
  player.play();
  await screen.advanceTime(50);
  const decodeImage = jest.spyOn(context.skia.Image, "MakeImageFromEncoded");

  await screen.advanceTime(500);

  expect(player.getFrameIndex()).toBeGreaterThan(4);
  expect(decodeImage).not.toHaveBeenCalled();
});

test.each([
  [8, 0],
  [60, 1],
])(
  "preparing %d frames clears the shared resources %d times",
  async (frameCount, expectedCount) => {
    const { loadFrames } = createTestCache();
    const dispose = jest.fn();
    context.resources.getResource(
      {},
      () => ({ dispose }),
      () => 1,
    );

    await loadFrames(
      Array.from({ length: frameCount }, (_, index) => createSquareFrame(index + 100, 0, RED)),
    );

    expect(dispose).toHaveBeenCalledTimes(expectedCount);
  },
);
