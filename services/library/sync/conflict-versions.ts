import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { createDrawingEntry, inspectFile, isReadable } from "@/services/library/library-entry";
import { parseDrawingPath } from "@/services/library/library-path";

import { readCompactedVersions } from "./compaction-markers";
import { chooseConflictPaths, createConflictCopy, hasConflictCopy } from "./conflict-copy";
import { compareLineages, readLineage, type LoadedFile } from "./lineage";
import { findEntriesById, hasUnavailableFiles, loadLocalFile, type SyncPass } from "./sync-pass";

// Of two simultaneous uploads, iCloud keeps one as the file and hides the other. The device's store
// extracts the hidden one to "<path>.<hex digits>.conflict", because its author may never sync again.

const VERSION_SUFFIX = /\.[0-9A-F]+\.conflict$/;

export function listConflictVersions({ auxiliaryPaths }: SyncPass): string[] {
  return auxiliaryPaths.filter((path) => VERSION_SUFFIX.test(path));
}

/** Moves the edits of the conflict version at remote `path` into the working copy. */
export async function mergeConflictVersion(pass: SyncPass, path: string): Promise<void> {
  const version = await loadConflictVersion(pass, path);
  if (!version || !isClosedAndSynced(pass, version.entry.summary.id)) return;
  const local = findEntriesById(pass.catalog.listEntries(), version.entry.summary.id).at(0);
  if (local) await mergeIntoDrawing(pass, version, await loadLocalFile(pass, local));
  else await pass.catalog.addDrawing(version.entry, version.bytes);
  await pass.remoteStore.delete(path);
}

/** Resolves with null if the file is not an intact drawing. */
async function loadConflictVersion(pass: SyncPass, path: string): Promise<LoadedFile | null> {
  const parts = parseDrawingPath(path.replace(VERSION_SUFFIX, ""));
  if (!parts) return null;
  const bytes = await pass.remoteStore.read(path);
  const file = { path, byteCount: bytes.length, modifiedAtMs: 0 };
  const inspection = await inspectFile(createMemoryDrawingFile(bytes));
  const entry = createDrawingEntry(pass.catalog.location, file, parts, inspection);
  return isReadable(entry) && readLineage(bytes).isIntact ? { entry, bytes } : null;
}

function isClosedAndSynced(pass: SyncPass, id: string): boolean {
  const local = findEntriesById(pass.catalog.listEntries(), id).at(0);
  const remote = findEntriesById(pass.remoteEntries.values(), id).at(0);
  if (!local) return !remote && !hasUnavailableFiles(pass);
  const isOpen = pass.catalog.openSessions.has(local.path);
  return !isOpen && local.summary.version === remote?.summary.version;
}

async function mergeIntoDrawing(
  pass: SyncPass,
  version: LoadedFile,
  local: LoadedFile,
): Promise<void> {
  const { catalog, services } = pass;
  const compactedVersions = await readCompactedVersions(pass, local, version);
  const relation = await compareLineages(local, version, { local: compactedVersions });
  if (relation === "behind") await catalog.replaceDrawing(local.entry.path, version.bytes);
  if (relation !== "diverged" || hasConflictCopy(pass, version)) return;

  const { copyParts, originalParts } = chooseConflictPaths(version.entry, local.entry, local.entry);
  await catalog.moveDrawing(local.entry, originalParts);
  await catalog.addDrawing(copyParts, createConflictCopy(version));
  services.diagnostics.recordEvent({ code: "syncConflict" });
}
