import type { MediaDecoder } from "@/engine/animation/media-decoder";
import type { MediaSource } from "@/engine/drawing/track";

import { STAGING_DIRECTORY } from "./library/local-store";
import type { Services } from "./services";

/** Each launch empties the staging directory, so nothing outlasts a force-quit. */
export const MEDIA_CACHE_DIRECTORY = `${STAGING_DIRECTORY}/media`;

type MediaContent = Pick<MediaSource, "chunks" | "fileExtension">;

/** Private copies of the media in a drawing, for the system's players and decoders to read. */
export interface MediaCache extends MediaDecoder {
  /** Writes the file on first use, one chunk at a time. */
  getPath(content: MediaContent): Promise<string>;
  /** Deletes the files. A later use writes them again. */
  clear(): Promise<void>;
}

export function createMediaCache({
  fileSystem,
  mediaCodec,
  ids,
}: Pick<Services, "fileSystem" | "mediaCodec" | "ids">): MediaCache {
  const pathsByChunks = new Map<MediaContent["chunks"], Promise<string>>();

  async function writeMedia({ chunks, fileExtension }: MediaContent): Promise<string> {
    // The extension comes from a drawing file, so it must not be able to change the directory.
    const path = `${MEDIA_CACHE_DIRECTORY}/${ids.createUuid()}.${fileExtension.replace(/\W/g, "")}`;
    try {
      for (const { bytes } of chunks) await fileSystem.writeFile(path, bytes, { append: true });
      return path;
    } catch (error) {
      pathsByChunks.delete(chunks);
      await fileSystem.deleteFile(path);
      throw error;
    }
  }

  function getPath(content: MediaContent): Promise<string> {
    const path = pathsByChunks.get(content.chunks) ?? writeMedia(content);
    pathsByChunks.set(content.chunks, path);
    return path;
  }

  return {
    getPath,
    decodeAudio: async (source, startMs, durationMs) =>
      mediaCodec.decodeAudio(await getPath(source), startMs, durationMs),
    decodeVideoFrame: async (source, timeMs, maxSidePx) =>
      mediaCodec.decodeVideoFrame(await getPath(source), timeMs, maxSidePx),
    async clear() {
      const writes = Promise.allSettled([...pathsByChunks.values()]);
      pathsByChunks.clear();
      for (const write of await writes) {
        if (write.status === "fulfilled") await fileSystem.deleteFile(write.value);
      }
    },
  };
}
