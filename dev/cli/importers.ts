import { z } from "zod";

import { buildRecordedDrawing, strokeRecordingSchema } from "@/dev/stroke-recording";
import { decodeDrawingFile } from "@/engine/file/decode-file";
import { DrawingFileError, type DrawingFileErrorReason } from "@/engine/file/drawing-file-error";
import { hasDrawingFileSignature } from "@/engine/file/file-header";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";

import { type CliDocument, CliError } from "./cli-document";

const TEXT_PROBE_BYTE_COUNT = 256;
const FILE_ERROR_DESCRIPTIONS: Record<DrawingFileErrorReason, string> = {
  notDrawing: "isn’t a Filbert drawing.",
  newerVersion: "needs a newer version of Filbert.",
  damaged: "is damaged.",
};

export interface InputFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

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

/** The first importer that recognizes a file reads it. */
const IMPORTERS: readonly Importer[] = [drawingFileImporter, strokeRecordingImporter];

export function importDocument(file: InputFile, context: RenderContext): Job<CliDocument> {
  const importer = IMPORTERS.find((candidate) => candidate.canImport(file));
  if (!importer) throw new CliError(`“${file.name}” isn’t a kind of file that Filbert can open.`);
  return importer.importFile(file, context);
}
