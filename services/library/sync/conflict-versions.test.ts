import { deleteDrawing, purgeDrawing } from "@/services/library/drawing-commands";
import { openDrawing } from "@/services/library/open-drawing";
import {
  addLockedStack,
  addTestDrawing,
  appendElement,
  CLOUD,
  listPaths,
  readElementIds,
} from "@/test/support/library";
import { createDevicePair, syncDevices } from "@/test/support/simulated-device";

const SKETCH = { location: "cloud", path: "Sketch.filbert" } as const;
const CONFLICT_COPY = { location: "cloud", path: "Sketch (conflict).filbert" } as const;
const VERSION_PATH = "Sketch.filbert.0A1B2C3D.conflict";

/** The phone added element 2 to "Sketch", and its upload remains only as a conflict version. */
async function createConflictVersion() {
  const { phone, tablet, remote } = await createDevicePair();
  await addTestDrawing(phone, "Sketch", CLOUD);
  await syncDevices(phone, tablet);
  await appendElement(phone, SKETCH, 2);
  await remote.write(VERSION_PATH, await phone.catalogs.cloud.files.read(SKETCH.path));
  return { phone, tablet, remote };
}

test.each([
  { tabletOffsetDays: 1, expectedIds: [1, 3] },
  { tabletOffsetDays: -1, expectedIds: [1, 2] },
])(
  "the newer of a conflict version and its drawing is named (conflict): %j",
  async ({ tabletOffsetDays, expectedIds }) => {
    const { tablet } = await createConflictVersion();
    tablet.services.clock.advanceDays(tabletOffsetDays);
    await appendElement(tablet, SKETCH, 3);

    await syncDevices(tablet, tablet);

    expect(listPaths(tablet, "cloud")).toEqual([CONFLICT_COPY.path, SKETCH.path]);
    expect(await readElementIds(tablet, CONFLICT_COPY)).toEqual(expectedIds);
  },
);

test.each(["phone", "tablet"] as const)(
  "both devices keep one copy of a conflict version if the %s syncs first",
  async (firstDeviceName) => {
    const devices = await createConflictVersion();
    const { phone, tablet } = devices;
    await appendElement(tablet, SKETCH, 3);
    await syncDevices(tablet);

    await syncDevices(devices[firstDeviceName], phone, tablet, phone);

    expect(listPaths(phone, "cloud")).toEqual([CONFLICT_COPY.path, SKETCH.path]);
  },
);

test("a conflict version that continues its drawing replaces it", async () => {
  const { tablet } = await createConflictVersion();

  await syncDevices(tablet);

  expect(listPaths(tablet, "cloud")).toEqual([SKETCH.path]);
  expect(await readElementIds(tablet, SKETCH)).toEqual([1, 2]);
});

test("a conflict version that its drawing continues is deleted", async () => {
  const { phone, remote } = await createConflictVersion();
  await appendElement(phone, SKETCH, 3);

  await syncDevices(phone, phone);

  expect(await remote.list()).toMatchObject([{ path: SKETCH.path }]);
});

test("a conflict version restores a drawing that was purged without its edit", async () => {
  const { tablet } = await createConflictVersion();
  await purgeDrawing(tablet, await deleteDrawing(tablet, SKETCH));

  await syncDevices(tablet);

  expect(await readElementIds(tablet, SKETCH)).toEqual([1, 2]);
});

test("a conflict version never replaces an open drawing", async () => {
  const { tablet } = await createConflictVersion();
  await openDrawing(tablet, SKETCH);

  await syncDevices(tablet);

  expect(await readElementIds(tablet, SKETCH)).toEqual([1]);
});

test("the copy of a locked drawing stays in its locked stack", async () => {
  const { phone, tablet, remote } = await createDevicePair();
  await addLockedStack(phone, "cloud");
  await syncDevices(phone, tablet);
  const [secret] = phone.catalogs.cloud.listEntries();
  await appendElement(phone, secret, 2);
  await appendElement(tablet, secret, 3);
  const versionBytes = await phone.catalogs.cloud.files.read(secret.path);
  await remote.write(`${secret.path}.0A1B2C3D.conflict`, versionBytes);

  await syncDevices(tablet, tablet);

  expect(tablet.catalogs.cloud.listEntries().map((entry) => entry.isLocked)).toEqual([true, true]);
});

test("an unreadable conflict version is left untouched", async () => {
  const { tablet, remote } = await createConflictVersion();
  await remote.write(VERSION_PATH, new Uint8Array(3));

  await syncDevices(tablet);

  expect(await remote.read(VERSION_PATH)).toEqual(new Uint8Array(3));
});
