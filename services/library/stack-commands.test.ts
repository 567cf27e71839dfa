import { createFakeDirectory } from "@/dev/fakes/fake-remote-location";
import { addLockedStack, addTestDrawing, listPaths } from "@/test/support/library";
import { createSimulatedDevice, relaunchDevice } from "@/test/support/simulated-device";

import { deleteDrawing } from "./drawing-commands";
import {
  addStackLock,
  createStack,
  removeStack,
  removeStackLock,
  renameStack,
  reorderStack,
} from "./stack-commands";
import { refreshLibrary } from "./start-library";

async function createDeviceWithStack() {
  const device = await createSimulatedDevice();
  const stack = await createStack(device, "device", "Travel");
  await addTestDrawing(device, "Rome", stack);
  return { device, stack };
}

test.each(["Trips", "TRAVEL"])("renaming a stack to %j moves its drawings", async (name) => {
  const { device, stack } = await createDeviceWithStack();

  await renameStack(device, stack, name);

  expect(listPaths(device)).toEqual([`${name}/Rome.filbert`]);
});

test("removing a stack keeps its drawings", async () => {
  const { device, stack } = await createDeviceWithStack();

  await removeStack(device, stack);

  expect(listPaths(device)).toEqual(["Rome.filbert"]);
  expect(device.catalogs.device.listStacks()).toEqual([]);
});

test("the order of stacks survives a relaunch", async () => {
  const { device } = await createDeviceWithStack();
  await reorderStack(device, await createStack(device, "device", "Work"), -1);

  const catalog = relaunchDevice(device).catalogs.device;
  await catalog.refresh();

  expect(catalog.listStacks().map((stack) => stack.stackName)).toEqual(["Work", "Travel"]);
});

test("locking hides every file of the stack from the file browser, deleted ones too", async () => {
  const { device, stack } = await createDeviceWithStack();
  await deleteDrawing(device, await addTestDrawing(device, "Paris", stack));

  await addStackLock(device, stack);

  expect(await device.services.fileSystem.listFiles("documents")).toEqual([]);
});

test("a lock that a crash interrupted is completed at the next launch", async () => {
  const { device, stack } = await createDeviceWithStack();
  jest.spyOn(device.services.fileSystem, "moveFile").mockRejectedValueOnce(new Error("crash"));
  await expect(addStackLock(device, stack)).rejects.toThrow("crash");

  const relaunchedDevice = relaunchDevice(device);
  await refreshLibrary(relaunchedDevice);

  expect(listPaths(relaunchedDevice)).toEqual([".locked/Travel/Rome.filbert"]);
});

test("locking a stack in a picked folder moves it to the device", async () => {
  const device = await createSimulatedDevice();
  const directory = createFakeDirectory("Sketchbook");
  await device.mirrors.folder.connectDirectory(directory);
  const stack = await createStack(device, "folder", "Journal");
  await addTestDrawing(device, "Secret", stack);
  await device.mirrors.folder.syncFiles();

  await addStackLock(device, stack);
  await device.mirrors.folder.syncFiles();

  const remoteFiles = await device.services.remoteLocations.folder.openStore(directory).list();
  expect(remoteFiles.filter(({ path }) => path.includes("Journal"))).toEqual([]);
  expect(listPaths(device)).toEqual([".locked/Journal/Secret.filbert"]);
});

test.each([removeStackLock, removeStack])(
  "%p is refused while the stack is locked",
  async (runCommand) => {
    const device = await createSimulatedDevice();
    const stack = await addLockedStack(device);

    await expect(runCommand(device, stack)).rejects.toMatchObject({ reason: "locked" });
  },
);

test("unlocking one stack leaves another locked", async () => {
  const { device, stack } = await createDeviceWithStack();
  const travel = await addStackLock(device, stack);

  await device.locks.unlockStacks([await addLockedStack(device)]);

  expect(() => device.locks.assertAccessible(travel)).toThrow("locked");
});

test("a stack keeps its id through a rename, a lock and a relaunch", async () => {
  const { device, stack } = await createDeviceWithStack();
  await renameStack(device, stack, "Trips");
  await addStackLock(device, stack);

  const catalog = relaunchDevice(device).catalogs.device;
  await catalog.refresh();

  expect(catalog.listStacks()).toEqual([{ ...stack, stackName: "Trips", isLocked: true }]);
});

test("an unlocked stack stays unlocked through a rename", async () => {
  const device = await createSimulatedDevice();
  const stack = await addLockedStack(device);
  await device.locks.unlockStacks([stack]);

  await renameStack(device, stack, "Diary");

  const [entry] = device.catalogs.device.listEntries();
  expect(() => device.locks.assertAccessible(entry)).not.toThrow();
});

test("a lock that is removed and added again needs a new authentication", async () => {
  const device = await createSimulatedDevice();
  const stack = await addLockedStack(device);
  await device.locks.unlockStacks([stack]);
  await removeStackLock(device, stack);

  await addStackLock(device, stack);

  expect(() => device.locks.assertAccessible(stack)).toThrow("locked");
});

test("a command for a removed stack does not apply to a new stack of its name", async () => {
  const { device, stack } = await createDeviceWithStack();
  await removeStack(device, stack);
  await createStack(device, "device", "Travel");

  await expect(renameStack(device, stack, "Trips")).rejects.toMatchObject({
    reason: "stackMissing",
  });
});
