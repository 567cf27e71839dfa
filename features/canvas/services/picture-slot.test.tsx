import { Skia, type SkPicture } from "@shopify/react-native-skia";

import { createPictureSlot } from "./picture-slot";

function createFakePicture() {
  return { dispose: jest.fn() } as unknown as SkPicture;
}

/** In Jest, the queue of the UI thread runs on timers. */
function flushUiThread() {
  jest.runOnlyPendingTimers();
}

beforeEach(() => jest.useFakeTimers());

test("a replaced picture stays alive while the UI thread is blocked", () => {
  const slot = createPictureSlot(Skia);
  const pictures = Array.from({ length: 20 }, createFakePicture);

  pictures.forEach(slot.presentPicture);

  expect(pictures[0].dispose).not.toHaveBeenCalled();
});

test("the UI thread disposes of a replaced picture", () => {
  const slot = createPictureSlot(Skia);
  const pictures = Array.from({ length: 20 }, createFakePicture);

  pictures.forEach(slot.presentPicture);
  flushUiThread();

  expect(pictures[0].dispose).toHaveBeenCalledTimes(1);
});

test("disposePictures removes the current picture from the shared value", () => {
  const slot = createPictureSlot(Skia);
  const picture = createFakePicture();
  slot.presentPicture(picture);

  slot.disposePictures();

  expect(slot.picture.get()).not.toBe(picture);
});

test("disposePictures disposes of the current picture", () => {
  const slot = createPictureSlot(Skia);
  const picture = createFakePicture();
  slot.presentPicture(picture);

  slot.disposePictures();
  flushUiThread();

  expect(picture.dispose).toHaveBeenCalledTimes(1);
});
