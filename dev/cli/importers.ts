import { z } from "zod";

import { convertHeicWithLibheif } from "@/dev/heic-converter";
import { buildRecordedDrawing, strokeRecordingSchema } from "@/dev/stroke-recording";
import { decodeDrawingFile } from "@/engine/file/decode-file";
import { DrawingFileError, type DrawingFileErrorReason } from "@/engine/file/drawing-file-error";
import { hasDrawingFileSignature } from "@/engine/file/file-header";
import { ImportError } from "@/engine/formats/import/import-error";
import { importFile } from "@/engine/formats/import/import-file";
import type { InputFile } from "@/engine/formats/import/importer";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import {
  BRUSH_FAILURE_TITLE,
  FAILURE_CAUSES,
  isBrushFileName,
} from "@/features/import/services/import-text";

import { type CliDocument, CliError } from "./cli-document";
import { createContentDocument } from "./content-document";

const TEXT_PROBE_BYTE_COUNT = 256;
const FILE_ERROR_DESCRIPTIONS: Record<DrawingFileErrorReason, string> = {
  notDrawing: "isn’t a Filbert drawing.",
  newerVersion: "needs a newer version of Filbert.",
  damaged: "is damaged.",
};

interface Importer {
  canImport(file: InputFile): boolean;
  importFile(file: InputFile, context: RenderContext): Job<CliDocument>;
}

const drawingFileImporter: Importer = {
  canImport: ({ bytes }) => hasDrawingFileSignature(bytes),
  *importFile({ name, bytes }) {
    try {
      const { drawing, log } = decodeDrawingFile(bytes);
      return { drawing, historyStepCount: log.stepOffsets.length, warnings: [] };
    } catch (error) {
      if (!(error instanceof DrawingFileError)) throw error;
      throw new CliError(`“${name}” ${FILE_ERROR_DESCRIPTIONS[error.reason]}`);
    }
  },
};

function parseJson({ name, bytes }: InputFile): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new CliError(`“${name}” isn’t valid JSON. ${error}`);
  }
}

const strokeRecordingImporter: Importer = {
  canImport: ({ bytes }) =>
    /^\s*\{/.test(new TextDecoder().decode(bytes.subarray(0, TEXT_PROBE_BYTE_COUNT))),
  *importFile(file) {
    const result = strokeRecordingSchema.safeParse(parseJson(file));
    if (!result.success) {
      const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
      throw new CliError(`“${file.name}” isn’t a stroke recording.\n${firstIssue}`);
    }
    return { drawing: buildRecordedDrawing(result.data), historyStepCount: 0, warnings: [] };
  },
};

function* importWithApp(file: InputFile, renderContext: RenderContext): Job<CliDocument> {
  try {
    const content = yield* importFile(file, {
      renderContext,
      convertHeicToPng: (bytes) => convertHeicWithLibheif(renderContext.skia, bytes),
    });
    return yield* createContentDocument(renderContext, content);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const cause = `“${file.name}” ${FAILURE_CAUSES[error.reason]}`;
    throw new CliError(isBrushFileName(file.name) ? `${BRUSH_FAILURE_TITLE} ${cause}` : cause);
  }
}

/** The first importer that recognizes a file reads it. The app's importers read any other file. */
const IMPORTERS: readonly Importer[] = [drawingFileImporter, strokeRecordingImporter];

export function importDocument(file: InputFile, context: RenderContext): Job<CliDocument> {
  const importer = IMPORTERS.find((candidate) => candidate.canImport(file));
  return importer ? importer.importFile(file, context) : importWithApp(file, context);
}
