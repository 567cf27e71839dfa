import { createStore } from "zustand";

import type { Job } from "@/engine/jobs/job";
import { createJobQueue } from "@/engine/jobs/job-queue";
import { JobCancelledError } from "@/engine/jobs/scheduler";
import { LimitExceededError } from "@/engine/limits";
import { getExportQueueStore } from "@/features/export/store/export-queue-store";
import { defineAppSingleton } from "@/services/app-singleton";
import type { Services } from "@/services/services";
import { runSystemDialog } from "@/services/system-dialogs";
import { getNoticeStore } from "@/store/notice-store";

import {
  type DestinationKind,
  type ExportDestination,
  openDestination,
} from "./export-destinations";
import type { ExportFormat, ExportRequest } from "./export-format";
import { createOutputDirectory, isStorageLow, LowStorageError } from "./output-directory";
import { pauseInBackground } from "./pause-in-background";
import { captureStackAccess } from "./stack-access";

const getJobQueue = defineAppSingleton(({ scheduler }) => createJobQueue(scheduler));

async function describeFailure(services: Services, error: unknown): Promise<string> {
  if (error instanceof LimitExceededError) return "It is too large. Choose a smaller size.";
  return error instanceof LowStorageError || (await isStorageLow(services))
    ? "There isn’t enough storage. Free up some space and try again."
    : "Nothing was saved. Try again, or save it somewhere else.";
}

async function reportFailure(
  services: Services,
  format: ExportFormat,
  error: unknown,
): Promise<void> {
  if (error instanceof JobCancelledError) return;
  const message = await describeFailure(services, error);
  getNoticeStore(services)
    .getState()
    .showNotice({ title: `${format.label} export failed`, message, isError: true });
}

async function runExport(
  format: ExportFormat,
  request: ExportRequest,
  destination: ExportDestination,
): Promise<void> {
  const { services } = request.scope;
  const queueStore = getExportQueueStore(services);
  const { addTask, updateTask, removeTask } = queueStore.getState();
  const { showNotice } = getNoticeStore(services).getState();
  const id = services.ids.createUuid();
  const plan = format.createPlan(request);
  const outputDirectory = createOutputDirectory(services);
  const controller = new AbortController();
  const confirmAccess = captureStackAccess(services);
  const progressStore = createStore(() => 0);

  function* writeFiles(): Job<string | void> {
    updateTask(id, { status: "running" });
    yield 0;
    const message = yield* plan.writeFiles(outputDirectory);
    yield* outputDirectory.flush();
    return message;
  }

  function reportProgress(fraction: number): void {
    progressStore.setState((percent) => Math.max(percent, Math.floor(fraction * 100)));
  }

  async function discardTask(): Promise<void> {
    removeTask(id);
    await Promise.allSettled([outputDirectory.deleteFiles()]);
  }

  async function failTask(error: unknown): Promise<void> {
    await reportFailure(services, format, error);
    await discardTask();
  }

  /** The files stay until the next launch, because the receiving app may read them late. */
  async function shareFiles(): Promise<void> {
    removeTask(id);
    const paths = await outputDirectory.listPaths();
    await runSystemDialog(services, () => services.fileExchange.shareFiles(paths, format.mimeType));
  }

  async function shareReadyFiles(): Promise<void> {
    if (await confirmAccess()) await shareFiles();
  }

  async function deliverFiles(message: string | undefined): Promise<void> {
    if (destination.kind === "share") {
      if (message) showNotice({ title: message });
      // A share sheet must not interrupt a user who has gone back to drawing.
      return queueStore.getState().isSheetOpen ? shareFiles() : updateTask(id, { status: "ready" });
    }
    reportProgress(1);
    updateTask(id, { status: "saving" });
    await destination.saveFiles(await outputDirectory.listPaths());
    await discardTask();
    showNotice({ title: `${format.label} saved to ${destination.name}`, message });
  }

  addTask({
    id,
    formatLabel: format.label,
    request,
    status: "queued",
    progressStore,
    share: () => void shareReadyFiles().catch(failTask),
    cancel() {
      controller.abort();
      void discardTask();
    },
  });
  await getJobQueue(services)
    .runJob(pauseInBackground(writeFiles(), services.lifecycle), {
      signal: controller.signal,
      onProgress: reportProgress,
    })
    .then((message) => deliverFiles(message ?? undefined))
    .catch(failTask);
}

/** Queues an export and resolves when it has ended. A failure is shown to the user and never rejects. */
export async function startExport(
  format: ExportFormat,
  request: ExportRequest,
  destinationKind: DestinationKind,
): Promise<void> {
  const { services } = request.scope;
  getNoticeStore(services).getState().dismissNotice();
  try {
    const destination = await openDestination(services, destinationKind);
    if (destination) await runExport(format, request, destination);
  } catch (error) {
    await reportFailure(services, format, error);
  }
}
