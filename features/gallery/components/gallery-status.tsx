import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_BAR_CLEARANCE } from "@/components/floating-bar";
import { StatusView } from "@/components/status-view";

/** A `StatusView` centered in the space above the tab bar. */
export function GalleryStatus(props: ComponentProps<typeof StatusView>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BAR_CLEARANCE;

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <StatusView {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
