import path from "node:path";

import { act, fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fake-services";
import type { LifecycleState } from "@/services/app-lifecycle";
import { getLibrary, type Library } from "@/services/library/library";

import { createDirectoryDrawingStore, createTemporaryDirectory } from "./directory-drawing-store";
import { advanceTime, createTestServices, launchApp, pressControl } from "./launch-app";
import { addTestDrawing } from "./library";

/** Returns the services of a device whose library `prepare` filled in an earlier launch. */
export async function prepareServices(prepare: (library: Library) => Promise<unknown>) {
  const remoteRoot = createTemporaryDirectory();
  const services = createTestServices(({ id }) =>
    createDirectoryDrawingStore(path.join(remoteRoot, id)),
  );
  await prepare(getLibrary({ ...services }));
  return services;
}

export async function launchWithDrawings(...names: string[]) {
  return launchApp(
    await prepareServices((library) =>
      Promise.all(names.map((name) => addTestDrawing(library, name))),
    ),
  );
}

/** Matches the accessible name of a gallery card, which ends with its date or count. */
export function getCardPattern(name: string) {
  return new RegExp(`^${name}, `);
}

export async function chooseCardAction(name: string, actionLabel: string) {
  await pressControl(`Actions for ${name}`);
  await pressControl(actionLabel);
}

export async function submitName(name: string, submitLabel: string) {
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
  await pressControl(submitLabel);
}

export async function changeLifecycle({ lifecycle }: FakeServices, ...states: LifecycleState[]) {
  for (const state of states) {
    act(() => lifecycle.setState(state));
    await advanceTime(0);
  }
}
