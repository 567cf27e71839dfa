import type { Catalog } from "@/services/library/catalog";
import { isSameDirectory, type Stack } from "@/services/library/library-entry";
import { formatStackMetadataPath } from "@/services/library/library-path";
import { completeStackLocks, listStackEntries } from "@/services/library/stack-files";
import { isOriginalPath } from "@/services/library/stack-metadata";

import type { SyncPass } from "./sync-pass";

/** Applies each lock to the visible directories that have the locked stack's name or id. */
export async function applyStackLocks(pass: SyncPass): Promise<void> {
  const { catalog } = pass;
  await completeStackLocks(catalog);
  const stacks = catalog.listStacks();
  for (const stack of stacks.filter(({ isLocked }) => !isLocked)) {
    const savedId = getSavedId(catalog, stack);
    const lockedStack = stacks.find(({ id, isLocked }) => isLocked && id === savedId);
    if (lockedStack) await mergeIntoLockedStack(pass, stack, lockedStack);
  }
}

/** Returns undefined for a directory that a file browser created or copied. */
function getSavedId(catalog: Catalog, stack: Stack): string | undefined {
  const path = formatStackMetadataPath(stack);
  const metadata = catalog.getStackMetadataByPath().get(path);
  return metadata && isOriginalPath(metadata, path) ? metadata.id : undefined;
}

/** One device renamed the stack to `source` while another locked it. */
async function mergeIntoLockedStack(
  { catalog, remoteEntries }: SyncPass,
  source: Stack,
  { stackName }: Stack,
): Promise<void> {
  for (const entry of listStackEntries(catalog, source)) {
    if (catalog.openSessions.has(entry.path)) continue;
    await catalog.moveDrawing(entry, { ...entry, stackName, isLocked: true });
  }
  // The metadata file links a drawing that is open or not downloaded yet to the lock.
  const entries = [...catalog.listEntries(), ...remoteEntries.values()];
  if (entries.some((entry) => isSameDirectory(entry, source))) return;
  await catalog.deleteStackMetadata(formatStackMetadataPath(source));
}
