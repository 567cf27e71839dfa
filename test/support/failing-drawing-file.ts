import type { DrawingFile } from "@/engine/file/drawing-file";

/** Fails each write for which `shouldFail` returns true. A failed append leaves half of its bytes. */
export function injectWriteFailures(
  file: DrawingFile,
  shouldFail: (writeIndex: number) => boolean,
): DrawingFile {
  let writeIndex = 0;

  function throwIfFailing(): void {
    if (shouldFail(writeIndex++))
      throw new Error(`injected failure at writeIndex ${writeIndex - 1}`);
  }

  return {
    ...file,
    async appendBytes(bytes) {
      const middleOffset = Math.floor(bytes.length / 2);
      await file.appendBytes(bytes.subarray(0, middleOffset));
      throwIfFailing();
      await file.appendBytes(bytes.subarray(middleOffset));
    },
    async truncate(byteCount) {
      throwIfFailing();
      await file.truncate(byteCount);
    },
    async replaceBytes(bytes) {
      throwIfFailing();
      await file.replaceBytes(bytes);
    },
  };
}
