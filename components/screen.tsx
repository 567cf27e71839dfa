import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

interface ScreenProps {
  readonly children: ReactNode;
}

/** Applies the top and side insets. Content scrolls under the bottom inset. */
export function Screen({ children }: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: theme.screenBackground,
  };

  return <View style={[styles.screen, screenStyle]}>{children}</View>;
}

interface ScreenScrollViewProps extends ScreenProps {
  /** The height of any controls that float over the end of the content. */
  readonly bottomPadding?: number;
  readonly maxWidth?: number;
}

/** A centered, scrolling column of sections. */
export function ScreenScrollView({
  bottomPadding = 0,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN + bottomPadding;
  return (
    <ScrollView contentContainerStyle={[styles.column, { maxWidth, paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    gap: 16,
    paddingTop: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
