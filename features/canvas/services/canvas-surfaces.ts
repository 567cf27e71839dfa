import memoizeOne from "memoize-one";
import { makeMutable, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";

import { formatHexColor } from "@/engine/color/color-conversion";
import type { CanvasOutput } from "@/engine/render/screen/canvas-renderer";
import type { VectorFrame } from "@/engine/render/screen/vector-pass";
import type { SkiaApi } from "@/engine/render/skia-api";

import { createPictureSlot, type PictureSlot } from "./picture-slot";

const EMPTY_SVG_PATH = "M0 0";

interface SurfaceState {
  readonly vectorFrame: VectorFrame | null;
  readonly liveColor: string;
  readonly isSettled: boolean;
}

/** Connects the engine's renderer to the views. Values that change each frame cause no React render. */
export interface CanvasSurfaces extends CanvasOutput, PictureSlot {
  readonly store: StoreApi<SurfaceState>;
  readonly vectorOpacity: SharedValue<number>;
  readonly liveFinishedPath: SharedValue<string>;
  readonly liveTailPath: SharedValue<string>;
  /** Reports that `frame` is on screen. */
  confirmVectorFrame(frame: VectorFrame): void;
}

export function createCanvasSurfaces(skia: SkiaApi): CanvasSurfaces {
  const store = createStore<SurfaceState>(() => ({
    vectorFrame: null,
    liveColor: "none",
    isSettled: false,
  }));
  const pendingFrames: { frame: VectorFrame; resolve: () => void }[] = [];
  const vectorOpacity = makeMutable(0);
  const liveFinishedPath = makeMutable(EMPTY_SVG_PATH);
  const liveTailPath = makeMutable(EMPTY_SVG_PATH);
  // Each assignment copies the string to the UI thread, even if it is unchanged.
  const setFinishedPath = memoizeOne((path: string) => liveFinishedPath.set(path));

  return {
    ...createPictureSlot(skia),
    store,
    vectorOpacity,
    liveFinishedPath,
    liveTailPath,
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
  };
}
