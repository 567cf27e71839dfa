import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useControlArea } from "@/components/use-floating-margins";
import { useIsCompactHeight } from "@/components/use-window-layout";
import { FLOATING_HEADER_HEIGHT, SCREEN_MARGIN, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";

import { PanelBody } from "./panel-body";
import { PanelHeader } from "./panel-header";
import { PANEL_RADIUS, type PanelSheetProps } from "./panel-props";

const MODAL_PANEL_WIDTH = 420;
const TOP_MARGIN = 12;

/** The wide-window form of `PanelSheet`. With a scrim it is modal, so it is centered. */
export function SidePanel(props: PanelSheetProps): ReactElement {
  const { size = "fit", hasScrim = false } = props;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { top, isTooNarrow } = useControlArea(true);
  const clearsHeader = !useIsCompactHeight() && !hasScrim;
  const insetStyle = {
    paddingTop: clearsHeader ? top + FLOATING_HEADER_HEIGHT + TOP_MARGIN : insets.top + TOP_MARGIN,
    paddingRight: insets.right + SCREEN_MARGIN,
    paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
    paddingLeft: insets.left + SCREEN_MARGIN,
  };
  const panelStyle = {
    flexGrow: size === "fit" ? 0 : 1,
    width: hasScrim ? MODAL_PANEL_WIDTH : SIDE_PANEL_WIDTH,
    backgroundColor: theme.surfaceBackground,
    boxShadow: theme.overlayShadow,
  };

  return (
    <View style={[styles.container, hasScrim && styles.modalContainer, insetStyle]}>
      <Animated.View
        entering={CONTROL_FADE_IN}
        exiting={CONTROL_FADE_OUT}
        style={[styles.panel, panelStyle]}
      >
        <PanelHeader {...props} />
        <PanelBody {...props} showsNotices={hasScrim || isTooNarrow} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "flex-end", pointerEvents: "box-none" },
  modalContainer: { alignItems: "center", justifyContent: "center" },
  panel: { flexShrink: 1, paddingTop: 6, paddingBottom: 14, borderRadius: PANEL_RADIUS },
});
