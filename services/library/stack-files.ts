import type { Catalog } from "./catalog";
import { isSameDirectory, type DrawingEntry, type Stack } from "./library-entry";
import { LibraryError } from "./library-error";
import { formatStackMetadataPath, type ParentDirectory } from "./library-path";

/** Includes the stack's deleted drawings. */
export function listStackEntries(catalog: Catalog, stack: Stack): DrawingEntry[] {
  return catalog.listEntries().filter((entry) => isSameDirectory(entry, stack));
}

export function saveStack(
  catalog: Catalog,
  { id, stackName, isLocked, order }: Stack,
): Promise<void> {
  const metadata = { id, stackName, isLocked, order };
  return catalog.writeStackMetadata(formatStackMetadataPath(metadata), metadata);
}

/** Writes the new metadata file first, so that `completeStackLocks` can finish an interrupted lock. */
export async function moveStackFiles(
  catalog: Catalog,
  stack: Stack,
  { stackName, isLocked }: ParentDirectory,
): Promise<void> {
  const entries = listStackEntries(catalog, stack);
  const openEntry = entries.find((entry) => catalog.openSessions.has(entry.path));
  if (openEntry) throw new LibraryError("unsaved", openEntry.path);

  const metadataPath = formatStackMetadataPath({ stackName, isLocked });
  if (stackName !== null && !catalog.getStackMetadataByPath().has(metadataPath)) {
    await saveStack(catalog, { ...stack, stackName, isLocked });
  }
  for (const entry of entries) await catalog.moveDrawing(entry, { ...entry, stackName, isLocked });
  await catalog.deleteStackMetadata(formatStackMetadataPath(stack));
}

/**
 * Hides each drawing that is in the visible directory of a locked stack. A crash during locking
 * leaves such files, as does a device that added to the stack before it received the lock.
 */
export async function completeStackLocks(catalog: Catalog): Promise<void> {
  const isLockIncomplete = (directory: ParentDirectory): boolean =>
    !directory.isLocked &&
    directory.stackName !== null &&
    catalog.getStackMetadataByPath().has(formatStackMetadataPath({ ...directory, isLocked: true }));

  for (const entry of catalog.listEntries().filter(isLockIncomplete)) {
    if (catalog.openSessions.has(entry.path)) continue;
    await catalog.moveDrawing(entry, { ...entry, isLocked: true });
  }
  for (const stack of catalog.listStacks().filter(isLockIncomplete)) {
    await catalog.deleteStackMetadata(formatStackMetadataPath(stack));
  }
}
