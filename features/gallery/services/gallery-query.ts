import type { DrawingEntry } from "@/services/library/library-entry";
import type { Settings } from "@/store/settings-store";

type SortKey = Settings["gallerySortKey"];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const nameCollator = new Intl.Collator(undefined, { numeric: true });

const COMPARATORS: Record<SortKey, (first: DrawingEntry, second: DrawingEntry) => number> = {
  modified: (first, second) =>
    (second.summary?.modifiedAtMs ?? 0) - (first.summary?.modifiedAtMs ?? 0),
  created: (first, second) =>
    (second.summary?.createdAtMs ?? 0) - (first.summary?.createdAtMs ?? 0),
  name: (first, second) => nameCollator.compare(first.name, second.name),
};

export function sortDrawings(entries: readonly DrawingEntry[], sortKey: SortKey): DrawingEntry[] {
  return [...entries].sort(COMPARATORS[sortKey]);
}

/** Returns a predicate that accepts names containing every word of `query`, ignoring case and accents. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = normalizeText(query).split(/\s+/);
  return (name) => {
    const normalizedName = normalizeText(name);
    return words.every((word) => normalizedName.includes(word));
  };
}

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}
