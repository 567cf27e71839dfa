import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, ScrollView } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { IconButton } from "@/components/icon-button";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { useHasFullHeightPanels } from "@/components/use-window-layout";
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { listTracks } from "@/engine/animation/timeline";
import { useTimelineScroll } from "@/features/timeline/hooks/use-timeline-scroll";
import { useTimelineZoom } from "@/features/timeline/hooks/use-timeline-zoom";
import {
  LABEL_GAP,
  LABEL_WIDTH,
  LANE_OFFSET,
  ROW_GAP,
  ROW_HEIGHT,
  RULER_HEIGHT,
} from "@/features/timeline/services/timeline-layout";
import type { TimelinePage } from "@/features/timeline/services/timeline-page";
import { useDocument } from "@/store/editor-store";

import { Ruler } from "./ruler";
import { TrackRows } from "./track-rows";

/** The cut-off row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 4.2;

interface TrackListProps {
  readonly onOpenPage: (page: TimelinePage) => void;
}

/** The ruler, and the rows of all tracks with the top track first. */
export function TrackList({ onOpenPage }: TrackListProps): ReactElement {
  const tracks = useDocument((state) => listTracks(state.drawing));
  const { left, right } = useFloatingMargins();
  const windowWidth = useWindowDimensions().width;
  const contentWidth = useHasFullHeightPanels()
    ? SIDE_PANEL_WIDTH - 2 * SCREEN_MARGIN
    : windowWidth - left - right;
  const viewWidth = contentWidth - LANE_OFFSET;
  const scrollX = useSharedValue(0);
  const { frameWidth, isZoomedOut, toggleZoom, zoomGesture } = useTimelineZoom(viewWidth, scrollX);
  const { timeline, scrollGesture } = useTimelineScroll(viewWidth, scrollX, frameWidth);

  return (
    <View>
      <View style={styles.rulerRow}>
        <View style={styles.zoomSlot}>
          <IconButton
            variant="plain"
            size={RULER_HEIGHT}
            color="labelMuted"
            icon={isZoomedOut ? "material:magnify-plus-outline" : "material:magnify-minus-outline"}
            accessibilityLabel={isZoomedOut ? "Zoom in to frames" : "Show the whole timeline"}
            onPress={toggleZoom}
          />
        </View>
        <Ruler timeline={timeline} scrollX={scrollX} />
      </View>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.scrollView}>
        <GestureDetector
          gesture={Gesture.Simultaneous(scrollGesture, zoomGesture)}
          touchAction="pan-y"
        >
          <View collapsable={false}>
            {[...tracks].reverse().map((trackLayer) => (
              <TrackRows
                key={trackLayer.id}
                trackLayer={trackLayer}
                timeline={timeline}
                scrollX={scrollX}
                onOpenPage={onOpenPage}
              />
            ))}
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rulerRow: { flexDirection: "row", gap: LABEL_GAP },
  zoomSlot: { width: LABEL_WIDTH, alignItems: "center" },
  scrollView: { maxHeight: MAX_VISIBLE_ROW_COUNT * (ROW_HEIGHT + ROW_GAP) },
});
