import { composeMatrices } from "@/engine/geometry/matrix";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement, Modifier } from "./element";

/**
 * Appends `modifier` to each element, multiplying adjacent matrices into one. Elements that shared
 * their last transform also share the product, so that a file stores it once.
 */
export function appendModifierToAll<Element extends DrawingElement>(
  elements: readonly Element[],
  modifier: Modifier,
): Element[] {
  const getTail = memoizeByIdentity((lastModifier: Modifier): Modifier[] =>
    lastModifier.kind === "transform" && modifier.kind === "transform"
      ? [{ kind: "transform", matrix: composeMatrices(lastModifier.matrix, modifier.matrix) }]
      : [lastModifier, modifier],
  );
  return elements.map((element) => {
    const lastModifier = element.modifiers.at(-1);
    const tail = lastModifier ? getTail(lastModifier) : [modifier];
    return { ...element, modifiers: element.modifiers.slice(0, -1).concat(tail) };
  });
}

export function appendModifier<Element extends DrawingElement>(
  element: Element,
  modifier: Modifier,
): Element {
  return appendModifierToAll([element], modifier)[0];
}
