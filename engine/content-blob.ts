/** Immutable bytes that a drawing file stores once, however many records refer to them. */
export interface ContentBlob {
  /** Equal for equal `bytes`. */
  readonly hash: string;
  readonly bytes: Uint8Array;
}
