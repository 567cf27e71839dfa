import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { LabeledSlider } from "@/components/labeled-slider";
import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { SegmentedControl } from "@/components/segmented-control";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { MAX_ONION_SKIN_COUNT } from "@/engine/animation/onion-skins";
import { selectTargetTrack } from "@/features/timeline/services/timeline-commands";
import type { PageNavigation } from "@/features/timeline/services/timeline-page";
import { useOnionSkins, useOnionSkinStore } from "@/features/timeline/store/onion-skin-store";
import { useDocument } from "@/store/editor-store";

import { FrameRateSlider } from "./edit-slider";
import { PageSheet } from "./page-sheet";

const COUNT_OPTIONS = Array.from({ length: MAX_ONION_SKIN_COUNT + 1 }, (_, count) => ({
  value: count,
  label: String(count),
}));
const COUNT_FIELDS = [
  { field: "beforeCount", label: "Before" },
  { field: "afterCount", label: "After" },
] as const;
const LABEL_WIDTH = 56;
const TRACK_PADDING = 4;
/** A row that is too narrow for this width wraps, which puts the counts below their label. */
const MIN_COUNTS_WIDTH = COUNT_OPTIONS.length * MIN_TOUCH_TARGET_SIZE + 2 * TRACK_PADDING;

export function OnionSkinSheet(navigation: PageNavigation): ReactElement {
  const store = useOnionSkinStore();
  const settings = useOnionSkins((state) => state);
  const trackLayer = useDocument(selectTargetTrack);
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <PageSheet title="Onion Skin" {...navigation}>
      <ListSection variant="outlined">
        <SwitchRow
          label="Show nearby frames"
          icon="material:animation-outline"
          value={settings.isEnabled}
          onChange={(isEnabled) => store.setState({ isEnabled })}
        />
      </ListSection>
      {COUNT_FIELDS.map(({ field, label }) => (
        <View key={field} style={styles.row}>
          <AppText aria-hidden variant="controlLabel" style={{ width: labelWidth }}>
            {label}
          </AppText>
          <SegmentedControl
            accessibilityLabel={label}
            options={COUNT_OPTIONS}
            value={settings[field]}
            onChange={(count) => store.setState({ [field]: count })}
            style={styles.counts}
          />
        </View>
      ))}
      <View>
        <LabeledSlider
          label="Opacity"
          min={0.05}
          max={1}
          step={0.01}
          value={settings.opacity}
          onChange={(opacity) => store.setState({ opacity })}
        />
        {trackLayer && <FrameRateSlider trackLayer={trackLayer} />}
      </View>
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: 4 },
  counts: { flexGrow: 1, flexBasis: MIN_COUNTS_WIDTH },
});
