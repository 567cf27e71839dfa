import { encodeResolutionExif } from "@/engine/formats/tiff/tiff-directory";
import { NativeMediaCodec } from "@/modules/media-codec";
import type { HeicEncoder } from "@/services/heic-encoder";

import { prepareDestination } from "./device-file-system";

export function createDeviceHeicEncoder(): HeicEncoder {
  return {
    async encodeToFile({ pixels, width, height }, { colorProfile, dpi, qualityPercent }, path) {
      const file = prepareDestination(path);
      const options = { width, height, dpi, qualityPercent, isDisplayP3: colorProfile === "p3" };
      try {
        await NativeMediaCodec.encodeHeic(file.uri, pixels, encodeResolutionExif(dpi), options);
        return true;
      } catch {
        // Neither platform tells in advance which sizes its encoder accepts.
        if (file.exists) file.delete();
        return false;
      }
    },
  };
}
