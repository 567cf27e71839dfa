import type { Drawing } from "@/engine/drawing/drawing";
import {
  createGroupLayer,
  isTrackLayer,
  type GroupLayer,
  type Layer,
  type LayerId,
  readsBackdrop,
} from "@/engine/drawing/layer";
import {
  flattenLayers,
  getGroupLayer,
  getLayerPath,
  getNextLayerId,
} from "@/engine/drawing/layer-tree";
import type { LayerPosition, Operation } from "@/engine/drawing/operation";
import { computeNestingDepth } from "@/engine/drawing/validation";
import { MAX_NESTING_DEPTH } from "@/engine/limits";

import { deleteLayer } from "./content-edits";
import {
  createLayerName,
  findClippingBaseIndex,
  getClippedLayersAbove,
  type LayerEdit,
  locateLayer,
} from "./layer-edit";

function getParentPath(drawing: Drawing, parentId: LayerId | null): Layer[] {
  return parentId === null ? [] : getLayerPath(drawing, parentId);
}

function fitsNestingLimit(drawing: Drawing, parentId: LayerId | null, layer: Layer): boolean {
  return (
    getParentPath(drawing, parentId).length + computeNestingDepth([layer]) <= MAX_NESTING_DEPTH
  );
}

function nestsTrack(drawing: Drawing, parentId: LayerId | null, layer: Layer): boolean {
  return (
    getParentPath(drawing, parentId).some(isTrackLayer) && flattenLayers([layer]).some(isTrackLayer)
  );
}

function createMoves(layers: readonly Layer[], { parentId, index }: LayerPosition): Operation[] {
  return layers.map((layer, offset) => ({
    kind: "moveLayer",
    layerId: layer.id,
    position: { parentId, index: index + offset },
  }));
}

/**
 * Groups the siblings from `bottomLayerId` to `topLayerId`, extended to whole clipping groups so
 * that the picture does not change. Returns null if that would exceed the nesting limit.
 */
export function groupLayers(
  drawing: Drawing,
  topLayerId: LayerId,
  bottomLayerId: LayerId = topLayerId,
): LayerEdit | null {
  const top = locateLayer(drawing, topLayerId);
  const startIndex = findClippingBaseIndex(locateLayer(drawing, bottomLayerId));
  const children = top.siblings.slice(
    startIndex,
    top.index + 1 + getClippedLayersAbove(top).length,
  );
  const group = createGroupLayer({
    id: getNextLayerId(drawing),
    name: createLayerName(drawing, "Group"),
    passThrough: true,
  });
  if (!fitsNestingLimit(drawing, top.parentId, { ...group, children })) return null;
  return {
    title: "Group layers",
    operations: [
      {
        kind: "insertLayer",
        layer: group,
        position: { parentId: top.parentId, index: startIndex },
      },
      ...createMoves(children, { parentId: group.id, index: 0 }),
    ],
  };
}

export function ungroupLayers(drawing: Drawing, groupId: LayerId): LayerEdit {
  const { children } = getGroupLayer(drawing, groupId);
  if (children.length === 0) return deleteLayer(drawing, groupId);
  return {
    title: "Ungroup layers",
    operations: [
      ...createMoves(children, locateLayer(drawing, groupId)),
      { kind: "removeLayer", layerId: groupId },
    ],
  };
}

/** True if `group` has no setting that affects the picture, so that ungrouping loses nothing. */
export function isNeutralGroup(drawing: Drawing, group: GroupLayer): boolean {
  const hasClipping =
    group.clipped ||
    group.children[0]?.clipped ||
    getClippedLayersAbove(locateLayer(drawing, group.id)).length > 0;
  const blendsNeutrally =
    group.passThrough || (group.blendMode === "normal" && !group.children.some(readsBackdrop));
  return (
    !group.track &&
    group.visible &&
    group.opacity === 1 &&
    !group.mask &&
    !hasClipping &&
    blendsNeutrally
  );
}

/**
 * `target.index` counts the siblings before the move. Returns null if the layer would not move, would
 * end up inside itself, would put a track inside a track, or would exceed the nesting limit.
 */
export function moveLayer(
  drawing: Drawing,
  layerId: LayerId,
  target: LayerPosition,
): LayerEdit | null {
  const source = locateLayer(drawing, layerId);
  const { parentId } = target;
  const hasSameParent = source.parentId === parentId;
  const index = hasSameParent && source.index < target.index ? target.index - 1 : target.index;
  const isValid =
    !getParentPath(drawing, parentId).includes(source.layer) &&
    !nestsTrack(drawing, parentId, source.layer) &&
    fitsNestingLimit(drawing, parentId, source.layer);
  if (!isValid || (hasSameParent && index === source.index)) return null;
  return {
    title: "Move layer",
    operations: createMoves([source.layer], { parentId, index }),
    activeLayerId: layerId,
  };
}
