import fc from "fast-check";

import { createFileSystemStore } from "@/dev/fakes/file-system-store";
import { createMemoryFileSystem } from "@/dev/fakes/memory-file-system";
import {
  addDrawingFile,
  deleteDrawing,
  moveDrawing,
  purgeDrawing,
  renameDrawing,
  restoreDrawing,
} from "@/services/library/drawing-commands";
import type { DrawingEntry } from "@/services/library/library-entry";
import { createStack } from "@/services/library/stack-commands";

import { createCaseInsensitiveStore } from "./case-insensitive-store";
import { createCrashInjector } from "./crash-injector";
import { appendElement, CLOUD, createFileBytes, readElementIds } from "./library";
import {
  createSimulatedDevice,
  relaunchDevice,
  syncDevices,
  syncUntilConverged,
  type SimulatedDevice,
} from "./simulated-device";

const CLOCK_SKEW_DAYS = 3;
const ACTION_WEIGHTS = {
  create: 2,
  edit: 6,
  rename: 3,
  move: 1,
  delete: 2,
  restore: 1,
  purge: 2,
  toggleNetwork: 1,
  sync: 8,
  crash: 5,
};

type ActionKind = keyof typeof ACTION_WEIGHTS;

const arbitraryAction = fc.record({
  kind: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as ActionKind),
    })),
  ),
  deviceIndex: fc.nat(1),
  /** Selects a drawing, or the write during which the device crashes. */
  targetIndex: fc.nat(4),
  name: fc.constantFrom("Sketch", "sketch", "Study", "Sketch 2"),
  writtenFraction: fc.constantFrom(0, 0.02, 0.4, 0.7, 0.9, 1),
});

export const arbitraryActions = fc.array(arbitraryAction, { maxLength: 120, size: "max" });

type Action = typeof arbitraryAction extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Runs `actions` on two devices that share a cloud drive, then lets both sync. Each stroke has a
 * unique id, so a list of stroke ids identifies a version and its first id identifies the drawing.
 */
export async function runSyncSimulation(actions: readonly Action[]) {
  const remoteFileSystem = createMemoryFileSystem();
  const remoteStore = createCaseInsensitiveStore(createFileSystemStore(remoteFileSystem, "cloud"));
  const devices = [
    await createSimulatedDevice(() => remoteStore),
    await createSimulatedDevice(() => remoteStore),
  ];
  devices[1].services.clock.advanceDays(-CLOCK_SKEW_DAYS);
  const crashInjector = createCrashInjector();
  crashInjector.attachTo(remoteFileSystem);
  for (const { services } of devices) crashInjector.attachTo(services.fileSystem);

  let strokeCount = 0;
  /** The stroke ids of each version on which the user ran a command. */
  const commandLog: { kind: ActionKind; strokeIds: number[] }[] = [];

  async function runCommand(device: SimulatedDevice, { kind, name }: Action, entry: DrawingEntry) {
    commandLog.push({ kind, strokeIds: await readElementIds(device, entry) });
    if (kind === "edit") await appendElement(device, entry, ++strokeCount);
    if (kind === "rename") await renameDrawing(device, entry, name);
    if (kind === "move") await moveDrawing(device, entry, await createStack(device, "cloud", name));
    if (kind === "delete") await deleteDrawing(device, entry);
    if (kind === "restore") await restoreDrawing(device, entry);
    if (kind === "purge") await purgeDrawing(device, entry);
  }

  async function runAction(action: Action) {
    const { kind, deviceIndex, targetIndex } = action;
    const device = devices[deviceIndex];
    const { cloud } = device.services.remoteLocations;
    if (kind === "create") {
      await addDrawingFile(device, CLOUD, action.name, createFileBytes(device, ++strokeCount));
    } else if (kind === "toggleNetwork") {
      cloud.condition = cloud.condition === "offline" ? "available" : "offline";
    } else if (kind === "sync") {
      await syncDevices(device);
    } else if (kind === "crash") {
      crashInjector.scheduleCrash(targetIndex, action.writtenFraction);
      await syncDevices(device);
      crashInjector.cancelCrash();
      devices[deviceIndex] = relaunchDevice(device);
      await devices[deviceIndex].catalogs.cloud.refresh();
    } else {
      const needsDeletedEntry = kind === "restore" || kind === "purge";
      const entries = device.catalogs.cloud
        .listEntries()
        .filter((entry) => entry.isDeleted === needsDeletedEntry);
      if (entries.length > 0)
        await runCommand(device, action, entries[targetIndex % entries.length]);
    }
  }

  for (const action of actions) await runAction(action);
  for (const { services } of devices) services.remoteLocations.cloud.condition = "available";
  await syncUntilConverged(...devices);

  const listVersions = (kind: ActionKind) =>
    commandLog.filter((command) => command.kind === kind).map(({ strokeIds }) => strokeIds);
  return { devices, strokeCount, listVersions };
}
