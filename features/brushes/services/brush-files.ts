/** Each saved brush is one JSON file. Its images are separate files, named by content hash. */
import { z } from "zod";

import { type Brush, brushSchema } from "@/engine/brush/brush";
import { NEUTRAL_BRUSH_SETTINGS } from "@/engine/brush/default-brush";
import type { ContentBlob } from "@/engine/content-blob";
import { type FileSystem, PRIVATE_DIRECTORY, writeFileAtomically } from "@/services/file-system";

const BRUSH_DIRECTORY = `${PRIVATE_DIRECTORY}/brushes`;
const IMAGE_DIRECTORY = `${PRIVATE_DIRECTORY}/brush-images`;
const BRUSH_EXTENSION = ".json";

const brushFileSchema = z.object({
  order: z.number(),
  settings: z.looseObject({}),
  tipHash: z.string().optional(),
  grainHash: z.string().optional(),
});

/** A brush that the user made, or an edited copy of the preset with the same id. */
export interface SavedBrush {
  readonly brush: Brush;
  /** Sorts the saved brushes in the library. */
  readonly order: number;
}

function getBrushPath(brushId: string): string {
  return `${BRUSH_DIRECTORY}/${encodeURIComponent(brushId)}${BRUSH_EXTENSION}`;
}

function listImages({ tipImage, grainImage }: Brush): ContentBlob[] {
  return [tipImage, grainImage].filter((image) => image !== null);
}

async function readImage(
  fileSystem: FileSystem,
  hash: string | undefined,
): Promise<ContentBlob | null> {
  if (!hash) return null;
  // The copy is never a subarray, as `ContentBlob` requires.
  return { hash, bytes: new Uint8Array(await fileSystem.readFile(`${IMAGE_DIRECTORY}/${hash}`)) };
}

async function readBrushFile(fileSystem: FileSystem, path: string): Promise<SavedBrush> {
  const text = new TextDecoder().decode(await fileSystem.readFile(path));
  const { order, settings, tipHash, grainHash } = brushFileSchema.parse(JSON.parse(text));
  const tipImage = await readImage(fileSystem, tipHash);
  const grainImage = await readImage(fileSystem, grainHash);
  return {
    order,
    brush: brushSchema.parse({ ...NEUTRAL_BRUSH_SETTINGS, ...settings, tipImage, grainImage }),
  };
}

/** Skips a file that cannot be read, and leaves it in place. */
export async function readBrushFiles(fileSystem: FileSystem): Promise<SavedBrush[]> {
  const entries = await fileSystem.listFiles(BRUSH_DIRECTORY);
  const results = await Promise.allSettled(
    entries
      .filter(({ path }) => path.endsWith(BRUSH_EXTENSION))
      .map(({ path }) => readBrushFile(fileSystem, `${BRUSH_DIRECTORY}/${path}`)),
  );
  return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
}

export async function writeBrushFile(
  fileSystem: FileSystem,
  { brush, order }: SavedBrush,
): Promise<void> {
  for (const { hash, bytes } of listImages(brush)) {
    const path = `${IMAGE_DIRECTORY}/${hash}`;
    if (!(await fileSystem.getFileInfo(path))) await writeFileAtomically(fileSystem, path, bytes);
  }
  const { tipImage, grainImage, ...settings } = brush;
  const text = JSON.stringify({
    order,
    settings,
    tipHash: tipImage?.hash,
    grainHash: grainImage?.hash,
  });
  await writeFileAtomically(fileSystem, getBrushPath(brush.id), new TextEncoder().encode(text));
}

export function deleteBrushFile(fileSystem: FileSystem, brushId: string): Promise<void> {
  return fileSystem.deleteFile(getBrushPath(brushId));
}

/** Deletes the images of `oldBrush` that none of `currentBrushes` uses. */
export async function deleteUnusedImages(
  fileSystem: FileSystem,
  oldBrush: Brush,
  currentBrushes: readonly Brush[],
): Promise<void> {
  const usedHashes = new Set(currentBrushes.flatMap(listImages).map(({ hash }) => hash));
  for (const { hash } of listImages(oldBrush)) {
    if (!usedHashes.has(hash)) await fileSystem.deleteFile(`${IMAGE_DIRECTORY}/${hash}`);
  }
}
