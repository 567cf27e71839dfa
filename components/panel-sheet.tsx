import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";

import { useMountCounter } from "@/store/notice-store";

import { BottomPanel } from "./panel/bottom-panel";
import type { PanelSheetProps } from "./panel/panel-props";
import { SidePanel } from "./panel/side-panel";
import { Scrim } from "./scrim";
import { useBackButton } from "./use-back-button";
import { useHasFullHeightPanels, useIsWideLayout } from "./use-window-layout";

/**
 * A bottom sheet, or a side panel in a wide window. It is open while it is mounted. Render it after
 * the content of a full-screen view. Only its header drags, so children may use any gesture.
 */
export function PanelSheet(props: PanelSheetProps): ReactElement {
  const { hasScrim = false, onBack, onClose } = props;
  const isWideLayout = useIsWideLayout();
  const hasFullHeightPanels = useHasFullHeightPanels();
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  useBackButton(onBack ?? onClose);
  useMountCounter("openSheetCount");

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal={hasScrim}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {hasScrim && <Scrim onPress={onClose} />}
      <View
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
        style={styles.container}
      >
        {hasFullHeightPanels || (isWideLayout && !props.spansWindow) ? (
          <SidePanel {...props} />
        ) : (
          <BottomPanel {...props} containerHeight={containerHeight} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "box-none" },
});
