import { screen } from "@testing-library/react-native";

import { chooseCardAction, getCardPattern, launchWithDrawings } from "@/test/support/gallery";
import {
  createTestServices,
  launchApp,
  pressControl,
  relaunchApp,
} from "@/test/support/launch-app";

async function launchAndDeleteDrawing() {
  const services = await launchWithDrawings("Sketch");
  await chooseCardAction("Sketch", "Delete");
  return services;
}

test("check 4: a deleted drawing appears in Recently Deleted with 30 days left", async () => {
  await launchAndDeleteDrawing();

  await pressControl("Deleted", "tab");

  expect(screen.getByText("Sketch")).toBeOnTheScreen();
  expect(screen.getByText("30 days left")).toBeOnTheScreen();
});

test("check 4: a launch 31 days after the deletion erases the drawing", async () => {
  const services = await launchAndDeleteDrawing();
  services.clock.advanceDays(31);

  await relaunchApp(services, "/deleted");

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
  expect(await services.fileSystem.listFiles("documents")).toEqual([]);
});

test("Undo in the notice brings the drawing back", async () => {
  await launchAndDeleteDrawing();

  await pressControl("Undo");

  expect(await screen.findByRole("button", { name: getCardPattern("Sketch") })).toBeOnTheScreen();
});

test("Restore returns the drawing to the gallery", async () => {
  await launchAndDeleteDrawing();

  await pressControl("Deleted", "tab");
  await pressControl("Restore Sketch");
  await pressControl("Gallery", "tab");

  expect(await screen.findByRole("button", { name: getCardPattern("Sketch") })).toBeOnTheScreen();
});

test("Delete Now erases the file after a confirmation", async () => {
  const services = await launchAndDeleteDrawing();

  await pressControl("Deleted", "tab");
  await pressControl("Delete Now Sketch");
  await pressControl("Delete Forever");

  expect(await services.fileSystem.listFiles("documents")).toEqual([]);
});

test("Recently Deleted reports unreadable storage instead of an empty list", async () => {
  const services = createTestServices();
  services.fileSystem.condition = "unreadable";

  await launchApp(services, "/deleted");

  expect(await screen.findByText("Your drawings couldn’t be loaded")).toBeOnTheScreen();
});
