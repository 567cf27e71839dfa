import type { Bounds } from "@/engine/geometry/bounds";
import { transformBounds } from "@/engine/geometry/matrix";
import { warpBounds } from "@/engine/geometry/warp-bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement, Modifier } from "./element";

/** Returns bounds that contain the content of `bounds` after `modifier`. */
export function applyModifierToBounds(bounds: Bounds, modifier: Modifier): Bounds {
  if (modifier.kind === "transform") return transformBounds(modifier.matrix, bounds);
  if (modifier.kind === "warp") return warpBounds(modifier.mesh, bounds);
  return bounds;
}

const getModifiedBounds = memoizeByIdentity((element: DrawingElement) =>
  element.modifiers.reduce(applyModifierToBounds, element.localBounds),
);

/** Returns canvas bounds that contain all paint of `element`, after its modifiers. */
export function getElementBounds(element: DrawingElement): Bounds {
  return element.modifiers.length === 0 ? element.localBounds : getModifiedBounds(element);
}
