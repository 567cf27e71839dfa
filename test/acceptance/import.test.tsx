import { screen } from "@testing-library/react-native";

import { getLibrary, listAllDrawings } from "@/services/library/library";
import { launchEditor, readSavedDrawing } from "@/test/support/editor-screen";
import { createPngFile, joinBytes } from "@/test/support/import/image-files";
import {
  createAbrFile,
  createPsdFile,
  createPsdLayer,
} from "@/test/support/import/photoshop-files";
import { advanceTime, launchApp, pressControl, pressControls } from "@/test/support/launch-app";

const DISSOLVE_FILE = createPsdFile([
  createPsdLayer({ name: "Sea" }),
  createPsdLayer({ name: "Mist", blendMode: "dissolve" }),
]);

async function importFromGallery(bytes: Uint8Array) {
  const services = await launchApp();
  services.filePicker.setPickedFiles([{ name: "Harbor.psd", bytes }]);
  await pressControl("Import");
  await pressControl("Choose Files");
  return services;
}

async function importFromEditor(name: string, bytes: Uint8Array, controlNames: string[]) {
  const services = await launchEditor();
  services.filePicker.setPickedFiles([{ name, bytes }]);
  await pressControls(...controlNames);
  return services;
}

test("a PSD opens with its layers, and with the merged picture on request", async () => {
  const services = await importFromGallery(DISSOLVE_FILE);

  await pressControl("Add Merged Picture");

  await screen.findByLabelText("Canvas");
  const { layers } = await readSavedDrawing(services, "Harbor.filbert");
  expect(layers.map(({ name }) => name)).toEqual(["Sea", "Mist", "Merged Picture"]);
});

test("a cancelled import creates nothing", async () => {
  const services = await importFromGallery(DISSOLVE_FILE);
  await screen.findByText("Dissolve became Normal.");

  await pressControl("Cancel");

  await advanceTime(200);
  expect(await listAllDrawings(getLibrary(services))).toEqual([]);
});

test("a failure names the file and the cause", async () => {
  await importFromGallery(DISSOLVE_FILE.slice(0, 100));

  expect(await screen.findByText("“Harbor.psd” couldn’t be read")).toBeOnTheScreen();
  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test("imported brushes show in a category named after the file", async () => {
  await importFromEditor("Trees.ABR", createAbrFile("Oak"), ["Brush", "Import"]);

  expect(await screen.findByRole("radio", { name: /Oak/, checked: true })).toHaveTextContent(
    /Trees/,
  );
});

test("deleting an imported set removes its category", async () => {
  await importFromEditor("Trees.abr", createAbrFile("Oak"), ["Brush", "Import"]);

  await pressControl("Delete Set");
  await pressControl("Delete Set");

  expect(screen.queryByText("Trees")).not.toBeOnTheScreen();
});

test("an invalid brush file is reported", async () => {
  await importFromEditor("Notes.txt", joinBytes("Not a brush"), ["Brush", "Import"]);

  expect(await screen.findByText("This brush file couldn't be read.")).toBeOnTheScreen();
});

test("an inserted image becomes the top layer", async () => {
  const services = await importFromEditor("Leaf.png", createPngFile(4, 4), [
    "Actions",
    "Insert Image",
    "Choose Files",
  ]);

  await advanceTime(500);

  expect((await readSavedDrawing(services)).layers.at(-1)?.name).toBe("Leaf");
});

test("a reference photo that the picker cannot provide is reported", async () => {
  const { imagePicker } = await launchEditor();
  jest.spyOn(imagePicker, "pickImage").mockRejectedValue(new Error("the photo is not downloaded"));

  await pressControls("Actions", "Reference", "Image");

  expect(screen.getByText("That file couldn’t be opened")).toBeOnTheScreen();
});
