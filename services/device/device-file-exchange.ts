import Share from "react-native-share";

import { FileStorage } from "@/modules/file-storage";
import type { FileExchange } from "@/services/file-exchange";

import { resolveFile } from "./device-file-system";

export function createDeviceFileExchange(): FileExchange {
  return {
    async shareFiles(paths, mimeType) {
      const urls = paths.map((path) => resolveFile(path).uri);
      await Share.open({ urls, type: mimeType, failOnCancel: false });
    },
    readIncomingFile: async (uri) => ({
      name: await FileStorage.getIncomingFileName(uri),
      bytes: await FileStorage.readIncomingFile(uri),
    }),
  };
}
