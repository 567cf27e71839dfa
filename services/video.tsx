import type { ImageProps } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";
import { createVideoPlayer, useVideoPlayer, type VideoPlayer, VideoView } from "expo-video";
import type { ComponentType, ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { SoundPlayer } from "@/engine/animation/playback-clock";
import { MS_PER_SECOND } from "@/engine/animation/timeline";

import { createPickedFile, type PickedFile, type UriAccess } from "./file-picker";
import type { FileSystem } from "./file-system";

export const VIDEO_THUMBNAIL_SIDE_PX = 160;

export type VideoThumbnail = ImageProps["source"];

interface VideoPreviewProps {
  readonly uri: string;
  readonly style: StyleProp<ViewStyle>;
}

export interface Video {
  /** Opens the system photo picker. Resolves with null if cancelled. */
  pickVideo(): Promise<PickedFile | null>;
  /** The player plays only the sound of the video. */
  createPlayer(uri: string): Promise<SoundPlayer>;
  /** `path` is a `FileSystem` path. */
  createThumbnails(path: string, timesMs: readonly number[]): Promise<VideoThumbnail[]>;
  readonly Preview: ComponentType<VideoPreviewProps>;
}

function VideoPreview({ uri, style }: VideoPreviewProps): ReactElement {
  // On Android, only a texture view follows the rounded corners and the motion of a sheet.
  return <VideoView player={useVideoPlayer(uri)} surfaceType="textureView" style={style} />;
}

async function createPlayer(uri: string): Promise<SoundPlayer> {
  const player = createVideoPlayer(uri);
  player.audioMixingMode = "mixWithOthers";
  let startPositionMs = 0;

  return {
    play(positionMs, volume) {
      startPositionMs = positionMs;
      player.volume = volume;
      player.currentTime = positionMs / MS_PER_SECOND;
      player.play();
    },
    pause: () => player.pause(),
    getPositionMs: () => (player.playing ? player.currentTime * MS_PER_SECOND : startPositionMs),
    dispose() {
      player.pause();
      player.release();
    },
  };
}

function waitForSource(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    player.addListener("sourceChange", ({ source }) => {
      if (source) resolve();
    });
  });
}

export function createVideo(fileSystem: FileSystem, uriAccess: UriAccess): Video {
  return {
    createPlayer,
    Preview: VideoPreview,

    async pickVideo() {
      const result = await launchImageLibraryAsync({ mediaTypes: "videos" });
      if (result.canceled) return null;
      const [{ fileName, uri, fileSize }] = result.assets;
      return createPickedFile(uriAccess, { name: fileName ?? "Video.mp4", uri, size: fileSize });
    },

    async createThumbnails(path, timesMs) {
      const player = createVideoPlayer(null);
      try {
        // On iOS, `replaceAsync` can resolve before the player has the item, which gives no thumbnails.
        const sourceChange = waitForSource(player);
        await player.replaceAsync(await fileSystem.getFileUri(path));
        await sourceChange;
        return await player.generateThumbnailsAsync(
          timesMs.map((timeMs) => timeMs / MS_PER_SECOND),
          { maxWidth: VIDEO_THUMBNAIL_SIDE_PX, maxHeight: VIDEO_THUMBNAIL_SIDE_PX },
        );
      } finally {
        player.release();
      }
    },
  };
}
