import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { TimelineWindow } from "@/features/timeline/services/timeline-layout";

export interface ScrollProps {
  readonly timeline: TimelineWindow;
  readonly scrollX: SharedValue<number>;
}

interface ScrollingLaneProps extends ScrollProps {
  /** Positioned absolutely, from the start of the timeline. */
  readonly children: ReactNode;
}

export function ScrollingLane({ timeline, scrollX, children }: ScrollingLaneProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.content, { width: timeline.endX }, scrollStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  content: { position: "absolute", top: 0, bottom: 0 },
});
