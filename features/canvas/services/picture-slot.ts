import type { SkPicture } from "@shopify/react-native-skia";
import memoizeOne from "memoize-one";
import { makeMutable, type SharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import type { SkiaApi } from "@/engine/render/skia-api";

/** A React render of the canvas may still read a replaced picture, so this many are kept alive. */
const RETAINED_PICTURE_COUNT = 4;

/** Hands pictures to a Skia canvas without a React render, and owns them. */
export interface PictureSlot {
  readonly picture: SharedValue<SkPicture>;
  presentPicture(picture: SkPicture): void;
  disposePictures(): void;
}

/** All slots share the result, and it is never disposed of. */
const getEmptyPicture = memoizeOne((skia: SkiaApi): SkPicture => {
  const recorder = skia.PictureRecorder();
  recorder.beginRecording();
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
});

/**
 * The UI thread throws if it draws a disposed picture. Schedule this function on that thread, so that
 * it runs after the queued assignment that replaces `pictures`.
 */
function disposeReplacedPictures(pictures: readonly SkPicture[]): void {
  "worklet";
  for (const picture of pictures) picture.dispose();
}

export function createPictureSlot(skia: SkiaApi): PictureSlot {
  const retainedPictures: SkPicture[] = [];
  const picture = makeMutable(getEmptyPicture(skia));

  return {
    picture,
    presentPicture(nextPicture) {
      picture.set(nextPicture);
      retainedPictures.push(nextPicture);
      if (retainedPictures.length > RETAINED_PICTURE_COUNT) {
        scheduleOnUI(disposeReplacedPictures, retainedPictures.splice(0, 1));
      }
    },
    disposePictures() {
      picture.set(getEmptyPicture(skia));
      scheduleOnUI(disposeReplacedPictures, retainedPictures.splice(0));
    },
  };
}
