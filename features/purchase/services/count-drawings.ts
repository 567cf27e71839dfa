import type { DrawingEntry } from "@/services/library/library-entry";

/** Samples can be added any number of times, so only one set of edited ones is free. */
const FREE_EDITED_SAMPLE_COUNT = 5;

export function countLimitedDrawings(
  entries: readonly Pick<DrawingEntry, "summary" | "isDeleted">[],
): number {
  const summaries = entries.flatMap(({ summary, isDeleted }) =>
    summary && !isDeleted ? summary : [],
  );
  const samples = summaries.filter((summary) => summary.isSample);
  const editedSamples = samples.filter((sample) => sample.modifiedAtMs !== sample.createdAtMs);
  return (
    summaries.length - samples.length + Math.max(0, editedSamples.length - FREE_EDITED_SAMPLE_COUNT)
  );
}
