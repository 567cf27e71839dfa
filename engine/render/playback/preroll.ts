/** A shorter wait shows no progress, which would only flicker. */
const PROGRESS_DELAY_MS = 250;
/** Rendering is assumed to take this many times as long while frames are also being presented. */
const RENDER_TIME_MARGIN = 2;

/**
 * Returns how many frames must be rendered before playback starts, so that each of the others is
 * finished in time. `distances` from the playhead ascend, and `renderDurationFrames` is in frame intervals.
 */
export function countPrerollFrames(
  distances: readonly number[],
  renderDurationFrames: number,
): number {
  // Rendering this slowly during playback would save little waiting, and would delay the presenting.
  if (renderDurationFrames > 1) return distances.length;
  const durationFrames = Math.max(renderDurationFrames * RENDER_TIME_MARGIN, Number.EPSILON);
  return distances.reduce(
    (prerollCount, distance, index) =>
      Math.max(prerollCount, index + 1 - Math.floor(distance / durationFrames)),
    0,
  );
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
      fraction =
        remainingCount === 0
          ? 1
          : Math.max(fraction, renderedCount / (renderedCount + remainingCount));
      return nowMs - startMs < PROGRESS_DELAY_MS ? null : fraction;
    },
  };
}
