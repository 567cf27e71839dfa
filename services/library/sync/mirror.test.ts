import { createFakeDirectory } from "@/dev/fakes/fake-remote-location";
import {
  addTestDrawing,
  appendElement,
  FOLDER,
  listPaths,
  readElementIds,
} from "@/test/support/library";
import { createSimulatedDevice, relaunchDevice } from "@/test/support/simulated-device";

const SKETCHBOOK = createFakeDirectory("Sketchbook");
const ARCHIVE = createFakeDirectory("Archive");

async function createDeviceWithFolder() {
  const device = await createSimulatedDevice();
  await device.mirrors.folder.connectDirectory(SKETCHBOOK);
  const entry = await addTestDrawing(device, "Sketch", FOLDER);
  await device.mirrors.folder.syncFiles();
  return { device, entry };
}

test("the chosen folder is remembered after a relaunch", async () => {
  const { device } = await createDeviceWithFolder();

  const { mirrors } = relaunchDevice(device);

  expect(mirrors.folder.stateStore.getState().directory).toEqual(SKETCHBOOK);
});

test("the renewal of a stale folder is remembered after a relaunch", async () => {
  const { device } = await createDeviceWithFolder();
  const renewedDirectory = { ...SKETCHBOOK, name: "Studies", accessToken: "renewed" };
  device.services.remoteLocations.folder.renewDirectory = async () => renewedDirectory;

  await device.mirrors.folder.syncFiles();

  const { mirrors } = relaunchDevice(device);
  expect(mirrors.folder.stateStore.getState().directory).toEqual(renewedDirectory);
});

test("choosing another folder leaves the files of the previous one", async () => {
  const { device } = await createDeviceWithFolder();

  await device.mirrors.folder.connectDirectory(ARCHIVE);
  await device.mirrors.folder.syncFiles();

  expect(listPaths(device, "folder")).toEqual([]);
  expect(await device.services.remoteLocations.folder.openStore(SKETCHBOOK).list()).toHaveLength(1);
});

test("choosing another folder moves unsynced edits to the device", async () => {
  const { device, entry } = await createDeviceWithFolder();
  await appendElement(device, entry, 2);

  await device.mirrors.folder.connectDirectory(ARCHIVE);

  expect(await readElementIds(device, { ...entry, location: "device" })).toEqual([1, 2]);
});

test("reconnecting the same folder keeps unsynced edits in it", async () => {
  const { device, entry } = await createDeviceWithFolder();
  await appendElement(device, entry, 2);

  await device.mirrors.folder.connectDirectory(SKETCHBOOK);
  await device.mirrors.folder.syncFiles();

  expect(await readElementIds(device, entry)).toEqual([1, 2]);
});
