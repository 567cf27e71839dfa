import type { InputFile } from "@/engine/formats/import/importer";
import type { PickedFile } from "@/services/file-picker";
import type { Services } from "@/services/services";
import { runSystemDialog } from "@/services/system-dialogs";
import { getNoticeStore } from "@/store/notice-store";

export type SourceFile = Omit<PickedFile, "uri">;

export function createLoadedFile({ name, bytes }: InputFile): SourceFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes, release: () => undefined };
}

function reportPickerFailure(services: Services): SourceFile[] {
  getNoticeStore(services).getState().showNotice({
    title: "That file couldn’t be opened",
    message: "If it’s in the cloud, check your connection and try again.",
    isError: true,
  });
  return [];
}

/** Resolves with no files if the user cancels or the picker fails. */
export function pickImportFiles(services: Services, mimeTypes?: string[]): Promise<SourceFile[]> {
  return runSystemDialog(services, () =>
    services.filePicker.pickFiles({ mimeTypes, allowsMultiple: true }),
  ).catch(() => reportPickerFailure(services));
}

/** Like `pickImportFiles`, from the photo library. */
export function pickImportPhoto(services: Services): Promise<SourceFile[]> {
  return runSystemDialog(services, () => services.imagePicker.pickImage()).then(
    (image) => (image ? [createLoadedFile({ ...image, name: image.name ?? "Photo" })] : []),
    () => reportPickerFailure(services),
  );
}
