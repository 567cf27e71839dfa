import type { Scheduler } from "@/engine/jobs/scheduler";
import type { RenderContext } from "@/engine/render/render-context";

import type { BackButton } from "./back-button";
import type { FileSystem } from "./file-system";
import type { Haptics } from "./haptics";
import type { HardwareInput } from "./hardware-input";
import type { ImagePicker } from "./image-picker";
import type { SettingsStorage } from "./settings-storage";

/** Everything that app code needs from the device. Each entry point supplies the implementations. */
export interface Services {
  readonly renderContext: RenderContext;
  readonly scheduler: Scheduler;
  readonly clock: Clock;
  readonly ids: IdGenerator;
  readonly assets: AssetReader;
  readonly haptics: Haptics;
  readonly hardwareInput: HardwareInput;
  readonly backButton: BackButton;
  readonly settingsStorage: SettingsStorage;
  readonly fileSystem: FileSystem;
  readonly imagePicker: ImagePicker;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export interface IdGenerator {
  createUuid(): string;
}

export interface AssetReader {
  /** `moduleId` is the default export of an imported asset file. */
  readAssetBytes(moduleId: number): Promise<Uint8Array>;
}
