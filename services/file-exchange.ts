export interface IncomingFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** Passes files to and from other apps. */
export interface FileExchange {
  /** Presents the share sheet for `FileSystem` paths in the cache directory. Cancelling resolves. */
  shareFiles(paths: readonly string[], mimeType: string): Promise<void>;
  /** Reads the file at a URI with which the system opened the app. */
  readIncomingFile(uri: string): Promise<IncomingFile>;
}
