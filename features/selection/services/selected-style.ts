import type { Brush } from "@/engine/brush/brush";
import type { Color } from "@/engine/color/color";
import { listSelectedElements, type Selection } from "@/engine/drawing/selection";
import { computeColorKey } from "@/engine/drawing/selection-queries";
import { memoizeByIdentity } from "@/engine/memoize";

/** What the restyle controls show: the most common color, and the brush and width of the last stroke. */
export interface SelectedStyle {
  readonly color: Color | null;
  readonly opacity: number;
  readonly brush: Brush | null;
  readonly hasMixedBrushes: boolean;
  readonly diameterPx: number | null;
}

function findMostCommonColor(colors: readonly Color[]): Color | null {
  const counts = new Map<number, number>();
  let mostCommon: { color: Color | null; count: number } = { color: null, count: 0 };
  for (const color of colors) {
    const key = computeColorKey(color);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count > mostCommon.count) mostCommon = { color, count };
  }
  return mostCommon.color;
}

export const getSelectedStyle = memoizeByIdentity((selection: Selection): SelectedStyle => {
  const elements = listSelectedElements(selection);
  const strokes = elements.filter((element) => element.kind === "stroke");
  const color = findMostCommonColor(
    elements.filter((element) => element.kind !== "image").map((element) => element.color),
  );
  const brush = strokes.at(-1)?.brushSnapshot ?? null;
  return {
    color,
    opacity: color?.[3] ?? elements.find((element) => element.kind === "image")?.opacity ?? 1,
    brush,
    hasMixedBrushes: strokes.some((stroke) => stroke.brushSnapshot.id !== brush?.id),
    diameterPx: strokes.at(-1)?.diameterPx ?? null,
  };
});
