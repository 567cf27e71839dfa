import { DrawingStoreError } from "@/services/drawing-store";
import {
  addStackLock,
  createStack,
  removeStack,
  removeStackLock,
  renameStack,
  reorderStack,
} from "@/services/library/stack-commands";
import { addLockedStack, addTestDrawing, listPaths } from "@/test/support/library";
import { createDevicePair, syncDevices, syncUntilConverged } from "@/test/support/simulated-device";

/** Returns two devices that both have the empty stack "Journal". */
async function createDevicesWithStack() {
  const { phone, tablet, remote } = await createDevicePair();
  const stack = await createStack(phone, "cloud", "Journal");
  await syncDevices(phone, tablet);
  return { phone, tablet, remote, stack };
}

/** Returns two devices that have both unlocked the stack "Journal", with the drawing "Secret". */
async function createDevicesWithUnlockedStack() {
  const { phone, tablet } = await createDevicePair();
  const stack = await addLockedStack(phone, "cloud");
  await syncDevices(phone, tablet);
  for (const { locks } of [phone, tablet]) await locks.unlockStacks([stack]);
  return { phone, tablet, stack };
}

describe("ids", () => {
  test("a renamed stack keeps its id on the other device", async () => {
    const { phone, tablet, stack } = await createDevicesWithStack();

    await renameStack(phone, stack, "Diary");
    await syncDevices(phone, tablet);

    expect(tablet.catalogs.cloud.listStacks()).toEqual([{ ...stack, stackName: "Diary" }]);
  });

  test("stacks created under one name on two devices merge under the id that synced first", async () => {
    const { phone, tablet } = await createDevicePair();
    const stack = await createStack(phone, "cloud", "Journal");
    await createStack(tablet, "cloud", "Journal");

    await syncDevices(phone, tablet, phone);

    for (const { catalogs } of [phone, tablet])
      expect(catalogs.cloud.listStacks()).toEqual([stack]);
  });

  test("a new drawing follows its stack when another device renames it", async () => {
    const { phone, tablet, stack } = await createDevicesWithStack();
    await addTestDrawing(tablet, "Monday", stack);

    await renameStack(phone, stack, "Diary");
    await syncDevices(phone, tablet, phone);

    expect(listPaths(phone, "cloud")).toEqual(["Diary/Monday.filbert"]);
  });

  test("a reorder does not restore the old name of a stack that another device renamed", async () => {
    const { phone, tablet, stack } = await createDevicesWithStack();
    await reorderStack(tablet, await createStack(tablet, "cloud", "Work"), -1);

    await renameStack(phone, stack, "Diary");
    await syncDevices(phone, tablet);

    expect(tablet.catalogs.cloud.listStacks()).toMatchObject([
      { stackName: "Diary" },
      { stackName: "Work" },
    ]);
  });
});

describe("locks", () => {
  test("a lock also hides a drawing that another device added in the meantime", async () => {
    const { phone, tablet, remote, stack } = await createDevicesWithStack();
    await addTestDrawing(tablet, "Secret", stack);

    await addStackLock(phone, stack);
    await syncDevices(phone, tablet);

    const paths = (await remote.list()).map(({ path }) => path);
    expect(paths.filter((path) => path.includes("Secret"))).toEqual([
      ".locked/Journal/Secret.filbert",
    ]);
  });

  test.each([
    ["phone", "tablet"],
    ["tablet", "phone"],
  ] as const)(
    "a lock applies to a stack that another device renamed, if the %s syncs first",
    async (first, second) => {
      const devices = await createDevicesWithStack();
      const { phone, tablet, stack } = devices;
      await addTestDrawing(tablet, "Secret", stack);
      await renameStack(tablet, stack, "Diary");

      const lockedStack = await addStackLock(phone, stack);
      await syncUntilConverged(devices[first], devices[second]);

      expect(tablet.catalogs.cloud.listStacks()).toEqual([lockedStack]);
      expect(listPaths(tablet, "cloud")).toEqual([".locked/Journal/Secret.filbert"]);
    },
  );

  test("a lock applies to a drawing of a renamed stack that downloads later", async () => {
    const { phone, tablet, remote, stack } = await createDevicesWithStack();
    await addTestDrawing(tablet, "Secret", stack);
    await renameStack(tablet, stack, "Diary");
    await syncDevices(tablet);
    await addStackLock(phone, stack);
    const { read } = remote;
    const readSpy = jest.spyOn(remote, "read").mockImplementation(async (path, range) => {
      if (path.includes("Secret")) throw new DrawingStoreError("notDownloaded", path);
      return read(path, range);
    });
    await syncDevices(phone);

    readSpy.mockRestore();
    await syncDevices(phone);

    expect(listPaths(phone, "cloud")).toEqual([".locked/Journal/Secret.filbert"]);
  });

  test("a lock applies to a stack that another device created under the same name", async () => {
    const { phone, tablet } = await createDevicePair();
    await addTestDrawing(tablet, "Monday", await createStack(tablet, "cloud", "Journal"));

    await addLockedStack(phone, "cloud");
    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual([
      ".locked/Journal/Monday.filbert",
      ".locked/Journal/Secret.filbert",
    ]);
  });

  test("removing a lock reaches the other device", async () => {
    const { phone, tablet, stack } = await createDevicesWithUnlockedStack();

    await removeStackLock(phone, stack);
    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toEqual(["Journal/Secret.filbert"]);
  });

  test("removing a lock does not reveal a drawing that another device added in the meantime", async () => {
    const { phone, tablet, stack } = await createDevicesWithUnlockedStack();
    await addTestDrawing(tablet, "Monday", stack);

    await removeStackLock(phone, stack);
    await syncDevices(phone, tablet);

    expect(listPaths(tablet, "cloud")).toContain(".locked/Journal/Monday.filbert");
  });

  test("an unlocked stack stays unlocked when another device renames it", async () => {
    const { phone, tablet, stack } = await createDevicesWithUnlockedStack();

    await renameStack(phone, stack, "Diary");
    await syncDevices(phone, tablet);

    expect(() => tablet.locks.assertAccessible({ ...stack, stackName: "Diary" })).not.toThrow();
  });

  test("a new stack does not inherit the authentication for a removed stack of its name", async () => {
    const { phone, tablet, stack } = await createDevicesWithUnlockedStack();
    await removeStack(phone, stack);

    const newStack = await addLockedStack(phone, "cloud");
    await syncDevices(phone, tablet);

    expect(() => tablet.locks.assertAccessible(newStack)).toThrow("locked");
  });
});
