import { Dimensions } from "react-native";
import { z } from "zod";

import balloonArtwork from "@/assets/artwork/balloon.webp";
import dunesArtwork from "@/assets/artwork/dunes.webp";
import koiArtwork from "@/assets/artwork/koi.webp";
import lakeArtwork from "@/assets/artwork/lake.webp";
import lemonsArtwork from "@/assets/artwork/lemons.webp";
import poppiesArtwork from "@/assets/artwork/poppies.webp";
import { MAX_CANVAS_SIDE_PX } from "@/engine/limits";

const MAX_DPI = 2400;
const PRINT_DPI = 300;
const SCREEN_DPI = 144;

export interface CanvasPreset {
  readonly name: string;
  readonly width: number;
  readonly height: number;
  readonly dpi: number;
  readonly artwork: number;
}

export const DEFAULT_PRESET: CanvasPreset = {
  name: "Square",
  width: 2048,
  height: 2048,
  dpi: PRINT_DPI,
  artwork: dunesArtwork,
};

export function listCanvasPresets(): CanvasPreset[] {
  const { width, height, scale } = Dimensions.get("screen");
  const screenSize = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return [
    { name: "Screen", ...screenSize, dpi: SCREEN_DPI, artwork: lakeArtwork },
    DEFAULT_PRESET,
    { name: "Letter", width: 2550, height: 3300, dpi: PRINT_DPI, artwork: lemonsArtwork },
    { name: "A4", width: 2480, height: 3508, dpi: PRINT_DPI, artwork: poppiesArtwork },
    { name: "Comic", width: 1988, height: 3075, dpi: PRINT_DPI, artwork: koiArtwork },
    { name: "Video", width: 1920, height: 1080, dpi: SCREEN_DPI, artwork: balloonArtwork },
  ];
}

function createIntegerField(maxValue: number): z.ZodType<number, string> {
  const message = `Use 1 to ${maxValue.toLocaleString("en-US")}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(1, message).max(maxValue, message));
}

export const canvasFormSchema = z.object({
  width: createIntegerField(MAX_CANVAS_SIDE_PX),
  height: createIntegerField(MAX_CANVAS_SIDE_PX),
  dpi: createIntegerField(MAX_DPI),
});

export type CanvasForm = z.input<typeof canvasFormSchema>;

export function convertPresetToForm({ width, height, dpi }: CanvasPreset): CanvasForm {
  return { width: String(width), height: String(height), dpi: String(dpi) };
}
