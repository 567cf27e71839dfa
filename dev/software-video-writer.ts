import type { ClipFormat } from "@/engine/formats/clip/frame-writer";
import { awaitPromise } from "@/engine/jobs/job";
import type { FileSystem } from "@/services/file-system";
import type { VideoWriter } from "@/services/media-codec";

/** Stands in for the hardware encoder. */
export async function openSoftwareVideoWriter(
  fileSystem: FileSystem,
  path: string,
  format: ClipFormat,
): Promise<VideoWriter> {
  const { createHevcWriter } = await import("@/engine/formats/hevc/hevc-writer");
  const writer = createHevcWriter(format, {
    write: (bytes) => awaitPromise(fileSystem.writeFile(path, bytes, { append: true })),
    overwrite: (offset, bytes) => awaitPromise(fileSystem.overwriteBytes(path, offset, bytes)),
  });
  return { ...writer, isHevc: true, dispose: () => undefined };
}
