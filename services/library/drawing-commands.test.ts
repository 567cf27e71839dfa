import fc from "fast-check";

import {
  addLockedStack,
  addTestDrawing,
  CLOUD,
  listPaths,
  readElementIds,
} from "@/test/support/library";
import { createSimulatedDevice } from "@/test/support/simulated-device";

import {
  deleteDrawing,
  duplicateDrawing,
  moveDrawing,
  renameDrawing,
  restoreDrawing,
} from "./drawing-commands";
import { purgeExpiredDrawings } from "./recently-deleted";
import { createStack } from "./stack-commands";

const MAX_FILE_NAME_BYTE_COUNT = 255;

describe("names", () => {
  test.each([
    ["../../escape", "-..-escape.filbert"],
    ["a/b\\c", "a-b-c.filbert"],
    ["..", "Untitled.filbert"],
    [".locked", "locked.filbert"],
    ["v1.2.", "v1.2.filbert"],
    ["🎨 Study", "🎨 Study.filbert"],
  ])("%j is saved as %j", async (name, expectedPath) => {
    const device = await createSimulatedDevice();

    await addTestDrawing(device, name);

    expect(listPaths(device)).toEqual([expectedPath]);
  });

  test("any names give distinct, valid file names inside the directory", async () => {
    const arbitraryName = fc.oneof(
      fc.string({ unit: "binary", maxLength: 300, size: "max" }),
      fc.string({ unit: fc.constantFrom("/", ".", "\\", " ", "a", "A", "é", "e\u0301", "\ud83c") }),
      fc.constantFrom("x".repeat(300), "X".repeat(300), "🎨".repeat(300), "한".repeat(300)),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(arbitraryName), async (names) => {
        const device = await createSimulatedDevice();

        for (const name of names)
          await renameDrawing(device, await addTestDrawing(device, name), name.toUpperCase());

        const files = await device.services.fileSystem.listFiles("documents");
        const paths = files.map(({ path }) => path.normalize("NFD"));
        expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(names.length);
        for (const path of paths) {
          expect(path).toMatch(/^[^./\\][^/\\]*\.filbert$/);
          expect(Buffer.byteLength(path)).toBeLessThanOrEqual(MAX_FILE_NAME_BYTE_COUNT);
        }
      }),
      { seed: 1 },
    );
  });

  test("a rename to another drawing's name in a different case adds a number", async () => {
    const device = await createSimulatedDevice();
    await addTestDrawing(device, "Sketch");

    await renameDrawing(device, await addTestDrawing(device, "Study"), "SKETCH");

    expect(listPaths(device)).toEqual(["SKETCH 2.filbert", "Sketch.filbert"]);
  });

  test("a new drawing does not overwrite a file that was added after the last scan", async () => {
    const device = await createSimulatedDevice();
    await device.catalogs.device.refresh();
    await device.services.fileSystem.writeFile("documents/Sketch.filbert", new Uint8Array(1));

    const entry = await addTestDrawing(device, "Sketch");

    expect(entry.name).toBe("Sketch 2");
  });
});

test("a duplicate has its own id", async () => {
  const device = await createSimulatedDevice();
  const original = await addTestDrawing(device, "Sketch");

  const copy = await duplicateDrawing(device, original);

  expect(copy.summary?.id).not.toBe(original.summary?.id);
});

test("a move to another location carries the content and removes the source", async () => {
  const device = await createSimulatedDevice();

  const moved = await moveDrawing(device, await addTestDrawing(device, "Sketch"), CLOUD);

  expect(await readElementIds(device, moved)).toEqual([1]);
  expect(listPaths(device)).toEqual([]);
});

test("a move to another location that cannot be written keeps the source", async () => {
  const device = await createSimulatedDevice();
  const entry = await addTestDrawing(device, "Sketch");
  device.services.fileSystem.condition = "full";

  await expect(moveDrawing(device, entry, CLOUD)).rejects.toThrow("no space");

  expect(await readElementIds(device, entry)).toEqual([1]);
});

test("a restored drawing returns to its stack without replacing one that took its name", async () => {
  const device = await createSimulatedDevice();
  const stack = await createStack(device, "device", "Travel");
  const deleted = await deleteDrawing(device, await addTestDrawing(device, "Sketch", stack));
  await addTestDrawing(device, "Sketch", stack);

  await restoreDrawing(device, deleted);

  expect(listPaths(device)).toEqual(["Travel/Sketch 2.filbert", "Travel/Sketch.filbert"]);
});

test.each([
  { elapsedDays: -40, expectedCount: 1 },
  { elapsedDays: 29.99, expectedCount: 1 },
  { elapsedDays: 30, expectedCount: 0 },
])(
  "the purge leaves $expectedCount drawing $elapsedDays days after deletion",
  async ({ elapsedDays, expectedCount }) => {
    const device = await createSimulatedDevice();
    await deleteDrawing(device, await addTestDrawing(device, "Sketch"));
    device.services.clock.advanceDays(elapsedDays);

    await purgeExpiredDrawings(device.catalogs.device, device.services.clock.getTimeMs());

    expect(listPaths(device)).toHaveLength(expectedCount);
  },
);

test("a command on a drawing in a locked stack is refused", async () => {
  const device = await createSimulatedDevice();
  await addLockedStack(device);
  const [entry] = device.catalogs.device.listEntries();

  await expect(moveDrawing(device, entry, CLOUD)).rejects.toMatchObject({ reason: "locked" });
});
