import type { FileExchange } from "@/services/file-exchange";
import type { FileSystem } from "@/services/file-system";

/** Sharing downloads each file. */
export function createBrowserFileExchange(fileSystem: FileSystem): FileExchange {
  return {
    async shareFiles(paths) {
      for (const path of paths) {
        const link = document.createElement("a");
        link.href = await fileSystem.getFileUri(path);
        link.download = getLastSegment(path);
        link.click();
      }
    },
    async readIncomingFile(uri) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      return { name: decodeURIComponent(getLastSegment(uri)), bytes };
    },
  };
}

function getLastSegment(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
