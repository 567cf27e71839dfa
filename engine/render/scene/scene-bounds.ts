import { getElementListBounds } from "@/engine/drawing/spatial-index";
import {
  type Bounds,
  EMPTY_BOUNDS,
  expandBounds,
  intersectBounds,
  uniteBounds,
} from "@/engine/geometry/bounds";
import { transformBounds } from "@/engine/geometry/matrix";

import { memoizeByNode, type SceneNode } from "./scene-node";

/** A Gaussian kernel is negligible beyond this many standard deviations. */
export const BLUR_EXTENT_SIGMAS = 3;

const INFINITE_BOUNDS: Bounds = {
  minX: -Infinity,
  minY: -Infinity,
  maxX: Infinity,
  maxY: Infinity,
};

/** Returns the area of the output of `node` that depends on `childBounds` in one of its children. */
export function mapChildBounds(node: SceneNode, childBounds: Bounds): Bounds {
  if (node.kind === "blur") return expandBounds(childBounds, node.sigmaPx * BLUR_EXTENT_SIGMAS);
  if (node.kind === "clip") return intersectBounds(childBounds, node.bounds);
  // Empty and infinite bounds stay as they are under any matrix.
  if (node.kind === "transform" && Number.isFinite(childBounds.minX)) {
    return transformBounds(node.matrix, childBounds);
  }
  return childBounds;
}

export function uniteSceneBounds(nodes: readonly SceneNode[]): Bounds {
  return nodes.map(getSceneBounds).reduce(uniteBounds, EMPTY_BOUNDS);
}

/** Returns bounds outside which `node` is transparent. */
export const getSceneBounds = memoizeByNode((node): Bounds => {
  switch (node.kind) {
    case "color":
      return INFINITE_BOUNDS;
    case "elements":
      return getElementListBounds(node.elements);
    case "segments":
      return node.bounds;
    case "mask":
      return getSceneBounds(node.children[0]);
    default:
      return mapChildBounds(node, uniteSceneBounds(node.children));
  }
});
