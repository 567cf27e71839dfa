import { screen } from "@testing-library/react-native";

import { CLOUD_CONTAINER } from "@/dev/fakes/switchable-fakes";
import { getLibrary } from "@/services/library/library";
import { drawWithPen } from "@/test/support/canvas-input";
import {
  chooseCardAction,
  getCardPattern,
  launchWithDrawings,
  prepareServices,
} from "@/test/support/gallery";
import { advanceTime, launchApp, pressControl, relaunchApp } from "@/test/support/launch-app";
import { addTestDrawing, CLOUD, createFileBytes, readElementIds } from "@/test/support/library";
import { createLinePositions } from "@/test/support/line-positions";

const OFFLINE_BADGE = "Offline — changes will sync later";
const SKETCH = { location: "cloud", path: "Sketch.filbert" } as const;
const POLL_DURATION_MS = 20_000;

async function editCloudDrawingOffline() {
  const services = await prepareServices((library) => addTestDrawing(library, "Sketch", CLOUD));
  services.remoteLocations.cloud.condition = "offline";
  await launchApp(services);
  await pressControl("Cloud Drive", "radio");
  await pressControl(getCardPattern("Sketch"));
  await drawWithPen(createLinePositions([100, 600], [300, 700]));
  await pressControl("Back");
  return services;
}

test("check 12: an offline edit is saved, and the gallery shows the offline badge", async () => {
  const services = await relaunchApp(await editCloudDrawingOffline());

  expect(await screen.findByText(OFFLINE_BADGE)).toBeOnTheScreen();
  expect(await readElementIds(getLibrary(services), SKETCH)).toHaveLength(2);
});

test("an offline edit is uploaded when the connection returns", async () => {
  const services = await editCloudDrawingOffline();
  const { cloud } = services.remoteLocations;

  cloud.condition = "available";
  await advanceTime(POLL_DURATION_MS);

  const localBytes = await getLibrary(services).catalogs.cloud.files.read(SKETCH.path);
  expect(await cloud.openStore(CLOUD_CONTAINER).read(SKETCH.path)).toEqual(localBytes);
});

test("the offline badge leaves when the connection returns", async () => {
  const services = await editCloudDrawingOffline();

  services.remoteLocations.cloud.condition = "available";
  await advanceTime(POLL_DURATION_MS);

  expect(screen.queryByText(OFFLINE_BADGE)).toBeNull();
});

test("a cloud file that is not downloaded shows as downloading", async () => {
  const services = await prepareServices((library) =>
    library.services.remoteLocations.cloud
      .openStore(CLOUD_CONTAINER)
      .write(SKETCH.path, createFileBytes(library)),
  );
  services.remoteLocations.cloud.condition = "notDownloaded";
  await launchApp(services);

  await pressControl("Cloud Drive", "radio");

  expect(await screen.findByRole("button", { name: "Sketch, Downloading…" })).toBeOnTheScreen();
});

test("Reconnect folder restores a folder whose permission was lost", async () => {
  const services = await launchWithDrawings("Sketch");
  await pressControl("Chosen Folder", "radio");
  await pressControl("Choose Folder");
  await pressControl("On Device", "radio");
  await chooseCardAction("Sketch", "Move");
  await pressControl("Chosen Folder", "radio");
  await pressControl("Gallery");
  services.remoteLocations.folder.condition = "permissionLost";
  await pressControl("Chosen Folder", "radio");

  await pressControl("Reconnect folder");

  expect(await screen.findByRole("button", { name: getCardPattern("Sketch") })).toBeOnTheScreen();
});
