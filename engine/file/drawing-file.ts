/** The I/O that the engine receives for one drawing file. */
export interface DrawingFile {
  getByteCount(): Promise<number>;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Resolves when the bytes are durable. A failure may leave any prefix of `bytes` in the file. */
  appendBytes(bytes: Uint8Array): Promise<void>;
  truncate(byteCount: number): Promise<void>;
  /** Replaces the whole file atomically: a failure leaves the previous content. */
  replaceBytes(bytes: Uint8Array): Promise<void>;
}

export type ReadableDrawingFile = Pick<DrawingFile, "getByteCount" | "readBytes">;

export async function readAllBytes(file: ReadableDrawingFile): Promise<Uint8Array> {
  return file.readBytes(0, await file.getByteCount());
}
