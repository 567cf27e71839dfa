import { screen } from "@testing-library/react-native";

import { decodeDrawingFile } from "@/engine/file/decode-file";
import { getLibrary } from "@/services/library/library";

import { advanceTime, launchApp, pressControl, relaunchApp } from "./launch-app";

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
