import type { ReactElement } from "react";

import { useLibrary } from "@/features/gallery/hooks/use-library";
import { refreshLibrary } from "@/services/library/start-library";

import { GalleryStatus } from "./gallery-status";

export function LoadFailureStatus(): ReactElement {
  const library = useLibrary();

  return (
    <GalleryStatus
      icon="alert-circle-outline"
      title="Your drawings couldn’t be loaded"
      message="Filbert can’t read its storage right now. Nothing has been changed."
      primaryAction={{ label: "Try Again", onPress: () => void refreshLibrary(library) }}
    />
  );
}
