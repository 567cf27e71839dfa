import type { ReactElement } from "react";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { useServices } from "@/context/services-context";
import {
  pickImportFiles,
  pickImportPhoto,
  type SourceFile,
} from "@/features/import/services/source-files";

interface ImportSourceSheetProps {
  readonly title: string;
  readonly subtitle: string;
  /** Restricts the file picker. */
  readonly mimeTypes?: string[];
  /** Called after the sheet has closed, with no files if the user cancels the picker. */
  readonly onPick: (files: SourceFile[]) => void;
  readonly onClose: () => void;
}

export function ImportSourceSheet({
  mimeTypes,
  onPick,
  ...sheetProps
}: ImportSourceSheetProps): ReactElement {
  const services = useServices();

  return (
    <ActionMenuSheet
      {...sheetProps}
      actions={[
        {
          label: "Choose Files",
          icon: "folder-open-outline",
          hasChevron: true,
          onPress: () => void pickImportFiles(services, mimeTypes).then(onPick),
        },
        {
          label: "Choose a Photo",
          icon: "image-outline",
          hasChevron: true,
          onPress: () => void pickImportPhoto(services).then(onPick),
        },
      ]}
    />
  );
}
