import type { Color, ColorProfile } from "@/engine/color/color";

import type { Layer } from "./layer";

export interface CanvasSettings {
  readonly width: number;
  readonly height: number;
  readonly dpi: number;
  readonly colorProfile: ColorProfile;
}

/** The undoable content of a drawing file, as immutable plain data. */
export interface Drawing extends CanvasSettings {
  readonly backgroundColor: Color;
  readonly backgroundVisible: boolean;
  /** Bottom first. */
  readonly layers: readonly Layer[];
}
