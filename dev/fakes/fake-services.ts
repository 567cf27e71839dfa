import { randomUUID } from "node:crypto";

import { createScheduler } from "@/engine/jobs/scheduler";
import type { RenderContext } from "@/engine/render/render-context";
import type { Services } from "@/services/services";

import { createFakeBackButton, type FakeBackButton } from "./fake-back-button";
import {
  createFakeExternalDirectories,
  type FakeExternalDirectories,
} from "./fake-external-directories";
import { createFakeFilePicker, type FakeFilePicker } from "./fake-file-picker";
import { createFakeImagePicker, type FakeImagePicker } from "./fake-image-picker";
import { createFakeHardwareInput, type FakeHardwareInput } from "./fake-hardware-input";
import { createFakeLifecycle, type FakeLifecycle } from "./fake-lifecycle";
import { createFakeAudio, createFakeVideo, type FakeAudio } from "./fake-media";
import { createFakeMediaCodec } from "./fake-media-codec";
import { createFakePrinter } from "./fake-printer";
import { createFileSystemStore } from "./file-system-store";
import { createMemoryFileSystem } from "./memory-file-system";
import { createMemorySettingsStorage } from "./memory-settings-storage";
import {
  createSwitchableFakes,
  type RemoteStoreFactory,
  type SwitchableFakes,
} from "./switchable-fakes";

export interface FakeServices extends Omit<Services, keyof SwitchableFakes>, SwitchableFakes {
  readonly lifecycle: FakeLifecycle;
  readonly filePicker: FakeFilePicker;
  readonly externalDirectories: FakeExternalDirectories;
  readonly imagePicker: FakeImagePicker;
  readonly audio: FakeAudio;
  readonly backButton: FakeBackButton;
  readonly hardwareInput: FakeHardwareInput;
}

/** Creates a simulated device for Node, with empty storage. Devices that share `openRemoteStore` sync. */
export function createFakeServices(
  renderContext: RenderContext,
  openRemoteStore: RemoteStoreFactory = createMemoryRemoteStores(),
): FakeServices {
  const fakes = createSwitchableFakes(createMemoryFileSystem(), openRemoteStore);
  const filePicker = createFakeFilePicker();
  return {
    ...fakes,
    renderContext,
    scheduler: createScheduler((runSlice) => setTimeout(runSlice, 0)),
    ids: { createUuid: randomUUID },
    assets: {
      readAssetBytes: (moduleId) =>
        Promise.reject(
          new Error(`moduleId ${moduleId} is unavailable: Node has no asset registry`),
        ),
    },
    imagePicker: createFakeImagePicker(),
    mediaCodec: createFakeMediaCodec(fakes.fileSystem),
    filePicker,
    audio: createFakeAudio(),
    video: createFakeVideo(filePicker),
    externalDirectories: createFakeExternalDirectories(fakes.fileSystem),
    printer: createFakePrinter(renderContext.skia, fakes.fileSystem),
    heicEncoder: { encodeToFile: async () => false },
    haptics: { playFeedback: () => undefined },
    memoryWarnings: { subscribe: () => () => undefined },
    hardwareInput: createFakeHardwareInput(),
    backButton: createFakeBackButton(),
    settingsStorage: createMemorySettingsStorage(),
    fileExchange: {
      shareFiles: async () => undefined,
      readIncomingFile: (uri) => Promise.reject(new Error(`uri "${uri}" does not exist`)),
    },
    lifecycle: createFakeLifecycle(),
    systemUi: {
      setAppearance: () => undefined,
      setSnapshotProtection: async () => undefined,
      openAppSettings: () => undefined,
    },
    toolBehaviorUpdates: [],
  };
}

export function createMemoryRemoteStores(): RemoteStoreFactory {
  const fileSystem = createMemoryFileSystem();
  return (directory) => createFileSystemStore(fileSystem, directory.id);
}
