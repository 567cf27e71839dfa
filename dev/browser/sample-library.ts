import { millisecondsInDay } from "date-fns/constants";

import balloonArtwork from "@/assets/artwork/balloon.webp";
import dunesArtwork from "@/assets/artwork/dunes.webp";
import koiArtwork from "@/assets/artwork/koi.webp";
import lakeArtwork from "@/assets/artwork/lake.webp";
import lemonsArtwork from "@/assets/artwork/lemons.webp";
import poppiesArtwork from "@/assets/artwork/poppies.webp";
import { createFakeDirectory } from "@/dev/fakes/fake-remote-location";
import { CLOUD_CONTAINER } from "@/dev/fakes/switchable-fakes";
import { corruptHeader, incrementFormatVersion } from "@/dev/fakes/unreadable-files";
import { createContentBlob } from "@/engine/content-blob";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import { createDrawingFileBytes } from "@/engine/file/create-file";
import { writeDeletedAt } from "@/engine/file/drawing-metadata";
import { runJobSync } from "@/engine/jobs/job";
import { renderThumbnail } from "@/engine/render/render-thumbnail";
import { getLibrary } from "@/services/library/library";
import { createLocalStore } from "@/services/library/local-store";
import type { Services } from "@/services/services";

const SEEDED_KEY = "sample-library";
const SIDE_PX = 1024;
const SMALL_THUMBNAIL_SIDE_PX = 160;

type Sample = readonly [path: string, artwork: number, ageDays: number];

const DEVICE_SAMPLES: readonly Sample[] = [
  ["Still Water.filbert", lakeArtwork, 0],
  ["Koi Pond.filbert", koiArtwork, 1],
  ["Botanicals/Lemon Branch.filbert", lemonsArtwork, 3],
  ["Botanicals/Poppy Field.filbert", poppiesArtwork, 9],
  ["Botanicals/Cactus.filbert", dunesArtwork, 400],
  [".locked/Journal/Lift Off.filbert", balloonArtwork, 2],
];
const DELETED_SAMPLES: readonly Sample[] = [
  [".deleted/Desert Study.filbert", dunesArtwork, 0],
  [".deleted/Poppy Sketch.filbert", poppiesArtwork, 18],
  [".deleted/Koi Pond copy.filbert", koiArtwork, 29],
  [".locked/Journal/.deleted/Evening.filbert", lakeArtwork, 5],
];

/** Adds a drawing in every state that the gallery can show, once per browser profile. */
export async function seedSampleLibrary(services: Services): Promise<void> {
  const { assets, clock, ids, remoteLocations, settingsStorage } = services;
  if (settingsStorage.getItem(SEEDED_KEY)) return;
  settingsStorage.setItem(SEEDED_KEY, "true");
  // A copy of `services` has its own singletons, so the app still starts with an unloaded library.
  const { catalogs, mirrors } = getLibrary({ ...services });
  const deviceFiles = catalogs.device.files;
  const getPastTimeMs = (ageDays: number): number =>
    clock.getTimeMs() - ageDays * millisecondsInDay;

  async function encodeSample(
    artwork: number,
    ageDays: number,
    id = ids.createUuid(),
  ): Promise<Uint8Array> {
    const drawing = createImageDrawing(await assets.readAssetBytes(artwork));
    return createDrawingFileBytes(drawing, { id, createdAtMs: getPastTimeMs(ageDays) });
  }

  for (const [path, artwork, ageDays] of [...DEVICE_SAMPLES, ...DELETED_SAMPLES]) {
    await deviceFiles.write(path, await encodeSample(artwork, ageDays));
  }
  for (const [path, , ageDays] of DELETED_SAMPLES) {
    await writeDeletedAt(deviceFiles.openFile(path), getPastTimeMs(ageDays));
  }
  await deviceFiles.write("Harbor.filbert", corruptHeader(await encodeSample(lakeArtwork, 20)));
  await deviceFiles.write(
    "Orchard.filbert",
    incrementFormatVersion(await encodeSample(lemonsArtwork, 0)),
  );

  // Two unrelated files with one id make the first sync produce a conflict copy.
  const conflictId = ids.createUuid();
  const cloudStore = remoteLocations.cloud.openStore(CLOUD_CONTAINER);
  await cloudStore.write("Still Water.filbert", await encodeSample(lakeArtwork, 2, conflictId));
  await catalogs.cloud.files.write(
    "Still Water.filbert",
    await encodeSample(lakeArtwork, 1, conflictId),
  );
  await cloudStore.write("Lemon Grove.filbert", await encodeSample(lemonsArtwork, 4));

  await mirrors.folder.connectDirectory(createFakeDirectory("Sketchbook"));
  await mirrors.folder.syncFiles();
}

/** Adds numbered drawings, with stored thumbnails, until the device has `drawingCount` files. */
export async function seedNumberedDrawings(
  services: Services,
  drawingCount: number,
): Promise<void> {
  const { assets, clock, ids, renderContext } = services;
  const files = createLocalStore(services, "device");
  const existingCount = (await files.list()).length;
  if (existingCount >= drawingCount) return;
  const drawing = createImageDrawing(await assets.readAssetBytes(dunesArtwork));
  const thumbnail = runJobSync(renderThumbnail(renderContext, drawing, SMALL_THUMBNAIL_SIDE_PX));
  for (let number = existingCount + 1; number <= drawingCount; number++) {
    const options = { id: ids.createUuid(), createdAtMs: clock.getTimeMs(), thumbnail };
    await files.write(`Study ${number}.filbert`, createDrawingFileBytes(drawing, options));
  }
}

function createImageDrawing(imageBytes: Uint8Array): Drawing {
  const image: ImageElement = {
    kind: "image",
    id: 1,
    image: createContentBlob(imageBytes),
    opacity: 1,
    localBounds: { minX: 0, minY: 0, maxX: SIDE_PX, maxY: SIDE_PX },
    modifiers: [],
    preservesAlpha: false,
  };
  return {
    ...createDrawing({ width: SIDE_PX, height: SIDE_PX, dpi: 300, colorProfile: "srgb" }),
    layers: [createPaintLayer({ id: 1, name: "Artwork", elements: createElementList([image]) })],
  };
}
