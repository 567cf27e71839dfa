import { createStore, type StoreApi } from "zustand";

import type { ExportRequest } from "@/features/export/services/export-format";
import { defineAppStore } from "@/store/define-store";

export interface ExportTask {
  readonly id: string;
  readonly formatLabel: string;
  readonly request: ExportRequest;
  /** A "ready" task has written its files and waits for the user to share them. */
  readonly status: "queued" | "running" | "saving" | "ready";
  /** In percent. It has its own store, so that a change renders only the progress bar. */
  readonly progressStore: StoreApi<number>;
  cancel(): void;
  share(): void;
}

interface ExportQueueState {
  /** Oldest first. */
  readonly tasks: readonly ExportTask[];
  readonly isSheetOpen: boolean;
  addTask(task: ExportTask): void;
  updateTask(id: string, changes: Partial<ExportTask>): void;
  removeTask(id: string): void;
}

export const {
  getStore: getExportQueueStore,
  useStore: useExportQueueStore,
  useSelector: useExportQueue,
} = defineAppStore(() =>
  createStore<ExportQueueState>((setState) => ({
    tasks: [],
    isSheetOpen: false,
    addTask: (task) => setState(({ tasks }) => ({ tasks: [...tasks, task] })),
    updateTask: (id, changes) =>
      setState(({ tasks }) => ({
        tasks: tasks.map((task) => (task.id === id ? { ...task, ...changes } : task)),
      })),
    removeTask: (id) =>
      setState(({ tasks }) => ({ tasks: tasks.filter((task) => task.id !== id) })),
  })),
);
