import { createFakeServices } from "@/dev/fakes/fake-services";
import type { RemoteStoreFactory } from "@/dev/fakes/switchable-fakes";
import { createScheduler } from "@/engine/jobs/scheduler";
import { getLibrary } from "@/services/library/library";

import { createCaseInsensitiveStore } from "./case-insensitive-store";
import { createDirectoryDrawingStore, createTemporaryDirectory } from "./directory-drawing-store";
import { createTestRenderContext } from "./render-context";

const CONVERGENCE_ROUND_COUNT = 3;

const renderContext = createTestRenderContext();

/** Returns the library of a device without a user interface. */
export async function createSimulatedDevice(openRemoteStore?: RemoteStoreFactory) {
  const services = {
    ...createFakeServices(await renderContext, openRemoteStore),
    scheduler: createScheduler(queueMicrotask),
  };
  return { ...getLibrary(services), services };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** Returns two devices that share an empty, case-insensitive cloud drive. */
export async function createDevicePair() {
  const remote = createCaseInsensitiveStore(
    createDirectoryDrawingStore(createTemporaryDirectory()),
  );
  const phone = await createSimulatedDevice(() => remote);
  const tablet = await createSimulatedDevice(() => remote);
  return { phone, tablet, remote };
}

/** Returns a new, unloaded library on the same storage. */
export function relaunchDevice(device: SimulatedDevice): SimulatedDevice {
  const services = { ...device.services };
  return { ...getLibrary(services), services };
}

export async function syncDevices(...devices: SimulatedDevice[]) {
  for (const device of devices) await device.mirrors.cloud.syncFiles();
}

export async function syncUntilConverged(...devices: SimulatedDevice[]) {
  for (let round = 0; round < CONVERGENCE_ROUND_COUNT; round++) await syncDevices(...devices);
}
