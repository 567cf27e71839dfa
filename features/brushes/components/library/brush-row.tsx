import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { IconButton } from "@/components/icon-button";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { Brush } from "@/engine/brush/brush";

import { BrushThumbnail } from "./brush-thumbnail";

const ROW_RADIUS = 18;

interface BrushRowProps {
  readonly brush: Brush;
  readonly isSelected: boolean;
  readonly hasDivider: boolean;
  readonly onSelect: (brush: Brush) => void;
  readonly onEdit?: (brush: Brush) => void;
}

export function BrushRow({
  brush,
  isSelected,
  hasDivider,
  onSelect,
  onEdit,
}: BrushRowProps): ReactElement {
  const theme = useTheme();
  const strongColor = isSelected ? "labelOnSelection" : "labelStrong";
  const mutedColor = isSelected ? "labelOnSelection" : "labelMuted";

  return (
    <View style={styles.row}>
      {isSelected && <SelectionGradient radius={ROW_RADIUS} />}
      {hasDivider && <View style={[styles.divider, { backgroundColor: theme.dividerColor }]} />}
      <AppPressable
        role="radio"
        aria-label={brush.name}
        aria-checked={isSelected}
        onPress={() => onSelect(brush)}
        style={styles.choice}
      >
        <View style={styles.labels}>
          <AppText variant="itemName" color={strongColor} numberOfLines={2}>
            {brush.name}
          </AppText>
          <AppText variant="detailLabel" color={mutedColor} numberOfLines={1}>
            {brush.category}
          </AppText>
        </View>
        <BrushThumbnail key={brush.id} brush={brush} inkColor={theme[strongColor]} />
      </AppPressable>
      {onEdit && (
        <IconButton
          variant="plain"
          icon="options-outline"
          size={MIN_TOUCH_TARGET_SIZE}
          color={mutedColor}
          accessibilityLabel={`Edit ${brush.name}`}
          onPress={() => onEdit(brush)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 2 },
  choice: { flex: 1, minHeight: 66, flexDirection: "row", alignItems: "center", paddingLeft: 14 },
  labels: { flex: 1, minWidth: 112, paddingVertical: 5 },
  divider: { position: "absolute", left: 14, right: 14, top: 0, height: 1 },
});
