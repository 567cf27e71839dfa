import { incrementFormatVersion } from "@/dev/fakes/unreadable-files";
import { deleteDrawing, purgeDrawing, renameDrawing } from "@/services/library/drawing-commands";
import { openDrawing } from "@/services/library/open-drawing";
import {
  addTestDrawing,
  appendElement,
  CLOUD,
  commitElement,
  compactDrawing,
  listPaths,
  readElementIds,
} from "@/test/support/library";
import { createDevicePair, syncDevices } from "@/test/support/simulated-device";

const SKETCH = { location: "cloud", path: "Sketch.filbert" } as const;
const CONFLICT_COPY = { location: "cloud", path: "Sketch (conflict).filbert" } as const;

/** Returns two devices that both have the drawing "Sketch", with element 1. */
async function createSyncedDevices() {
  const { phone, tablet, remote } = await createDevicePair();
  await addTestDrawing(phone, "Sketch", CLOUD);
  await syncDevices(phone, tablet);
  return { phone, tablet, remote };
}

describe("edits", () => {
  test("an offline edit reaches the other device after reconnecting", async () => {
    const { phone, tablet } = await createSyncedDevices();
    phone.services.remoteLocations.cloud.condition = "offline";
    await appendElement(phone, SKETCH, 2);
    await syncDevices(phone);

    phone.services.remoteLocations.cloud.condition = "available";
    await syncDevices(phone, tablet);

    expect(await readElementIds(tablet, SKETCH)).toEqual([1, 2]);
  });

  test.each([
    { tabletOffsetDays: 1, expectedIds: [1, 3] },
    { tabletOffsetDays: -1, expectedIds: [1, 2] },
  ])(
    "the newer of two diverged copies is named (conflict): %j",
    async ({ tabletOffsetDays, expectedIds }) => {
      const { phone, tablet } = await createSyncedDevices();
      tablet.services.clock.advanceDays(tabletOffsetDays);
      await appendElement(phone, SKETCH, 2);
      await appendElement(tablet, SKETCH, 3);

      await syncDevices(phone, tablet, phone);

      expect(listPaths(phone, "cloud")).toEqual([CONFLICT_COPY.path, SKETCH.path]);
      expect(await readElementIds(phone, CONFLICT_COPY)).toEqual(expectedIds);
    },
  );

  test("an upload that the provider overwrites with another device's is kept as a conflict", async () => {
    const { phone, tablet, remote } = await createSyncedDevices();
    await appendElement(phone, SKETCH, 2);
    await syncDevices(phone);
    await appendElement(tablet, SKETCH, 3);
    await remote.write(SKETCH.path, await tablet.catalogs.cloud.files.read(SKETCH.path));

    await syncDevices(phone);

    expect(listPaths(phone, "cloud")).toEqual([CONFLICT_COPY.path, SKETCH.path]);
  });

  test("an edit followed by compaction is not a conflict", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await appendElement(phone, SKETCH, 2);
    await compactDrawing(phone, SKETCH);

    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual([SKETCH.path]);
    expect(await readElementIds(tablet, SKETCH)).toEqual([1, 2]);
  });

  test("a download never replaces an open drawing", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await openDrawing(tablet, SKETCH);
    await appendElement(phone, SKETCH, 2);

    await syncDevices(phone, tablet);

    expect(await readElementIds(tablet, SKETCH)).toEqual([1]);
  });

  test("the saved strokes of an open drawing are uploaded", async () => {
    const { phone, tablet } = await createSyncedDevices();
    const { session } = await openDrawing(phone, SKETCH);
    commitElement(session, 2);
    await session.flush();

    await syncDevices(phone, tablet);

    expect(await readElementIds(tablet, SKETCH)).toEqual([1, 2]);
  });
});

describe("bad remote files", () => {
  test.each([0, 0.01, 0.3, 0.95])(
    "a remote file cut to %d of its size is repaired from the local one",
    async (fraction) => {
      const { phone, remote } = await createSyncedDevices();
      await appendElement(phone, SKETCH, 2);
      await syncDevices(phone);
      const bytes = await remote.read(SKETCH.path);
      await remote.write(SKETCH.path, bytes.slice(0, bytes.length * fraction));

      await syncDevices(phone);

      expect(await remote.read(SKETCH.path)).toEqual(bytes);
    },
  );

  test("a newer remote file that is corrupt inside does not replace local work", async () => {
    const { phone, tablet, remote } = await createSyncedDevices();
    tablet.services.clock.advanceDays(1);
    await appendElement(tablet, SKETCH, 2);
    const bytes = await tablet.catalogs.cloud.files.read(SKETCH.path);
    await remote.write(SKETCH.path, bytes.fill(0xff, 140, 150));

    await syncDevices(phone);

    expect(await readElementIds(phone, SKETCH)).toEqual([1]);
  });

  test("a remote file of a newer format is never overwritten", async () => {
    const { phone, remote } = await createSyncedDevices();
    const newerBytes = incrementFormatVersion(await remote.read(SKETCH.path));
    await remote.write(SKETCH.path, newerBytes);
    await appendElement(phone, SKETCH, 2);

    await syncDevices(phone);

    expect(await remote.read(SKETCH.path)).toEqual(newerBytes);
  });

  test("a file that is not downloaded is listed as unavailable", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await addTestDrawing(phone, "Study", CLOUD);
    tablet.services.remoteLocations.cloud.condition = "notDownloaded";

    await syncDevices(phone, tablet);

    expect(tablet.mirrors.cloud.stateStore.getState().unreadableEntries).toMatchObject([
      { name: "Study", problem: "unavailable" },
    ]);
  });

  test("a drawing is kept while its renamed file is not downloaded", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await renameDrawing(phone, SKETCH, "Study");
    tablet.services.remoteLocations.cloud.condition = "notDownloaded";

    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual([SKETCH.path]);
  });
});

