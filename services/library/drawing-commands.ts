import type { Drawing } from "@/engine/drawing/drawing";
import { copyFileWithId } from "@/engine/file/copy-file";
import { encodeDrawingFile, type NewFileOptions } from "@/engine/file/create-file";
import { writeDeletedAt } from "@/engine/file/drawing-metadata";
import { readRecordLog } from "@/engine/file/record-log";
import { recoverDrawingFile } from "@/engine/file/recover-file";
import { runJobSync } from "@/engine/jobs/job";

import type { Catalog } from "./catalog";
import { appendNameSuffix, sanitizeFileName } from "./file-name";
import { getAccessibleEntry, type Library } from "./library";
import {
  isReadable,
  type DrawingEntry,
  type DrawingReference,
  type LibraryDirectory,
} from "./library-entry";
import { LibraryError } from "./library-error";
import type { DrawingPathParts } from "./library-path";
import { savePendingTombstone } from "./sync/tombstones";

export function encodeNewDrawing(library: Library, drawing: Drawing): Promise<Uint8Array> {
  const job = encodeDrawingFile(drawing, createFileOptions(library));
  return library.services.scheduler.runJob(job, { priority: "interactive" });
}

export function addDrawingFile(
  library: Library,
  directory: LibraryDirectory,
  name: string,
  bytes: Uint8Array,
): Promise<DrawingEntry> {
  const catalog = library.catalogs[directory.location];
  const parts = { ...directory, name: sanitizeFileName(name), isDeleted: false };
  return catalog.runExclusively(() => catalog.addDrawing(parts, bytes));
}

export function renameDrawing(
  library: Library,
  reference: DrawingReference,
  name: string,
): Promise<DrawingEntry> {
  return runWithClosedDrawing(library, reference, (catalog, entry) =>
    catalog.moveDrawing(entry, { ...entry, name: sanitizeFileName(name) }),
  );
}

export function duplicateDrawing(
  library: Library,
  reference: DrawingReference,
): Promise<DrawingEntry> {
  return runWithClosedDrawing(library, reference, async (catalog, entry) => {
    const name = appendNameSuffix(entry.name, "copy");
    return catalog.addDrawing({ ...entry, name }, await readCopy(library, entry));
  });
}

/** Copies what is readable in a damaged file to a new drawing. The damaged file is unchanged. */
export function recoverDrawing(
  library: Library,
  reference: DrawingReference,
): Promise<DrawingEntry> {
  return runWithClosedDrawing(library, reference, async (catalog, entry) => {
    const job = recoverDrawingFile(
      await catalog.files.read(entry.path),
      createFileOptions(library),
    );
    const name = appendNameSuffix(entry.name, "(recovered)");
    return catalog.addDrawing({ ...entry, name }, await library.services.scheduler.runJob(job));
  });
}

export async function moveDrawing(
  library: Library,
  reference: DrawingReference,
  { location, stackName, isLocked }: LibraryDirectory,
): Promise<DrawingEntry> {
  if (location !== reference.location) {
    return transferDrawing(library, reference, { location, stackName, isLocked });
  }
  return runWithClosedDrawing(library, reference, (catalog, entry) =>
    catalog.moveDrawing(entry, { ...entry, stackName, isLocked }),
  );
}

/** Moves the drawing to Recently Deleted. */
export function deleteDrawing(
  library: Library,
  reference: DrawingReference,
): Promise<DrawingEntry> {
  return setDeletedAt(library, reference, library.services.clock.getTimeMs());
}

export function restoreDrawing(
  library: Library,
  reference: DrawingReference,
): Promise<DrawingEntry> {
  return setDeletedAt(library, reference, null);
}

/** Deletes the drawing permanently. */
export function purgeDrawing(library: Library, reference: DrawingReference): Promise<void> {
  return runWithClosedDrawing(library, reference, purgeEntry);
}

export async function purgeEntry(catalog: Catalog, entry: DrawingEntry): Promise<void> {
  if (catalog.location !== "device" && isReadable(entry))
    await savePendingTombstone(catalog, entry);
  await catalog.deleteDrawing(entry.path);
}

/** Runs `task` with exclusive access to the file. Rejects with a `LibraryError` if there is none. */
export function runWithClosedDrawing<Result>(
  library: Library,
  reference: DrawingReference,
  task: (catalog: Catalog, entry: DrawingEntry) => Promise<Result>,
): Promise<Result> {
  const catalog = library.catalogs[reference.location];
  return catalog.runExclusively(async () => {
    const entry = getAccessibleEntry(library, reference);
    if (catalog.openSessions.has(entry.path)) throw new LibraryError("unsaved", entry.path);
    return task(catalog, entry);
  });
}

/**
 * Copies the drawing to another location, verifies the copy, then purges the source. The copy has a
 * new id, to which the source's tombstone does not apply. No step holds two catalogs' mutexes.
 */
async function transferDrawing(
  library: Library,
  reference: DrawingReference,
  destination: LibraryDirectory,
): Promise<DrawingEntry> {
  const { source, bytes } = await runWithClosedDrawing(library, reference, async (_, entry) => ({
    source: entry,
    bytes: await readCopy(library, entry),
  }));
  const copy = await addVerifiedCopy(
    library.catalogs[destination.location],
    { ...source, ...destination },
    bytes,
  );
  await runWithClosedDrawing(library, reference, async (catalog, entry) => {
    // A sync may have downloaded newer edits during the copy.
    if (entry.summary?.version === source.summary?.version) await purgeEntry(catalog, entry);
  });
  return copy;
}

function addVerifiedCopy(
  catalog: Catalog,
  parts: DrawingPathParts,
  bytes: Uint8Array,
): Promise<DrawingEntry> {
  return catalog.runExclusively(async () => {
    const copy = await catalog.addDrawing(parts, bytes);
    const { endOffset } = runJobSync(readRecordLog(await catalog.files.read(copy.path))).lastRecord;
    if (endOffset !== bytes.length) throw new LibraryError("damaged", copy.path);
    return copy;
  });
}

function setDeletedAt(
  library: Library,
  reference: DrawingReference,
  deletedAtMs: number | null,
): Promise<DrawingEntry> {
  return runWithClosedDrawing(library, reference, async (catalog, { path }) => {
    await writeDeletedAt(catalog.files.openFile(path), deletedAtMs);
    // The reloaded entry's `isDeleted` selects the destination directory.
    const entry = await catalog.reloadEntry(path);
    return catalog.moveDrawing(entry, entry);
  });
}

async function readCopy({ catalogs, services }: Library, entry: DrawingEntry): Promise<Uint8Array> {
  const bytes = await catalogs[entry.location].files.read(entry.path);
  return copyFileWithId(bytes, services.ids.createUuid());
}

function createFileOptions({ services }: Library): NewFileOptions {
  return { id: services.ids.createUuid(), createdAtMs: services.clock.getTimeMs() };
}
