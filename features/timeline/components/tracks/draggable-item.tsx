import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue } from "react-native-reanimated";

import { PRESSED_OPACITY } from "@/constants/motion";
import { useServices } from "@/context/services-context";
import { ROW_HEIGHT } from "@/features/timeline/services/timeline-layout";

const HOLD_DURATION_MS = 300;
/** Below the distance at which the timeline starts to scroll. */
const ACTIVATION_DISTANCE = 5;

interface DraggableItemProps {
  readonly testID: string;
  /** If true, only a long press starts the drag, so that a swipe still scrolls. */
  readonly requiresHold: boolean;
  readonly isEnabled?: boolean;
  readonly onDrop: (translationX: number) => void;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A part of a row that can be dragged along the timeline. */
export function DraggableItem({
  testID,
  requiresHold,
  isEnabled = true,
  onDrop,
  style,
  children,
}: DraggableItemProps): ReactElement {
  const { haptics } = useServices();
  const translateX = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);

  const pan = requiresHold
    ? Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS)
    : Gesture.Pan().activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
  const drag = pan
    .enabled(isEnabled)
    .runOnJS(true)
    .onStart(() => {
      haptics.playFeedback("impact");
      setIsDragging(true);
    })
    .onUpdate(({ translationX }) => translateX.set(translationX))
    .onEnd(({ translationX }, wasCompleted) => wasCompleted && onDrop(translationX))
    .onFinalize(() => {
      translateX.set(0);
      setIsDragging(false);
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View
        testID={testID}
        style={[styles.item, style, isDragging && styles.dragged, { transform: [{ translateX }] }]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  item: { position: "absolute", height: ROW_HEIGHT },
  dragged: { zIndex: 1, opacity: PRESSED_OPACITY },
});
