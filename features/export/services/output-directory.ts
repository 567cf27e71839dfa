import type { SeekableByteSink } from "@/engine/formats/export/byte-sink";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { STAGING_DIRECTORY } from "@/services/library/local-store";
import type { Services } from "@/services/services";

const WRITE_BUFFER_BYTE_COUNT = 2 * 1024 * 1024;
/** An export stops while this much is still free, so that drawings can be saved. */
const RESERVED_BYTE_COUNT = 50 * 1024 * 1024;

export class LowStorageError extends Error {
  override name = "LowStorageError";
}

/** Every file that is in this directory when the job ends is delivered. */
export interface OutputDirectory {
  /** Also completes the file that was created before, whose sink must not be used again. */
  createFile(fileName: string): Job<SeekableByteSink>;
  /** Returns the `FileSystem` path at which a native encoder can write `fileName` itself. */
  getPath(fileName: string): string;
}

export interface StagedOutputDirectory extends OutputDirectory {
  flush(): Job;
  /** In order of their names. */
  listPaths(): Promise<string[]>;
  deleteFiles(): Promise<void>;
}

export async function isStorageLow({ fileSystem }: Services): Promise<boolean> {
  return (await fileSystem.getFreeByteCount()) < RESERVED_BYTE_COUNT;
}

/** The directory is inside `STAGING_DIRECTORY`, so a launch deletes what a force-quit left. */
export function createOutputDirectory(services: Services): StagedOutputDirectory {
  const { fileSystem, ids } = services;
  const directoryPath = `${STAGING_DIRECTORY}/${ids.createUuid()}`;
  const getPath = (fileName: string): string => `${directoryPath}/${fileName}`;
  const buffer = new Uint8Array(WRITE_BUFFER_BYTE_COUNT);
  let bufferedByteCount = 0;
  let currentPath = "";

  async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (await isStorageLow(services)) {
      throw new LowStorageError(`free space is below RESERVED_BYTE_COUNT ${RESERVED_BYTE_COUNT}`);
    }
    await fileSystem.writeFile(path, bytes, { append: true });
  }

  function* flush(): Job {
    if (bufferedByteCount === 0) return;
    const bytes = buffer.subarray(0, bufferedByteCount);
    bufferedByteCount = 0;
    yield* awaitPromise(appendBytes(currentPath, bytes));
  }

  function* write(bytes: Uint8Array): Job {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + buffer.length - bufferedByteCount);
      buffer.set(part, bufferedByteCount);
      bufferedByteCount += part.length;
      offset += part.length;
      if (bufferedByteCount === buffer.length) yield* flush();
    }
  }

  function* overwrite(offset: number, bytes: Uint8Array): Job {
    yield* flush();
    yield* awaitPromise(fileSystem.overwriteBytes(currentPath, offset, bytes));
  }

  async function listPaths(): Promise<string[]> {
    const files = await fileSystem.listFiles(directoryPath);
    return files.map(({ path }) => getPath(path)).sort();
  }

  return {
    getPath,
    flush,
    listPaths,
    *createFile(fileName) {
      yield* flush();
      currentPath = getPath(fileName);
      return { write, overwrite };
    },
    async deleteFiles() {
      for (const path of await listPaths()) await fileSystem.deleteFile(path);
    },
  };
}
