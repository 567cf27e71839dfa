import type { Brush } from "@/engine/brush/brush";
import type { Color } from "@/engine/color/color";
import { listSelectedElements, type Selection } from "@/engine/drawing/selection";
import { memoizeByIdentity } from "@/engine/memoize";

/** What the restyle controls show: the values of the last selected element that has each. */
export interface SelectedStyle {
  readonly color: Color | null;
  readonly opacity: number;
  readonly brush: Brush | null;
  readonly hasMixedBrushes: boolean;
  readonly diameterPx: number | null;
}

export const getSelectedStyle = memoizeByIdentity((selection: Selection): SelectedStyle => {
  const elements = listSelectedElements(selection);
  const strokes = elements.filter((element) => element.kind === "stroke");
  const color = elements.filter((element) => element.kind !== "image").at(-1)?.color ?? null;
  const brush = strokes.at(-1)?.brushSnapshot ?? null;
  return {
    color,
    opacity: color?.[3] ?? elements.find((element) => element.kind === "image")?.opacity ?? 1,
    brush,
    hasMixedBrushes: strokes.some((stroke) => stroke.brushSnapshot.id !== brush?.id),
    diameterPx: strokes.at(-1)?.diameterPx ?? null,
  };
});
