import type { ComponentType } from "react";

import type { Drawing } from "@/engine/drawing/drawing";
import type { Job } from "@/engine/jobs/job";
import type { ExportSettings } from "@/features/export/store/export-settings-store";
import type { EditorScope } from "@/store/editor-store";

import type { OutputDirectory } from "./output-directory";

/** The drawing and the settings at one moment. Later edits do not change it. */
export interface ExportRequest {
  /** A job outlives the editor, so it must not read `scope.editor`. */
  readonly scope: EditorScope;
  readonly drawing: Drawing;
  /** The frame of `drawing` that the canvas shows. */
  readonly stillDrawing: Drawing;
  readonly settings: ExportSettings;
}

export interface ExportChoice {
  readonly label: string;
  readonly description?: string;
  readonly isSelected: boolean;
  readonly changes: Partial<ExportSettings>;
}

/** "chips" shows its choices in the sheet. "list" is a row that opens them on a page. */
export interface ChoiceOption {
  readonly kind: "chips" | "list";
  readonly label: string;
  readonly choices: readonly ExportChoice[];
}

/** A switch that is on while `isSelected`. Toggling it applies `changes`. */
export interface SwitchOption extends ExportChoice {
  readonly kind: "switch";
}

export type ExportOption = ChoiceOption | SwitchOption;

/** What the sheet shows for a request, and the job that its buttons start. */
export interface ExportPlan {
  /** Follows the name of the drawing in the subtitle, such as "2340 × 5064". */
  readonly summary: string;
  readonly options: readonly ExportOption[];
  /** Shown below the options. */
  readonly note?: string;
  /** If set, it is shown as an error and nothing can be exported. */
  readonly refusal?: string;
  /** May return a sentence for the user, who sees it when the export has finished. */
  writeFiles(outputDirectory: OutputDirectory): Job<string | void>;
}

export interface ExportFormat {
  /** Stored in the settings, so it must never change. */
  readonly id: string;
  readonly label: string;
  /** The label of the tab that lists the format. */
  readonly category: string;
  readonly mimeType: string;
  readonly canSaveToPhotos: boolean;
  /** The default is true. */
  isAvailable?(drawing: Drawing): boolean;
  /** Runs on each render of the sheet, so it must be fast. */
  createPlan(request: ExportRequest): ExportPlan;
  /** Controls that `options` cannot describe. They are shown below the options. */
  readonly Controls?: ComponentType;
}
