import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { PDF_FORMAT } from "@/features/export/services/still-formats";
import {
  createTabChanges,
  useExportSettingsStore,
} from "@/features/export/store/export-settings-store";
import { useEditorUi } from "@/store/editor-store";

import { ExportSheet } from "./export-sheet";

export function ExportPdfButton(): ReactElement {
  const settingsStore = useExportSettingsStore();
  const togglePanel = useEditorUi((state) => state.togglePanel);

  function openSheet(): void {
    if (settingsStore.getState().formatId !== PDF_FORMAT.id)
      settingsStore.setState(createTabChanges(PDF_FORMAT.id));
    togglePanel(ExportSheet);
  }

  return <Button label="Export PDF" icon="document-outline" onPress={openSheet} />;
}
