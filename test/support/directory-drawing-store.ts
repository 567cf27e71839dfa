import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { DrawingStore } from "@/services/drawing-store";

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) fs.rmSync(directory, { recursive: true });
});

/** The directory is removed after the tests of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(tmpdir(), "filbert-"));
  temporaryDirectories.push(directory);
  return directory;
}

/** Uses synchronous calls, so that it also completes under Jest's fake timers. */
export function createDirectoryDrawingStore(directory: string): DrawingStore {
  fs.mkdirSync(directory, { recursive: true });

  return {
    list: async () =>
      fs.readdirSync(directory, { recursive: true, encoding: "utf8" }).flatMap((filePath) => {
        const stats = fs.statSync(path.join(directory, filePath));
        const entry = {
          path: filePath.replaceAll(path.sep, "/"),
          byteCount: stats.size,
          modifiedAtMs: stats.mtimeMs,
        };
        return stats.isFile() ? [entry] : [];
      }),
    async read(filePath, { offset, byteCount } = { offset: 0, byteCount: Infinity }) {
      return Uint8Array.from(fs.readFileSync(path.join(directory, filePath))).slice(
        offset,
        offset + byteCount,
      );
    },
    async write(filePath, bytes, options) {
      const absolutePath = path.join(directory, filePath);
      fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
      fs.writeFileSync(absolutePath, bytes, { flag: options?.append ? "a" : "w" });
    },
    delete: async (filePath) => fs.rmSync(path.join(directory, filePath), { force: true }),
  };
}
