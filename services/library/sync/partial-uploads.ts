import { DrawingFileError } from "@/engine/file/drawing-file-error";
import { decodeHeader, HEADER_BYTE_COUNT } from "@/engine/file/file-header";

import { readLineage } from "./lineage";
import type { SyncPass } from "./sync-pass";

/**
 * Identifies the remote files that were cut off before their first complete version. An upload of
 * the same drawing may overwrite or delete them. A file with corruption inside is left untouched.
 */
export async function identifyPartialUploads(pass: SyncPass): Promise<void> {
  for (const { path, problem, byteCount } of pass.remoteEntries.values()) {
    if (problem !== "damaged") continue;
    const id =
      byteCount < HEADER_BYTE_COUNT
        ? findIdByPath(pass, path)
        : readTruncatedFileId(await pass.remoteStore.read(path));
    if (id !== undefined) pass.partialUploadIds.set(path, id);
  }
}

export function listPartialUploads({ partialUploadIds }: SyncPass, id: string): string[] {
  return [...partialUploadIds.keys()].filter((path) => partialUploadIds.get(path) === id);
}

function findIdByPath({ catalog, state }: SyncPass, path: string): string | undefined {
  const [syncedId] = [...state.drawings].find(([, synced]) => synced.path === path) ?? [];
  return syncedId ?? catalog.findEntry(path)?.summary?.id;
}

function readTruncatedFileId(bytes: Uint8Array): string | undefined {
  try {
    return readLineage(bytes).isIntact ? decodeHeader(bytes).id : undefined;
  } catch (error) {
    if (error instanceof DrawingFileError) return undefined;
    throw error;
  }
}
