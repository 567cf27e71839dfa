import type { ReactElement } from "react";

import { useChooseDirectory } from "@/features/gallery/hooks/use-choose-directory";
import { useMirrorState } from "@/features/gallery/hooks/use-library";
import type { RemoteStorageLocation } from "@/services/library/storage-location";

import { GalleryStatus } from "./gallery-status";

const SETUP_TEXTS = {
  cloud: {
    icon: "cloud-outline",
    title: "Connect your cloud drive",
    message: "Pick the same cloud folder on each device to share one library between them.",
  },
  folder: {
    icon: "material:folder-plus-outline",
    title: "Choose a folder",
    message: "Keep your drawings in any folder you like, on this device or an external drive.",
  },
} as const;

interface DisconnectedStatusProps {
  readonly location: RemoteStorageLocation;
}

/** Shown until the location has a directory, and after it loses access to it. */
export function DisconnectedStatus({ location }: DisconnectedStatusProps): ReactElement {
  const { directory } = useMirrorState(location);
  const chooseDirectory = useChooseDirectory();
  // Only the system's picker can grant access, whether to the same directory or to another.
  const onPress = (): void => chooseDirectory(location);

  if (!directory)
    return (
      <GalleryStatus
        {...SETUP_TEXTS[location]}
        primaryAction={{ label: "Choose Folder", onPress }}
      />
    );
  return (
    <GalleryStatus
      icon="material:folder-alert-outline"
      title="Filbert can’t open this folder"
      message={`Access to “${directory.name}” was lost. Reconnect it to see your drawings.`}
      primaryAction={{ label: "Reconnect folder", onPress }}
      secondaryAction={{ label: "Choose Another", onPress }}
    />
  );
}
