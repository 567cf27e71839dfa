import { type Color, type ColorProfile, WHITE } from "@/engine/color/color";
import type { Size } from "@/engine/geometry/point";

import { createPaintLayer, type Layer } from "./layer";
import type { Model3D } from "./model/model";

export interface CanvasSettings {
  readonly width: number;
  readonly height: number;
  readonly dpi: number;
  readonly colorProfile: ColorProfile;
}

/** Equal pages on one canvas. `computePageFrames` derives their frames. */
export interface PageLayout {
  readonly pageCount: number;
  readonly pageSize: Size;
  readonly marginPx: number;
}

/** The undoable content of a drawing file, as immutable plain data. */
export interface Drawing extends CanvasSettings {
  readonly backgroundColor: Color;
  readonly backgroundVisible: boolean;
  readonly pageLayout: PageLayout | null;
  readonly model: Model3D | null;
  /** Bottom first. */
  readonly layers: readonly Layer[];
}

/** Returns the canvas settings alone, without the other fields of the argument. */
export function getCanvasSettings({
  width,
  height,
  dpi,
  colorProfile,
}: CanvasSettings): CanvasSettings {
  return { width, height, dpi, colorProfile };
}

/** Returns a drawing with a white background and one empty paint layer. */
export function createDrawing(canvasSettings: CanvasSettings): Drawing {
  return {
    ...getCanvasSettings(canvasSettings),
    backgroundColor: WHITE,
    backgroundVisible: true,
    pageLayout: null,
    model: null,
    layers: [createPaintLayer({ id: 1, name: "Layer 1" })],
  };
}
