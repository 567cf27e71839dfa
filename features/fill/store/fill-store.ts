import { z } from "zod";
import { createStore } from "zustand";

import { memoizeByIdentity } from "@/engine/memoize";
import { MAX_GAP_PX } from "@/engine/tools/fill/find-fill-region";
import { definePersistedStore } from "@/store/define-store";
import type { EditorScope } from "@/store/editor-store";

const DEFAULT_GAP_PX = 12;

const fillOptionsSchema = z.object({
  gapPx: z.number().min(0).max(MAX_GAP_PX).catch(DEFAULT_GAP_PX),
  samplesAllLayers: z.boolean().catch(true),
});

export const {
  getStore: getFillOptionsStore,
  useStore: useFillOptionsStore,
  useSelector: useFillOptions,
} = definePersistedStore("fill", fillOptionsSchema);

export const getFillProgressStore = memoizeByIdentity((_scope: EditorScope) =>
  createStore(() => ({ pendingFillCount: 0 })),
);
