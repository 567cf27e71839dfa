import { Image } from "expo-image";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { useJobResult } from "@/components/use-job-result";
import { useServices } from "@/context/services-context";
import { type Brush, isWetBrush } from "@/engine/brush/brush";
import {
  findCachedThumbnail,
  renderBrushThumbnail,
  THUMBNAIL_SIZE,
} from "@/features/brushes/services/brush-thumbnail";

interface BrushThumbnailProps {
  readonly brush: Brush;
  readonly inkColor: string;
}

export function BrushThumbnail({ brush, inkColor }: BrushThumbnailProps): ReactElement {
  const { renderContext } = useServices();
  const renderedUri = useJobResult(
    useCallback(() => renderBrushThumbnail(renderContext, brush), [renderContext, brush]),
  );
  const uri = findCachedThumbnail(brush) ?? renderedUri;

  return (
    <View style={styles.frame}>
      {uri !== null && (
        <Image
          source={{ uri }}
          alt=""
          contentFit="contain"
          cachePolicy="memory"
          tintColor={isWetBrush(brush) ? null : inkColor}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...THUMBNAIL_SIZE, flexShrink: 1 },
});
