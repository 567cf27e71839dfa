import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { formatSize } from "@/components/format-text";
import { Icon } from "@/components/icon";
import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PanelSheet } from "@/components/panel-sheet";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import { SHEET_ACTION_IDS } from "@/features/editor/services/editor-actions";
import { ExportSheet } from "@/features/export";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";
import { canFingerDraw, useSettings, useSettingsStore } from "@/store/settings-store";

const CELL_PADDING = 4;

function InputSwitches(): ReactElement {
  const settingsStore = useSettingsStore();
  const isFingerEnabled = useSettings(canFingerDraw);
  const { hasDetectedStylus, snapsToShapes } = useSettings((settings) => settings);

  return (
    <View style={styles.section}>
      <ListSection variant="outlined">
        <SwitchRow
          label="Hold to snap shapes"
          icon="shapes-outline"
          value={snapsToShapes}
          onChange={(value) => settingsStore.setState({ snapsToShapes: value })}
        />
        {(hasDetectedStylus || !isFingerEnabled) && (
          <SwitchRow
            label="Draw with a finger"
            icon="hand-left-outline"
            value={isFingerEnabled}
            onChange={(value) =>
              settingsStore.setState({ fingerDrawing: value ? "always" : "never" })
            }
          />
        )}
      </ListSection>
    </View>
  );
}

export function ActionsSheet({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const theme = useTheme();
  const sizeText = useDocument(({ drawing }) => formatSize(drawing));
  const actions = SHEET_ACTION_IDS.flatMap((actionId) =>
    scope.actions.filter(({ id }) => id === actionId),
  );

  return (
    <PanelSheet
      title="Actions"
      subtitle={`${scope.drawingName} · ${sizeText}`}
      onClose={onClose}
      footer={
        <Button
          label="Export"
          icon="share-outline"
          onPress={() => scope.uiStore.getState().togglePanel(ExportSheet)}
        />
      }
    >
      <View style={styles.grid}>
        {actions.map((action) => (
          <View key={action.id} style={styles.cell}>
            <AppPressable
              aria-label={action.label}
              onPress={() => {
                onClose();
                action.run(scope);
              }}
              style={[styles.button, { backgroundColor: theme.controlBackground }]}
            >
              <Icon name={action.icon} size={24} />
              <AppText
                variant="iconCaption"
                align="center"
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              >
                {action.label}
              </AppText>
            </AppPressable>
          </View>
        ))}
      </View>
      <InputSwitches />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
  cell: { width: "25%", padding: CELL_PADDING },
  button: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: "center",
    gap: 6,
    paddingTop: 16,
    paddingBottom: 8,
    paddingHorizontal: 3,
    borderRadius: 18,
  },
  section: { marginTop: 8 },
});
