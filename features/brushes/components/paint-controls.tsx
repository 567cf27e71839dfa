import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CompactSlider } from "@/components/compact-slider";
import { formatPixels } from "@/components/format-text";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { clamp } from "@/engine/geometry/scalar";
import { getScreenScale } from "@/engine/geometry/viewport";
import { usePaintSettings } from "@/features/brushes/hooks/use-paint-settings";
import { useSamplePreloading } from "@/features/brushes/hooks/use-sample-preloading";
import { useToolWarmUp } from "@/features/brushes/hooks/use-tool-warm-up";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";
import { formatDisplayColor, useColorState } from "@/store/color-store";
import { useEditor } from "@/store/editor-store";

const MIN_PREVIEW_DIAMETER = 3;
const MAX_PREVIEW_DIAMETER = 72;

interface PaintControlsProps {
  readonly toolId: PaintToolId;
}

/** Shows the tip at its size on screen, as far as it fits. */
function TipPreview({ toolId }: PaintControlsProps): ReactElement {
  const theme = useTheme();
  const { diameterPx, opacity } = usePaintSettings(toolId);
  const paintColor = useColorState((state) => formatDisplayColor(state.currentColor));
  const size = clamp(
    diameterPx * getScreenScale(useEditor().getLayerViewport()),
    MIN_PREVIEW_DIAMETER,
    MAX_PREVIEW_DIAMETER,
  );
  const backgroundColor = toolId === "brush" ? paintColor : theme.labelMuted;

  return (
    <View style={[styles.circle, { boxShadow: `0 0 0 1px ${theme.controlBorder}` }]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor, opacity }]} />
    </View>
  );
}

export function PaintControls({ toolId }: PaintControlsProps): ReactElement {
  const { brush, diameterPx, opacity, setDiameter, setOpacity } = usePaintSettings(toolId);
  const sharedProps = { preview: <TipPreview toolId={toolId} />, style: styles.slider };
  useToolWarmUp(toolId);
  useSamplePreloading(toolId);

  return (
    <>
      <CompactSlider
        label="Size"
        min={brush.sizeMinPx}
        max={brush.sizeMaxPx}
        step={1}
        exponent={2.5}
        value={diameterPx}
        formatValue={formatPixels}
        onChange={setDiameter}
        {...sharedProps}
      />
      <CompactSlider
        label="Opacity"
        min={0.01}
        max={1}
        step={0.01}
        value={opacity}
        onChange={setOpacity}
        {...sharedProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  circle: { borderRadius: PILL_RADIUS },
});
