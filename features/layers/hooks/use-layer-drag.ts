import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { moveLayer } from "@/engine/drawing/layer-edits/structure-edits";
import { clamp } from "@/engine/geometry/scalar";
import { commitLayerEdit } from "@/features/layers/services/layer-commands";
import {
  findDropTarget,
  LAYER_ROW_HEIGHT,
  type LayerRowItem,
} from "@/features/layers/services/layer-rows";
import { useEditorScope } from "@/store/editor-store";

const DRAG_DELAY_MS = 300;
const SCROLL_INTERVAL_MS = 16;
/** The list scrolls while the pointer is within this distance of its top or bottom edge. */
const SCROLL_MARGIN = 32;
const SCROLL_SPEED_FACTOR = 0.3;

export interface LayerDrag {
  readonly row: LayerRowItem;
  /** Relative to the top of the visible part of the list. */
  readonly pointerY: number;
  readonly scrollY: number;
}

interface LayerDragControls {
  readonly drag: LayerDrag | null;
  readonly gesture: PanGesture;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  readonly onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Reorders by a long press and drag. One gesture serves the whole list, whose rows are recycled. */
export function useLayerDrag(
  rows: readonly LayerRowItem[],
  listRef: RefObject<FlashListRef<LayerRowItem> | null>,
): LayerDragControls {
  const { editor, services } = useEditorScope();
  const [drag, setDrag] = useState<LayerDrag | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const scrollY = useSharedValue(0);
  const overshoot = drag
    ? drag.pointerY - clamp(drag.pointerY, SCROLL_MARGIN, listHeight - SCROLL_MARGIN)
    : 0;
  // The background row follows `rows`.
  const maxScrollY = Math.max(0, (rows.length + 1) * LAYER_ROW_HEIGHT - listHeight);

  useEffect(() => {
    if (overshoot === 0) return;
    const interval = setInterval(() => {
      const offset = clamp(scrollY.get() + overshoot * SCROLL_SPEED_FACTOR, 0, maxScrollY);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [overshoot, maxScrollY, listRef, scrollY]);

  function startDrag(pointerY: number): void {
    const row: LayerRowItem | undefined =
      rows[Math.floor((pointerY + scrollY.get()) / LAYER_ROW_HEIGHT)];
    if (!row) return;
    services.haptics.playFeedback("impact");
    setDrag({ row, pointerY, scrollY: scrollY.get() });
  }

  function dropLayer(pointerY: number): void {
    const { position } = findDropTarget(rows, pointerY + scrollY.get());
    const edit = drag && moveLayer(editor.getDrawing(), drag.row.layer.id, position);
    if (edit) commitLayerEdit(editor, edit);
  }

  return {
    drag,
    gesture: Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(DRAG_DELAY_MS)
      .onStart(({ y }) => startDrag(y))
      .onUpdate(({ y }) => setDrag((current) => current && { ...current, pointerY: y }))
      .onEnd(({ y }, wasCompleted) => wasCompleted && dropLayer(y))
      .onFinalize(() => setDrag(null)),
    onLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onScroll({ nativeEvent: { contentOffset } }) {
      scrollY.set(contentOffset.y);
      setDrag((current) => current && { ...current, scrollY: contentOffset.y });
    },
  };
}
