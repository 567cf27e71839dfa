import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import type { IconName } from "@/constants/icon-name";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

const ROW_RADIUS = 16;

interface HistoryRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
  readonly timeText: string;
  readonly isCurrent: boolean;
  readonly isUndone: boolean;
  readonly onPress: () => void;
}

export function HistoryRow({
  icon,
  title,
  detail,
  timeText,
  isCurrent,
  isUndone,
  onPress,
}: HistoryRowProps): ReactElement {
  const theme = useTheme();
  const restingColor = isUndone ? "labelMuted" : "labelStrong";
  const circleStyle = isUndone
    ? [styles.undoneCircle, { borderColor: theme.controlBorder }]
    : { backgroundColor: isCurrent ? theme.surfaceBackground : theme.controlBackground };

  return (
    <AppPressable aria-selected={isCurrent} onPress={onPress} style={styles.row}>
      {isCurrent && <SelectionGradient radius={ROW_RADIUS} />}
      <View style={[styles.circle, circleStyle]}>
        <Icon name={icon} size={18} color={restingColor} />
      </View>
      <View style={styles.labels}>
        <AppText
          variant="itemName"
          color={isCurrent ? "labelOnSelection" : restingColor}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {detail !== "" && (
          <AppText
            variant="detailLabel"
            color={isCurrent ? "labelOnSelection" : "labelMuted"}
            numberOfLines={1}
          >
            {detail}
          </AppText>
        )}
      </View>
      {isCurrent ? (
        <View style={[styles.badge, { backgroundColor: `${theme.labelOnSelection}26` }]}>
          <AppText variant="iconCaption" color="labelOnSelection">
            Current
          </AppText>
        </View>
      ) : (
        <AppText variant="detailLabel" color="labelMuted">
          {isUndone ? "Undone" : timeText}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 5,
    paddingLeft: 8,
    paddingRight: 12,
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
  undoneCircle: { borderWidth: 1, borderStyle: "dashed" },
  labels: { flex: 1 },
  badge: { paddingVertical: 4, paddingHorizontal: 9, borderRadius: PILL_RADIUS },
});
