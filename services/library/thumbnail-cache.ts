import { getAnimationDurationMs } from "@/engine/animation/timeline";
import { decodeDrawingFileInSlices } from "@/engine/file/decode-file";
import { readDrawingMetadata, writeThumbnail } from "@/engine/file/drawing-metadata";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { createJobQueue } from "@/engine/jobs/job-queue";
import { renderGalleryThumbnail } from "@/engine/render/render-thumbnail";
import { CACHE_DIRECTORY, writeFileAtomically } from "@/services/file-system";
import type { Services } from "@/services/services";

import type { Catalog } from "./catalog";
import { isReadable, type DrawingEntry, type ReadableEntry } from "./library-entry";
import type { StorageLocation } from "./storage-location";

const THUMBNAIL_DIRECTORY = `${CACHE_DIRECTORY}/thumbnails`;

/** Keeps each displayed thumbnail as a PNG file, which the image view decodes natively. */
export interface ThumbnailCache {
  /** Resolves with null if the drawing is open or its thumbnail cannot be produced. */
  getThumbnailUri(entry: ReadableEntry): Promise<string | null>;
  /** Renders the drawing of `session`, and appends the result to the file unless that changed in the meantime. */
  embedThumbnail(entry: ReadableEntry, session: DrawingSession): Promise<void>;
  deleteUnusedThumbnails(entries: readonly DrawingEntry[]): Promise<void>;
}

export function createThumbnailCache(
  { fileSystem, renderContext, scheduler }: Services,
  catalogs: Record<StorageLocation, Catalog>,
): ThumbnailCache {
  const renderQueue = createJobQueue(scheduler);
  const urisByVersion = new Map<string, Promise<string>>();
  const rendersByVersion = new Map<string, Promise<Uint8Array>>();

  function* renderFile({ location, path }: ReadableEntry): Job<Uint8Array> {
    const bytes = yield* awaitPromise(catalogs[location].files.read(path));
    const { drawing } = yield* decodeDrawingFileInSlices(bytes);
    return yield* renderGalleryThumbnail(renderContext, drawing);
  }

  async function loadPngBytes(entry: ReadableEntry): Promise<Uint8Array> {
    const metadata = await readDrawingMetadata(catalogs[entry.location].files.openFile(entry.path));
    if (metadata.thumbnail && !metadata.isThumbnailStale) return metadata.thumbnail;
    return rendersByVersion.get(entry.summary.version) ?? renderQueue.runJob(renderFile(entry));
  }

  async function loadUri(entry: ReadableEntry): Promise<string> {
    const path = `${THUMBNAIL_DIRECTORY}/${entry.summary.version}.png`;
    if (!(await fileSystem.getFileInfo(path))) {
      await writeFileAtomically(fileSystem, path, await loadPngBytes(entry));
    }
    return fileSystem.getFileUri(path);
  }

  function appendToFile(
    entry: ReadableEntry,
    pngBytes: Uint8Array,
    durationMs: number,
  ): Promise<void> {
    const catalog = catalogs[entry.location];
    return catalog.runExclusively(async () => {
      const isUnchanged = catalog.findEntry(entry.path)?.summary?.version === entry.summary.version;
      if (!isUnchanged || catalog.openSessions.has(entry.path)) return;
      await writeThumbnail(catalog.files.openFile(entry.path), pngBytes, durationMs);
      await catalog.reloadEntry(entry.path);
    });
  }

  return {
    async getThumbnailUri(entry) {
      const { version } = entry.summary;
      const isOpen = catalogs[entry.location].openSessions.has(entry.path);
      if (isOpen && entry.summary.isThumbnailStale) return null;
      const uri = urisByVersion.get(version) ?? loadUri(entry);
      urisByVersion.set(version, uri);
      return uri.catch(() => {
        urisByVersion.delete(version);
        return null;
      });
    },
    async embedThumbnail(entry, session) {
      const { drawing } = session.getState();
      const render = renderQueue.runJob(
        renderGalleryThumbnail(renderContext, drawing, session.initialThumbnail),
      );
      rendersByVersion.set(entry.summary.version, render);
      try {
        await appendToFile(entry, await render, getAnimationDurationMs(drawing));
      } finally {
        rendersByVersion.delete(entry.summary.version);
      }
    },
    async deleteUnusedThumbnails(entries) {
      const usedVersions = new Set(
        entries.filter(isReadable).map(({ summary }) => summary.version),
      );
      for (const { path } of await fileSystem.listFiles(THUMBNAIL_DIRECTORY)) {
        const [version] = path.split(".");
        if (usedVersions.has(version)) continue;
        urisByVersion.delete(version);
        await fileSystem.deleteFile(`${THUMBNAIL_DIRECTORY}/${path}`);
      }
    },
  };
}
