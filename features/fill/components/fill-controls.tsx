import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { CompactSlider } from "@/components/compact-slider";
import { formatPixels } from "@/components/format-text";
import { Icon } from "@/components/icon";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import { MAX_GAP_PX } from "@/engine/tools/fill/find-fill-region";
import { useFillOptions, useFillOptionsStore } from "@/features/fill/store/fill-store";

const LABEL_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE };

export function FillControls(): ReactElement {
  const theme = useTheme();
  const store = useFillOptionsStore();
  const { gapPx, samplesAllLayers } = useFillOptions((options) => options);
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };

  return (
    <>
      <CompactSlider
        label="Gaps"
        min={0}
        max={MAX_GAP_PX}
        step={1}
        value={gapPx}
        formatValue={formatPixels}
        onChange={(value) => store.setState({ gapPx: value })}
        style={styles.slider}
      />
      <AppPressable
        role="switch"
        aria-label="Stop at lines on all layers"
        aria-checked={samplesAllLayers}
        onPress={() => store.setState({ samplesAllLayers: !samplesAllLayers })}
        style={[styles.toggle, colors]}
      >
        <View style={styles.labels}>
          <AppText variant="detailLabel" color="labelMuted" {...LABEL_PROPS}>
            Lines from
          </AppText>
          <AppText variant="valueLabel" {...LABEL_PROPS}>
            {samplesAllLayers ? "All Layers" : "This Layer"}
          </AppText>
        </View>
        <Icon name={samplesAllLayers ? "layers" : "layers-outline"} size={18} />
      </AppPressable>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  toggle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    borderRadius: 15,
  },
  labels: { flex: 1 },
});
