import { composeMatrices, IDENTITY_MATRIX } from "@/engine/geometry/matrix";

import type { DrawingElement } from "./element";

/**
 * Returns a value that is equal for the tiles of one bitmap, and unique for any other element. A copy
 * of a bitmap keeps its `tileSetId`, so its transforms tell it from the original.
 */
export function getTileSetKey(element: DrawingElement): string | DrawingElement {
  if (element.kind !== "image" || element.tileSetId === undefined) return element;
  const matrices = element.modifiers.flatMap((modifier) =>
    modifier.kind === "transform" ? [modifier.matrix] : [],
  );
  // An erasure on one tile splits its matrices, which changes the rounding of their product.
  const entries = composeMatrices(IDENTITY_MATRIX, ...matrices).map((entry) =>
    Math.round(entry * 1000),
  );
  return `${element.tileSetId}:${entries}`;
}
