import { useEffect } from "react";
import { createStore } from "zustand";

import { defineAppStore } from "./define-store";

export interface Notice {
  readonly title: string;
  readonly message?: string;
  /** An error stays until it is closed. Other notices expire. */
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface NoticeState {
  readonly notice: Notice | null;
  /** The number of panels that show the notice among their own content. */
  readonly inlineHostCount: number;
  readonly openSheetCount: number;
  /** Replaces the visible notice. */
  readonly showNotice: (notice: Notice) => void;
  readonly dismissNotice: () => void;
}

export const {
  getStore: getNoticeStore,
  useStore: useNoticeStore,
  useSelector: useNotices,
} = defineAppStore(() =>
  createStore<NoticeState>((setState) => ({
    notice: null,
    inlineHostCount: 0,
    openSheetCount: 0,
    showNotice: (notice) => setState({ notice }),
    dismissNotice: () => setState({ notice: null }),
  })),
);

export function useShowNotice(): (notice: Notice) => void {
  return useNotices((state) => state.showNotice);
}

/** Adds 1 to the counter `counterName` while the calling component is mounted. */
export function useMountCounter(counterName: "inlineHostCount" | "openSheetCount"): void {
  const noticeStore = useNoticeStore();
  useEffect(() => {
    const addToCounter = (change: number): void =>
      noticeStore.setState((state) => ({ [counterName]: state[counterName] + change }));
    addToCounter(1);
    return () => addToCounter(-1);
  }, [noticeStore, counterName]);
}
