import { NativeMediaCodec } from "@/modules/media-codec";
import type { FileSystem } from "@/services/file-system";
import type { MediaCodec } from "@/services/media-codec";

import { openDeviceVideoWriter } from "./device-video-writer";

export function createDeviceMediaCodec({ getFileUri }: FileSystem): MediaCodec {
  return {
    convertHeicToPng: (bytes) => NativeMediaCodec.convertHeicToPng(bytes),
    openVideoWriter: async (path, format) => openDeviceVideoWriter(await getFileUri(path), format),
    probeMedia: async (path) => NativeMediaCodec.probeMedia(await getFileUri(path)),

    async decodeAudio(path, startMs, durationMs) {
      const uri = await getFileUri(path);
      const { bytes, ...format } = await NativeMediaCodec.decodeAudio(uri, startMs, durationMs);
      return { ...format, samples: new Int16Array(bytes.slice().buffer) };
    },

    decodeVideoFrame: async (path, timeMs, maxSidePx) =>
      NativeMediaCodec.decodeVideoFrame(await getFileUri(path), timeMs, maxSidePx),
  };
}
