import { useMemo } from "react";

import { sortDrawings } from "@/features/gallery/services/gallery-query";
import type { DrawingEntry, LibraryDirectory } from "@/services/library/library-entry";
import { useSettings } from "@/store/settings-store";

import { useCatalogState, useAccessCheck } from "./use-library";

/** Returns the drawings of `directory` in the gallery's order, or none while it is locked. */
export function useDirectoryDrawings(directory: LibraryDirectory): DrawingEntry[] {
  const { location, stackName, isLocked } = directory;
  const { drawings } = useCatalogState(location);
  const sortKey = useSettings((settings) => settings.gallerySortKey);
  const isAccessible = useAccessCheck();
  const canAccess = isAccessible(directory);

  return useMemo(() => {
    if (!canAccess) return [];
    const isListed = (entry: DrawingEntry): boolean =>
      entry.stackName === stackName && entry.isLocked === isLocked && !entry.isDeleted;
    return sortDrawings(drawings.filter(isListed), sortKey);
  }, [drawings, stackName, isLocked, canAccess, sortKey]);
}
