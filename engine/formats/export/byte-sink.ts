import { concatenateBytes } from "@/engine/bytes";
import type { Job } from "@/engine/jobs/job";

/** The file to which an exporter appends. */
export interface ByteSink {
  /** The caller may reuse `bytes` once the job has ended. */
  write(bytes: Uint8Array): Job;
}

export interface SeekableByteSink extends ByteSink {
  /** Replaces bytes that were already written. */
  overwrite(offset: number, bytes: Uint8Array): Job;
}

/** Runs an exporter in memory and returns what it wrote. */
export function* collectBytes(writeBytes: (sink: SeekableByteSink) => Job): Job<Uint8Array> {
  let parts: Uint8Array[] = [];
  yield* writeBytes({
    *write(bytes) {
      parts.push(bytes.slice());
    },
    *overwrite(offset, bytes) {
      parts = [concatenateBytes(parts)];
      parts[0].set(bytes, offset);
    },
  });
  return concatenateBytes(parts);
}
