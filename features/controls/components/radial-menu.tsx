import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import type { Point } from "@/engine/geometry/point";
import { getSlotCenter, MENU_RADIUS, SLOT_SIZE } from "@/features/controls/services/radial-layout";
import { useBindings } from "@/features/controls/store/bindings-store";
import type { EditorAction } from "@/store/editor-store";

const TARGETED_SCALE = 1.12;

interface RadialSlotProps {
  readonly action: EditorAction | undefined;
  readonly center: Point;
  readonly isTargeted: boolean;
  readonly onPress: () => void;
}

function RadialSlot({ action, center, isTargeted, onPress }: RadialSlotProps): ReactElement {
  const theme = useTheme();
  const color = isTargeted ? "labelOnSelection" : "labelStrong";
  const slotStyle = {
    left: center.x - SLOT_SIZE / 2,
    top: center.y - SLOT_SIZE / 2,
    backgroundColor: theme.surfaceBackground,
    boxShadow: isTargeted ? `0 0 0 2px ${theme.surfaceBackground}` : theme.overlayShadow,
    transform: [{ scale: isTargeted ? TARGETED_SCALE : 1 }],
  };

  return (
    <AppPressable
      role="menuitem"
      aria-label={action?.label ?? "Empty slot"}
      onPress={onPress}
      style={[styles.slot, slotStyle]}
    >
      {isTargeted && <SelectionGradient radius={SLOT_SIZE / 2} />}
      <View>
        <Icon name={action?.icon ?? "add"} size={22} color={color} />
      </View>
      {action && (
        <AppText
          variant="iconCaption"
          color={color}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        >
          {action.label}
        </AppText>
      )}
    </AppPressable>
  );
}

interface RadialMenuProps {
  readonly actions: readonly EditorAction[];
  readonly center: Point;
  readonly lineColor: string;
  readonly targetedSlotIndex: number | null;
  readonly onPressSlot: (slotIndex: number) => void;
}

/** Shows the user's six slots around `center`, in a view that fills its parent. */
export function RadialMenu({
  actions,
  center,
  lineColor,
  targetedSlotIndex,
  onPressSlot,
}: RadialMenuProps): ReactElement {
  const actionIds = useBindings((state) => state.quickMenu);
  const lineEnd = targetedSlotIndex === null ? center : getSlotCenter(center, targetedSlotIndex);
  const circleCenter = { cx: center.x, cy: center.y };

  return (
    <View role="menu" aria-label="Quick Menu" style={[StyleSheet.absoluteFill, styles.menu]}>
      <View style={[StyleSheet.absoluteFill, styles.guides]}>
        <Svg width="100%" height="100%">
          <Circle
            {...circleCenter}
            r={MENU_RADIUS}
            fill="none"
            stroke={lineColor}
            strokeWidth={1.5}
            opacity={0.55}
          />
          <Circle {...circleCenter} r={22} fill={lineColor} opacity={0.35} />
          <Circle {...circleCenter} r={10} fill={lineColor} />
          <Line
            x1={center.x}
            y1={center.y}
            x2={lineEnd.x}
            y2={lineEnd.y}
            stroke={lineColor}
            strokeWidth={3}
          />
        </Svg>
      </View>
      {actionIds.map((actionId, slotIndex) => (
        <RadialSlot
          key={slotIndex}
          action={actions.find(({ id }) => id === actionId)}
          center={getSlotCenter(center, slotIndex)}
          isTargeted={slotIndex === targetedSlotIndex}
          onPress={() => onPressSlot(slotIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { pointerEvents: "box-none" },
  guides: { pointerEvents: "none" },
  slot: {
    position: "absolute",
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: SLOT_SIZE / 2,
  },
});
