import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue } from "react-native-reanimated";

import { Icon } from "@/components/icon";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { PRESSED_OPACITY } from "@/constants/motion";
import { useServices } from "@/context/services-context";
import { useTheme } from "@/context/theme-context";
import type { Layer } from "@/engine/drawing/layer";
import { clamp } from "@/engine/geometry/scalar";

import { LayerThumbnail } from "./layer-thumbnail";

const STEP_DISTANCE = 40;
const STEPPER_WIDTH = 114;
const NEIGHBOR_SIZE = 28;

interface ThumbnailStepperProps {
  readonly accessibilityLabel: string;
  readonly layers: readonly Layer[];
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
  readonly onPress: () => void;
  /** If defined, the empty slot after the last layer is a button that calls it. */
  readonly onAppend?: () => void;
}

/** Shows the selected one of `layers` between its neighbors. A sideways swipe steps through them. */
export function ThumbnailStepper({
  accessibilityLabel,
  layers,
  selectedIndex,
  onSelect,
  onPress,
  onAppend,
}: ThumbnailStepperProps): ReactElement {
  const theme = useTheme();
  const { haptics } = useServices();
  const startIndex = useSharedValue(0);
  const opacity = useSharedValue(1);

  const appendAction = selectedIndex === layers.length - 1 ? onAppend : undefined;

  function selectIndex(requestedIndex: number): void {
    const index = clamp(requestedIndex, 0, layers.length - 1);
    if (index === selectedIndex) return;
    haptics.playFeedback("selection");
    onSelect(index);
  }

  function renderNeighbor(layer: Layer | undefined, hasPlus: boolean = false): ReactElement {
    if (layer) return <LayerThumbnail layer={layer} size={NEIGHBOR_SIZE} />;
    return (
      <View style={[styles.emptySlot, { borderColor: theme.dividerColor }]}>
        {hasPlus && <Icon name="add" />}
      </View>
    );
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .onBegin(() => {
      startIndex.set(selectedIndex);
      opacity.set(PRESSED_OPACITY);
    })
    .onUpdate(({ translationX }) =>
      selectIndex(startIndex.get() - Math.round(translationX / STEP_DISTANCE)),
    )
    .onFinalize(() => opacity.set(1));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) =>
      appendAction && x > STEPPER_WIDTH - MIN_TOUCH_TARGET_SIZE ? appendAction() : onPress(),
    );

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={layers[selectedIndex].name}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        style={[
          styles.stepper,
          { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow },
          { opacity },
        ]}
      >
        {renderNeighbor(layers[selectedIndex - 1])}
        <View style={[styles.selectionRing, { borderColor: theme.labelStrong }]}>
          <LayerThumbnail layer={layers[selectedIndex]} size={30} />
        </View>
        {renderNeighbor(layers[selectedIndex + 1], appendAction !== undefined)}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stepper: {
    width: STEPPER_WIDTH,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    borderRadius: 15,
  },
  selectionRing: { padding: 2, borderWidth: 2, borderRadius: 11.5 },
  emptySlot: {
    width: NEIGHBOR_SIZE,
    height: NEIGHBOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 7,
  },
});
