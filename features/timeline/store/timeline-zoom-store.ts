import { createStore } from "zustand";

import { memoizeByIdentity } from "@/engine/memoize";
import type { EditorScope } from "@/store/editor-store";

/** `zoomOutLevel` is 0 at the full frame width. It lasts while the drawing is open. */
export const getTimelineZoomStore = memoizeByIdentity((_scope: EditorScope) =>
  createStore(() => ({ zoomOutLevel: 0 })),
);
