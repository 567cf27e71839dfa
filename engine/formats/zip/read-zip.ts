import type { JSZipObject } from "jszip";

import { concatenateBytes } from "@/engine/bytes";
import { createExpansionCounter } from "@/engine/formats/import/import-error";
import { awaitPromise, type Job } from "@/engine/jobs/job";

declare module "jszip" {
  /** JSZip documents this method, but its type declarations omit it. */
  interface JSZipObject {
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}

const DEFAULT_MAX_ENTRY_BYTE_COUNT = 64 * 1024 * 1024;

export interface ZipArchive {
  readonly paths: readonly string[];
  /** Throws as soon as the entry expands beyond `maxByteCount`, whatever size it declares. */
  readEntry(path: string, maxByteCount?: number): Job<Uint8Array>;
}

function inflateEntry(entry: JSZipObject, maxByteCount: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const stream = entry.internalStream("uint8array");
    stream.on("data", (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) {
        chunks.push(chunk);
      } else {
        stream.pause();
        reject(new RangeError(`entry "${entry.name}" exceeds maxByteCount ${maxByteCount}`));
      }
    });
    stream.on("error", reject);
    stream.on("end", () => resolve(concatenateBytes(chunks)));
    stream.resume();
  });
}

function createArchive(entries: readonly JSZipObject[]): ZipArchive {
  const entriesByPath = new Map(entries.map((entry) => [entry.name, entry]));
  const addExpandedBytes = createExpansionCounter();

  return {
    paths: [...entriesByPath.keys()],
    *readEntry(path, maxByteCount = DEFAULT_MAX_ENTRY_BYTE_COUNT) {
      const entry = entriesByPath.get(path);
      if (!entry) throw new RangeError(`path "${path}" is not in the archive`);
      const bytes = yield* awaitPromise(inflateEntry(entry, maxByteCount));
      addExpandedBytes(bytes.length);
      return bytes;
    },
  };
}

export const EMPTY_ARCHIVE = createArchive([]);

export function* readZip(bytes: Uint8Array): Job<ZipArchive> {
  const { default: JSZip } = yield* awaitPromise(import("jszip"));
  const zip = yield* awaitPromise(JSZip.loadAsync(bytes));
  return createArchive(zip.filter((path, entry) => !entry.dir && !path.startsWith("__MACOSX/")));
}
