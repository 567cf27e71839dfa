import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { PILL_RADIUS } from "@/constants/layout";
import { DISABLED_OPACITY } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";

export const GRID_GAP = 12;
export const CARD_FRAME = { margin: GRID_GAP / 2, padding: 6, borderRadius: 24 } as const;
export const PICTURE_FRAME = { height: 156, borderRadius: 18, overflow: "hidden" } as const;

interface GridCardProps {
  readonly name: string;
  readonly detail: string;
  /** If defined, the card is a checkbox. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
  readonly onOpenMenu?: () => void;
  readonly children: ReactNode;
}

export function GridCard({
  name,
  detail,
  isSelected,
  isDisabled,
  onPress,
  onOpenMenu,
  children,
}: GridCardProps): ReactElement {
  const theme = useTheme();
  const cardColors = {
    backgroundColor: theme.surfaceBackground,
    boxShadow: isSelected ? `0 0 0 2px ${theme.labelStrong}` : theme.surfaceShadow,
  };

  return (
    <View style={isDisabled && styles.disabled}>
      <AppPressable
        role={isSelected === undefined ? "button" : "checkbox"}
        aria-label={`${name}, ${detail}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        onLongPress={onOpenMenu}
        style={[CARD_FRAME, cardColors]}
      >
        {children}
        <View style={styles.caption}>
          <AppText variant="itemName" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="detailLabel" color="labelMuted" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
        {isSelected !== undefined && (
          <View style={styles.checkbox}>
            {isSelected && <SelectionGradient radius={PILL_RADIUS} />}
            {isSelected && <Icon name="checkmark" size={16} color="labelOnSelection" />}
          </View>
        )}
      </AppPressable>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          accessibilityLabel={`Actions for ${name}`}
          variant="plain"
          color="labelMuted"
          iconSize={16}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  caption: { paddingTop: 8, paddingBottom: 6, paddingLeft: 10, paddingRight: 24 },
  menuButton: { position: "absolute", right: 6, bottom: 16 },
  // The colors are fixed because the checkbox is drawn over artwork.
  checkbox: {
    position: "absolute",
    top: 14,
    right: 14,
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
    borderColor: "#FFFFFF",
    backgroundColor: "#00000040",
    boxShadow: "0 0 3px #00000059",
  },
});
