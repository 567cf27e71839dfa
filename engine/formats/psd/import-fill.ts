/** Photoshop omits the pixels of fill layers and shapes from 16-bit and 32-bit documents. */
import type { SkShader } from "@shopify/react-native-skia";
import type {
  Color as PsdColor,
  EffectSolidGradient,
  ExtraGradientInfo,
  VectorContent,
} from "ag-psd";

import { BLACK, type Color } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { paintPixels } from "@/engine/render/paint-pixels";
import { createTileElements, encodeTiles } from "@/engine/formats/import/image-tiles";
import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";
import { computeOutputSize } from "@/engine/render/render-region";
import { type SkiaApi, SkiaBlendMode, TileMode } from "@/engine/render/skia-api";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

import type { PsdImport } from "./read-psd";

type Gradient = EffectSolidGradient & ExtraGradientInfo;

interface GradientStop {
  readonly location: number;
  readonly color: Color;
}

function convertColor(color: PsdColor): Color {
  const createColor = (channels: number[], maxValue: number): Color => {
    const [red, green, blue] = channels.map((value) => clamp(value / maxValue || 0, 0, 1));
    return [red, green, blue, 1];
  };
  if ("r" in color) return createColor([color.r, color.g, color.b], 0xff);
  if ("fr" in color) return createColor([color.fr, color.fg, color.fb], 1);
  if (!("k" in color)) return BLACK;
  const inks = "c" in color ? [color.c, color.m, color.y] : [0, 0, 0];
  return createColor(
    inks.map((ink) => (0xff - ink) * (0xff - color.k)),
    0xff * 0xff,
  );
}

function createGradientShader(
  skia: SkiaApi,
  { style, angle = 0, scale = 1, reverse }: Gradient,
  stops: readonly GradientStop[],
  { width, height }: Size,
): SkShader {
  const orderedStops = stops
    .map((stop) => (reverse ? { ...stop, location: 1 - stop.location } : stop))
    .sort((first, second) => first.location - second.location);
  const colors = orderedStops.map(({ color }) => Float32Array.from(color));
  // The native gradient factories throw for fewer than 2 colors.
  if (colors.length === 1) return skia.Shader.MakeColor(colors[0]);
  const locations = orderedStops.map(({ location }) => location);
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const radius = (scale * Math.min(width / Math.abs(cosine), height / Math.abs(sine))) / 2;
  const [start, center, end] = [-radius, 0, radius].map((distance) =>
    skia.Point(width / 2 + distance * cosine, height / 2 - distance * sine),
  );
  return style === "radial"
    ? skia.Shader.MakeRadialGradient(center, radius, colors, locations, TileMode.Clamp)
    : skia.Shader.MakeLinearGradient(start, end, colors, locations, TileMode.Clamp);
}

/** Returns the shader of the colors, followed by that of the opacity if the fill has one. */
function createFillShaders(skia: SkiaApi, fill: VectorContent, size: Size): SkShader[] {
  if (fill.type === "color")
    return [skia.Shader.MakeColor(Float32Array.from(convertColor(fill.color)))];
  if (fill.type !== "solid") return [];
  const stopLists: GradientStop[][] = [
    fill.colorStops.map(({ location, color }) => ({ location, color: convertColor(color) })),
    fill.opacityStops.map(({ location, opacity }) => ({ location, color: [0, 0, 0, opacity] })),
  ];
  return stopLists
    .filter((stops) => stops.length > 0)
    .map((stops) => createGradientShader(skia, fill, stops, size));
}

/** Renders a color or a gradient as one tile that is stretched over the canvas. */
export function* rasterizeFill(
  { psd, renderContext, conversion }: PsdImport,
  fill: VectorContent,
): Job<DrawingElement[]> {
  const size = computeOutputSize(psd, Math.min(1, TILE_SIZE_PX / Math.max(psd.width, psd.height)));
  const image = yield* paintPixels(renderContext, createSizeBounds(size), function* (canvas) {
    const paint = renderContext.skia.Paint();
    for (const shader of createFillShaders(renderContext.skia, fill, size)) {
      paint.setShader(shader);
      canvas.drawPaint(paint);
      paint.setBlendMode(SkiaBlendMode.DstIn);
      shader.dispose();
    }
    paint.dispose();
  });
  const tiles = yield* encodeTiles(renderContext, image, { x: 0, y: 0 }, conversion);
  return createTileElements(tiles.map((tile) => ({ ...tile, localBounds: createSizeBounds(psd) })));
}
