import { screen } from "@testing-library/react-native";

import { checkDrawingLimit } from "@/features/purchase";
import { getLibrary } from "@/services/library/library";
import { getCardPattern, launchWithDrawings } from "@/test/support/gallery";
import { launchApp, pressControl } from "@/test/support/launch-app";
import { listPaths } from "@/test/support/library";

const SAMPLE_NAMES = ["Still Water", "Sunflowers", "Koi Pond", "Amalfi Vase", "The Fallen Star"];

async function addSamplesFromSettings() {
  await pressControl("Settings", "tab");
  await pressControl("Add Sample Drawings");
  await pressControl("View");
}

test("the gallery has no samples until they are requested", async () => {
  const services = await launchApp();

  await screen.findByRole("button", { name: "Add Sample Drawings" });

  expect(listPaths(getLibrary(services))).toEqual([]);
});

test("the empty gallery adds the five samples, dated today", async () => {
  await launchApp();

  await pressControl("Add Sample Drawings");

  await screen.findByText("The Fallen Star");
  const cards = screen.getAllByRole("button", { name: /, Today/ });
  expect(cards.map((card) => card.props.accessibilityLabel.split(",")[0])).toEqual(SAMPLE_NAMES);
});

test("adding the samples again gives each copy a free name", async () => {
  await launchApp();
  await pressControl("Add Sample Drawings");
  await screen.findByText("The Fallen Star");

  await addSamplesFromSettings();

  expect(screen.getByRole("button", { name: getCardPattern("Still Water 2") })).toBeOnTheScreen();
});

test("the drawing limit does not block the samples", async () => {
  const names = Array.from({ length: 10 }, (_, index) => `Sketch ${index}`);
  const services = await launchWithDrawings(...names);

  await addSamplesFromSettings();

  expect(listPaths(getLibrary(services))).toHaveLength(15);
});

test("the samples leave all ten free drawings available", async () => {
  const services = await launchApp();

  await addSamplesFromSettings();

  expect(await checkDrawingLimit(services, 10)).toBe(true);
});

test("adding the samples to full storage shows an error", async () => {
  const services = await launchApp();
  services.fileSystem.condition = "full";

  await pressControl("Add Sample Drawings");

  expect(await screen.findByText(/free storage/)).toBeOnTheScreen();
});
