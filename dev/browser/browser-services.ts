import { Skia } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";

import { adaptWebSkia } from "@/dev/adapt-web-skia";
import { createFakeBackButton } from "@/dev/fakes/fake-back-button";
import { createFakePrinter } from "@/dev/fakes/fake-printer";
import { SAMPLE_TOOL_UPDATE } from "@/dev/fakes/sample-tool-update";
import type { SwitchableFakes } from "@/dev/fakes/switchable-fakes";
import { createScheduler, type Scheduler } from "@/engine/jobs/scheduler";
import { createRenderContext } from "@/engine/render/render-context";
import { createAudio } from "@/services/audio";
import type { BackButton } from "@/services/back-button";
import { createFilePicker, type UriAccess } from "@/services/file-picker";
import { createImagePicker } from "@/services/image-picker";
import { createRuntimeServices } from "@/services/runtime-services";
import type { Services } from "@/services/services";
import { createVideo } from "@/services/video";

import {
  createBrowserExternalDirectories,
  createBrowserPhotoLibrary,
} from "./browser-destinations";
import { createBrowserFileExchange } from "./browser-file-exchange";
import { createBrowserHardwareInput } from "./browser-hardware-input";
import { createBrowserMediaCodec } from "./browser-media-codec";
import { createBrowserSoundPlayer } from "./browser-sound-player";
import { adaptVideoToBrowser } from "./browser-video";
import type { PreviewOptions } from "./preview-options";

const URI_ACCESS: UriAccess = { readUri: fetchBytes, releaseUri: URL.revokeObjectURL };

export function createBrowserServices(fakes: SwitchableFakes, options: PreviewOptions): Services {
  const mediaCodec = createBrowserMediaCodec(fakes.fileSystem);
  return {
    ...createRuntimeServices(),
    renderContext: createRenderContext(adaptWebSkia(Skia, CanvasKit)),
    scheduler: createMessageScheduler(),
    ...fakes,
    assets: { readAssetBytes: (moduleId) => fetchBytes(Asset.fromModule(moduleId).uri) },
    imagePicker: createImagePicker(fetchBytes),
    mediaCodec,
    audio: { ...createAudio(URI_ACCESS), createPlayer: createBrowserSoundPlayer },
    video: adaptVideoToBrowser(createVideo(fakes.fileSystem, URI_ACCESS), mediaCodec),
    filePicker: createFilePicker(URI_ACCESS),
    haptics: { playFeedback: () => undefined },
    memoryWarnings: { subscribe: () => () => undefined },
    hardwareInput: createBrowserHardwareInput(),
    backButton: createEscapeKeyBackButton(),
    settingsStorage: localStorage,
    fileExchange: createBrowserFileExchange(fakes.fileSystem),
    externalDirectories: createBrowserExternalDirectories(fakes.fileSystem),
    photoLibrary: createBrowserPhotoLibrary(fakes.fileSystem, fakes.photoLibrary),
    printer: createFakePrinter(Skia, fakes.fileSystem),
    heicEncoder: { encodeToFile: async () => false },
    systemUi: {
      setAppearance: () => undefined,
      setSnapshotProtection: async () => undefined,
      // Stands in for the user allowing biometrics in the system settings.
      openAppSettings() {
        fakes.biometrics.condition = "granted";
        fakes.photoLibrary.condition = "granted";
      },
    },
    toolBehaviorUpdates: options.toolUpdate ? [SAMPLE_TOOL_UPDATE] : [],
  };
}

/** A browser would delay a nested `setTimeout` by 4 ms. */
function createMessageScheduler(): Scheduler {
  const { port1, port2 } = new MessageChannel();
  return createScheduler((runSlice) => {
    port1.onmessage = runSlice;
    port2.postMessage(null);
  });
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
