import { corruptHeader } from "@/dev/fakes/unreadable-files";
import {
  addLockedStack,
  addTestDrawing,
  commitElement,
  createFileBytes,
  readElementIds,
} from "@/test/support/library";
import { createSimulatedDevice, type SimulatedDevice } from "@/test/support/simulated-device";

import { recoverDrawing } from "./drawing-commands";
import { openDrawing } from "./open-drawing";

const SKETCH = { location: "device", path: "Sketch.filbert" } as const;

let device: SimulatedDevice;

beforeEach(async () => {
  device = await createSimulatedDevice();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test.each([
  ["Other.filbert", "missing"],
  ["../private/library/device/.locked/Journal/Secret.filbert", "missing"],
  [".LOCKED/Journal/Secret.filbert", "missing"],
  [".locked/Journal/Secret.filbert", "locked"],
  [".locked/Journal/Other.filbert", "locked"],
])("opening %j is refused as %s", async (path, reason) => {
  await addLockedStack(device);

  await expect(openDrawing(device, { location: "device", path })).rejects.toMatchObject({ reason });
});

test("a damaged drawing is recovered into a copy", async () => {
  await device.catalogs.device.files.write(SKETCH.path, corruptHeader(createFileBytes(device)));

  const copy = await recoverDrawing(device, SKETCH);

  expect(copy.name).toBe("Sketch (recovered)");
  expect(await readElementIds(device, copy)).toEqual([1]);
});

test("closing an edited drawing stores its thumbnail", async () => {
  const drawing = await openDrawing(device, await addTestDrawing(device, "Sketch"));
  commitElement(drawing.session, 2);

  await drawing.close();
  await jest.runAllTimersAsync();

  expect(device.catalogs.device.findEntry(SKETCH.path)?.summary?.isThumbnailStale).toBe(false);
});

test("a drawing closed while storage is full is saved when space returns", async () => {
  const drawing = await openDrawing(device, await addTestDrawing(device, "Sketch"));
  device.services.fileSystem.condition = "full";
  commitElement(drawing.session, 2);
  await drawing.close();

  device.services.fileSystem.condition = "available";
  await jest.runAllTimersAsync();

  expect(await readElementIds(device, SKETCH)).toEqual([1, 2]);
});

test("work on a file that was deleted while open is saved in a copy", async () => {
  const drawing = await openDrawing(device, await addTestDrawing(device, "Sketch"));
  await device.services.fileSystem.deleteFile("documents/Sketch.filbert");
  commitElement(drawing.session, 2);

  await drawing.close();

  expect(await readElementIds(device, { ...SKETCH, path: "Sketch (recovered).filbert" })).toEqual([
    1, 2,
  ]);
});
