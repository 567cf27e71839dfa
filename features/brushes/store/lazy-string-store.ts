import { createStore } from "zustand";

import type { LazyString } from "@/engine/tools/stroke-gesture";
import { defineAppStore } from "@/store/define-store";

interface LazyStringState {
  /** Changes with every pointer sample of a stroke that has a lazy string. */
  readonly lazyString: LazyString | null;
}

export const { getStore: getLazyStringStore, useStore: useLazyStringStore } = defineAppStore(() =>
  createStore<LazyStringState>(() => ({ lazyString: null })),
);
