import type { SkImage, SkPicture } from "@shopify/react-native-skia";

import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import type { Scheduler } from "@/engine/jobs/scheduler";
import { decodeImage } from "@/engine/render/elements/decoded-image";
import { createSkiaRect } from "@/engine/render/raster/raster";
import { FilterMode, MipmapMode, type SkiaApi } from "@/engine/render/skia-api";

import type { CachedFrame } from "./cached-frame";

/** Turns cached frames into pictures. */
export interface PlaybackRecorder {
  /** The caller owns the picture. */
  recordFrame(frame: CachedFrame): SkPicture;
  /** Creates the images of the compressed tiles of `frames` in slices, and releases all others. */
  preloadFrames(frames: readonly CachedFrame[]): void;
  isPreloading(): boolean;
  dispose(): void;
}

export function createPlaybackRecorder(
  skia: SkiaApi,
  scheduler: Scheduler,
  frameSize: Size,
): PlaybackRecorder {
  const recorder = skia.PictureRecorder();
  const tilePaint = skia.Paint();
  // Antialiased edges would show as seams between the tiles.
  tilePaint.setAntiAlias(false);
  const preloadJob = createRestartableJob(scheduler);
  const imagesByBytes = new Map<Uint8Array, SkImage>();
  let pendingTiles: Uint8Array[] = [];
  let isPreloading = false;

  function getTileImage(content: SkImage | Uint8Array): SkImage {
    if (!(content instanceof Uint8Array)) return content;
    const image = imagesByBytes.get(content) ?? decodeImage(skia, content);
    if (!image) throw new Error(`tile of ${content.length} bytes failed to decode`);
    imagesByBytes.set(content, image);
    return image;
  }

  function* loadPendingTiles(): Job {
    for (let bytes = pendingTiles.shift(); bytes; bytes = pendingTiles.shift()) {
      getTileImage(bytes);
      yield;
    }
    isPreloading = false;
  }

  function releaseImagesOutside(tiles: ReadonlySet<Uint8Array>): void {
    for (const [bytes, image] of imagesByBytes) {
      if (tiles.has(bytes)) continue;
      imagesByBytes.delete(bytes);
      image.dispose();
    }
  }

  return {
    recordFrame(frame) {
      const canvas = recorder.beginRecording(createSkiaRect(skia, createSizeBounds(frameSize)));
      for (const { content, bounds } of frame) {
        canvas.drawImageOptions(
          getTileImage(content),
          bounds.minX,
          bounds.minY,
          FilterMode.Linear,
          MipmapMode.None,
          tilePaint,
        );
      }
      return recorder.finishRecordingAsPicture();
    },
    preloadFrames(frames) {
      const contents = frames.flat().map((tile) => tile.content);
      const tiles = new Set(contents.filter((content) => content instanceof Uint8Array));
      releaseImagesOutside(tiles);
      pendingTiles = [...tiles].filter((bytes) => !imagesByBytes.has(bytes));
      if (isPreloading || pendingTiles.length === 0) return;
      isPreloading = true;
      preloadJob.start(loadPendingTiles(), "interactive");
    },
    isPreloading: () => isPreloading,
    dispose() {
      preloadJob.cancel();
      releaseImagesOutside(new Set());
      recorder.dispose();
      tilePaint.dispose();
    },
  };
}
