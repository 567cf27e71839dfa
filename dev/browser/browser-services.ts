import { Asset } from "expo-asset";

import { createFakeBackButton } from "@/dev/fakes/fake-back-button";
import { createFakeClock } from "@/dev/fakes/fake-clock";
import type { BackButton } from "@/services/back-button";
import { createImagePicker } from "@/services/image-picker";
import { createRuntimeServices } from "@/services/runtime-services";
import type { Services } from "@/services/services";

import { createBrowserFileSystem } from "./browser-file-system";
import { BrowserInputView } from "./browser-input-view";
import type { PreviewOptions } from "./preview-options";

export function createBrowserServices(options: PreviewOptions): Services {
  return {
    ...createRuntimeServices(),
    clock: createFakeClock(options.clockOffsetDays),
    assets: { readAssetBytes: (moduleId) => fetchBytes(Asset.fromModule(moduleId).uri) },
    imagePicker: createImagePicker(fetchBytes),
    haptics: { playFeedback: () => undefined },
    hardwareInput: { InputView: BrowserInputView },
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

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}
