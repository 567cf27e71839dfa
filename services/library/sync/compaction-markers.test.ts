import { deleteDrawing, purgeDrawing } from "@/services/library/drawing-commands";
import {
  addTestDrawing,
  appendElement,
  CLOUD,
  compactDrawing,
  listPaths,
  readElementIds,
} from "@/test/support/library";
import { createDevicePair, syncDevices } from "@/test/support/simulated-device";

const SKETCH = { location: "cloud", path: "Sketch.filbert" } as const;

/** Both devices have "Sketch", and the phone has uploaded element 2. */
async function createUploadedEdit() {
  const { phone, tablet, remote } = await createDevicePair();
  await addTestDrawing(phone, "Sketch", CLOUD);
  await syncDevices(phone, tablet);
  await appendElement(phone, SKETCH, 2);
  await syncDevices(phone);
  return { phone, tablet, remote };
}

test("an upload that the provider overwrites with a compacted file is kept", async () => {
  const { phone, tablet, remote } = await createUploadedEdit();
  tablet.services.clock.advanceDays(1);
  await appendElement(tablet, SKETCH, 3);
  await compactDrawing(tablet, SKETCH);
  await remote.write(SKETCH.path, await tablet.catalogs.cloud.files.read(SKETCH.path));

  await syncDevices(phone);

  expect(await readElementIds(phone, SKETCH)).toEqual([1, 2]);
});

test("an upload that another device continues and compacts twice is not a conflict", async () => {
  const { phone, tablet } = await createUploadedEdit();
  for (const elementId of [3, 4]) {
    await syncDevices(tablet);
    await appendElement(tablet, SKETCH, elementId);
    await compactDrawing(tablet, SKETCH);
  }

  await syncDevices(tablet, phone);

  expect(listPaths(phone, "cloud")).toEqual([SKETCH.path]);
  expect(await readElementIds(phone, SKETCH)).toEqual([1, 2, 3, 4]);
});

test("a purge deletes the drawing's compaction markers", async () => {
  const { phone, remote } = await createUploadedEdit();
  await compactDrawing(phone, SKETCH);
  await syncDevices(phone);

  await purgeDrawing(phone, await deleteDrawing(phone, SKETCH));
  await syncDevices(phone);

  expect(await remote.list()).toMatchObject([
    { path: expect.stringMatching(/^\.moves\//) },
    { path: expect.stringMatching(/^\.tombstones\//) },
  ]);
});
