import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

interface PanelScrollViewProps {
  readonly children: ReactNode;
}

/**
 * Scrolls the content of a panel, and keeps the focused text field above the keyboard. A divider
 * marks the bottom edge if the content overflows.
 */
export function PanelScrollView({ children }: PanelScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const { dividerColor } = useTheme();
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + 1;

  useEffect(() => {
    function centerFocusedInput(): void {
      if (!Keyboard.isVisible() || !contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - viewportHeight / 2) }),
      );
    }

    // The viewport shrinks before "keyboardDidShow" on iOS, and after it on Android.
    centerFocusedInput();
    const subscription = Keyboard.addListener("keyboardDidShow", centerFocusedInput);
    return () => subscription.remove();
  }, [viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scrollView, { borderColor: isOverflowing ? dividerColor : "transparent" }]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN, borderBottomWidth: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
