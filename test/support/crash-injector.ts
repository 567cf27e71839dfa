import type { FileSystem } from "@/services/file-system";

/** Terminates a simulated process in the middle of a write, after which every write fails. */
export function createCrashInjector() {
  let remainingWriteCount = Infinity;
  let writtenFraction = 0;

  function guardWrite<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
    return async (...args: Args) => {
      if (remainingWriteCount-- <= 0) throw new Error("the process has crashed");
      await write(...args);
    };
  }

  return {
    scheduleCrash(writeCount: number, fraction: number) {
      remainingWriteCount = writeCount;
      writtenFraction = fraction;
    },
    cancelCrash() {
      remainingWriteCount = Infinity;
    },
    attachTo(fileSystem: FileSystem) {
      const { writeFile } = fileSystem;
      fileSystem.writeFile = async (path, bytes, options) => {
        if (remainingWriteCount === 0) {
          await writeFile(
            path,
            bytes.slice(0, Math.floor(bytes.length * writtenFraction)),
            options,
          );
        }
        await guardWrite(writeFile)(path, bytes, options);
      };
      fileSystem.moveFile = guardWrite(fileSystem.moveFile);
      fileSystem.replaceFile = guardWrite(fileSystem.replaceFile);
      fileSystem.deleteFile = guardWrite(fileSystem.deleteFile);
    },
  };
}
