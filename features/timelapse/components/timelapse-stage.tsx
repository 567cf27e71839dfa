import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { memo, type ReactElement, useEffect, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { useTheme } from "@/context/theme-context";
import { getBoundsSize } from "@/engine/geometry/bounds";
import { fitCenteredBounds } from "@/engine/geometry/fit-bounds";
import type { Size } from "@/engine/geometry/point";
import { computeOutputSize } from "@/engine/render/render-region";
import type { TimelapsePlayback } from "@/features/timelapse/services/timelapse-playback";

interface TimelapseStageProps {
  readonly playback: TimelapsePlayback;
  readonly canvasSize: Size;
  readonly speed: number;
}

/** Shows the replay as large as fits. */
export const TimelapseStage = memo(function TimelapseStage({
  playback,
  canvasSize,
  speed,
}: TimelapseStageProps): ReactElement {
  const theme = useTheme();
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const { width, height } = getBoundsSize(fitCenteredBounds(canvasSize, stageSize));
  const pixelRatio = PixelRatio.get();

  useEffect(
    () => playback.attachPlayer(computeOutputSize({ width, height }, pixelRatio), speed),
    [playback, width, height, pixelRatio, speed],
  );

  return (
    <View onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)} style={styles.stage}>
      {width > 0 && (
        <View
          role="img"
          aria-label="Timelapse"
          style={[styles.frame, { width, height, boxShadow: theme.surfaceShadow }]}
        >
          <Canvas style={styles.canvas}>
            <Group transform={[{ scale: 1 / pixelRatio }]}>
              <Picture picture={playback.picture} />
            </Group>
          </Canvas>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { position: "absolute", borderRadius: 18, overflow: "hidden" },
  canvas: { flex: 1 },
});
