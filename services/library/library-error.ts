import type { FileProblem } from "./library-entry";

/** "unsaved" means that the drawing is open, or that its last changes are not written yet. */
export type LibraryErrorReason = FileProblem | "missing" | "stackMissing" | "locked" | "unsaved";

export class LibraryError extends Error {
  override name = "LibraryError";
  readonly reason: LibraryErrorReason;

  constructor(reason: LibraryErrorReason, path: string, options?: ErrorOptions) {
    super(`path "${path}" is inaccessible with reason "${reason}"`, options);
    this.reason = reason;
  }
}
