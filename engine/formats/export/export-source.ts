import type { ColorProfile } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { getBoundsSize } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import type { RenderContext } from "@/engine/render/render-context";
import { computeOutputSize, type RegionOptions } from "@/engine/render/render-region";

/** A native encoder takes a whole bitmap and cannot be sliced, so larger images are streamed. */
const MAX_NATIVE_PIXEL_COUNT = 4096 * 4096;

export const EXPORT_COLOR_SPACES = ["srgb", "p3", "cmyk"] as const;
export const PRESS_PROFILE_IDS = ["fogra39", "swop"] as const;
export const EXPORT_QUALITIES = ["maximum", "high", "medium"] as const;

export type ExportColorSpace = (typeof EXPORT_COLOR_SPACES)[number];
export type PressProfileId = (typeof PRESS_PROFILE_IDS)[number];
export type ExportQuality = (typeof EXPORT_QUALITIES)[number];

export const QUALITY_PERCENTAGES: Record<ExportQuality, number> = {
  maximum: 98,
  high: 92,
  medium: 78,
};

export interface StillOptions {
  /** Output pixels per canvas pixel. */
  readonly scale: number;
  readonly colorSpace: ExportColorSpace;
  /** Applies if `colorSpace` is "cmyk". */
  readonly pressProfileId: PressProfileId;
  readonly bitDepth: 8 | 16;
  /** Applies to lossy formats. Only "maximum" never subsamples chroma. */
  readonly quality: ExportQuality;
}

export const DEFAULT_STILL_OPTIONS: StillOptions = {
  scale: 1,
  colorSpace: "srgb",
  pressProfileId: "fogra39",
  bitDepth: 8,
  quality: "maximum",
};

/** What a still exporter renders. */
export interface ExportSource extends StillOptions, Pick<RegionOptions, "bounds" | "buffer"> {
  readonly context: RenderContext;
  readonly drawing: Drawing;
}

export function getOutputSize({ drawing, bounds, scale }: ExportSource): Size {
  return computeOutputSize(bounds ? getBoundsSize(bounds) : drawing, scale);
}

/** Scaling adds pixels and keeps the physical size. */
export function getOutputDpi({ drawing, scale }: ExportSource): number {
  return drawing.dpi * scale;
}

/** CMYK is separated from sRGB pixels. */
export function getRenderProfile({ colorSpace }: StillOptions): ColorProfile {
  return colorSpace === "p3" ? "p3" : "srgb";
}

export function hasOpaqueBackground({ backgroundVisible, backgroundColor }: Drawing): boolean {
  return backgroundVisible && backgroundColor[3] === 1;
}

export function fitsNativeEncoder(source: ExportSource): boolean {
  const { width, height } = getOutputSize(source);
  return width * height <= MAX_NATIVE_PIXEL_COUNT;
}
