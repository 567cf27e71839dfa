import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { useTheme } from "@/context/theme-context";
import type { ImportChange } from "@/engine/formats/import/importer";
import type { ImportReview } from "@/features/import/store/import-store";

/** Joins the subjects that share a description, so that 50 text layers take one row. */
function mergeChanges(changes: readonly ImportChange[]): ImportChange[] {
  const subjectsByDescription = new Map<string, Set<string>>();
  for (const { subject, description } of changes) {
    const subjects = subjectsByDescription.get(description) ?? new Set();
    subjectsByDescription.set(description, subjects.add(subject));
  }
  return Array.from(subjectsByDescription, ([description, subjects]) => ({
    subject: [...subjects].join(", "),
    description,
  }));
}

export function ChangeReview({ changes, hasMergedPicture, choose }: ImportReview): ReactElement {
  const { dividerColor: borderColor, screenBackground: backgroundColor } = useTheme();

  return (
    <>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        style={[styles.list, { borderColor, backgroundColor }]}
      >
        {mergeChanges(changes).map(({ subject, description }, index) => (
          <View
            key={description}
            accessible
            style={[styles.row, index > 0 && styles.dividedRow, { borderColor }]}
          >
            <AppText variant="itemName">{subject}</AppText>
            <AppText variant="detailLabel" color="labelMuted">
              {description}
            </AppText>
          </View>
        ))}
      </ScrollView>
      {hasMergedPicture && (
        <AppText variant="detailLabel" color="labelMuted" align="center">
          The file’s merged picture shows exactly how it looked. You can add it as a top layer.
        </AppText>
      )}
      <Button label="Import" onPress={() => choose("import")} />
      {hasMergedPicture && (
        <Button
          label="Add Merged Picture"
          variant="secondary"
          onPress={() => choose("importWithMergedPicture")}
        />
      )}
      <Button label="Cancel" variant="secondary" onPress={() => choose("cancel")} />
    </>
  );
}

const styles = StyleSheet.create({
  // Ends inside a row, which shows that the list scrolls.
  list: { maxHeight: 256, borderWidth: 1, borderRadius: 18 },
  row: { gap: 2, marginHorizontal: 14, paddingVertical: 10 },
  dividedRow: { borderTopWidth: 1 },
});
