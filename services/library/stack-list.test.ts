import { addLockedStack, createFileBytes, listPaths } from "@/test/support/library";
import {
  createSimulatedDevice,
  relaunchDevice,
  type SimulatedDevice,
} from "@/test/support/simulated-device";

import { encodeJson } from "./json-bytes";
import { addStackLock, createStack, renameStack } from "./stack-commands";
import { getStackId } from "./stack-list";
import { refreshLibrary } from "./start-library";

let device: SimulatedDevice;

beforeEach(async () => {
  device = await createSimulatedDevice();
});

function addDirectoryInFileBrowser(name: string) {
  return device.catalogs.device.files.write(`${name}/Rome.filbert`, createFileBytes(device));
}

async function copyDirectoryInFileBrowser(sourceName: string, name: string) {
  const { files } = device.catalogs.device;
  await addDirectoryInFileBrowser(name);
  await files.write(`${name}/.stack.json`, await files.read(`${sourceName}/.stack.json`));
}

async function loadStacksByName(library = device) {
  await refreshLibrary(library);
  const stacks = library.catalogs.device.listStacks();
  return Object.fromEntries(stacks.map((stack) => [stack.stackName, stack]));
}

test("a drawing has the id of its stack", async () => {
  const stack = await addLockedStack(device);
  const catalog = device.catalogs.device;

  expect(getStackId(catalog.listEntries()[0], catalog.listStacks())).toBe(stack.id);
});

describe("a directory made in the file browser", () => {
  beforeEach(() => addDirectoryInFileBrowser("Travel"));

  test("is listed without a write to it", async () => {
    await loadStacksByName();

    expect(await device.catalogs.device.files.list()).toMatchObject([
      { path: "Travel/Rome.filbert" },
    ]);
  });

  test("has the same id after a relaunch", async () => {
    const { Travel } = await loadStacksByName();

    const relaunchedStacks = await loadStacksByName(relaunchDevice(device));

    expect(relaunchedStacks.Travel.id).toBe(Travel.id);
  });

  test("keeps its id through a rename in the app", async () => {
    const { Travel } = await loadStacksByName();

    await renameStack(device, Travel, "Trips");

    expect((await loadStacksByName()).Trips.id).toBe(Travel.id);
  });

  test("does not take the id of an earlier directory of its name", async () => {
    const { Travel } = await loadStacksByName();
    await renameStack(device, Travel, "Trips");

    await addDirectoryInFileBrowser("Travel");

    expect((await loadStacksByName()).Travel.id).not.toBe(Travel.id);
  });
});

test("a directory renamed in the file browser keeps its id", async () => {
  const stack = await createStack(device, "device", "Travel");

  await device.catalogs.device.files.move("Travel/.stack.json", "Trips/.stack.json");

  expect((await loadStacksByName()).Trips.id).toBe(stack.id);
});

test.each(["Travel copy", "Art"])(
  "only the original keeps the id when it is copied to %j",
  async (name) => {
    const stack = await createStack(device, "device", "Travel");

    await copyDirectoryInFileBrowser("Travel", name);

    const stacks = Object.values(await loadStacksByName());
    expect(stacks.filter(({ id }) => id === stack.id)).toEqual([stack]);
  },
);

test("locking a stack leaves a copy of its directory visible", async () => {
  const stack = await createStack(device, "device", "Travel");
  await copyDirectoryInFileBrowser("Travel", "Art");

  await addStackLock(device, stack);
  await refreshLibrary(device);

  expect(listPaths(device)).toEqual(["Art/Rome.filbert"]);
});

test.each([
  ["is empty", new Uint8Array()],
  ["denies the lock", encodeJson({ id: "other", stackName: "Journal", isLocked: false, order: 0 })],
])("a stack stays locked if its metadata file %s", async (_, bytes) => {
  await addLockedStack(device);

  await device.catalogs.device.files.write(".locked/Journal/.stack.json", bytes);

  const { Journal } = await loadStacksByName();
  expect(() => device.locks.assertAccessible(Journal)).toThrow("locked");
});
