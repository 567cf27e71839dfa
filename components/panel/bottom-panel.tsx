import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  SlideOutDown,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { TITLE_BAR_HEIGHT } from "@/components/title-bar";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { SCREEN_MARGIN } from "@/constants/layout";
import { SHEET_SPRING } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";

import { PanelBody } from "./panel-body";
import { PanelHeader } from "./panel-header";
import { PANEL_RADIUS, type PanelSheetProps, type PanelSize } from "./panel-props";

const GRABBER_ROW_HEIGHT = 12;
const HANDLE_HEIGHT = GRABBER_ROW_HEIGHT + TITLE_BAR_HEIGHT;
const TOP_GAP = 10;
/** The height of a notice with a title and two lines of message. */
const NOTICE_AREA_HEIGHT = 84;
/** Keeps a tap on a header button from starting the drag. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-6, 6];
const LOWEST_SNAP_FRACTION = 0.5;
const RESIZABLE_SNAP_POINTS = [`${LOWEST_SNAP_FRACTION * 100}%`, "80%"];
const SHEET_EXIT = SlideOutDown.duration(240);

const SIZE_CONFIGS: Record<PanelSize, { snapPoints?: string[]; index: number }> = {
  fit: { index: 0 },
  half: { snapPoints: RESIZABLE_SNAP_POINTS, index: 0 },
  tall: { snapPoints: RESIZABLE_SNAP_POINTS, index: 1 },
  full: { snapPoints: ["100%"], index: 0 },
};

/** `handleComponent` takes no props from its owner and remounts if its identity changes. */
const HeaderContext = createContext<ReactNode>(null);

interface BottomPanelProps extends PanelSheetProps {
  readonly containerHeight: number;
}

export function BottomPanel({ containerHeight, ...props }: BottomPanelProps): ReactElement {
  const { title, size = "fit", canDragToClose = true, onClose } = props;
  const insets = useSafeAreaInsets();
  const topInset = insets.top + TOP_GAP;
  const maxSheetHeight = containerHeight - topInset;
  const sheetTop = useSharedValue(containerHeight);
  const coversNoticeArea = useCoversNoticeArea(sheetTop);
  const showsNotices = size === "tall" || size === "full" || coversNoticeArea;
  const body = <PanelBody {...props} showsNotices={showsNotices} />;
  const paddingStyle = {
    paddingBottom: Math.max(insets.bottom + 4, SCREEN_MARGIN),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // The sheet sizes its content for the highest snap point. Following the visible height instead
  // keeps the footer and the end of a list on screen at every snap point.
  const visibleHeightStyle = useAnimatedStyle(() => {
    const visibleHeight = containerHeight - sheetTop.get();
    return {
      height: Math.max(visibleHeight, maxSheetHeight * LOWEST_SNAP_FRACTION) - HANDLE_HEIGHT,
    };
  });

  return (
    <Animated.View exiting={SHEET_EXIT} pointerEvents="box-none" style={styles.container}>
      <HeaderContext value={<PanelHeader {...props} />}>
        <BottomSheet
          {...SIZE_CONFIGS[size]}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={title}
          enableDynamicSizing={size === "fit"}
          enableContentPanningGesture={false}
          enablePanDownToClose={canDragToClose}
          activeOffsetY={DRAG_ACTIVATION_OFFSETS}
          topInset={topInset}
          animatedPosition={sheetTop}
          animationConfigs={SHEET_SPRING}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onClose}
        >
          {size === "fit" ? (
            <BottomSheetView style={{ ...paddingStyle, maxHeight: maxSheetHeight - HANDLE_HEIGHT }}>
              {body}
            </BottomSheetView>
          ) : (
            <Animated.View style={[paddingStyle, visibleHeightStyle]}>{body}</Animated.View>
          )}
        </BottomSheet>
      </HeaderContext>
    </Animated.View>
  );
}

function useCoversNoticeArea(sheetTop: SharedValue<number>): boolean {
  const noticeAreaBottom = useFloatingMargins().contentTop + NOTICE_AREA_HEIGHT;
  const [coversNoticeArea, setCoversNoticeArea] = useState(false);
  useAnimatedReaction(
    () => sheetTop.get() < noticeAreaBottom,
    (isCovering, wasCovering) => {
      if (isCovering !== (wasCovering ?? false)) scheduleOnRN(setCoversNoticeArea, isCovering);
    },
  );
  return coversNoticeArea;
}

function SheetHandle(): ReactElement {
  const theme = useTheme();

  return (
    <View>
      <View style={[styles.grabber, { backgroundColor: theme.dividerColor }]} />
      {use(HeaderContext)}
    </View>
  );
}

function SheetBackground(): ReactElement {
  const theme = useTheme();
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };
  return <View style={[StyleSheet.absoluteFill, styles.background, colors]} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  background: { borderTopLeftRadius: PANEL_RADIUS, borderTopRightRadius: PANEL_RADIUS },
  grabber: {
    alignSelf: "center",
    width: 44,
    height: 4,
    marginTop: GRABBER_ROW_HEIGHT - 4,
    borderRadius: 2,
  },
});
