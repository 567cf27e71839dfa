import type { SkPicture } from "@shopify/react-native-skia";
import memoizeOne from "memoize-one";
import { makeMutable, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";

import { formatHexColor } from "@/engine/color/color-conversion";
import type { CanvasOutput } from "@/engine/render/screen/canvas-renderer";
import type { VectorFrame } from "@/engine/render/screen/vector-pass";
import type { SkiaApi } from "@/engine/render/skia-api";

/** The UI thread may still be drawing a replaced picture, so this many are kept alive. */
const RETAINED_PICTURE_COUNT = 4;
const EMPTY_SVG_PATH = "M0 0";

interface SurfaceState {
  readonly vectorFrame: VectorFrame | null;
  readonly liveColor: string;
  readonly isSettled: boolean;
}

/** Connects the engine's renderer to the views. Values that change each frame cause no React render. */
export interface CanvasSurfaces extends CanvasOutput {
  readonly store: StoreApi<SurfaceState>;
  readonly picture: SharedValue<SkPicture>;
  readonly vectorOpacity: SharedValue<number>;
  readonly liveFinishedPath: SharedValue<string>;
  readonly liveTailPath: SharedValue<string>;
  /** Reports that `frame` is on screen. */
  confirmVectorFrame(frame: VectorFrame): void;
  disposePictures(): void;
}

function createEmptyPicture(skia: SkiaApi): SkPicture {
  const recorder = skia.PictureRecorder();
  recorder.beginRecording();
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function createCanvasSurfaces(skia: SkiaApi): CanvasSurfaces {
  const store = createStore<SurfaceState>(() => ({
    vectorFrame: null,
    liveColor: "none",
    isSettled: false,
  }));
  const retainedPictures = [createEmptyPicture(skia)];
  const pendingFrames: { frame: VectorFrame; resolve: () => void }[] = [];
  const picture = makeMutable(retainedPictures[0]);
  const vectorOpacity = makeMutable(0);
  const liveFinishedPath = makeMutable(EMPTY_SVG_PATH);
  const liveTailPath = makeMutable(EMPTY_SVG_PATH);
  // Each assignment copies the string to the UI thread, even if it is unchanged.
  const setFinishedPath = memoizeOne((path: string) => liveFinishedPath.set(path));

  return {
    store,
    picture,
    vectorOpacity,
    liveFinishedPath,
    liveTailPath,
    presentPicture(nextPicture) {
      picture.set(nextPicture);
      retainedPictures.push(nextPicture);
      if (retainedPictures.length > RETAINED_PICTURE_COUNT) retainedPictures.shift()?.dispose();
    },
    presentVectorFrame(frame) {
      store.setState({ vectorFrame: frame });
      return new Promise((resolve) => pendingFrames.push({ frame, resolve }));
    },
    confirmVectorFrame(frame) {
      const confirmedCount = pendingFrames.findIndex((pending) => pending.frame === frame) + 1;
      for (const { resolve } of pendingFrames.splice(0, confirmedCount)) resolve();
    },
    presentLivePath(livePath) {
      if (livePath) store.setState({ liveColor: formatHexColor(livePath.color) });
      setFinishedPath(livePath?.finishedPath || EMPTY_SVG_PATH);
      liveTailPath.set(livePath?.tailPath || EMPTY_SVG_PATH);
    },
    setVectorVisible: (isVisible) => vectorOpacity.set(Number(isVisible)),
    setSettled: (isSettled) => store.setState({ isSettled }),
    disposePictures: () => retainedPictures.splice(0).forEach((retained) => retained.dispose()),
  };
}
