import { createFileSystemStore } from "@/dev/fakes/file-system-store";
import { createSwitchableFakes, type SwitchableFakes } from "@/dev/fakes/switchable-fakes";
import { registerApp } from "@/register-app";

import { createBrowserFileSystem } from "./browser-file-system";
import { createBrowserServices } from "./browser-services";
import type { PreviewOptions } from "./preview-options";
import { seedNumberedDrawings, seedSampleLibrary } from "./sample-library";

export async function launchPreview(options: PreviewOptions): Promise<void> {
  const remoteFileSystem = createBrowserFileSystem("filbert-remote");
  const fakes = createSwitchableFakes(createBrowserFileSystem("filbert"), (directory) =>
    createFileSystemStore(remoteFileSystem, directory.id),
  );
  const services = createBrowserServices(fakes, options);
  if (options.samples) await seedSampleLibrary(services);
  if (options.drawingCount > 0) await seedNumberedDrawings(services, options.drawingCount);
  applyConditions(fakes, options);
  // The browser's console and the end-to-end tests change conditions while the app runs.
  Object.assign(globalThis, { previewFakes: fakes });
  registerApp(services);
}

function applyConditions(fakes: SwitchableFakes, options: PreviewOptions): void {
  fakes.clock.advanceDays(options.clockOffsetDays);
  fakes.fileSystem.condition = options.storage;
  fakes.remoteLocations.cloud.condition = options.cloud;
  if (options.cloudPicker) fakes.remoteLocations.cloud.appContainer = null;
  fakes.remoteLocations.folder.condition = options.folder;
  fakes.remoteLocations.folder.pickedDirectoryName = options.folderName;
  fakes.biometrics.condition = options.biometrics;
  fakes.photoLibrary.condition = options.photos;
  fakes.entitlements.condition = options.store;
  fakes.entitlements.isOwned = options.unlocked;
}
