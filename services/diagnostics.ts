/** A closed set of codes with numeric fields, so that no event can contain a name or a path. */
export type DiagnosticEvent =
  | { readonly code: "libraryLoaded"; readonly drawingCount: number; readonly durationMs: number }
  | { readonly code: "drawingOpened"; readonly stepCount: number; readonly durationMs: number }
  | { readonly code: "drawingDamaged" | "saveFailed" | "syncConflict" | "syncFailed" };

export interface Diagnostics {
  /** Diagnostics start disabled. */
  setEnabled(isEnabled: boolean): void;
  /** Never throws or blocks. Discards `event` while diagnostics are disabled. */
  recordEvent(event: DiagnosticEvent): void;
}

export function createDiagnostics(sendEvent: (event: DiagnosticEvent) => void): Diagnostics {
  let isEnabled = false;

  return {
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
    recordEvent(event) {
      if (isEnabled) sendEvent(event);
    },
  };
}
