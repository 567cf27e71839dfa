import { z } from "zod";

import type { Checksum } from "@/engine/file/checksum";
import type { ReadableDrawingFile } from "@/engine/file/drawing-file";
import { DrawingFileError } from "@/engine/file/drawing-file-error";
import { readDrawingMetadata } from "@/engine/file/drawing-metadata";
import { createReadableFile, type DrawingStore } from "@/services/drawing-store";
import type { FileEntry } from "@/services/file-system";

import { getCollisionKey } from "./file-name";
import {
  formatDirectoryPrefix,
  parseDrawingPath,
  type DrawingPathParts,
  type ParentDirectory,
} from "./library-path";
import type { StorageLocation } from "./storage-location";

export interface DrawingReference {
  readonly location: StorageLocation;
  readonly path: string;
}

/** A stack or the top level, in a specific location. */
export interface LibraryDirectory extends ParentDirectory {
  readonly location: StorageLocation;
}

export const drawingSummarySchema = z.object({
  id: z.string(),
  /** The checksum of the last record, which identifies the whole content of the file. */
  version: z.string(),
  createdAtMs: z.number(),
  modifiedAtMs: z.number(),
  deletedAtMs: z.number().nullable(),
  isThumbnailStale: z.boolean(),
  durationMs: z.number().optional(),
  hasModel: z.boolean().optional(),
  isSample: z.boolean().optional(),
});

export type DrawingSummary = z.infer<typeof drawingSummarySchema>;

/** "unavailable" is temporary: the file is not downloaded, or reading it failed. */
export type FileProblem = "damaged" | "newerVersion" | "unavailable";

export type FileInspection =
  | { readonly summary: DrawingSummary; readonly problem: null }
  | { readonly summary: null; readonly problem: FileProblem };

interface DrawingEntryBase extends DrawingReference, DrawingPathParts, FileEntry {
  readonly collisionKey: string;
}

export type DrawingEntry = DrawingEntryBase & FileInspection;
export type ReadableEntry = DrawingEntry & { readonly summary: DrawingSummary };

export interface StackReference {
  readonly location: StorageLocation;
  /** Unique within `location`. A rename or a lock keeps it. */
  readonly id: string;
}

export interface Stack extends StackReference, LibraryDirectory {
  readonly stackName: string;
  readonly order: number;
}

export function isReadable(entry: DrawingEntry): entry is ReadableEntry {
  return entry.summary !== null;
}

export function assertReadable(entry: DrawingEntry): ReadableEntry {
  if (!isReadable(entry)) throw new Error(`path "${entry.path}" has problem "${entry.problem}"`);
  return entry;
}

export function getReferenceKey({ location, path }: DrawingReference): string {
  return `${location}/${path}`;
}

export function getDirectoryId(directory: LibraryDirectory): string {
  return `${directory.location}/${formatDirectoryPrefix(directory)}`;
}

export function isSameDirectory(first: LibraryDirectory, second: LibraryDirectory): boolean {
  return getDirectoryId(first) === getDirectoryId(second);
}

export function formatVersion(checksum: Checksum): string {
  return `${(checksum[0] >>> 0).toString(36)}-${(checksum[1] >>> 0).toString(36)}`;
}

export function createDrawingEntry(
  location: StorageLocation,
  { path, byteCount, modifiedAtMs }: FileEntry,
  { name, stackName, isLocked, isDeleted }: DrawingPathParts,
  inspection: FileInspection,
): DrawingEntry {
  return {
    location,
    path,
    collisionKey: getCollisionKey(path),
    byteCount,
    modifiedAtMs,
    name,
    stackName,
    isLocked,
    // The file's metadata decides. Its directory only hides a deleted file from the file browser.
    isDeleted: inspection.summary ? inspection.summary.deletedAtMs !== null : isDeleted,
    ...inspection,
  };
}

export async function readDrawingEntry(
  store: DrawingStore,
  location: StorageLocation,
  file: FileEntry,
): Promise<DrawingEntry> {
  const parts = parseDrawingPath(file.path);
  if (!parts) throw new Error(`path "${file.path}" is not a drawing path`);
  return createDrawingEntry(
    location,
    file,
    parts,
    await inspectFile(createReadableFile(store, file)),
  );
}

/** Uses ranged reads, and never rejects, so that one bad file cannot hide the others. */
export async function inspectFile(file: ReadableDrawingFile): Promise<FileInspection> {
  try {
    const metadata = await readDrawingMetadata(file);
    const version = formatVersion(metadata.checksum);
    return { summary: drawingSummarySchema.parse({ ...metadata, version }), problem: null };
  } catch (error) {
    return { summary: null, problem: classifyProblem(error) };
  }
}

export function classifyProblem(error: unknown): FileProblem {
  if (error instanceof z.ZodError) return "damaged";
  if (!(error instanceof DrawingFileError)) return "unavailable";
  return error.reason === "newerVersion" ? "newerVersion" : "damaged";
}
