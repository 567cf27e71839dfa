import amalfiVase from "@/assets/samples/amalfi-vase.filbert";
import fallenStar from "@/assets/samples/fallen-star.filbert";
import koiPond from "@/assets/samples/koi-pond.filbert";
import stillWater from "@/assets/samples/still-water.filbert";
import sunflowers from "@/assets/samples/sunflowers.filbert";
import { copyFileWithId } from "@/engine/file/copy-file";
import { markAsSample } from "@/engine/file/drawing-metadata";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { addDrawingFile } from "@/services/library/drawing-commands";
import { getLibrary } from "@/services/library/library";
import type { Services } from "@/services/services";

import { selectDefaultDirectory } from "./add-drawing";

const SAMPLE_DRAWINGS = [
  { name: "Still Water", moduleId: stillWater },
  { name: "Sunflowers", moduleId: sunflowers },
  { name: "Koi Pond", moduleId: koiPond },
  { name: "Amalfi Vase", moduleId: amalfiVase },
  { name: "The Fallen Star", moduleId: fallenStar },
] as const;

/** Copies the bundled samples to the gallery's current location. The drawing limit does not apply. */
export async function addSampleDrawings(services: Services): Promise<void> {
  const directory = selectDefaultDirectory(services);
  const nowMs = services.clock.getTimeMs();
  for (const [index, { name, moduleId }] of SAMPLE_DRAWINGS.entries()) {
    const assetBytes = await services.assets.readAssetBytes(moduleId);
    const file = createMemoryDrawingFile(copyFileWithId(assetBytes, services.ids.createUuid()));
    // The gallery sorts newest first, so descending dates keep the order of SAMPLE_DRAWINGS.
    await markAsSample(file, nowMs - index);
    await addDrawingFile(getLibrary(services), directory, name, file.getBytes());
  }
}
