import { corruptHeader, incrementFormatVersion } from "@/dev/fakes/unreadable-files";
import { addTestDrawing, createFileBytes, listPaths } from "@/test/support/library";
import { createSimulatedDevice, relaunchDevice } from "@/test/support/simulated-device";

test("a refresh shows files that were added, renamed and removed in the file browser", async () => {
  const device = await createSimulatedDevice();
  const { fileSystem } = device.services;
  await addTestDrawing(device, "Original");
  await addTestDrawing(device, "Removed");
  await fileSystem.writeFile("documents/Added.filbert", createFileBytes(device));
  await fileSystem.moveFile("documents/Original.filbert", "documents/Renamed.filbert");
  await fileSystem.deleteFile("documents/Removed.filbert");

  await device.catalogs.device.refresh();

  expect(listPaths(device)).toEqual(["Added.filbert", "Renamed.filbert"]);
});

test("a directory made in the file browser is a stack", async () => {
  const device = await createSimulatedDevice();
  await device.services.fileSystem.writeFile(
    "documents/Travel/Rome.filbert",
    createFileBytes(device),
  );

  await device.catalogs.device.refresh();

  expect(device.catalogs.device.listStacks()).toMatchObject([{ stackName: "Travel" }]);
});

test("unreadable files are listed with their problem beside the readable ones", async () => {
  const device = await createSimulatedDevice();
  const catalog = device.catalogs.device;
  await catalog.files.write("Empty.filbert", new Uint8Array());
  await catalog.files.write("Corrupt.filbert", corruptHeader(createFileBytes(device)));
  await catalog.files.write("Newer.filbert", incrementFormatVersion(createFileBytes(device)));
  await catalog.files.write("Intact.filbert", createFileBytes(device));

  await catalog.refresh();

  const problems = Object.fromEntries(
    catalog.listEntries().map(({ name, problem }) => [name, problem]),
  );
  expect(problems).toEqual({
    Empty: "damaged",
    Corrupt: "damaged",
    Newer: "newerVersion",
    Intact: null,
  });
});

test("a second launch reads no unchanged drawing", async () => {
  const device = await createSimulatedDevice();
  await addTestDrawing(device, "Sketch");
  await device.catalogs.device.refresh();
  const readFile = jest.spyOn(device.services.fileSystem, "readFile");

  await relaunchDevice(device).catalogs.device.refresh();

  expect(readFile.mock.calls.filter(([path]) => path.endsWith(".filbert"))).toEqual([]);
});
