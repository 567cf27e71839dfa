import type { Material, Object3D } from "three";

import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import { createModelDrawing } from "@/engine/drawing/model/model-drawing";
import { detectImageFormat } from "@/engine/formats/image/detect-image-format";
import { checkBitmapSize } from "@/engine/formats/import/import-error";
import type { ImportedDrawing, InputFile } from "@/engine/formats/import/importer";
import type { ZipArchive } from "@/engine/formats/zip/read-zip";
import type { Job } from "@/engine/jobs/job";
import { MAX_IMPORT_BYTE_COUNT } from "@/engine/limits";
import { decodeImage } from "@/engine/render/elements/decoded-image";
import type { SkiaApi } from "@/engine/render/skia-api";

import { readParts } from "./read-parts";

export interface ParsedModel {
  readonly name: string;
  readonly root: Object3D;
  /** The files among which textures are looked up. */
  readonly files: readonly InputFile[];
  getTexturePath(material: Material): string | undefined;
}

export function* readAllEntries(archive: ZipArchive): Job<InputFile[]> {
  const files: InputFile[] = [];
  for (const name of archive.paths)
    files.push({ name, bytes: yield* archive.readEntry(name, MAX_IMPORT_BYTE_COUNT) });
  return files;
}

function getFileName(path: string): string {
  return path.replace(/^.*[\\/]/, "");
}

/** Picked files have no directories, and Windows ignores case, so the file name alone may match. */
export function findFile(files: readonly InputFile[], path: string): InputFile | undefined {
  const normalizeName = (name: string): string => getFileName(name).normalize().toLowerCase();
  return (
    files.find(({ name }) => name === path) ??
    files.find(({ name }) => normalizeName(name) === normalizeName(path))
  );
}

function readTexture(skia: SkiaApi, file: InputFile | undefined): ContentBlob | null {
  if (!file || !detectImageFormat(file.bytes)) return null;
  const bytes = new Uint8Array(file.bytes);
  const image = decodeImage(skia, bytes);
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  checkBitmapSize(size);
  return createContentBlob(bytes);
}

export function* importModel(
  skia: SkiaApi,
  { name, root, files, getTexturePath }: ParsedModel,
): Job<ImportedDrawing> {
  const texturesByPath = new Map<string, ContentBlob | null>();
  const parts = readParts(root, (material) => {
    const path = getTexturePath(material);
    if (path === undefined) return null;
    if (!texturesByPath.has(path))
      texturesByPath.set(path, readTexture(skia, findFile(files, path)));
    return texturesByPath.get(path) ?? null;
  });
  const changes = [...texturesByPath]
    .filter(([, texture]) => !texture)
    .map(([path]) => ({
      subject: getFileName(path),
      description: "This texture is missing or unreadable, so the model opens without it.",
    }));
  return { kind: "drawing", name, changes, drawing: yield* createModelDrawing(parts) };
}
