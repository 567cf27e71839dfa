import { useEffect, useState } from "react";

import { type DrawingEntry, isReadable } from "@/services/library/library-entry";

import { useLibrary } from "./use-library";

/** A card remounts when the grid reflows. This gives it its image on the first render. */
const loadedUrisByEntry = new WeakMap<DrawingEntry, string>();

/** Keeps the previous version's image while the next loads, but never another drawing's. */
export function useThumbnailUri(entry: DrawingEntry | undefined): string | null {
  const { thumbnails } = useLibrary();
  const [loaded, setLoaded] = useState({
    id: entry?.summary?.id,
    uri: entry && loadedUrisByEntry.get(entry),
  });

  useEffect(() => {
    if (!entry || !isReadable(entry)) return;
    let isCurrent = true;
    void thumbnails.getThumbnailUri(entry).then((uri) => {
      if (uri === null) return;
      loadedUrisByEntry.set(entry, uri);
      if (isCurrent) setLoaded({ id: entry.summary.id, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [thumbnails, entry]);

  return loaded.uri !== undefined && loaded.id === entry?.summary?.id ? loaded.uri : null;
}
