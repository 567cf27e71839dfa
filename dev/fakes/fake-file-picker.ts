import type { IncomingFile } from "@/services/file-exchange";
import type { FilePicker } from "@/services/file-picker";

export interface FakeFilePicker extends FilePicker {
  /** Sets the files that the simulated user picks. Until then, the user cancels. */
  setPickedFiles(files: readonly IncomingFile[]): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let pickedFiles: readonly IncomingFile[] = [];

  return {
    pickFiles: async () =>
      pickedFiles.map(({ name, bytes }) => ({
        name,
        uri: `file:///picked/${encodeURIComponent(name)}`,
        byteCount: bytes.length,
        readBytes: async () => bytes,
        release: () => undefined,
      })),
    setPickedFiles(files) {
      pickedFiles = files;
    },
  };
}
