import { router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useServices } from "@/context/services-context";
import { importToGallery } from "@/features/gallery/services/import-to-gallery";
import { createLoadedFile } from "@/features/import";
import { getLibrary } from "@/services/library/library";
import { refreshLibrary } from "@/services/library/start-library";
import type { Services } from "@/services/services";
import { getNoticeStore } from "@/store/notice-store";

import { LoadingScreen } from "./loading-screen";

/** Opens the file whose `uri` the system file browser or another app passed in. */
export function IncomingFileScreen(): ReactElement {
  const services = useServices();
  const uri = String(useLocalSearchParams().uri);

  useEffect(() => void openIncomingFile(services, uri), [services, uri]);
  return <LoadingScreen />;
}

async function openIncomingFile(services: Services, uri: string): Promise<void> {
  try {
    // The file may be in the library already, but newer than the last scan or sync.
    await refreshLibrary(getLibrary(services));
    const file = await services.fileExchange
      .readIncomingFile(uri)
      .finally(() => router.dismissTo("/"));
    await importToGallery(services, [createLoadedFile(file)]);
  } catch {
    getNoticeStore(services).getState().showNotice({
      title: "This file couldn’t be read",
      message: "Nothing was added to your gallery.",
      isError: true,
    });
  }
}
