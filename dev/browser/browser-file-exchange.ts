import type { FileExchange } from "@/services/file-exchange";
import { type FileSystem, getFileName } from "@/services/file-system";

import { downloadFile } from "./browser-destinations";

/** Sharing downloads each file. */
export function createBrowserFileExchange(fileSystem: FileSystem): FileExchange {
  return {
    async shareFiles(paths) {
      for (const path of paths) await downloadFile(fileSystem, path);
    },
    async readIncomingFile(uri) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      return { name: decodeURIComponent(getFileName(uri)), bytes };
    },
  };
}
