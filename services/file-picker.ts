import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  readonly name: string;
  /** Locates a temporary copy that native views and modules can load until `release` is called. */
  readonly uri: string;
  /** 0 if the provider does not report a size. */
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy. */
  release(): void;
}

export interface FilePickerOptions {
  /** Such as "audio/*". The default allows every file. */
  readonly mimeTypes?: string[];
  readonly allowsMultiple?: boolean;
}

export interface FilePicker {
  /** Opens the system file picker. Resolves with no files if cancelled. */
  pickFiles(options?: FilePickerOptions): Promise<PickedFile[]>;
}

export interface UriAccess {
  readUri(uri: string): Promise<Uint8Array>;
  releaseUri(uri: string): void;
}

export function createPickedFile(
  { readUri, releaseUri }: UriAccess,
  { name, uri, size }: { name: string; uri: string; size?: number },
): PickedFile {
  return {
    name,
    uri,
    byteCount: size ?? 0,
    readBytes: () => readUri(uri),
    release: () => releaseUri(uri),
  };
}

export function createFilePicker(uriAccess: UriAccess): FilePicker {
  return {
    async pickFiles({ mimeTypes = ["*/*"], allowsMultiple = false } = {}) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple });
      return (assets ?? []).map((asset) => createPickedFile(uriAccess, asset));
    },
  };
}
