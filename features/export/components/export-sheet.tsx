import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { PanelSheet } from "@/components/panel-sheet";
import type { ExportFormat } from "@/features/export/services/export-format";
import { EXPORT_FORMATS } from "@/features/export/services/export-formats";
import { useExportQueueStore } from "@/features/export/store/export-queue-store";
import { useExportSettings } from "@/features/export/store/export-settings-store";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

import { ExportFooter } from "./export-footer";
import { ChoiceList, ExportOptions } from "./export-options";
import { FormatPicker } from "./format-picker";

function useReportSheetOpen(): void {
  const queueStore = useExportQueueStore();
  useEffect(() => {
    queueStore.setState({ isSheetOpen: true });
    return () => queueStore.setState({ isSheetOpen: false });
  }, [queueStore]);
}

interface ExportSheetProps extends PanelProps {
  readonly title?: string;
  /** At least one must be available for the open drawing. */
  readonly formats?: readonly ExportFormat[];
}

export function ExportSheet({
  title = "Export",
  formats = EXPORT_FORMATS,
  onClose,
}: ExportSheetProps): ReactElement {
  const scope = useEditorScope();
  const drawing = useDocument((state) => state.drawing);
  const stillDrawing = useDocument(() => scope.editor.getVisibleDrawing());
  const settings = useExportSettings((state) => state);
  const [openOptionLabel, setOpenOptionLabel] = useState<string | null>(null);
  useReportSheetOpen();

  const availableFormats = formats.filter((format) => format.isAvailable?.(drawing) ?? true);
  const format = availableFormats.find(({ id }) => id === settings.formatId) ?? availableFormats[0];
  const request = { scope, drawing, stillDrawing, settings };
  const { summary, options, note, refusal } = format.createPlan(request);
  const openOption = options.find(({ label }) => label === openOptionLabel);
  const closeOption = (): void => setOpenOptionLabel(null);

  if (openOption?.kind === "list") {
    return (
      <PanelSheet
        title={openOption.label}
        subtitle={format.label}
        onClose={onClose}
        onBack={closeOption}
      >
        <ChoiceList choices={openOption.choices} onChosen={closeOption} />
      </PanelSheet>
    );
  }
  return (
    <PanelSheet
      title={title}
      subtitle={`${scope.drawingName} · ${summary}`}
      onClose={onClose}
      footer={<ExportFooter format={format} request={request} isRefused={refusal !== undefined} />}
    >
      <View style={styles.content}>
        <FormatPicker formats={availableFormats} selectedFormat={format} />
        <ExportOptions options={options} onOpenList={setOpenOptionLabel} />
        {format.Controls && <format.Controls />}
        {note !== undefined && (
          <AppText variant="detailLabel" color="labelMuted">
            {note}
          </AppText>
        )}
        {refusal !== undefined && (
          <AppText role="alert" variant="detailLabel" color="labelDestructive">
            {refusal}
          </AppText>
        )}
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
