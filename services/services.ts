import type { Scheduler } from "@/engine/jobs/scheduler";
import type { RenderContext } from "@/engine/render/render-context";

import type { AppLifecycle, MemoryWarnings } from "./app-lifecycle";
import type { Audio } from "./audio";
import type { BackButton } from "./back-button";
import type { Biometrics } from "./biometrics";
import type { Diagnostics } from "./diagnostics";
import type { RemoteLocation } from "./drawing-store";
import type { Entitlements } from "./entitlements";
import type { ExternalDirectories } from "./external-directories";
import type { FileExchange } from "./file-exchange";
import type { FilePicker } from "./file-picker";
import type { FileSystem } from "./file-system";
import type { Haptics } from "./haptics";
import type { HardwareInput } from "./hardware-input";
import type { HeicEncoder } from "./heic-encoder";
import type { ImagePicker } from "./image-picker";
import type { RemoteStorageLocation } from "./library/storage-location";
import type { MediaCodec } from "./media-codec";
import type { PhotoLibrary } from "./photo-library";
import type { Printer } from "./printer";
import type { SettingsStorage } from "./settings-storage";
import type { SystemUi } from "./system-ui";
import type { ToolBehaviorUpdate } from "./tool-behavior";
import type { Video } from "./video";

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
  readonly fileExchange: FileExchange;
  readonly filePicker: FilePicker;
  readonly externalDirectories: ExternalDirectories;
  readonly photoLibrary: PhotoLibrary;
  readonly printer: Printer;
  readonly heicEncoder: HeicEncoder;
  readonly remoteLocations: Record<RemoteStorageLocation, RemoteLocation>;
  readonly lifecycle: AppLifecycle;
  readonly memoryWarnings: MemoryWarnings;
  readonly systemUi: SystemUi;
  readonly biometrics: Biometrics;
  readonly entitlements: Entitlements;
  readonly diagnostics: Diagnostics;
  /** In ascending order of `version`. */
  readonly toolBehaviorUpdates: readonly ToolBehaviorUpdate[];
  readonly imagePicker: ImagePicker;
  readonly mediaCodec: MediaCodec;
  readonly audio: Audio;
  readonly video: Video;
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
