import { createStore } from "zustand";

import { memoizeByIdentity } from "@/engine/memoize";
import type { LazyString, LazyStringListener } from "@/engine/tools/stroke-gesture";
import type { ToolHost } from "@/engine/tools/tool";

interface LazyStringState {
  /** Changes with every pointer sample of a stroke that has a lazy string. */
  readonly lazyString: LazyString | null;
}

export const getLazyStringStore = memoizeByIdentity((_host: ToolHost) =>
  createStore<LazyStringState>(() => ({ lazyString: null })),
);

export function createLazyStringListener(host: ToolHost): LazyStringListener {
  return (lazyString) => getLazyStringStore(host).setState({ lazyString });
}
