import fc from "fast-check";

import { readElementIds } from "@/test/support/library";
import type { SimulatedDevice } from "@/test/support/simulated-device";
import { arbitraryActions, runSyncSimulation } from "@/test/support/sync-simulation";

const RUN_OPTIONS = { seed: 20_270_109, numRuns: 500 };

type Simulation = Awaited<ReturnType<typeof runSyncSimulation>>;

const simulations: Simulation[] = [];

beforeAll(async () => {
  for (const actions of fc.sample(arbitraryActions, RUN_OPTIONS)) {
    simulations.push(await runSyncSimulation(actions));
  }
});

async function assertForEveryRun(assertOutcome: (simulation: Simulation) => Promise<void>) {
  for (const [runIndex, simulation] of simulations.entries()) {
    await assertOutcome(simulation).catch((error: Error) => {
      throw new Error(`runIndex ${runIndex}: ${error.message}`);
    });
  }
}

function describeLibrary({ catalogs, mirrors }: SimulatedDevice) {
  return {
    syncStatus: mirrors.cloud.stateStore.getState().syncStatus,
    unreadableEntries: mirrors.cloud.stateStore.getState().unreadableEntries,
    stacks: catalogs.cloud.listStacks(),
    files: catalogs.cloud
      .listEntries()
      .map(({ path, summary }) => `${path} ${summary?.version}`)
      .sort(),
  };
}

function readVersions(device: SimulatedDevice, isDeleted: boolean) {
  const entries = device.catalogs.cloud
    .listEntries()
    .filter((entry) => entry.isDeleted === isDeleted);
  return Promise.all(entries.map((entry) => readElementIds(device, entry)));
}

function listMissingStrokeIds(strokeCount: number, versions: number[][]) {
  const strokeIds = Array.from({ length: strokeCount }, (_, index) => index + 1);
  return strokeIds.filter((strokeId) => !versions.flat().includes(strokeId));
}

test("two devices converge on the same library", () =>
  assertForEveryRun(async ({ devices }) => {
    const [first, second] = devices.map(describeLibrary);

    expect(first).toEqual({ ...second, syncStatus: "synced", unreadableEntries: [] });
  }));

test("a stroke is lost only if the user purged a version that had it", () =>
  assertForEveryRun(async ({ devices: [device], strokeCount, listVersions }) => {
    const versions = [
      ...(await readVersions(device, false)),
      ...(await readVersions(device, true)),
    ];

    expect(listMissingStrokeIds(strokeCount, [...versions, ...listVersions("purge")])).toEqual([]);
  }));

test("a stroke stays in the gallery unless the user deleted a version that had it", () =>
  assertForEveryRun(async ({ devices: [device], strokeCount, listVersions }) => {
    const galleryVersions = await readVersions(device, false);

    expect(
      listMissingStrokeIds(strokeCount, [...galleryVersions, ...listVersions("delete")]),
    ).toEqual([]);
  }));

test("a deleted drawing returns only through a restore or a stroke that the deletion missed", () =>
  assertForEveryRun(async ({ devices: [device], listVersions }) => {
    const restoredDrawingIds = listVersions("restore").map(([firstStrokeId]) => firstStrokeId);
    const wasDeleted = (strokeIds: number[]) =>
      listVersions("delete").some((deletedIds) => strokeIds.every((id) => deletedIds.includes(id)));

    const returnedVersions = (await readVersions(device, false)).filter(
      (strokeIds) => wasDeleted(strokeIds) && !restoredDrawingIds.includes(strokeIds[0]),
    );

    expect(returnedVersions).toEqual([]);
  }));
