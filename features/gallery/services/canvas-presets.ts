import { Dimensions } from "react-native";

import balloonArtwork from "@/assets/artwork/balloon.webp";
import dunesArtwork from "@/assets/artwork/dunes.webp";
import koiArtwork from "@/assets/artwork/koi.webp";
import lakeArtwork from "@/assets/artwork/lake.webp";
import lemonsArtwork from "@/assets/artwork/lemons.webp";
import poppiesArtwork from "@/assets/artwork/poppies.webp";
import { PAPER_SIZES } from "@/constants/paper-sizes";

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
    { ...PAPER_SIZES.letter, artwork: lemonsArtwork },
    { ...PAPER_SIZES.a4, artwork: poppiesArtwork },
    { ...PAPER_SIZES.comic, artwork: koiArtwork },
    { name: "Video", width: 1920, height: 1080, dpi: SCREEN_DPI, artwork: balloonArtwork },
  ];
}
