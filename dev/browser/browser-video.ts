import type { SoundPlayer } from "@/engine/animation/playback-clock";
import { MS_PER_SECOND } from "@/engine/animation/timeline";
import type { MediaCodec } from "@/services/media-codec";
import { type Video, VIDEO_THUMBNAIL_SIDE_PX } from "@/services/video";

async function createPlayer(uri: string): Promise<SoundPlayer> {
  const element = new Audio(uri);
  return {
    play(positionMs, volume) {
      element.volume = volume;
      element.currentTime = positionMs / MS_PER_SECOND;
      // A pause before the sound has started rejects the promise.
      element.play().catch(() => undefined);
    },
    pause: () => element.pause(),
    getPositionMs: () => element.currentTime * MS_PER_SECOND,
    dispose: () => element.pause(),
  };
}

/** Supplies what expo-video lacks in a browser: thumbnails, and sound without a view. */
export function adaptVideoToBrowser(video: Video, mediaCodec: MediaCodec): Video {
  async function createThumbnail(path: string, timeMs: number): Promise<string> {
    const bytes = await mediaCodec.decodeVideoFrame(path, timeMs, VIDEO_THUMBNAIL_SIDE_PX);
    return URL.createObjectURL(new Blob([bytes.slice()]));
  }

  return {
    ...video,
    createPlayer,
    createThumbnails: (path, timesMs) =>
      Promise.all(timesMs.map((timeMs) => createThumbnail(path, timeMs))),
  };
}
