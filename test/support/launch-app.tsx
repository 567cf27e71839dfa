import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Skia } from "@shopify/react-native-skia";
import { readFileSync } from "node:fs";
import type { PropsWithChildren } from "react";

import { ServicesProvider } from "@/context/services-context";
import { createFakeServices, type FakeServices } from "@/dev/fakes/fake-services";
import type { RemoteStoreFactory } from "@/dev/fakes/switchable-fakes";
import { createRenderContext } from "@/engine/render/render-context";

/** Returns the services of a device on which the app was never launched. */
export function createTestServices(openRemoteStore?: RemoteStoreFactory): FakeServices {
  return {
    ...createFakeServices(createRenderContext(Skia), openRemoteStore),
    assets: { readAssetBytes: async (moduleId) => new Uint8Array(readFileSync(String(moduleId))) },
  };
}

/** Renders every route on `services`, with Jest's fake timers. */
export async function launchApp(services = createTestServices(), initialUrl = "/") {
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  renderRouter("./app", { initialUrl, wrapper: Wrapper });
  await advanceTime(0);
  return services;
}

/** Unmounts the app and launches it again. Only files and settings carry over. */
export async function relaunchApp(services: FakeServices, initialUrl = "/") {
  screen.unmount();
  await advanceTime(0);
  // A new services object has new app singletons, and a new scheduler has no unfinished jobs.
  return launchApp({ ...services, scheduler: createTestServices().scheduler }, initialUrl);
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for a control with the accessible `name`, and presses the topmost one. */
export async function pressControl(name: string | RegExp, role = "button") {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]);
  await advanceTime(0);
}

export async function pressControls(...buttonNames: string[]) {
  for (const name of buttonNames) await pressControl(name);
}
