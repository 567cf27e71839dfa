import { z } from "zod";

import { CACHE_DIRECTORY, type FileEntry, type FileSystem } from "@/services/file-system";

import { encodeJson, readJsonFile } from "./json-bytes";
import {
  createDrawingEntry,
  drawingSummarySchema,
  isReadable,
  type DrawingEntry,
  type DrawingSummary,
} from "./library-entry";
import { parseDrawingPath } from "./library-path";
import type { StorageLocation } from "./storage-location";

const cacheSchema = z.record(z.string(), drawingSummarySchema);

/** Remembers the summary of each file across launches, so that an unchanged file is not read. */
export interface SummaryCache {
  /** Ignores the files that are not drawings. */
  findEntries(files: readonly FileEntry[]): Promise<CacheLookup>;
  /** Replaces the cached summaries. A failed write is ignored. */
  saveEntries(entries: readonly DrawingEntry[]): Promise<void>;
}

interface CacheLookup {
  readonly cachedEntries: DrawingEntry[];
  readonly uncachedFiles: FileEntry[];
}

export function createSummaryCache(
  fileSystem: FileSystem,
  location: StorageLocation,
  side: "local" | "remote",
): SummaryCache {
  const cachePath = `${CACHE_DIRECTORY}/summaries/${location}-${side}.json`;
  let summaries: Partial<Record<string, DrawingSummary>> | undefined;

  return {
    async findEntries(files) {
      summaries ??= (await readJsonFile(fileSystem, cachePath, cacheSchema)) ?? {};
      const lookup: CacheLookup = { cachedEntries: [], uncachedFiles: [] };
      for (const file of files) {
        const parts = parseDrawingPath(file.path);
        if (!parts) continue;
        const summary = summaries[getCacheKey(file)];
        if (summary) {
          lookup.cachedEntries.push(
            createDrawingEntry(location, file, parts, { summary, problem: null }),
          );
        } else {
          lookup.uncachedFiles.push(file);
        }
      }
      return lookup;
    },
    async saveEntries(entries) {
      summaries = Object.fromEntries(
        entries.filter(isReadable).map((entry) => [getCacheKey(entry), entry.summary]),
      );
      await fileSystem.writeFile(cachePath, encodeJson(summaries)).catch(() => undefined);
    },
  };
}

function getCacheKey({ path, byteCount, modifiedAtMs }: FileEntry): string {
  return `${byteCount}:${modifiedAtMs}:${path}`;
}
