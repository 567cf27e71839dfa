import { dequal as isDeepEqual } from "dequal/lite";

import { encodeJson } from "@/services/library/json-bytes";
import { isReadable, isSameDirectory, type Stack } from "@/services/library/library-entry";
import { listStackEntries } from "@/services/library/stack-files";
import type { StackMetadata } from "@/services/library/stack-metadata";

import type { SyncPass } from "./sync-pass";

/** Keyed by path. An invalid file is null, and a file that could not be read has no entry. */
export type RemoteStackMetadata = Map<string, StackMetadata | null>;

/** The versions of one metadata file. An undefined version stands for a missing file. */
interface MetadataVersions {
  readonly local: StackMetadata | undefined;
  readonly remote: StackMetadata | null | undefined;
  readonly synced: StackMetadata | undefined;
}

interface MetadataMerge extends MetadataVersions {
  readonly path: string;
  readonly merged: StackMetadata | undefined;
}

/** Reconciles all metadata files in one step, so that a renamed stack's id is never absent. */
export async function syncStacks(
  pass: SyncPass,
  remoteMetadata: RemoteStackMetadata,
): Promise<void> {
  const { catalog } = pass;
  const previousStacks = catalog.listStacks();
  const merges = listMerges(pass, remoteMetadata);
  for (const merge of merges) await applyLocalChange(pass, merge);
  for (const stack of catalog.listStacks()) {
    const source = previousStacks.find(({ id }) => id === stack.id);
    if (source && !isSameDirectory(source, stack)) await moveUnsyncedDrawings(pass, source, stack);
  }
  for (const merge of merges) await applyRemoteChange(pass, merge);
}

/** Lists deletions first: on a case-insensitive volume, a renamed stack's path is the same file. */
function listMerges(
  { catalog, state, auxiliaryPaths }: SyncPass,
  remoteMetadata: RemoteStackMetadata,
): MetadataMerge[] {
  const localMetadata = catalog.getStackMetadataByPath();
  const paths = new Set([
    ...state.stacks.keys(),
    ...remoteMetadata.keys(),
    ...localMetadata.keys(),
  ]);
  return [...paths]
    .filter((path) => remoteMetadata.has(path) || !auxiliaryPaths.includes(path))
    .map((path) => {
      const versions = {
        local: localMetadata.get(path),
        remote: remoteMetadata.get(path),
        synced: state.stacks.get(path),
      };
      return { ...versions, path, merged: mergeMetadata(versions) };
    })
    .sort(
      (first, second) => Number(first.merged !== undefined) - Number(second.merged !== undefined),
    );
}

/**
 * A stack that another device created or removed prevails, except that a removal does not apply to
 * a new local stack. Of two changes to the same stack, the local one prevails.
 */
function mergeMetadata({ local, remote, synced }: MetadataVersions): StackMetadata | undefined {
  if (remote === null) return local;
  if (remote?.id === synced?.id) return isDeepEqual(local, synced) ? remote : local;
  return remote ?? (local?.id === synced?.id ? undefined : local);
}

async function applyLocalChange(
  { catalog }: SyncPass,
  { path, local, merged }: MetadataMerge,
): Promise<void> {
  if (isDeepEqual(merged, local)) return;
  if (merged) await catalog.writeStackMetadata(path, merged);
  else await catalog.deleteStackMetadata(path);
}

async function applyRemoteChange(
  { remoteStore, state }: SyncPass,
  { path, remote, merged }: MetadataMerge,
): Promise<void> {
  if (merged) {
    if (!isDeepEqual(merged, remote)) await remoteStore.write(path, encodeJson(merged));
    state.stacks.set(path, merged);
  } else {
    if (remote !== undefined) await remoteStore.delete(path);
    state.stacks.delete(path);
  }
}

/** Completes another device's move of a stack with the drawings that that device did not have. */
async function moveUnsyncedDrawings(
  { catalog, state }: SyncPass,
  source: Stack,
  { stackName, isLocked }: Stack,
): Promise<void> {
  // Removing a lock reveals only the drawings that the user saw in the stack.
  if (source.isLocked && !isLocked) return;
  for (const entry of listStackEntries(catalog, source).filter(isReadable)) {
    const isSynced = state.drawings.get(entry.summary.id)?.path === entry.path;
    if (isSynced || catalog.openSessions.has(entry.path)) continue;
    await catalog.moveDrawing(entry, { ...entry, stackName, isLocked });
  }
}
