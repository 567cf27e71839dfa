import type { Brush } from "@/engine/brush/brush";
import { findPresetBrush } from "@/engine/brush/presets";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";

export interface BrushGroup {
  readonly key: string;
  readonly label: string;
  readonly brushes: readonly Brush[];
}

export function getCategoryKey(category: string): string {
  return `category:${category}`;
}

/** Returns Recent, All, the user's categories and the built-in ones, without empty groups. */
export function groupBrushes(
  allBrushes: readonly Brush[],
  recentBrushIds: readonly string[],
  toolId: PaintToolId,
): BrushGroup[] {
  // Only a mesh can carry color, so other tips would all blend alike.
  const brushes = allBrushes.filter(({ geometry }) => toolId !== "blend" || geometry === "mesh");
  const recentBrushes = recentBrushIds.flatMap((brushId) =>
    brushes.filter(({ id }) => id === brushId),
  );
  const customFirst = [...brushes.filter(({ custom }) => custom), ...brushes];
  const categories = [...new Set(customFirst.map(({ category }) => category))];
  return [
    { key: "recent", label: "Recent", brushes: recentBrushes },
    { key: "all", label: "All", brushes },
    ...categories.map((label) => ({
      key: getCategoryKey(label),
      label,
      brushes: brushes.filter(({ category }) => category === label),
    })),
  ].filter((group) => group.brushes.length > 0);
}

/** Returns true for a category that has no built-in brush. */
export function isCustomSet({ key, label, brushes }: BrushGroup): boolean {
  return key === getCategoryKey(label) && !brushes.some(({ id }) => findPresetBrush(id));
}
