import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icon-name";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { DISABLED_OPACITY } from "@/constants/motion";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { SelectionGradient } from "./gradient-fill";
import { Icon } from "./icon";

export interface IconAction {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

interface ActionRowProps {
  readonly actions: readonly IconAction[];
}

/** Equal-width icon buttons with captions. */
export function ActionRow({ actions }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <CaptionedAction key={action.label} {...action} />
      ))}
    </View>
  );
}

function CaptionedAction({
  label,
  icon,
  onPress,
  isSelected,
  isDestructive,
  isDisabled,
}: IconAction): ReactElement {
  const restingColor = isDestructive ? "labelDestructive" : "labelStrong";
  const color = isSelected ? "labelOnSelection" : restingColor;

  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      {isSelected && <SelectionGradient radius={14} />}
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant="iconCaption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_SIZE + 4,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
