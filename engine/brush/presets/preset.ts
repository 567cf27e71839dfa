import type { Brush } from "@/engine/brush/brush";

import type { TextureName } from "./textures";

/** The settings of a built-in brush that differ from `NEUTRAL_BRUSH_SETTINGS`. */
export interface Preset extends Partial<Omit<Brush, "category" | "tipImage" | "grainImage">> {
  readonly id: string;
  readonly name: string;
  readonly tip?: TextureName;
  readonly grain?: TextureName;
}
