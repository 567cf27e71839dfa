import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import type { IconName } from "@/constants/icon-name";
import { DISABLED_OPACITY } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import {
  LABEL_GAP,
  LABEL_WIDTH,
  ROW_GAP,
  ROW_HEIGHT,
} from "@/features/timeline/services/timeline-layout";

import { Playhead } from "./playhead";
import { ScrollingLane, type ScrollProps } from "./scrolling-lane";

const LABEL_RADIUS = 12;
const MAX_TAP_DISTANCE = 8;

interface TimelineRowProps extends ScrollProps {
  readonly label: string;
  readonly accessibilityLabel: string;
  readonly icon: IconName;
  readonly isSelected?: boolean;
  readonly isMuted: boolean;
  readonly hidesPlayhead?: boolean;
  readonly onLabelPress: () => void;
  /** `x` is measured from the start of the timeline. */
  readonly onLanePress: (x: number) => void;
  readonly children: ReactNode;
}

export function TimelineRow({
  timeline,
  scrollX,
  isSelected,
  hidesPlayhead = false,
  ...props
}: TimelineRowProps): ReactElement {
  const theme = useTheme();
  const color = isSelected ? "labelOnSelection" : "labelStrong";
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x }) => props.onLanePress(x + scrollX.get()));

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={props.accessibilityLabel}
        aria-selected={isSelected}
        onPress={props.onLabelPress}
        style={[styles.label, { backgroundColor: theme.controlBackground }]}
      >
        {isSelected && <SelectionGradient radius={LABEL_RADIUS} />}
        <Icon name={props.icon} size={15} color={color} />
        <AppText variant="iconCaption" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
          {props.label}
        </AppText>
      </AppPressable>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View style={styles.lane}>
          <ScrollingLane timeline={timeline} scrollX={scrollX}>
            <View style={[styles.content, props.isMuted && styles.muted]}>{props.children}</View>
            <Playhead frameWidth={timeline.frameWidth} isHiddenAtRest={hidesPlayhead} />
          </ScrollingLane>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT + ROW_GAP, flexDirection: "row", gap: LABEL_GAP },
  label: {
    width: LABEL_WIDTH,
    height: ROW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: LABEL_RADIUS,
  },
  lane: { flex: 1 },
  content: { height: ROW_HEIGHT },
  muted: { opacity: DISABLED_OPACITY },
});
