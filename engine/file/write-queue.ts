import { concatenateBytes } from "@/engine/bytes";

import type { DrawingFile } from "./drawing-file";
import type { SaveStatus } from "./drawing-session";

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Writes to one file in order, and retries a failed append with exponential backoff. */
export interface WriteQueue {
  getStatus(): SaveStatus;
  enqueueRecords(records: readonly Uint8Array[]): void;
  /** Resolves with false if the write failed. */
  flush(): Promise<boolean>;
  /** On success, discards the pending records and calls `onReplace` before any further write. */
  replaceFile(bytes: Uint8Array, onReplace: () => void): Promise<void>;
  stopRetrying(): void;
}

interface WriteQueueOptions {
  /** The end offset of the last intact record. */
  readonly intactByteCount: number;
  readonly fileByteCount: number;
  /** Called when a write ends, which may change the status. */
  readonly onWriteEnd: () => void;
}

export function createWriteQueue(file: DrawingFile, options: WriteQueueOptions): WriteQueue {
  const pendingRecords: Uint8Array[] = [];
  let { intactByteCount } = options;
  /** The greatest size that the file can have unless another writer changed it. */
  let maxByteCount = options.fileByteCount;
  let failureCount = 0;
  let isRetryEnabled = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  async function appendPendingRecords(): Promise<void> {
    const byteCount = await file.getByteCount();
    if (byteCount < intactByteCount || byteCount > maxByteCount) {
      throw new Error(`another writer changed byteCount from ${intactByteCount} to ${byteCount}`);
    }
    if (byteCount > intactByteCount) await file.truncate(intactByteCount);
    const recordCount = pendingRecords.length;
    const bytes = concatenateBytes(pendingRecords);
    maxByteCount = intactByteCount + bytes.length;
    await file.appendBytes(bytes);
    intactByteCount = maxByteCount;
    pendingRecords.splice(0, recordCount);
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    if (isRetryEnabled) retryTimer = setTimeout(flush, delayMs);
  }

  function flush(): Promise<boolean> {
    return runExclusively(async () => {
      clearTimeout(retryTimer);
      if (pendingRecords.length === 0) return true;
      try {
        await appendPendingRecords();
        failureCount = 0;
      } catch {
        failureCount++;
        scheduleRetry();
      }
      options.onWriteEnd();
      return failureCount === 0;
    });
  }

  return {
    flush,
    getStatus() {
      if (pendingRecords.length === 0) return "saved";
      return failureCount > 0 ? "failed" : "saving";
    },
    enqueueRecords(records) {
      pendingRecords.push(...records);
      void flush();
    },
    replaceFile(bytes, onReplace) {
      return runExclusively(async () => {
        await file.replaceBytes(bytes).catch(async (error: unknown) => {
          // The error may come from the cleanup after the file was replaced.
          const byteCount = await file.getByteCount();
          if (byteCount !== bytes.length || byteCount === intactByteCount) throw error;
        });
        pendingRecords.length = 0;
        failureCount = 0;
        intactByteCount = bytes.length;
        maxByteCount = bytes.length;
        onReplace();
      });
    },
    stopRetrying() {
      isRetryEnabled = false;
      clearTimeout(retryTimer);
    },
  };
}
