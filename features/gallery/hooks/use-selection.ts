import { useState } from "react";

import { isReadable, type DrawingEntry } from "@/services/library/library-entry";

export interface Selection {
  readonly isActive: boolean;
  readonly entries: readonly DrawingEntry[];
  readonly isEverythingSelected: boolean;
  isSelected(entry: DrawingEntry): boolean;
  toggleEntry(entry: DrawingEntry): void;
  toggleAll(): void;
  startSelecting(): void;
  stopSelecting(): void;
}

/** Selects among the readable entries of `drawings`, which share one location. */
export function useSelection(drawings: readonly DrawingEntry[]): Selection {
  const [paths, setPaths] = useState<ReadonlySet<string> | null>(null);
  const isSelected = (entry: DrawingEntry): boolean => paths?.has(entry.path) ?? false;
  const selectableEntries = drawings.filter(isReadable);
  const entries = selectableEntries.filter(isSelected);
  const isEverythingSelected = entries.length === selectableEntries.length;

  return {
    isActive: paths !== null,
    entries,
    isEverythingSelected,
    isSelected,
    toggleEntry: ({ path }) =>
      setPaths((currentPaths) => {
        const nextPaths = new Set(currentPaths);
        if (!nextPaths.delete(path)) nextPaths.add(path);
        return nextPaths;
      }),
    toggleAll: () =>
      setPaths(new Set(isEverythingSelected ? [] : selectableEntries.map(({ path }) => path))),
    startSelecting: () => setPaths(new Set()),
    stopSelecting: () => setPaths(null),
  };
}
