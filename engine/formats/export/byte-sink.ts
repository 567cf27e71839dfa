import { concatenateBytes } from "@/engine/bytes";
import type { Job } from "@/engine/jobs/job";

/** The file to which an exporter appends. */
export interface ByteSink {
  /** The sink may keep `bytes`, so the caller must not change them afterwards. */
  write(bytes: Uint8Array): Job;
}

/** Runs an exporter in memory and returns what it wrote. */
export function* collectBytes(writeBytes: (sink: ByteSink) => Job): Job<Uint8Array> {
  const parts: Uint8Array[] = [];
  yield* writeBytes({
    *write(bytes) {
      parts.push(bytes);
    },
  });
  return concatenateBytes(parts);
}
