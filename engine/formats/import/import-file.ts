import { validateDrawing } from "@/engine/drawing/validation";
import { hasDrawingFileSignature } from "@/engine/file/file-header";
import { detectImageFormat } from "@/engine/formats/image/detect-image-format";
import { hasObjVertex, isObjName, isUsdLayerName } from "@/engine/formats/model/model-files";
import { EMPTY_ARCHIVE, readZip } from "@/engine/formats/zip/read-zip";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { checkLimit, ImportError } from "./import-error";
import type {
  ImportContext,
  ImportedContent,
  ImportedDrawingFile,
  Importer,
  ImportSource,
  InputFile,
} from "./importer";
import { hasSignature } from "./signature";

interface ImportFormat {
  matches(source: ImportSource): boolean;
  /** Importers load on first use, so that launching the app evaluates none of them. */
  loadImporter(): Promise<Importer>;
}

function* importDrawingFile({ baseName, bytes }: ImportSource): Job<ImportedDrawingFile> {
  return { kind: "drawingFile", name: baseName, bytes, changes: [] };
}

/** Versions 1 and 2 have no signature: a brush count and the first brush's type follow the version. */
function isAbrFile({ bytes }: ImportSource): boolean {
  const isOneOrTwo = (offset: number): boolean =>
    hasSignature(bytes, "\0\x01", offset) || hasSignature(bytes, "\0\x02", offset);
  return hasSignature(bytes, "8BIM", 4) || (isOneOrTwo(0) && isOneOrTwo(4));
}

/** The first format that matches the content of a file reads it. */
const IMPORT_FORMATS: readonly ImportFormat[] = [
  {
    matches: ({ bytes }) => hasDrawingFileSignature(bytes),
    loadImporter: async () => importDrawingFile,
  },
  {
    matches: ({ bytes }) => hasSignature(bytes, "8BPS"),
    loadImporter: async () => (await import("@/engine/formats/psd/import-psd")).importPsd,
  },
  {
    matches: ({ bytes }) => detectImageFormat(bytes) !== null,
    loadImporter: async () => (await import("@/engine/formats/image/import-image")).importImage,
  },
  {
    matches: ({ archive }) => archive.paths.includes("Document.archive"),
    loadImporter: async () =>
      (await import("@/engine/formats/procreate/import-document")).importProcreateDocument,
  },
  {
    matches: ({ archive }) => archive.paths.some((path) => path.endsWith("Brush.archive")),
    loadImporter: async () =>
      (await import("@/engine/formats/procreate/import-brushes")).importProcreateBrushes,
  },
  {
    matches: ({ archive }) => archive.paths.includes("Swatches.json"),
    loadImporter: async () =>
      (await import("@/engine/formats/procreate/import-swatches")).importSwatches,
  },
  {
    matches: isAbrFile,
    loadImporter: async () => (await import("@/engine/formats/abr/import-abr")).importAbr,
  },
  {
    matches: ({ archive }) => archive.paths.some(isUsdLayerName),
    loadImporter: async () => (await import("@/engine/formats/model/import-usdz")).importUsdz,
  },
  {
    matches: ({ archive, bytes }) => archive.paths.some(isObjName) || hasObjVertex(bytes),
    loadImporter: async () => (await import("@/engine/formats/model/import-obj")).importObj,
  },
];

function* readContent(
  { name, bytes, companions }: InputFile,
  context: ImportContext,
): Job<ImportedContent> {
  checkLimit("fileByteCount", bytes.length);
  const archive = hasSignature(bytes, "PK\x03\x04") ? yield* readZip(bytes) : EMPTY_ARCHIVE;
  const source = {
    name,
    baseName: name.replace(/\.[^.]*$/, "") || name,
    bytes,
    companions,
    archive,
  };
  const format = IMPORT_FORMATS.find((candidate) => candidate.matches(source));
  if (!format) throw new ImportError("unknownFormat", `no format matches file "${name}"`);
  const importer = yield* awaitPromise(format.loadImporter());
  const content = yield* importer(source, context);
  if ("drawing" in content) validateDrawing(content.drawing);
  return content;
}

/** Throws only `ImportError`: any other failure of a parser means that the file is damaged. */
export function* importFile(file: InputFile, context: ImportContext): Job<ImportedContent> {
  try {
    return yield* readContent(file, context);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError("damaged", `file "${file.name}" is invalid: ${error}`, { cause: error });
  }
}
