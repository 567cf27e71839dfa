import type { Services } from "@/services/services";
import { runSystemDialog } from "@/services/system-dialogs";
import { getNoticeStore } from "@/store/notice-store";

import { saveToDirectory } from "./save-to-directory";

export type ExportDestination =
  | { readonly kind: "share" }
  | {
      readonly kind: "directory" | "photos";
      /** Completes "Saved to". */
      readonly name: string;
      saveFiles(paths: readonly string[]): Promise<void>;
    };

export type DestinationKind = ExportDestination["kind"];

async function openPhotos(services: Services): Promise<ExportDestination | null> {
  const { photoLibrary, systemUi } = services;
  if (!(await runSystemDialog(services, () => photoLibrary.requestPermission()))) {
    getNoticeStore(services)
      .getState()
      .showNotice({
        title: "No access to Photos",
        message: "Allow it in Settings, or save to a folder.",
        isError: true,
        action: { label: "Settings", onPress: () => systemUi.openAppSettings() },
      });
    return null;
  }
  return {
    kind: "photos",
    name: "Photos",
    async saveFiles(paths) {
      for (const path of paths) await photoLibrary.addFile(path);
    },
  };
}

async function openDirectory(services: Services): Promise<ExportDestination | null> {
  const directory = await runSystemDialog(services, () =>
    services.externalDirectories.pickDirectory(),
  );
  if (!directory) return null;
  return {
    kind: "directory",
    name: `“${directory.name}”`,
    saveFiles: (paths) => saveToDirectory(services, paths, directory.uri),
  };
}

/** Asks for the permission or the directory before any work starts. Null means that the user declined. */
export async function openDestination(
  services: Services,
  kind: DestinationKind,
): Promise<ExportDestination | null> {
  if (kind === "share") return { kind };
  return kind === "photos" ? openPhotos(services) : openDirectory(services);
}
