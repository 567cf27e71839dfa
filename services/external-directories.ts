export interface ExternalDirectory {
  readonly uri: string;
  readonly name: string;
}

/** Directories outside the app's storage, to which the user saves exports. */
export interface ExternalDirectories {
  /** Resolves with null if the user cancels. */
  pickDirectory(): Promise<ExternalDirectory | null>;
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Copies the file at a `FileSystem` path under its own name. A failure may leave a partial copy. */
  copyFile(path: string, directoryUri: string): Promise<void>;
  /** Ignores the names that are missing. */
  deleteFiles(directoryUri: string, fileNames: readonly string[]): Promise<void>;
}
