import { Image } from "expo-image";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useJobResult } from "@/components/use-job-result";
import { useTheme } from "@/context/theme-context";
import { convertColorProfile } from "@/engine/color/color-conversion";
import type { Drawing } from "@/engine/drawing/drawing";
import { getBoundsSize } from "@/engine/geometry/bounds";
import { transformBounds } from "@/engine/geometry/matrix";
import type { Point, Size } from "@/engine/geometry/point";
import { convertScreenToCanvas, getCanvasToScreenMatrix } from "@/engine/geometry/viewport";
import { samplePixelColor } from "@/engine/tools/eyedropper-tool";
import {
  createPictureRenderer,
  getPictureViewport,
  INITIAL_CROP,
  panCrop,
  zoomCrop,
} from "@/features/reference/services/picture-crop";
import { addRecentColor, setPaintColor } from "@/store/color-store";
import { useEditorScope } from "@/store/editor-store";

const DOUBLE_TAP_MAGNIFICATION = 3;

interface ReferencePictureProps extends Size {
  readonly drawing: Drawing;
}

/** Shows `drawing`. A pinch or a double tap zooms, a drag pans, and a tap picks a color. */
export function ReferencePicture({ drawing, width, height }: ReferencePictureProps): ReactElement {
  const scope = useEditorScope();
  const { renderContext, scheduler, haptics } = scope.services;
  const theme = useTheme();
  const [crop, setCrop] = useState(INITIAL_CROP);
  const [renderPicture] = useState(() => createPictureRenderer(renderContext));
  const viewport = useMemo(
    () =>
      getPictureViewport(
        { width: drawing.width, height: drawing.height },
        { width, height },
        PixelRatio.get(),
        crop,
      ),
    [drawing.width, drawing.height, width, height, crop],
  );
  const picture = useJobResult(
    useCallback(() => renderPicture(drawing, viewport), [renderPicture, drawing, viewport]),
  );
  // Until the next picture is rendered, the previous one follows the gesture.
  const frame = picture && transformBounds(getCanvasToScreenMatrix(viewport), picture.bounds);

  async function pickColor(viewPoint: Point): Promise<void> {
    const job = samplePixelColor(
      renderContext,
      drawing,
      convertScreenToCanvas(viewport, viewPoint),
    );
    const sampledColor = await scheduler.runJob(job, { priority: "interactive" });
    if (!sampledColor) return;
    const color = convertColorProfile(
      sampledColor,
      drawing.colorProfile,
      scope.editor.getDrawing().colorProfile,
    );
    setPaintColor(scope, color);
    addRecentColor(scope, color);
    haptics.playFeedback("selection");
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => setCrop((current) => zoomCrop(current, scaleChange)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setCrop((current) => panCrop(current, drawing, viewport, { x: changeX, y: changeY })),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const magnifiedCrop = panCrop(zoomCrop(crop, DOUBLE_TAP_MAGNIFICATION), drawing, viewport, {
        x: width / 2 - x,
        y: height / 2 - y,
      });
      setCrop(crop.magnification > 1 ? INITIAL_CROP : magnifiedCrop);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((point) => void pickColor(point));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}
    >
      <View
        accessible
        role="img"
        aria-label="Reference picture"
        style={[styles.picture, { width, height, backgroundColor: theme.previewBackground }]}
      >
        {frame && (
          <Image
            source={picture.uri}
            alt=""
            cachePolicy="none"
            contentFit="fill"
            style={[styles.image, { left: frame.minX, top: frame.minY }, getBoundsSize(frame)]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: "center", borderRadius: 16, overflow: "hidden", pointerEvents: "box-only" },
  image: { position: "absolute" },
});
