import type { ContentBlob } from "@/engine/content-blob";

import type { Operation } from "./operation";

export interface StepLabel {
  /** Selects the icon in the History panel. */
  readonly category:
    | "paint"
    | "erase"
    | "fill"
    | "restyle"
    | "transform"
    | "edit"
    | "layer"
    | "canvas"
    | "animation";
  /** User-facing text, such as "Studio Ink stroke". */
  readonly title: string;
  /** User-facing text, usually the name of the changed layer. */
  readonly detail: string;
}

export interface HistoryStep {
  readonly label: StepLabel;
  readonly createdAtMs: number;
  readonly operation: Operation;
  readonly inverse: Operation;
}

/** A named position in the history. A position has at most one snapshot. */
export interface Snapshot {
  /** The count of steps that are applied in the snapshot. */
  readonly historyCursor: number;
  readonly name: string;
  /** PNG bytes, or null until they are rendered. */
  readonly thumbnail: ContentBlob | null;
}
