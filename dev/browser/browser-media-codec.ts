import { Skia } from "@shopify/react-native-skia";
import memoizeOne from "memoize-one";

import { convertHeicWithLibheif } from "@/dev/heic-converter";
import { openSoftwareVideoWriter } from "@/dev/software-video-writer";
import type { FileSystem } from "@/services/file-system";
import type { MediaCodec } from "@/services/media-codec";

const SAMPLE_RATE_HZ = 48_000;
const MAX_SAMPLE_VALUE = 32_767;

function waitForMediaEvent(element: HTMLMediaElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    element.addEventListener(eventName, resolve, { once: true });
    element.onerror = () => reject(new Error(`media error: ${element.error?.message}`));
  });
}

/** Decodes with a video element and Web Audio. */
export function createBrowserMediaCodec(fileSystem: FileSystem): MediaCodec {
  const loadVideo = memoizeOne(async (path: string) => {
    const video = document.createElement("video");
    video.src = await fileSystem.getFileUri(path);
    await waitForMediaEvent(video, "loadeddata");
    return video;
  });

  const loadAudio = memoizeOne(async (path: string) => {
    const bytes = await fileSystem.readFile(path);
    return new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(bytes.slice().buffer);
  });

  async function captureFrame(
    path: string,
    timeMs: number,
    maxSidePx: number,
  ): Promise<Uint8Array> {
    const video = await loadVideo(path);
    video.currentTime = timeMs / 1000;
    await waitForMediaEvent(video, "seeked");
    const scale = Math.min(1, maxSidePx / Math.max(video.videoWidth, video.videoHeight));
    const canvas = new OffscreenCanvas(
      Math.ceil(video.videoWidth * scale),
      Math.ceil(video.videoHeight * scale),
    );
    canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: "image/jpeg" });
    return new Uint8Array(await blob.arrayBuffer());
  }

  return {
    convertHeicToPng: (bytes) => convertHeicWithLibheif(Skia, bytes),
    openVideoWriter: (path, format) => openSoftwareVideoWriter(fileSystem, path, format),
    async probeMedia(path) {
      const { duration, videoWidth: width, videoHeight: height } = await loadVideo(path);
      const audio = await loadAudio(path).catch(() => null);
      // The header of a MediaRecorder file has no duration.
      const durationSeconds = Number.isFinite(duration) ? duration : (audio?.duration ?? 0);
      return {
        durationMs: durationSeconds * 1000,
        hasAudio: audio !== null,
        videoSize: width > 0 ? { width, height } : null,
      };
    },

    async decodeAudio(path, startMs, durationMs) {
      const audio = await loadAudio(path);
      const [startIndex, endIndex] = [startMs, startMs + durationMs].map((timeMs) =>
        Math.round((timeMs * SAMPLE_RATE_HZ) / 1000),
      );
      const channelCount = audio.numberOfChannels;
      const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
        audio.getChannelData(channelIndex).subarray(startIndex, endIndex),
      );
      const samples = new Int16Array(channels[0].length * channelCount).map((_, index) => {
        const sample = channels[index % channelCount][Math.floor(index / channelCount)];
        return Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE;
      });
      return { sampleRateHz: SAMPLE_RATE_HZ, channelCount, samples };
    },

    // A video element seeks to one time at once.
    decodeVideoFrame: async (path, timeMs, maxSidePx) =>
      navigator.locks.request(path, () => captureFrame(path, timeMs, maxSidePx)),
  };
}
