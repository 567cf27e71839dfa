import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icon-name";
import { DISABLED_OPACITY } from "@/constants/motion";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { SwitchIndicator } from "./switch-indicator";

interface RowLabelProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly isDestructive?: boolean;
}

export interface ListRowProps extends RowLabelProps {
  readonly valueText?: string;
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  /** If defined, the row is a radio button that shows a checkmark while selected. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  valueText,
  trailing,
  hasChevron,
  isSelected,
  isDisabled,
  onPress,
  ...labelProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowLabel {...labelProps} />
      <View style={styles.accessories}>
        {valueText !== undefined && (
          <AppText variant="controlLabel" color="labelMuted" numberOfLines={1} style={styles.value}>
            {valueText}
          </AppText>
        )}
        {trailing}
        {isSelected && <Icon name="checkmark" />}
        {hasChevron && <Icon name="chevron-forward" size={16} color="labelMuted" />}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </AppPressable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <SwitchIndicator value={value} />
    </AppPressable>
  );
}

function RowLabel({ label, description, icon, isDestructive }: RowLabelProps): ReactElement {
  const color = isDestructive ? "labelDestructive" : "labelStrong";

  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.labels}>
        <AppText variant="rowLabel" color={color} numberOfLines={2}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="detailLabel" color="labelMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  labels: { flex: 1 },
  accessories: { maxWidth: "55%", flexDirection: "row", alignItems: "center", gap: 4 },
  value: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
