import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { DrawingElement } from "@/engine/drawing/element";
import { decodeDrawingFile } from "@/engine/file/decode-file";
import { DOCUMENTS_DIRECTORY } from "@/services/file-system";
import { getLibrary } from "@/services/library/library";

import { createDrawingWithElements, getLayerElements } from "./drawing-builders";
import { createTestFile } from "./drawing-session";
import {
  advanceTime,
  createTestServices,
  launchApp,
  pressControl,
  relaunchApp,
} from "./launch-app";

async function waitForEditor() {
  await screen.findByLabelText("Canvas");
  await advanceTime(200);
}

/** Launches the app and creates the drawing "Untitled" from the empty gallery. */
export async function launchIntoNewDrawing() {
  const services = await launchApp();
  await pressControl("New Drawing");
  await pressControl("Create Drawing");
  await waitForEditor();
  return services;
}

/** Opens "Untitled" with `elements`. It has the size of the window, so screen and canvas positions are equal. */
export async function launchEditor(elements: readonly DrawingElement[] = []) {
  const { width, height } = Dimensions.get("window");
  const services = createTestServices();
  const file = createTestFile({ ...createDrawingWithElements(elements), width, height });
  await services.fileSystem.writeFile(`${DOCUMENTS_DIRECTORY}/Untitled.filbert`, file.getBytes());
  await launchApp(services, "/drawing?location=device&path=Untitled.filbert");
  await waitForEditor();
  return services;
}

/** Terminates the app without letting it write, launches it again and opens "Untitled". */
export async function forceQuitAndReopen(services) {
  services.fileSystem.condition = "full";
  screen.unmount();
  await advanceTime(1000);
  services.fileSystem.condition = "available";
  const relaunchedServices = await relaunchApp(services);
  await pressControl(/^Untitled,/);
  await waitForEditor();
  return relaunchedServices;
}

export async function readSavedDrawing(services, path = "Untitled.filbert") {
  return decodeDrawingFile(await getLibrary(services).catalogs.device.files.read(path)).drawing;
}

/** Waits for pending jobs and writes, and returns the saved elements of layer 1. */
export async function readSavedElements(services) {
  await advanceTime(200);
  return getLayerElements(await readSavedDrawing(services));
}
