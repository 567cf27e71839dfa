import type { Drawing } from "@/engine/drawing/drawing";
import type { StepLabel } from "@/engine/drawing/history-step";
import type { Operation } from "@/engine/drawing/operation";

export interface SessionState {
  readonly drawing: Drawing;
  readonly stepCount: number;
  /** The count of applied steps, from 0 to `stepCount`. */
  readonly historyCursor: number;
  /** Stays "failed" until a retry succeeds. The unsaved steps remain in memory. */
  readonly saveStatus: "saved" | "saving" | "failed";
}

/** An open drawing file. Each change applies synchronously and is appended asynchronously. */
export interface DrawingSession {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  commitOperation(operation: Operation, label: StepLabel): void;
  undo(): void;
  redo(): void;
  jumpToStep(historyCursor: number): void;
  /** True if the drawing changed after the stored thumbnail was rendered. */
  isThumbnailStale(): boolean;
  setThumbnail(pngBytes: Uint8Array): void;
  /** Writes all pending records now. Resolves with false if the write failed. */
  flush(): Promise<boolean>;
}
