import { Image } from "expo-image";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { useJobResult } from "@/components/use-job-result";
import { useTheme } from "@/context/theme-context";
import { isEffectLayer, type Layer, type MaskLayer } from "@/engine/drawing/layer";
import { EFFECT_DESCRIPTIONS } from "@/features/layers/services/layer-labels";
import {
  findLayerThumbnail,
  getCanvasSizeKey,
  renderLayerThumbnail,
} from "@/features/layers/services/layer-thumbnails";
import { useDocument, useEditor } from "@/store/editor-store";

interface LayerThumbnailProps {
  readonly layer: Layer | MaskLayer;
  readonly size: number;
}

function RenderedThumbnail({ layer }: Pick<LayerThumbnailProps, "layer">): ReactElement {
  const editor = useEditor();
  const canvasSizeKey = useDocument((state) => getCanvasSizeKey(state.drawing));
  const latestUri = useJobResult(
    useCallback(
      () => renderLayerThumbnail(editor, layer, canvasSizeKey),
      [editor, layer, canvasSizeKey],
    ),
  );
  const uri = findLayerThumbnail(editor, layer, canvasSizeKey) ?? latestUri;
  return (
    <Image
      source={uri}
      alt=""
      cachePolicy="none"
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function LayerThumbnail({ layer, size }: LayerThumbnailProps): ReactElement {
  const theme = useTheme();
  const isEffect = layer.kind !== "mask" && isEffectLayer(layer);
  const backgroundColor = isEffect ? theme.controlBackground : theme.previewBackground;

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      {isEffect ? (
        <Icon name={EFFECT_DESCRIPTIONS[layer.params.kind].icon} size={size * 0.55} />
      ) : (
        // The key keeps a recycled row from showing the picture of its previous layer.
        <RenderedThumbnail key={layer.id} layer={layer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
});
