import type { ReactElement } from "react";

import { useServices } from "@/context/services-context";
import { importToGallery } from "@/features/gallery/services/import-to-gallery";
import { ImportSourceSheet } from "@/features/import";

import { useOverlay } from "./use-overlay";

interface ImportSheetController {
  readonly sheet: ReactElement | null;
  readonly openSheet: () => void;
}

export function useImportSheet(): ImportSheetController {
  const services = useServices();
  const { overlay, showOverlay, closeOverlay } = useOverlay();

  function openSheet(): void {
    showOverlay(
      <ImportSourceSheet
        title="Import"
        subtitle="PSD, Procreate, images, 3D and brushes"
        onPick={(files) => void importToGallery(services, files)}
        onClose={closeOverlay}
      />,
    );
  }

  return { sheet: overlay, openSheet };
}
