import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { CanvasOverlay, type OverlayGraphic } from "@/components/canvas-overlay";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { getVisibleCanvasBounds } from "@/engine/geometry/viewport";
import {
  listAxisLines,
  listFineLines,
  listGuideHandles,
} from "@/engine/tools/guides/guide-geometry";
import { getGuideDraftStore, useVisibleGuides } from "@/features/guides/store/guide-draft-store";
import { useDocument, useEditor } from "@/store/editor-store";

/** Shows the guides with every tool, and their handles while they are being edited. */
export function GuideOverlay(): ReactElement | null {
  const editor = useEditor();
  const store = getGuideDraftStore(editor);
  const savedGuides = useDocument((state) => state.workspace.guides);
  const opacity = useVisibleGuides((guides) => guides.opacity);
  const hasGuides = useVisibleGuides(
    (guides) => listGuideHandles(guides).length > 0 || guides.gridSpacingPx !== null,
  );

  const getLines = useCallback((): OverlayGraphic => {
    const guides = store.getState().draft ?? savedGuides;
    const visibleBounds = getVisibleCanvasBounds(editor.getLayerViewport());
    return {
      lines: listAxisLines(guides, visibleBounds),
      fineLines: listFineLines(guides, visibleBounds, createSizeBounds(editor.getDrawing())),
    };
  }, [editor, store, savedGuides]);

  const getHandles = useCallback((): OverlayGraphic => {
    const { draft, heldHandleIndex } = store.getState();
    return draft ? { handles: listGuideHandles(draft), heldHandleIndex } : {};
  }, [store]);

  if (!hasGuides) return null;
  return (
    <>
      <View testID="guide-lines" style={[StyleSheet.absoluteFill, styles.lines, { opacity }]}>
        <CanvasOverlay getGraphic={getLines} store={store} />
      </View>
      <CanvasOverlay getGraphic={getHandles} store={store} />
    </>
  );
}

const styles = StyleSheet.create({
  lines: { pointerEvents: "none" },
});
