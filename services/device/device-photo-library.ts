import { Asset, requestPermissionsAsync } from "expo-media-library";

import type { PhotoLibrary } from "@/services/photo-library";

import { resolveFile } from "./device-file-system";

const IS_WRITE_ONLY = true;

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,
    async addFile(path) {
      await Asset.create(resolveFile(path).uri);
    },
  };
}
