import type { ReadableDrawingFile } from "@/engine/file/drawing-file";

import type { ByteRange, FileEntry, WriteOptions } from "./file-system";

/** The files of one storage location. Paths are relative and slash-separated. */
export interface DrawingStore {
  list(): Promise<FileEntry[]>;
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates the file and its directories. A failure may leave any prefix of `bytes` in it. */
  write(path: string, bytes: Uint8Array, options?: WriteOptions): Promise<void>;
  /** Has no effect if the file is missing. */
  delete(path: string): Promise<void>;
}

/** With "notDownloaded", the cloud provider has started the download, so a later read succeeds. */
export type DrawingStoreErrorReason = "offline" | "permissionLost" | "notDownloaded";

export class DrawingStoreError extends Error {
  override name = "DrawingStoreError";
  readonly reason: DrawingStoreErrorReason;

  constructor(reason: DrawingStoreErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** A directory outside the app's own storage. */
export interface RemoteDirectory {
  /** Equal whenever the same directory is picked. */
  readonly id: string;
  readonly name: string;
  /** Restores access after a relaunch: a bookmark on iOS, a tree URI on Android. */
  readonly accessToken: string;
}

/** Cloud Drive or Chosen Folder. */
export interface RemoteLocation {
  /**
   * The app's iCloud container, which hides paths that start with a period from the user. Null if
   * the user picks the directory, in which case nothing in it can be hidden.
   */
  readonly appContainer: RemoteDirectory | null;
  /** Resolves with null if the user cancels. */
  pickDirectory(): Promise<RemoteDirectory | null>;
  /** Resolves with a replacement if `directory` is stale, as after a rename, and otherwise with null. */
  renewDirectory(directory: RemoteDirectory): Promise<RemoteDirectory | null>;
  openStore(directory: RemoteDirectory): DrawingStore;
}

export function createReadableFile(store: DrawingStore, file: FileEntry): ReadableDrawingFile {
  return {
    getByteCount: async () => file.byteCount,
    readBytes: (offset, byteCount) => store.read(file.path, { offset, byteCount }),
  };
}
