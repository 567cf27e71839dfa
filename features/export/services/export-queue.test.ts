import { createFakeServices, type FakeServices } from "@/dev/fakes/fake-services";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import { getExportQueueStore } from "@/features/export/store/export-queue-store";
import { getLibrary } from "@/services/library/library";
import { STAGING_DIRECTORY } from "@/services/library/local-store";
import { getNoticeStore } from "@/store/notice-store";

import type { DestinationKind } from "./export-destinations";
import type { ExportFormat, ExportRequest } from "./export-format";
import { startExport } from "./export-queue";
import { deleteInterruptedCopy } from "./save-to-directory";

let services: FakeServices;
beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices({} as RenderContext);
  jest.spyOn(services.fileExchange, "shareFiles");
});

const listTasks = () => getExportQueueStore(services).getState().tasks;
const getNotice = () => getNoticeStore(services).getState().notice;
const listStagedFiles = () => services.fileSystem.listFiles(STAGING_DIRECTORY);
const listSavedNames = () => [...services.externalDirectories.files.keys()];

/** Exports "A.bin" and "B.bin" for as long as work is due. `runMidway` runs when the first is on disk. */
async function exportTwoFiles(
  destinationKind: DestinationKind,
  runMidway: () => unknown = () => undefined,
) {
  const format: ExportFormat = {
    id: "test",
    label: "Test",
    category: "Image",
    mimeType: "application/octet-stream",
    canSaveToPhotos: true,
    createPlan: () => ({
      summary: "",
      options: [],
      *writeFiles(outputDirectory): Job {
        yield* (yield* outputDirectory.createFile("A.bin")).write(Uint8Array.of(1));
        const sink = yield* outputDirectory.createFile("B.bin");
        yield* awaitPromise(Promise.resolve(runMidway()));
        yield 0.5;
        yield* sink.write(Uint8Array.of(2));
      },
    }),
  };
  void startExport(format, { scope: { services } } as unknown as ExportRequest, destinationKind);
  await jest.runAllTimersAsync();
}

test("every file reaches the chosen directory", async () => {
  await exportTwoFiles("directory");

  expect(Object.fromEntries(services.externalDirectories.files)).toEqual({
    "A.bin": Uint8Array.of(1),
    "B.bin": Uint8Array.of(2),
  });
});

test("a saved export leaves no staged file", async () => {
  await exportTwoFiles("photos");

  expect(await listStagedFiles()).toEqual([]);
});

test("a name conflict gives all files one suffix and overwrites nothing", async () => {
  services.externalDirectories.files.set("b.BIN", Uint8Array.of(9));

  await exportTwoFiles("directory");

  expect(listSavedNames()).toEqual(["b.BIN", "A (2).bin", "B (2).bin"]);
});

test("cancelling the directory picker starts nothing", async () => {
  const runMidway = jest.fn();
  jest.spyOn(services.externalDirectories, "pickDirectory").mockResolvedValue(null);

  await exportTwoFiles("directory", runMidway);

  expect(runMidway).not.toHaveBeenCalled();
});

test("a second export waits for the first", async () => {
  await exportTwoFiles("share", () => new Promise(() => undefined));

  await exportTwoFiles("share");

  expect(listTasks().map(({ status }) => status)).toEqual(["running", "queued"]);
});

test("a cancelled export leaves no file and no message", async () => {
  await exportTwoFiles("directory", () => listTasks()[0].cancel());

  expect([...(await listStagedFiles()), ...listSavedNames()]).toEqual([]);
  expect(getNotice()).toBeNull();
});

test("low storage aborts with a message and deletes the partial files", async () => {
  await exportTwoFiles("directory", () => (services.fileSystem.condition = "full"));

  expect(getNotice()?.message).toMatch(/isn’t enough storage/);
  expect(await listStagedFiles()).toEqual([]);
});

test("an export pauses in the background", async () => {
  await exportTwoFiles("directory", () => services.lifecycle.setState("background"));

  expect(listTasks()).toMatchObject([{ status: "running" }]);
  expect(listTasks()[0].progressStore.getState()).toBe(50);
});

test("a paused export resumes on return", async () => {
  await exportTwoFiles("directory", () => services.lifecycle.setState("background"));

  services.lifecycle.setState("active");
  await jest.runAllTimersAsync();

  expect(listSavedNames()).toEqual(["A.bin", "B.bin"]);
});

test("no step starts while a stroke suspends background jobs", async () => {
  await exportTwoFiles("directory", () => services.scheduler.suspendBackgroundJobs());

  expect(listTasks()).toMatchObject([{ status: "running" }]);
  expect(listTasks()[0].progressStore.getState()).toBe(0);
});

test("a failed copy removes the files that were already copied", async () => {
  const { copyFile } = services.externalDirectories;
  jest
    .spyOn(services.externalDirectories, "copyFile")
    .mockImplementationOnce(copyFile)
    .mockRejectedValue(new Error("no space"));

  await exportTwoFiles("directory");

  expect(listSavedNames()).toEqual([]);
});

test("the launch after a force-quit removes an interrupted copy", async () => {
  const { copyFile } = services.externalDirectories;
  jest
    .spyOn(services.externalDirectories, "copyFile")
    .mockImplementationOnce(copyFile)
    .mockReturnValue(new Promise(() => undefined));
  await exportTwoFiles("directory");

  await deleteInterruptedCopy({ ...services });

  expect(listSavedNames()).toEqual([]);
});

test("the share sheet opens at once while the Export sheet is open", async () => {
  getExportQueueStore(services).setState({ isSheetOpen: true });

  await exportTwoFiles("share");

  expect(services.fileExchange.shareFiles).toHaveBeenCalledTimes(1);
});

test("the share sheet waits for a user who closed the Export sheet", async () => {
  await exportTwoFiles("share");

  expect(listTasks()).toMatchObject([{ status: "ready" }]);
  expect(services.fileExchange.shareFiles).not.toHaveBeenCalled();
});

test("a waiting export is not shared without biometrics after its stack locks", async () => {
  const { locks } = getLibrary(services);
  locks.stateStore.setState({ unlockedStackIds: new Set(["journal"]) });
  await exportTwoFiles("share");
  locks.relockStacks();
  services.biometrics.condition = "denied";

  listTasks()[0].share();
  await jest.runAllTimersAsync();

  expect(services.fileExchange.shareFiles).not.toHaveBeenCalled();
});
