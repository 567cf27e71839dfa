import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { DISABLED_OPACITY } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import { moveLayer } from "@/engine/drawing/layer-edits/structure-edits";
import { type LayerDrag, useLayerDrag } from "@/features/layers/hooks/use-layer-drag";
import { selectActiveLayer } from "@/features/layers/services/layer-commands";
import {
  computeIndent,
  findDropTarget,
  LAYER_ROW_HEIGHT,
  type LayerRowItem,
  listLayerRows,
} from "@/features/layers/services/layer-rows";
import { useLayersPanelStore } from "@/features/layers/store/layers-panel-store";
import { useDocument } from "@/store/editor-store";

import { BackgroundRow } from "./background-row";
import { LAYER_ROW_RADIUS, LayerRow } from "./layer-row";

interface DragFeedbackProps {
  readonly rows: readonly LayerRowItem[];
  readonly drag: LayerDrag;
}

/** The dragged row, and a line where it will be inserted. */
function DragFeedback({ rows, drag }: DragFeedbackProps): ReactElement {
  const theme = useTheme();
  const drawing = useDocument((state) => state.drawing);
  const target = findDropTarget(rows, drag.pointerY + drag.scrollY);
  const lineStyle = {
    top: Math.max(0, target.rowIndex * LAYER_ROW_HEIGHT - drag.scrollY - 1.5),
    left: 6 + computeIndent(target.depth),
    backgroundColor: theme.labelStrong,
    boxShadow: `0 0 0 1px ${theme.surfaceBackground}`,
  };
  const rowStyle = {
    top: drag.pointerY - LAYER_ROW_HEIGHT / 2,
    backgroundColor: theme.surfaceBackground,
    boxShadow: theme.overlayShadow,
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.feedback]}>
      {moveLayer(drawing, drag.row.layer.id, target.position) && (
        <View style={[styles.insertionLine, lineStyle]} />
      )}
      <View style={[styles.draggedRow, rowStyle]}>
        <LayerRow row={{ ...drag.row, depth: 0 }} />
      </View>
    </View>
  );
}

interface LayerListProps {
  readonly onPressActive: () => void;
  readonly onPressBackground: () => void;
}

export function LayerList({ onPressActive, onPressBackground }: LayerListProps): ReactElement {
  const layers = useDocument((state) => state.drawing.layers);
  const activeLayerId = useDocument((state) => selectActiveLayer(state).id);
  const collapsedIds = useStore(useLayersPanelStore(), (state) => state.collapsedIds);
  const rows = useMemo(() => listLayerRows(layers, collapsedIds), [layers, collapsedIds]);
  const listRef = useRef<FlashListRef<LayerRowItem>>(null);
  const { drag, gesture, onLayout, onScroll } = useLayerDrag(rows, listRef);

  function revealActiveRow(): void {
    const list = listRef.current;
    const index = rows.findIndex((row) => row.layer.id === activeLayerId);
    if (!list?.getLayout(0) || index < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex)
      list.scrollToOffset({ offset: Math.max(0, index - 1) * LAYER_ROW_HEIGHT, animated: false });
  }
  const handleActiveLayerChange = useEffectEvent(revealActiveRow);
  useEffect(() => handleActiveLayerChange(), [activeLayerId]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} style={styles.list}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => String(row.layer.id)}
          renderItem={({ item }) => (
            <View style={item.layer.id === drag?.row.layer.id && styles.sourceRow}>
              <LayerRow row={item} onPressActive={onPressActive} />
            </View>
          )}
          ListFooterComponent={<BackgroundRow onPress={onPressBackground} />}
          maintainVisibleContentPosition={{ disabled: true }}
          scrollEnabled={drag === null}
          onLoad={revealActiveRow}
          onScroll={onScroll}
        />
        {drag && <DragFeedback rows={rows} drag={drag} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  sourceRow: { opacity: DISABLED_OPACITY },
  feedback: { pointerEvents: "none" },
  insertionLine: { position: "absolute", right: 0, height: 3, borderRadius: 2 },
  draggedRow: { position: "absolute", left: 56, right: 8, borderRadius: LAYER_ROW_RADIUS },
});
