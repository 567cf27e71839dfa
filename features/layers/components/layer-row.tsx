import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { DISABLED_OPACITY } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import type { MaskLayer } from "@/engine/drawing/layer";
import { updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { commitLayerEdit } from "@/features/layers/services/layer-commands";
import { describeLayer } from "@/features/layers/services/layer-labels";
import {
  computeIndent,
  LAYER_ROW_HEIGHT,
  type LayerRowItem,
} from "@/features/layers/services/layer-rows";
import { useLayersPanelStore } from "@/features/layers/store/layers-panel-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { LayerIndicators } from "./layer-indicators";
import { LayerThumbnail } from "./layer-thumbnail";
import { VisibilityToggle } from "./visibility-toggle";

export const LAYER_ROW_RADIUS = 16;

interface MaskThumbnailProps {
  readonly mask: MaskLayer;
  readonly isActive: boolean;
}

function MaskThumbnail({ mask, isActive }: MaskThumbnailProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.maskRing, isActive && { borderColor: theme.labelOnSelection }]}>
      <View
        style={[
          styles.maskOutline,
          { borderColor: theme.controlBorder },
          !mask.enabled && styles.disabled,
        ]}
      >
        <LayerThumbnail layer={mask} size={26} />
      </View>
    </View>
  );
}

interface LayerRowProps {
  readonly row: LayerRowItem;
  /** Called when the row of the active layer, or the active mask, is pressed. */
  readonly onPressActive?: () => void;
}

export function LayerRow({
  row: { layer, depth, isExpanded },
  onPressActive,
}: LayerRowProps): ReactElement {
  const editor = useEditor();
  const panelStore = useLayersPanelStore();
  const { mask, visible } = layer;
  const isLayerActive = useDocument((state) => state.activeLayerId === layer.id);
  const isMaskActive = useDocument((state) => state.activeLayerId === mask?.id);
  const isSelected = isLayerActive || isMaskActive;
  const restingColor = visible ? "labelStrong" : "labelMuted";
  const color = isSelected ? "labelOnSelection" : restingColor;
  const description = describeLayer(layer, isMaskActive);

  return (
    <View style={styles.row}>
      {isSelected && <SelectionGradient radius={LAYER_ROW_RADIUS} />}
      <AppPressable
        aria-label={layer.name}
        aria-selected={isSelected}
        onPress={() => (isLayerActive ? onPressActive?.() : editor.setActiveLayer(layer.id))}
        style={[styles.content, { paddingLeft: 6 + computeIndent(depth) }]}
      >
        {layer.clipped && (
          <View style={styles.clipArrow}>
            <Icon name="material:arrow-down-left" size={16} color={color} />
          </View>
        )}
        <LayerThumbnail layer={layer} size={42} />
        <View style={styles.texts}>
          <AppText variant="itemName" color={color} numberOfLines={1}>
            {layer.name}
          </AppText>
          {description !== null && (
            <AppText
              variant="detailLabel"
              color={isSelected ? color : "labelMuted"}
              numberOfLines={1}
            >
              {description}
            </AppText>
          )}
        </View>
        <LayerIndicators layer={layer} color={color} />
      </AppPressable>
      {mask && (
        <IconButton
          variant="plain"
          icon={<MaskThumbnail mask={mask} isActive={isMaskActive} />}
          accessibilityLabel={`Mask of ${layer.name}`}
          onPress={() => (isMaskActive ? onPressActive?.() : editor.setActiveLayer(mask.id))}
        />
      )}
      {layer.kind === "group" && (
        <IconButton
          variant="plain"
          size={32}
          iconSize={18}
          icon={isExpanded ? "chevron-down" : "chevron-forward"}
          accessibilityLabel={`${isExpanded ? "Collapse" : "Expand"} ${layer.name}`}
          color={color}
          onPress={() => panelStore.getState().toggleGroup(layer.id)}
        />
      )}
      <VisibilityToggle
        name={layer.name}
        isVisible={visible}
        color={color}
        onPress={() =>
          commitLayerEdit(
            editor,
            updateLayer(layer.id, { visible: !visible }, visible ? "Hide layer" : "Show layer"),
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: LAYER_ROW_HEIGHT, flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
  },
  clipArrow: { width: 20 },
  texts: { flex: 1, minWidth: 64, marginLeft: 10, marginRight: 4 },
  maskRing: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: 11 },
  maskOutline: { borderWidth: 1, borderRadius: 7.5 },
  disabled: { opacity: DISABLED_OPACITY },
});
