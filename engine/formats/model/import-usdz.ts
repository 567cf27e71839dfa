import JSZip from "jszip";
import { Cache, LoadingManager, MeshStandardMaterial, type Object3D } from "three";
import { USDLoader } from "three/examples/jsm/loaders/USDLoader.js";

import type {
  ImportContext,
  ImportedDrawing,
  ImportSource,
  InputFile,
} from "@/engine/formats/import/importer";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { importModel, readAllEntries } from "./import-model";
import { isUsdLayerName } from "./model-files";

interface ImageReference {
  readonly complete: true;
  readonly path: string;
}

/**
 * three decodes images with the DOM, which a phone lacks. So the loader gets the layers alone, and
 * finds in its cache, for each image that it asks for, an object that only names the file.
 */
async function parseLayers(files: readonly InputFile[]): Promise<Object3D> {
  const archive = new JSZip();
  for (const { name, bytes } of files) {
    if (isUsdLayerName(name)) archive.file(name, bytes, { createFolders: false });
  }
  const buffer = await archive.generateAsync({ type: "arraybuffer" });
  const manager = new LoadingManager().setURLModifier((path) => {
    Cache.add(`image:${path}`, { complete: true, path } satisfies ImageReference);
    return path;
  });
  Cache.enabled = true;
  try {
    return await new Promise((resolve, reject) =>
      new USDLoader(manager).parse(buffer, "", resolve, reject),
    );
  } finally {
    Cache.clear();
  }
}

export function* importUsdz(
  { baseName, archive }: ImportSource,
  { renderContext }: ImportContext,
): Job<ImportedDrawing> {
  const files = yield* readAllEntries(archive);
  return yield* importModel(renderContext.skia, {
    name: baseName,
    root: yield* awaitPromise(parseLayers(files)),
    files,
    getTexturePath: (material) =>
      material instanceof MeshStandardMaterial
        ? (material.map?.image as ImageReference | undefined)?.path
        : undefined,
  });
}
