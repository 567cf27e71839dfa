import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { createImagePicker } from "@/services/image-picker";
import { createRuntimeServices } from "@/services/runtime-services";
import type { Services } from "@/services/services";

import { createDeviceBackButton } from "./device-back-button";
import { createDeviceFileSystem } from "./device-file-system";
import { createDeviceHaptics } from "./device-haptics";
import { createDeviceHardwareInput } from "./device-hardware-input";
import { createDeviceSettingsStorage } from "./device-settings-storage";

export function createDeviceServices(): Services {
  return {
    ...createRuntimeServices(),
    assets: { readAssetBytes },
    imagePicker: createImagePicker((uri) => new File(uri).bytes()),
    haptics: createDeviceHaptics(),
    hardwareInput: createDeviceHardwareInput(),
    backButton: createDeviceBackButton(),
    settingsStorage: createDeviceSettingsStorage(),
    fileSystem: createDeviceFileSystem(),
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
