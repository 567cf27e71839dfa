import { randomUUID } from "node:crypto";

import { createScheduler } from "@/engine/jobs/scheduler";
import type { RenderContext } from "@/engine/render/render-context";
import type { Services } from "@/services/services";

import { createFakeBackButton, type FakeBackButton } from "./fake-back-button";
import { createFakeClock, type FakeClock } from "./fake-clock";
import { createFakeImagePicker, type FakeImagePicker } from "./fake-image-picker";
import { FakeInputView } from "./fake-input-view";
import { createMemoryFileSystem } from "./memory-file-system";
import { createMemorySettingsStorage } from "./memory-settings-storage";

export interface FakeServices extends Services {
  readonly clock: FakeClock;
  readonly imagePicker: FakeImagePicker;
  readonly backButton: FakeBackButton;
}

/** Creates a simulated device for Node, with empty storage. */
export function createFakeServices(renderContext: RenderContext): FakeServices {
  const clock = createFakeClock();

  return {
    renderContext,
    scheduler: createScheduler((runSlice) => setTimeout(runSlice, 0)),
    clock,
    ids: { createUuid: randomUUID },
    assets: {
      readAssetBytes: (moduleId) =>
        Promise.reject(
          new Error(`moduleId ${moduleId} is unavailable: Node has no asset registry`),
        ),
    },
    imagePicker: createFakeImagePicker(),
    haptics: { playFeedback: () => undefined },
    hardwareInput: { InputView: FakeInputView },
    backButton: createFakeBackButton(),
    settingsStorage: createMemorySettingsStorage(),
    fileSystem: createMemoryFileSystem(),
  };
}
