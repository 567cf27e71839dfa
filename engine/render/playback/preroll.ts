/** A shorter wait shows no progress, which would only flicker. */
const PROGRESS_DELAY_MS = 250;

/**
 * Returns how many frames must be rendered before playback starts, so that each of the others is
 * finished in time. `deadlinesMs` are the ascending playback times at which the frames show.
 */
export function countPrerollFrames(
  deadlinesMs: readonly number[],
  renderDurationMs: number,
): number {
  return deadlinesMs.reduce((prerollCount, deadlineMs, index) => {
    const renderableCount = Math.floor(deadlineMs / Math.max(1, renderDurationMs));
    return Math.max(prerollCount, index + 1 - renderableCount);
  }, 0);
}

/** The progress of one wait for frames. */
export interface Preroll {
  countRenderedFrame(): void;
  /** Returns a fraction that never decreases, or null early in the wait. */
  getProgress(nowMs: number, remainingCount: number): number | null;
}

export function startPreroll(startMs: number): Preroll {
  let renderedCount = 0;
  let fraction = 0;

  return {
    countRenderedFrame: () => void renderedCount++,
    getProgress(nowMs, remainingCount) {
      fraction = Math.max(fraction, renderedCount / (renderedCount + remainingCount));
      return nowMs - startMs < PROGRESS_DELAY_MS ? null : fraction;
    },
  };
}
