import { Skia } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { createRenderContext } from "@/engine/render/render-context";
import { createAudio } from "@/services/audio";
import { createFilePicker, type UriAccess } from "@/services/file-picker";
import { createImagePicker } from "@/services/image-picker";
import { createRuntimeServices } from "@/services/runtime-services";
import type { Services } from "@/services/services";
import { createVideo } from "@/services/video";

import { createDeviceBackButton } from "./device-back-button";
import { createDeviceBiometrics } from "./device-biometrics";
import { createDeviceDiagnostics } from "./device-diagnostics";
import { createDeviceEntitlements } from "./device-entitlements";
import { createDeviceExternalDirectories } from "./device-external-directories";
import { createDeviceFileExchange } from "./device-file-exchange";
import { createDeviceFileSystem } from "./device-file-system";
import { createDeviceHaptics } from "./device-haptics";
import { createDeviceHardwareInput } from "./device-hardware-input";
import { createDeviceHeicEncoder } from "./device-heic-encoder";
import { createDeviceMediaCodec } from "./device-media-codec";
import { createDeviceMemoryWarnings } from "./device-memory-warnings";
import { createDevicePhotoLibrary } from "./device-photo-library";
import { createDevicePrinter } from "./device-printer";
import { createCloudLocation, createFolderLocation } from "./device-remote-locations";
import { createDeviceScheduler } from "./device-scheduler";
import { createDeviceSettingsStorage } from "./device-settings-storage";
import { createDeviceSystemUi } from "./device-system-ui";

const URI_ACCESS: UriAccess = {
  readUri: (uri) => new File(uri).bytes(),
  releaseUri: (uri) => new File(uri).delete(),
};

export function createDeviceServices(): Services {
  const fileSystem = createDeviceFileSystem();
  return {
    ...createRuntimeServices(),
    renderContext: createRenderContext(Skia),
    scheduler: createDeviceScheduler(),
    assets: { readAssetBytes },
    imagePicker: createImagePicker((uri) => new File(uri).bytes()),
    mediaCodec: createDeviceMediaCodec(fileSystem),
    filePicker: createFilePicker(URI_ACCESS),
    audio: createAudio(URI_ACCESS),
    video: createVideo(fileSystem, URI_ACCESS),
    haptics: createDeviceHaptics(),
    memoryWarnings: createDeviceMemoryWarnings(),
    hardwareInput: createDeviceHardwareInput(),
    backButton: createDeviceBackButton(),
    settingsStorage: createDeviceSettingsStorage(),
    fileSystem,
    fileExchange: createDeviceFileExchange(),
    externalDirectories: createDeviceExternalDirectories(),
    photoLibrary: createDevicePhotoLibrary(),
    printer: createDevicePrinter(),
    heicEncoder: createDeviceHeicEncoder(),
    remoteLocations: { cloud: createCloudLocation(), folder: createFolderLocation() },
    systemUi: createDeviceSystemUi(),
    biometrics: createDeviceBiometrics(),
    entitlements: createDeviceEntitlements(),
    diagnostics: createDeviceDiagnostics(process.env.EXPO_PUBLIC_DIAGNOSTICS_URL),
    toolBehaviorUpdates: [],
  };
}

async function readAssetBytes(moduleId: number): Promise<Uint8Array> {
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  // In an Android release build, `fromModule` marks an image as downloaded and sets `localUri` to a
  // drawable resource name. A new instance copies the resource to a readable file.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`asset "${name}.${type}" has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}
