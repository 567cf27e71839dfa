import { millisecondsInDay } from "date-fns/constants";
import { Asset } from "expo-asset";

import { createFakeBackButton } from "@/dev/fakes/fake-back-button";
import type { BackButton } from "@/services/back-button";
import { createRuntimeServices } from "@/services/runtime-services";
import type { Services } from "@/services/services";

import { createBrowserFileSystem } from "./browser-file-system";
import type { PreviewOptions } from "./preview-options";

export function createBrowserServices(options: PreviewOptions): Services {
  return {
    ...createRuntimeServices(),
    clock: { getTimeMs: () => Date.now() + options.clockOffsetDays * millisecondsInDay },
    assets: { readAssetBytes },
    haptics: { playFeedback: () => undefined },
    backButton: createEscapeKeyBackButton(),
    settingsStorage: localStorage,
    fileSystem: createBrowserFileSystem("filbert"),
  };
}

function createEscapeKeyBackButton(): BackButton {
  const backButton = createFakeBackButton();
  addEventListener("keydown", (event) => {
    if (event.key === "Escape") backButton.simulatePress();
  });
  return backButton;
}

async function readAssetBytes(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
