import { router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useServices } from "@/context/services-context";
import { getDrawingHref } from "@/features/gallery/services/gallery-routes";
import { ERROR_TEXTS, getErrorReason } from "@/features/gallery/services/gallery-text";
import { receiveDrawingFile } from "@/features/gallery/services/incoming-file";
import type { IncomingFile } from "@/services/file-exchange";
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
  let file: IncomingFile | undefined;
  try {
    // The file may be in the library already, but newer than the last scan or sync.
    await refreshLibrary(getLibrary(services));
    file = await services.fileExchange.readIncomingFile(uri).finally(() => router.dismissTo("/"));
    const entry = await receiveDrawingFile(services, file);
    if (entry) router.navigate(getDrawingHref(entry));
  } catch (error) {
    const isNewerVersion = getErrorReason(error) === "newerVersion";
    getNoticeStore(services)
      .getState()
      .showNotice({
        title: `${file ? `“${file.name}”` : "This file"} couldn’t be read`,
        message: isNewerVersion
          ? ERROR_TEXTS.newerVersion.message
          : "Nothing was added to your gallery.",
        isError: true,
      });
  }
}
