import { brushSchema } from "@/engine/brush/brush";
import { NEUTRAL_BRUSH_SETTINGS } from "@/engine/brush/default-brush";
import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import { paintPixels } from "@/engine/render/paint-pixels";
import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";
import { createImageFromPixels, encodePng, type PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { computeOutputSize } from "@/engine/render/render-region";
import { FilterMode, MipmapMode } from "@/engine/render/skia-api";
import { BLACK } from "@/engine/color/color";

import type { ImportChange, ImportedBrush, ImportedBrushes } from "./importer";

/** Every drawing embeds the images of its brushes, so they stay small. */
const MAX_TIP_SIDE_PX = 384;
const MAX_GRAIN_SIDE_PX = 512;
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];
/** Closer stamps cost more and look the same. */
const SPACING_RANGE = [0.05, 5] as const;
const MAX_SCATTER = 10;

const importedBrushSchema = brushSchema.omit({ id: true, category: true });

export type BrushSettings = Partial<ImportedBrush>;

export interface ConvertedBrush {
  readonly settings: BrushSettings & Pick<ImportedBrush, "name" | "spacing" | "scatter">;
  /** User-facing sentences. */
  readonly changeDescriptions: readonly string[];
}

interface BrushImageOptions {
  readonly isInverted?: boolean;
  readonly flipX?: boolean;
  readonly flipY?: boolean;
}

/** Draws the luma of `source`, scaled to `drawnSize`, at the center of a black image. */
function* encodeBrushImage(
  context: RenderContext,
  source: PixelImage,
  drawnSize: Size,
  outputSize: Size,
  { isInverted, flipX, flipY }: BrushImageOptions,
): Job<ContentBlob> {
  const { skia } = context;
  const row = isInverted
    ? [...LUMA_WEIGHTS.map((weight) => -weight), 0, 1]
    : [...LUMA_WEIGHTS, 0, 0];
  const pixels = yield* paintPixels(context, createSizeBounds(outputSize), function* (canvas) {
    const image = createImageFromPixels(skia, source);
    const filter = skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0]);
    const paint = skia.Paint();
    paint.setColorFilter(filter);
    canvas.drawColor(Float32Array.from(BLACK));
    canvas.translate(outputSize.width / 2, outputSize.height / 2);
    canvas.scale(flipX ? -1 : 1, flipY ? -1 : 1);
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width: source.width, height: source.height },
      { x: -drawnSize.width / 2, y: -drawnSize.height / 2, ...drawnSize },
      FilterMode.Linear,
      MipmapMode.Linear,
      paint,
    );
    [paint, filter, image].forEach((resource) => resource.dispose());
  });
  return createContentBlob(encodePng(skia, pixels));
}

function shrinkToFit(size: Size, maxSidePx: number): Size {
  return computeOutputSize(size, Math.min(1, maxSidePx / Math.max(size.width, size.height)));
}

/** White in `source` paints, unless `options.isInverted`. */
export function* convertTipImage(
  context: RenderContext,
  source: PixelImage,
  options: BrushImageOptions,
): Job<BrushSettings> {
  const size = shrinkToFit(source, MAX_TIP_SIDE_PX);
  const side = Math.max(size.width, size.height);
  const square = { width: side, height: side };
  return { tipImage: yield* encodeBrushImage(context, source, size, square, options), hardness: 1 };
}

/** `repeatWidthPx` is the width on the canvas of one repeat of `source`. */
export function* convertGrainImage(
  context: RenderContext,
  source: PixelImage,
  repeatWidthPx: number,
  options: BrushImageOptions,
): Job<BrushSettings> {
  const size = shrinkToFit(source, MAX_GRAIN_SIDE_PX);
  const grainImage = yield* encodeBrushImage(context, source, size, size, options);
  return { grainImage, grainScale: Math.max(1, repeatWidthPx) / size.width, grainDetail: 0 };
}

export function clampFraction(value: number): number {
  return clamp(value, 0, 1);
}

/** Completes and validates the settings. Both source programs paint by stamping. */
export function collectBrushes(
  name: string,
  converted: readonly ConvertedBrush[],
): ImportedBrushes {
  if (converted.length === 0) throw new RangeError(`brush file "${name}" has no brushes`);
  const brushes = converted.map(({ settings }) =>
    importedBrushSchema.parse({
      ...NEUTRAL_BRUSH_SETTINGS,
      custom: true,
      geometry: "stamps",
      ...settings,
      spacing: clamp(settings.spacing, ...SPACING_RANGE),
      scatter: clamp(settings.scatter, 0, MAX_SCATTER),
    }),
  );
  const changes = converted
    .filter(({ changeDescriptions }) => changeDescriptions.length > 0)
    .map(({ settings, changeDescriptions }): ImportChange => ({
      subject: settings.name,
      description: changeDescriptions.join(" "),
    }));
  return { kind: "brushes", name, brushes, changes };
}
