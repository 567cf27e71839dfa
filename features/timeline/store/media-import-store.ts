import { createStore } from "zustand";

import { JobCancelledError } from "@/engine/jobs/scheduler";
import { memoizeByIdentity } from "@/engine/memoize";
import { describeImportFailure, importMedia } from "@/features/timeline/services/import-media";
import type { PickedFile } from "@/services/file-picker";
import type { EditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";

interface MediaImportState {
  /** One for each import in progress. */
  readonly controllers: readonly AbortController[];
  /** Reports a failure to the user, and never rejects. */
  addMedia(file: PickedFile, offsetMs: number): Promise<void>;
  cancelImports(): void;
}

export const getMediaImportStore = memoizeByIdentity((scope: EditorScope) =>
  createStore<MediaImportState>((setState, getState) => ({
    controllers: [],

    async addMedia(file, offsetMs) {
      const controller = new AbortController();
      setState(({ controllers }) => ({ controllers: [...controllers, controller] }));
      try {
        await scope.services.scheduler.runJob(importMedia(scope, file, offsetMs), {
          signal: controller.signal,
        });
      } catch (error) {
        if (error instanceof JobCancelledError) return;
        getNoticeStore(scope.services)
          .getState()
          .showNotice(describeImportFailure(file.name, error));
      } finally {
        setState(({ controllers }) => ({
          controllers: controllers.filter((other) => other !== controller),
        }));
        file.release();
      }
    },

    cancelImports: () => getState().controllers.forEach((controller) => controller.abort()),
  })),
);
