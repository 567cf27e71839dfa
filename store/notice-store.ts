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
  /** True while a sheet shows the notice among its own content. */
  readonly isShownInline: boolean;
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
    isShownInline: false,
    openSheetCount: 0,
    showNotice: (notice) => setState({ notice }),
    dismissNotice: () => setState({ notice: null }),
  })),
);

export function useShowNotice(): (notice: Notice) => void {
  return useNotices((state) => state.showNotice);
}
