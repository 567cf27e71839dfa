import type { ContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { DrawingElement } from "@/engine/drawing/element";
import type { HistoryStep, Snapshot, StepLabel } from "@/engine/drawing/history-step";
import type { Operation } from "@/engine/drawing/operation";
import type { Workspace } from "@/engine/drawing/workspace";
import type { Job } from "@/engine/jobs/job";

export type SaveStatus = "saved" | "saving" | "failed";

export interface SessionState {
  readonly drawing: Drawing;
  readonly workspace: Workspace;
  readonly stepCount: number;
  /** The count of applied steps, from 0 to `stepCount`. */
  readonly historyCursor: number;
  /** In ascending `historyCursor` order. */
  readonly snapshots: readonly Snapshot[];
  /** Stays "failed" until a retry succeeds. The unsaved steps remain in memory. */
  readonly saveStatus: SaveStatus;
}

export interface StoredThumbnail {
  readonly pngBytes: Uint8Array;
  /** The drawing that `pngBytes` shows. */
  readonly drawing: Drawing;
}

/** An open drawing file. Each change applies synchronously and is appended asynchronously. */
export interface DrawingSession {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Replaces the undone steps and their snapshots. An invalid `operation` throws and changes nothing. */
  commitOperation(operation: Operation, label: StepLabel): void;
  undo(): void;
  redo(): void;
  /** Clamps `historyCursor` to the range 0 to `stepCount`. */
  jumpToStep(historyCursor: number): void;
  /** Returns the step that moves the history cursor from `stepIndex` to `stepIndex + 1`. */
  getStep(stepIndex: number): HistoryStep;
  /** Returns the drawing after `historyCursor` steps, without moving the cursor. */
  getDrawingAtStep(historyCursor: number): Drawing;
  /** Adds `snapshot`, or replaces the one that has the same `historyCursor`. */
  setSnapshot(snapshot: Snapshot): void;
  removeSnapshot(historyCursor: number): void;
  /** Returns the stored PNG thumbnail, or null if it does not show the current drawing. */
  getThumbnail(): Uint8Array | null;
  /** The thumbnail that the file had when it was opened, or null if that was stale. */
  readonly initialThumbnail: StoredThumbnail | null;
  /** Saves `changes` without adding a history step. */
  updateWorkspace(changes: Partial<Workspace>): void;
  /** Saves `blob` ahead of the step that uses it, so that committing that step stays short. */
  appendBlob(blob: ContentBlob): void;
  /** Like `appendBlob`, in slices. It does not yield for a few `elements`. */
  appendElements(elements: readonly DrawingElement[]): Job;
  /** Rewrites the file without its oldest steps. On failure the file and the session are unchanged. */
  compactHistory(): Job;
  /** Writes all pending records now. Resolves with false if the write failed. */
  flush(): Promise<boolean>;
  /** Flushes and stops retrying, so that another writer may use the file. */
  close(): Promise<boolean>;
}
