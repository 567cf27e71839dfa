import type { Drawing } from "@/engine/drawing/drawing";

/** The content of an input file. */
export interface CliDocument {
  readonly drawing: Drawing;
  readonly historyStepCount: number;
  /** User-facing descriptions of what the import changed. */
  readonly warnings: readonly string[];
  /** Further fields for the output of `inspect`. */
  readonly details?: Readonly<Record<string, unknown>>;
}

/** A refusal whose message is user-facing text. The CLI prints it without a stack trace. */
export class CliError extends Error {
  override name = "CliError";
}
