import { screen } from "@testing-library/react-native";
import { PNG } from "pngjs";

import type { FakeServices } from "@/dev/fakes/fake-services";
import { STAGING_DIRECTORY } from "@/services/library/local-store";
import { drawWithPen } from "@/test/support/canvas-input";
import { createTestDrawing } from "@/test/support/drawing-builders";
import { createTestFile } from "@/test/support/drawing-session";
import { readSavedDrawing, readSavedElements } from "@/test/support/editor-screen";
import { createPsdFile, createPsdLayer } from "@/test/support/import/photoshop-files";
import {
  advanceTime,
  createTestServices,
  launchApp,
  pressControl,
  pressControls,
  relaunchApp,
} from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

async function openActionsOfBlankDrawing() {
  const services = createTestServices();
  await services.fileSystem.writeFile(
    "documents/Untitled.filbert",
    createTestFile(createTestDrawing()).getBytes(),
  );
  await launchApp(services, "/drawing?location=device&path=Untitled.filbert");
  // Background jobs wait while the canvas starts.
  await advanceTime(1000);
  await pressControl("Actions");
  return services;
}

async function importPsd(services: FakeServices, name: string, bytes: Uint8Array) {
  services.filePicker.setPickedFiles([{ name, bytes }]);
  await pressControls("Import", "Choose Files");
  await screen.findByLabelText("Canvas");
}

async function saveToDirectory(services: FakeServices, fileName: string) {
  await pressControl("Save to Folder");
  await screen.findByText(/saved to “Exports”/);
  return Buffer.from(services.externalDirectories.files.get(fileName) ?? []);
}

test("check 7: an imported PSD exports and reopens with its layers", async () => {
  const services = await launchApp();
  await importPsd(
    services,
    "Harbor.psd",
    createPsdFile([createPsdLayer({ name: "Sea" }), createPsdLayer({ name: "Mist" })]),
  );
  await pressControls("Actions", "Export");
  await pressControl("Layers", "radio");

  const psd = await saveToDirectory(services, "Harbor.psd");

  const relaunchedServices = await relaunchApp(services);
  await importPsd(relaunchedServices, "Reopened.psd", new Uint8Array(psd));
  const { layers } = await readSavedDrawing(relaunchedServices, "Reopened.filbert");
  expect(layers.map(({ name }) => name)).toEqual(["Sea", "Mist"]);
});

test("check 9: three page frames become a PDF with three pages", async () => {
  const services = await openActionsOfBlankDrawing();
  await pressControls("Pages", "Add Page", "Add Page", "Export PDF");

  const pdf = await saveToDirectory(services, "Untitled.pdf");

  expect(pdf.toString("latin1").match(/\/Type \/Page /g)).toHaveLength(3);
});

test("a PNG with a transparent background reaches Photos at the chosen size", async () => {
  const services = await openActionsOfBlankDrawing();
  await pressControl("Export");
  await pressControl("Transparent background", "switch");
  await pressControl(/^Size/);
  await pressControl(/^2×/, "radio");

  await pressControl("Save to Photos");

  await screen.findByText("PNG saved to Photos");
  const { width, data } = PNG.sync.read(
    Buffer.from(services.photoLibrary.files.get("Untitled.png") ?? []),
  );
  expect({ width, alpha: data[3] }).toEqual({ width: 400, alpha: 0 });
});

test("denied access to Photos links to the system settings", async () => {
  const services = await openActionsOfBlankDrawing();
  const openAppSettings = jest.spyOn(services.systemUi, "openAppSettings");
  services.photoLibrary.condition = "denied";

  await pressControls("Export", "Save to Photos", "Settings");

  expect(openAppSettings).toHaveBeenCalled();
});

test("a stroke drawn during an export is not in the file", async () => {
  const services = await openActionsOfBlankDrawing();
  const resumeJobs = services.scheduler.suspendBackgroundJobs();
  await pressControls("Export", "Save to Photos", "Close");

  await drawWithPen(createLinePositions([100, 600], [300, 700]));
  resumeJobs();

  await screen.findByText("PNG saved to Photos");
  const { data } = PNG.sync.read(
    Buffer.from(services.photoLibrary.files.get("Untitled.png") ?? []),
  );
  expect(await readSavedElements(services)).toHaveLength(1);
  expect(data.every((sample) => sample === 255)).toBe(true);
});

test("no exported file remains after a force-quit", async () => {
  const services = await openActionsOfBlankDrawing();
  await pressControls("Export", "Share");
  await advanceTime(200);
  expect(await services.fileSystem.listFiles(STAGING_DIRECTORY)).toHaveLength(1);

  await relaunchApp(services);

  expect(await services.fileSystem.listFiles(STAGING_DIRECTORY)).toEqual([]);
});
