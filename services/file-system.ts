/** Visible in the system file browser. Holds the On Device drawings. */
export const DOCUMENTS_DIRECTORY = "documents";
/** Persistent, and hidden from the user and other apps. */
export const PRIVATE_DIRECTORY = "private";
/** The operating system may empty it while the app is not running. */
export const CACHE_DIRECTORY = "cache";

export interface FileInfo {
  readonly byteCount: number;
  readonly modifiedAtMs: number;
}

export interface FileEntry extends FileInfo {
  /** Relative to the listed directory. */
  readonly path: string;
}

export interface ByteRange {
  readonly offset: number;
  readonly byteCount: number;
}

export interface WriteOptions {
  readonly append?: boolean;
}

/**
 * The app's own storage. A path is slash-separated and starts with one of the three root
 * directories. Other directories are implicit: one exists while it contains a file.
 */
export interface FileSystem {
  /** Lists recursively. A missing directory has no entries. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Resolves with null if the file is missing. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** A `range` that extends past the end of the file is clamped. */
  readFile(path: string, range?: ByteRange): Promise<Uint8Array>;
  /**
   * Resolves when the bytes are durable, after which the caller may reuse `bytes`. A failure may leave
   * any prefix of them in the file.
   */
  writeFile(path: string, bytes: Uint8Array, options?: WriteOptions): Promise<void>;
  /** Replaces a range within an existing file. */
  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  truncateFile(path: string, byteCount: number): Promise<void>;
  /** Renames atomically. Rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames atomically, overwriting `destinationPath` if it exists. */
  replaceFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Has no effect if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Returns a URI from which native views, such as an image or a player, can load the file. */
  getFileUri(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Leaves either the old or the new content at `path` if the app terminates during the write. */
export async function writeFileAtomically(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await fileSystem.writeFile(temporaryPath, bytes);
  await fileSystem.replaceFile(temporaryPath, path);
}
