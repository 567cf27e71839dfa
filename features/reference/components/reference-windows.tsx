import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { ReferenceWindow } from "@/engine/drawing/workspace";
import type { Bounds } from "@/engine/geometry/bounds";
import { closeWindow, saveWindow } from "@/features/reference/services/reference-commands";
import { getReferenceDrawing } from "@/features/reference/services/reference-drawing";
import {
  computeWindowFrame,
  moveWindow,
  resizeWindow,
  type WindowLayout,
} from "@/features/reference/services/window-frame";
import { useDocument, useEditor } from "@/store/editor-store";

import { ReferencePicture } from "./reference-picture";

const PICTURE_MARGIN = 5;
const TITLES = { canvas: "Canvas", pose: "Pose", image: "Reference" };
/** Keeps the title row of the lowest window above the toolbar. */
const TOOLBAR_CLEARANCE = 60;

interface FloatingWindowProps {
  readonly referenceWindow: ReferenceWindow;
  readonly area: Bounds;
}

function FloatingWindow({ referenceWindow, area }: FloatingWindowProps): ReactElement {
  const { id, content } = referenceWindow;
  const editor = useEditor();
  const theme = useTheme();
  const drawing = useDocument(() =>
    content.kind === "canvas" ? editor.getVisibleDrawing() : getReferenceDrawing(content),
  );
  const [draggedLayout, setDraggedLayout] = useState<WindowLayout | null>(null);
  const frame = computeWindowFrame(draggedLayout ?? referenceWindow, area);
  const backgroundColor = theme.surfaceBackground;

  function createDrag(changeLayout: typeof moveWindow): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onUpdate(({ translationX, translationY }) =>
        setDraggedLayout(changeLayout(referenceWindow, area, translationX, translationY)),
      )
      .onEnd(({ translationX, translationY }) =>
        saveWindow(editor, {
          ...referenceWindow,
          ...changeLayout(referenceWindow, area, translationX, translationY),
        }),
      )
      .onFinalize(() => setDraggedLayout(null));
  }

  return (
    <View style={[styles.window, frame, { backgroundColor, boxShadow: theme.overlayShadow }]}>
      <GestureDetector gesture={createDrag(moveWindow)}>
        <View style={styles.titleRow}>
          <AppText variant="valueLabel" numberOfLines={1} style={styles.title}>
            {TITLES[content.kind]}
          </AppText>
          {content.kind === "pose" && (
            <IconButton
              variant="plain"
              size={36}
              iconSize={18}
              icon="material:flip-horizontal"
              accessibilityLabel="Mirror pose"
              onPress={() =>
                saveWindow(editor, {
                  ...referenceWindow,
                  content: { ...content, mirrored: !content.mirrored },
                })
              }
            />
          )}
          <IconButton
            variant="plain"
            iconSize={18}
            icon="close"
            accessibilityLabel={`Close ${TITLES[content.kind]} window`}
            onPress={() => closeWindow(editor, id)}
          />
        </View>
      </GestureDetector>
      <ReferencePicture
        drawing={drawing}
        width={frame.width - 2 * PICTURE_MARGIN}
        height={frame.height - MIN_TOUCH_TARGET_SIZE - PICTURE_MARGIN}
      />
      <GestureDetector gesture={createDrag(resizeWindow)}>
        <View style={styles.resizeTarget}>
          <View style={[styles.resizeGrip, { backgroundColor }]}>
            <Icon name="material:arrow-top-left-bottom-right" size={14} color="labelMuted" />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

export function ReferenceWindows(): ReactElement[] {
  const windows = useDocument((state) => state.workspace.referenceWindows);
  const { width, height } = useWindowDimensions();
  const { contentTop, right, bottom, left } = useFloatingMargins();
  const area = {
    minX: left,
    minY: contentTop,
    maxX: width - right,
    maxY: height - bottom - TOOLBAR_CLEARANCE,
  };

  return windows.map((referenceWindow) => (
    <FloatingWindow key={referenceWindow.id} referenceWindow={referenceWindow} area={area} />
  ));
}

const styles = StyleSheet.create({
  window: { position: "absolute", borderRadius: 20 },
  titleRow: {
    height: MIN_TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: 2,
  },
  title: { flex: 1 },
  resizeTarget: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: 3,
  },
  resizeGrip: { padding: 3, borderRadius: 10 },
});
