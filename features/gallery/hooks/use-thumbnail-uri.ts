import { useEffect, useState } from "react";

import { type DrawingEntry, isReadable } from "@/services/library/library-entry";

import { useLibrary } from "./use-library";

/** Keeps the previous version's image while the next loads, but never another drawing's. */
export function useThumbnailUri(entry: DrawingEntry | undefined): string | null {
  const { thumbnails } = useLibrary();
  const [loaded, setLoaded] = useState<{ id: string; uri: string } | null>(null);

  useEffect(() => {
    if (!entry || !isReadable(entry)) return;
    let isCurrent = true;
    void thumbnails.getThumbnailUri(entry).then((uri) => {
      if (isCurrent && uri !== null) setLoaded({ id: entry.summary.id, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [thumbnails, entry]);

  return loaded && loaded.id === entry?.summary?.id ? loaded.uri : null;
}
