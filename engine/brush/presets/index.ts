import type { Brush } from "@/engine/brush/brush";
import { NEUTRAL_BRUSH_SETTINGS } from "@/engine/brush/default-brush";
import { memoizeByIdentity } from "@/engine/memoize";

import { DRY_BRUSH_PRESETS } from "./bristle-presets";
import { CHALK_PRESETS, CHARCOAL_PRESETS, GRAPHITE_PRESETS, PENCIL_PRESETS } from "./dry-presets";
import { CALLIGRAPHY_PRESETS, INK_PRESETS, MARKER_PRESETS } from "./ink-presets";
import type { Preset } from "./preset";
import { AIRBRUSH_PRESETS, SPATTER_PRESETS, TEXTURE_PRESETS } from "./stamp-presets";
import { getTexture } from "./textures";
import {
  BLENDER_PRESETS,
  GOUACHE_PRESETS,
  OIL_PRESETS,
  WATERCOLOR_PRESETS,
  WET_PAINT_PRESETS,
} from "./wet-presets";

const PRESETS_BY_CATEGORY: Record<string, readonly Preset[]> = {
  Ink: INK_PRESETS,
  Pencil: PENCIL_PRESETS,
  Graphite: GRAPHITE_PRESETS,
  Marker: MARKER_PRESETS,
  "Wet Paint": WET_PAINT_PRESETS,
  Oil: OIL_PRESETS,
  Watercolor: WATERCOLOR_PRESETS,
  Gouache: GOUACHE_PRESETS,
  "Dry Brush": DRY_BRUSH_PRESETS,
  Chalk: CHALK_PRESETS,
  Charcoal: CHARCOAL_PRESETS,
  Calligraphy: CALLIGRAPHY_PRESETS,
  Airbrush: AIRBRUSH_PRESETS,
  Spatter: SPATTER_PRESETS,
  Texture: TEXTURE_PRESETS,
  Blender: BLENDER_PRESETS,
};

type CategorizedPreset = Preset & Pick<Brush, "category">;

const PRESETS = Object.entries(PRESETS_BY_CATEGORY).flatMap(([category, presets]) =>
  presets.map((preset): CategorizedPreset => ({ ...preset, category })),
);

const getBrushOfPreset = memoizeByIdentity(
  ({ tip, grain, ...settings }: CategorizedPreset): Brush => ({
    ...NEUTRAL_BRUSH_SETTINGS,
    ...settings,
    tipImage: tip ? getTexture(tip) : null,
    grainImage: grain ? getTexture(grain) : null,
  }),
);

/** Returns the built-in brushes in library order. Each is the same object on every call. */
export function listPresetBrushes(): Brush[] {
  return PRESETS.map(getBrushOfPreset);
}

export function findPresetBrush(brushId: string): Brush | null {
  const preset = PRESETS.find(({ id }) => id === brushId);
  return preset ? getBrushOfPreset(preset) : null;
}

export function getPresetBrush(brushId: string): Brush {
  const brush = findPresetBrush(brushId);
  if (!brush) throw new RangeError(`brushId "${brushId}" is not a preset`);
  return brush;
}
