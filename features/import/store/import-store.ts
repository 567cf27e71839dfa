import { createStore } from "zustand/vanilla";

import type { ImportChange } from "@/engine/formats/import/importer";
import { defineAppStore } from "@/store/define-store";

export type ReviewChoice = "import" | "importWithMergedPicture" | "cancel";

export interface ImportTask {
  readonly fileName: string;
  readonly fileIndex: number;
  readonly fileCount: number;
  /** Cancels this file and those after it. */
  readonly cancel: () => void;
}

/** What the import changed, shown before anything is saved. */
export interface ImportReview {
  readonly changes: readonly ImportChange[];
  readonly hasMergedPicture: boolean;
  readonly choose: (choice: ReviewChoice) => void;
}

interface ImportState {
  readonly task: ImportTask | null;
  readonly progressPercent: number;
  /** Saving cannot be cancelled. */
  readonly isSaving: boolean;
  readonly review: ImportReview | null;
}

export const IDLE_IMPORT_STATE: ImportState = {
  task: null,
  progressPercent: 0,
  isSaving: false,
  review: null,
};

export const { getStore: getImportStore, useSelector: useImportState } = defineAppStore(() =>
  createStore<ImportState>(() => IDLE_IMPORT_STATE),
);
