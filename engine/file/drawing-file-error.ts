export type DrawingFileErrorReason =
  /** The file does not start with the signature of the format. */
  | "notDrawing"
  /** A newer version of the app wrote the file. */
  | "newerVersion"
  /** The file is incomplete or corrupt before its end. `recoverDrawingFile` may read part of it. */
  | "damaged";

/** A file could not be read. It was not changed. */
export class DrawingFileError extends Error {
  override name = "DrawingFileError";
  readonly reason: DrawingFileErrorReason;

  constructor(reason: DrawingFileErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
