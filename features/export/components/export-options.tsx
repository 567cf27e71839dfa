import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { ListRow, SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import type { ExportChoice, ExportOption } from "@/features/export/services/export-format";
import { useExportSettingsStore } from "@/features/export/store/export-settings-store";

interface ChoiceChipsProps {
  readonly label: string;
  readonly choices: readonly ExportChoice[];
}

export function ChoiceChips({ label, choices }: ChoiceChipsProps): ReactElement {
  const settingsStore = useExportSettingsStore();

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="itemName">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            isSelected={choice.isSelected}
            onPress={() => settingsStore.setState(choice.changes)}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

interface ChoiceListProps {
  readonly choices: readonly ExportChoice[];
  readonly onChosen: () => void;
}

export function ChoiceList({ choices, onChosen }: ChoiceListProps): ReactElement {
  const settingsStore = useExportSettingsStore();

  return (
    <ListSection variant="outlined">
      {choices.map(({ changes, ...choice }) => (
        <ListRow
          key={choice.label}
          {...choice}
          onPress={() => {
            settingsStore.setState(changes);
            onChosen();
          }}
        />
      ))}
    </ListSection>
  );
}

interface ExportOptionsProps {
  readonly options: readonly ExportOption[];
  readonly onOpenList: (optionLabel: string) => void;
}

export function ExportOptions({ options, onOpenList }: ExportOptionsProps): ReactElement {
  const settingsStore = useExportSettingsStore();
  const rowOptions = options.filter(({ kind }) => kind !== "chips");

  return (
    <>
      {options.map(
        (option) =>
          option.kind === "chips" && (
            <ChoiceChips key={option.label} label={option.label} choices={option.choices} />
          ),
      )}
      {rowOptions.length > 0 && (
        <ListSection variant="outlined">
          {rowOptions.map((option) =>
            option.kind === "switch" ? (
              <SwitchRow
                key={option.label}
                label={option.label}
                description={option.description}
                value={option.isSelected}
                onChange={() => settingsStore.setState(option.changes)}
              />
            ) : (
              <ListRow
                key={option.label}
                label={option.label}
                valueText={option.choices.find(({ isSelected }) => isSelected)?.label}
                hasChevron
                onPress={() => onOpenList(option.label)}
              />
            ),
          )}
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: { flexGrow: 1, paddingHorizontal: 7 },
});
