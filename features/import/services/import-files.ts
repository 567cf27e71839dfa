import type { ColorProfile } from "@/engine/color/color";
import { checkLimit, ImportError } from "@/engine/formats/import/import-error";
import { importFile } from "@/engine/formats/import/import-file";
import type { ImportedContent, InputFile } from "@/engine/formats/import/importer";
import { listObjCompanions } from "@/engine/formats/model/model-files";
import type { Job } from "@/engine/jobs/job";
import { JobCancelledError } from "@/engine/jobs/scheduler";
import {
  getImportStore,
  IDLE_IMPORT_STATE,
  type ReviewChoice,
} from "@/features/import/store/import-store";
import { defineAppSingleton } from "@/services/app-singleton";
import { createMutex } from "@/services/library/mutex";
import type { Services } from "@/services/services";
import { getNoticeStore, type Notice } from "@/store/notice-store";

import { BRUSH_FAILURE_TITLE, FAILURE_CAUSES, isBrushFileName } from "./import-text";
import type { SourceFile } from "./source-files";

const MAX_LISTED_FAILURE_COUNT = 3;

const getImportMutex = defineAppSingleton(createMutex);

/** The part of the app that receives imported content. Its strings are user-facing. */
export interface ImportTarget<Content extends ImportedContent, Result> {
  accepts(content: ImportedContent): content is Content;
  /** Resolving with null skips the remaining files. */
  saveContent(content: Content): Promise<Result | null>;
  /** Completes "It isn’t …" for a file that the target does not accept. */
  readonly acceptedFilesText: string;
  /** Completes "Nothing was added to your …". */
  readonly destinationText: string;
  /** Replaces the title that names the file. */
  readonly failureTitle?: string;
  /** The profile to which images are converted. */
  readonly colorProfile?: ColorProfile;
}

type AnyTarget = ImportTarget<ImportedContent, unknown>;

interface ImportFailure {
  readonly fileName: string;
  readonly error: unknown;
}

function runWithProgress<Result>(
  services: Services,
  job: Job<Result>,
  signal: AbortSignal,
): Promise<Result> {
  const store = getImportStore(services);
  return services.scheduler.runJob(job, {
    signal,
    priority: "interactive",
    onProgress(fraction) {
      const progressPercent = Math.floor(fraction * 100);
      if (progressPercent > store.getState().progressPercent) store.setState({ progressPercent });
    },
  });
}

async function readInputFile(file: SourceFile): Promise<InputFile> {
  checkLimit("fileByteCount", file.byteCount);
  return { name: file.name, bytes: await file.readBytes() };
}

async function readContent(
  services: Services,
  [file, ...companions]: readonly InputFile[],
  { colorProfile }: AnyTarget,
  signal: AbortSignal,
): Promise<ImportedContent> {
  const { renderContext, mediaCodec } = services;
  const job = importFile(
    { ...file, companions },
    { renderContext, colorProfile, convertHeicToPng: mediaCodec.convertHeicToPng },
  );
  return runWithProgress(services, job, signal);
}

/** Shows the changes, if any, and resolves with the content that the user accepts. */
async function reviewChanges(
  services: Services,
  content: ImportedContent,
  signal: AbortSignal,
): Promise<ImportedContent> {
  if (content.changes.length === 0) return content;
  const store = getImportStore(services);
  const hasMergedPicture = content.kind === "drawing" && content.readMergedLayer !== undefined;
  const choice = await new Promise<ReviewChoice>((choose) =>
    store.setState({ review: { changes: content.changes, hasMergedPicture, choose } }),
  );
  store.setState({ review: null });
  if (choice === "cancel") throw new JobCancelledError('the review choice is "cancel"');
  if (choice === "import" || !hasMergedPicture) return content;
  const mergedLayer = await runWithProgress(services, content.readMergedLayer(), signal);
  const layers = [...content.drawing.layers, mergedLayer];
  return { ...content, drawing: { ...content.drawing, layers } };
}

function requireAccepted<Content extends ImportedContent>(
  target: ImportTarget<Content, unknown>,
  content: ImportedContent,
): Content {
  if (target.accepts(content)) return content;
  throw new ImportError("unknownFormat", `target does not accept content kind "${content.kind}"`);
}

function describeCause(error: unknown, { acceptedFilesText }: AnyTarget): string {
  if (!(error instanceof ImportError)) return "couldn’t be copied. Check your free storage.";
  return error.reason === "unknownFormat"
    ? `isn’t ${acceptedFilesText}.`
    : FAILURE_CAUSES[error.reason];
}

function describeFailures(failures: readonly ImportFailure[], target: AnyTarget): Notice {
  const sentences = failures.map(
    ({ fileName, error }) => `“${fileName}” ${describeCause(error, target)}`,
  );
  if (failures.length > 1) {
    const message = sentences.slice(0, MAX_LISTED_FAILURE_COUNT).join("\n");
    return { title: `${failures.length} files couldn’t be read`, message };
  }
  const [{ fileName, error }] = failures;
  const title = isBrushFileName(fileName) ? BRUSH_FAILURE_TITLE : target.failureTitle;
  if (title) return { title, message: sentences[0] };
  return {
    title: `“${fileName}” couldn’t be read`,
    message: `It ${describeCause(error, target)} Nothing was added to your ${target.destinationText}.`,
  };
}

/**
 * Imports `files` in turn behind the import dialog, and reports those that fail. Resolves with the
 * results of those that were saved.
 */
export async function importFiles<Content extends ImportedContent, Result>(
  services: Services,
  files: readonly SourceFile[],
  target: ImportTarget<Content, Result>,
): Promise<Result[]> {
  if (files.length === 0) return [];
  const { showNotice, dismissNotice } = getNoticeStore(services).getState();
  const store = getImportStore(services);
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  const companions = listObjCompanions(files);
  const mainFiles = files.filter((file) => !companions.includes(file));
  const results: Result[] = [];
  const failures: ImportFailure[] = [];

  async function importOneFile(file: SourceFile, fileIndex: number): Promise<Result | null> {
    const task = { fileName: file.name, fileIndex, fileCount: mainFiles.length, cancel };
    store.setState({ ...IDLE_IMPORT_STATE, task });
    const inputFiles = await Promise.all([file, ...companions].map(readInputFile));
    const content = await readContent(services, inputFiles, target, controller.signal);
    const reviewed = await reviewChanges(
      services,
      requireAccepted(target, content),
      controller.signal,
    );
    store.setState({ isSaving: true, progressPercent: 100 });
    return target.saveContent(requireAccepted(target, reviewed));
  }

  dismissNotice();
  // Another app can open a file in Filbert while an import is running.
  await getImportMutex(services)(async () => {
    for (const [fileIndex, file] of mainFiles.entries()) {
      try {
        const result = await importOneFile(file, fileIndex);
        if (result === null) break;
        results.push(result);
      } catch (error) {
        if (error instanceof JobCancelledError) break;
        failures.push({ fileName: file.name, error });
      }
    }
    store.setState(IDLE_IMPORT_STATE);
  });
  if (failures.length > 0) {
    showNotice({ ...describeFailures(failures, target), isError: true });
  }
  files.forEach((file) => file.release());
  return results;
}
