import type { Catalog } from "@/services/library/catalog";
import { LibraryError } from "@/services/library/library-error";

import { loadSyncState, SYNC_STATE_PATH } from "./sync-state";

/**
 * Empties the working copy before it mirrors another directory. Drawings with changes that never
 * reached the old directory move to the device. Resolves with their count.
 */
export async function clearWorkingCopy(catalog: Catalog, deviceCatalog: Catalog): Promise<number> {
  const movedCount = await catalog.runExclusively(async () => {
    const [openPath] = catalog.openSessions.keys();
    if (openPath) throw new LibraryError("unsaved", openPath);
    const state = await loadSyncState(catalog.files);
    const unsyncedEntries = catalog
      .listEntries()
      .filter(
        ({ summary }) => !summary || state.drawings.get(summary.id)?.version !== summary.version,
      );
    for (const entry of unsyncedEntries) {
      const bytes = await catalog.files.read(entry.path);
      await deviceCatalog.runExclusively(() => deviceCatalog.addDrawing(entry, bytes));
    }
    // Without the state, no sync can interpret the following deletions as the user's.
    await catalog.files.delete(SYNC_STATE_PATH);
    for (const { path } of await catalog.files.list()) await catalog.files.delete(path);
    return unsyncedEntries.length;
  });
  await catalog.refresh();
  return movedCount;
}
