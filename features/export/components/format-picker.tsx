import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/segmented-control";
import type { ExportFormat } from "@/features/export/services/export-format";
import {
  createTabChanges,
  useExportSettingsStore,
} from "@/features/export/store/export-settings-store";

import { ChoiceChips } from "./export-options";

interface FormatPickerProps {
  readonly formats: readonly ExportFormat[];
  readonly selectedFormat: ExportFormat;
}

export function FormatPicker({ formats, selectedFormat }: FormatPickerProps): ReactElement {
  const settingsStore = useExportSettingsStore();
  const categories = [...new Set(formats.map(({ category }) => category))];
  const listFormats = (category: string): ExportFormat[] =>
    formats.filter((format) => format.category === category);
  const choices = listFormats(selectedFormat.category).map(({ id, label }) => ({
    label,
    isSelected: id === selectedFormat.id,
    changes: { formatId: id },
  }));

  return (
    <>
      {categories.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Export as"
          options={categories.map((category) => ({ value: category, label: category }))}
          value={selectedFormat.category}
          onChange={(category) =>
            settingsStore.setState(createTabChanges(listFormats(category)[0].id))
          }
        />
      )}
      {choices.length > 1 && <ChoiceChips label="Format" choices={choices} />}
    </>
  );
}