describe("names", () => {
  test("a change of case survives a case-insensitive volume", async () => {
    const { phone, tablet } = await createSyncedDevices();

    await renameDrawing(phone, SKETCH, "SKETCH");
    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual(["SKETCH.filbert"]);
  });

  test("two drawings can swap names", async () => {
    const { phone, tablet } = await createSyncedDevices();
    const study = await addTestDrawing(phone, "Study", CLOUD);
    await appendElement(phone, study, 2);
    await syncDevices(phone, tablet);

    const temporary = await renameDrawing(phone, SKETCH, "Temporary");
    await renameDrawing(phone, study, "Sketch");
    await renameDrawing(phone, temporary, "Study");
    await syncDevices(phone, phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual([SKETCH.path, study.path]);
    expect(await readElementIds(tablet, SKETCH)).toEqual([1, 2]);
  });

  test("drawings created under one name on two devices are both kept", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await addTestDrawing(phone, "Study", CLOUD);
    await addTestDrawing(tablet, "Study", CLOUD);

    await syncDevices(phone, tablet, phone);

    expect(listPaths(phone, "cloud")).toEqual([SKETCH.path, "Study 2.filbert", "Study.filbert"]);
  });

  test("a new drawing that the provider overwrites with another of its name is kept", async () => {
    const { phone, tablet, remote } = await createSyncedDevices();
    await addTestDrawing(phone, "Study", CLOUD);
    await syncDevices(phone);
    const { path } = await addTestDrawing(tablet, "Study", CLOUD);
    await remote.write(path, await tablet.catalogs.cloud.files.read(path));

    await syncDevices(phone);

    expect(listPaths(phone, "cloud")).toEqual([SKETCH.path, "Study 2.filbert", "Study.filbert"]);
  });

  test.each([
    { change: "renames", changeDrawing: (device, entry) => renameDrawing(device, entry, "Other") },
    { change: "deletes", changeDrawing: deleteDrawing },
    {
      change: "purges",
      changeDrawing: async (device, entry) =>
        purgeDrawing(device, await deleteDrawing(device, entry)),
    },
  ])(
    "an overwritten drawing is kept after the other device $change its replacement",
    async ({ changeDrawing }) => {
      const { phone, tablet, remote } = await createDevicePair();
      const { path } = await addTestDrawing(phone, "Study", CLOUD);
      await syncDevices(phone);
      await remote.delete(path);
      const replacement = await addTestDrawing(tablet, "Study", CLOUD);
      await syncDevices(tablet);
      await changeDrawing(tablet, replacement);

      await syncDevices(tablet, phone, tablet);

      expect(listPaths(phone, "device")).toEqual([]);
      expect(listPaths(tablet, "cloud")).toContain(path);
    },
  );

  test("a file copied in the file browser gets its own id", async () => {
    const { phone, remote } = await createSyncedDevices();
    await remote.write("Sketch copy.filbert", await remote.read(SKETCH.path));

    await syncDevices(phone);

    const ids = phone.catalogs.cloud.listEntries().map((entry) => entry.summary?.id);
    expect(new Set(ids).size).toBe(2);
  });
});

describe("deletions", () => {
  test("a purge removes the drawing from the other device", async () => {
    const { phone, tablet } = await createSyncedDevices();

    await purgeDrawing(phone, await deleteDrawing(phone, SKETCH));
    await syncDevices(phone, tablet);

    expect([...listPaths(tablet, "cloud"), ...listPaths(tablet, "device")]).toEqual([]);
  });

  test("a purge does not destroy another device's newer edit", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await purgeDrawing(phone, await deleteDrawing(phone, SKETCH));
    await appendElement(tablet, SKETCH, 2);

    await syncDevices(phone, tablet, phone);

    expect(await readElementIds(phone, SKETCH)).toEqual([1, 2]);
  });

  test("a file removed in the file browser moves to the device's Recently Deleted", async () => {
    const { phone, remote } = await createSyncedDevices();
    await remote.delete(SKETCH.path);

    await syncDevices(phone);

    expect(listPaths(phone, "cloud")).toEqual([]);
    expect(listPaths(phone, "device")).toEqual([".deleted/Sketch.filbert"]);
  });

  test("a removed file does not return because an earlier drawing had its name", async () => {
    const { phone, tablet, remote } = await createSyncedDevices();
    await renameDrawing(phone, SKETCH, "Study");
    await addTestDrawing(phone, "Sketch", CLOUD);
    await syncDevices(phone, phone, tablet);
    await remote.delete(SKETCH.path);

    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual(["Study.filbert"]);
  });
});
