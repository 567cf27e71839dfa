export interface PhotoLibrary {
  /** Asks for permission to add, never to read. Resolves with false if it is denied. */
  requestPermission(): Promise<boolean>;
  /** Adds the image or video at a `FileSystem` path. */
  addFile(path: string): Promise<void>;
}
