import { type Color, type ColorProfile, WHITE } from "@/engine/color/color";

import { createPaintLayer, type Layer } from "./layer";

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
    layers: [createPaintLayer({ id: 1, name: "Layer 1" })],
  };
}
