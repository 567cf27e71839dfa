import type { Layer, LayerId } from "@/engine/drawing/layer";
import type { LayerPosition } from "@/engine/drawing/operation";

export const LAYER_ROW_HEIGHT = 54;
const GROUP_INDENT = 18;
/** Deeper rows are not indented further, so that their names stay readable. */
const MAX_INDENT_DEPTH = 5;

export interface LayerRowItem {
  readonly layer: Layer;
  readonly position: LayerPosition;
  readonly depth: number;
  readonly isExpanded: boolean;
}

export interface DropTarget {
  /** `position.index` counts the siblings before the move. */
  readonly position: LayerPosition;
  readonly depth: number;
  /** The row at whose top edge the layer is inserted. */
  readonly rowIndex: number;
}

export function computeIndent(depth: number): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * GROUP_INDENT;
}

/** Returns the rows of the panel top first, without the children of collapsed groups. */
export function listLayerRows(
  layers: readonly Layer[],
  collapsedIds: readonly LayerId[],
  parentId: LayerId | null = null,
  depth: number = 0,
): LayerRowItem[] {
  const rowGroups = layers.map((layer, index) => {
    const isExpanded = layer.kind === "group" && !collapsedIds.includes(layer.id);
    const childRows = isExpanded
      ? listLayerRows(layer.children, collapsedIds, layer.id, depth + 1)
      : [];
    return [{ layer, position: { parentId, index }, depth, isExpanded }, ...childRows];
  });
  return rowGroups.reverse().flat();
}

/** Returns where a layer goes if it is dropped `offsetY` below the top of the first row. */
export function findDropTarget(rows: readonly LayerRowItem[], offsetY: number): DropTarget {
  const rowPosition = Math.max(0, offsetY / LAYER_ROW_HEIGHT);
  const rowIndex = Math.floor(rowPosition);
  if (rowIndex >= rows.length)
    return { position: { parentId: null, index: 0 }, depth: 0, rowIndex: rows.length };

  const { layer, position, depth, isExpanded } = rows[rowIndex];
  const fraction = rowPosition - rowIndex;
  if (fraction < (layer.kind === "group" ? 0.25 : 0.5)) {
    return { position: { ...position, index: position.index + 1 }, depth, rowIndex };
  }
  if (layer.kind === "group" && (isExpanded || fraction < 0.75)) {
    return {
      position: { parentId: layer.id, index: layer.children.length },
      depth: depth + 1,
      rowIndex: rowIndex + 1,
    };
  }
  return { position, depth, rowIndex: rowIndex + 1 };
}
