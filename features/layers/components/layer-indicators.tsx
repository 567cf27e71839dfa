import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { formatPercent } from "@/components/format-text";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import type { LabelColor } from "@/constants/theme";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import type { Layer } from "@/engine/drawing/layer";
import {
  formatBlendChoice,
  getBlendChoice,
  hasDefaultBlendChoice,
} from "@/features/layers/services/layer-labels";

interface LayerIndicatorsProps {
  readonly layer: Layer;
  readonly color: LabelColor;
}

/** Shows the settings of `layer` that differ from their defaults. */
export function LayerIndicators({ layer, color }: LayerIndicatorsProps): ReactElement {
  const backgroundColor = `${useTheme()[color]}1A`;
  const renderBadge = (text: string): ReactElement => (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="iconCaption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );

  return (
    <View style={styles.indicators}>
      {layer.locked && <Icon name="lock-closed" size={14} color={color} />}
      {layer.kind === "paint" && layer.alphaLocked && (
        <Icon name="material:checkerboard" size={16} color={color} />
      )}
      {!hasDefaultBlendChoice(layer) && renderBadge(formatBlendChoice(getBlendChoice(layer)))}
      {layer.opacity < 1 && renderBadge(formatPercent(layer.opacity))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicators: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  badge: { maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 3, borderRadius: PILL_RADIUS },
});
