import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { formatCount } from "@/engine/format-count";
import type { BrushGroup } from "@/features/brushes/services/brush-groups";
import { useBrushLibrary } from "@/features/brushes/store/brush-library-store";
import { useShowNotice } from "@/store/notice-store";

interface BrushSetHeaderProps {
  readonly group: BrushGroup;
}

/** Counts the brushes of an imported or user-made category, and deletes them together. */
export function BrushSetHeader({ group: { label, brushes } }: BrushSetHeaderProps): ReactElement {
  const deleteBrush = useBrushLibrary((library) => library.deleteBrush);
  const showNotice = useShowNotice();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(brushes.length, "brush", "brushes");

  async function deleteBrushes(): Promise<void> {
    setIsConfirming(false);
    try {
      for (const { id } of brushes) await deleteBrush(id);
    } catch {
      showNotice({
        title: "Some brushes couldn’t be deleted",
        message: "Try again.",
        isError: true,
      });
    }
  }

  return (
    <View style={styles.row}>
      <AppText variant="controlLabel" color="labelMuted">
        {countText}
      </AppText>
      <Button
        label="Delete Set"
        variant="destructive"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Delete “${label}”?`}
          message={`This deletes ${countText}. Your drawings won’t change.`}
          confirmLabel="Delete Set"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => void deleteBrushes()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: 14,
    paddingBottom: 8,
  },
});
