import type { SkPicture } from "@shopify/react-native-skia";
import { makeMutable, type SharedValue } from "react-native-reanimated";

import type { SkiaApi } from "@/engine/render/skia-api";

/** The UI thread may still be drawing a replaced picture, so this many are kept alive. */
const RETAINED_PICTURE_COUNT = 4;

/** Hands pictures to a Skia canvas without a React render, and owns them. */
export interface PictureSlot {
  readonly picture: SharedValue<SkPicture>;
  presentPicture(picture: SkPicture): void;
  disposePictures(): void;
}

function createEmptyPicture(skia: SkiaApi): SkPicture {
  const recorder = skia.PictureRecorder();
  recorder.beginRecording();
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function createPictureSlot(skia: SkiaApi): PictureSlot {
  const retainedPictures = [createEmptyPicture(skia)];
  const picture = makeMutable(retainedPictures[0]);

  return {
    picture,
    presentPicture(nextPicture) {
      picture.set(nextPicture);
      retainedPictures.push(nextPicture);
      if (retainedPictures.length > RETAINED_PICTURE_COUNT) retainedPictures.shift()?.dispose();
    },
    disposePictures: () => retainedPictures.splice(0).forEach((retained) => retained.dispose()),
  };
}
