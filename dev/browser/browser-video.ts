import type { MediaCodec } from "@/services/media-codec";
import { type Video, VIDEO_THUMBNAIL_SIDE_PX } from "@/services/video";

import { createBrowserSoundPlayer } from "./browser-sound-player";

/** Supplies what expo-video lacks in a browser: thumbnails, and sound without a view. */
export function adaptVideoToBrowser(video: Video, mediaCodec: MediaCodec): Video {
  async function createThumbnail(path: string, timeMs: number): Promise<string> {
    const bytes = await mediaCodec.decodeVideoFrame(path, timeMs, VIDEO_THUMBNAIL_SIDE_PX);
    return URL.createObjectURL(new Blob([bytes.slice()]));
  }

  return {
    ...video,
    createPlayer: createBrowserSoundPlayer,
    createThumbnails: (path, timesMs) =>
      Promise.all(timesMs.map((timeMs) => createThumbnail(path, timeMs))),
  };
}
