import type { SkColorFilter, SkPaint } from "@shopify/react-native-skia";

import type { Color } from "@/engine/color/color";
import type { RenderContext } from "@/engine/render/render-context";
import type { SkiaApi, SkiaBlendMode } from "@/engine/render/skia-api";

import { getSharedPaint } from "./shared-paint";

/** Maps alpha to `alpha × gain + offset`, clamped to the range 0 to 1. */
export interface AlphaThreshold {
  readonly gain: number;
  readonly offset: number;
}

export interface CoverageFilter extends AlphaThreshold {
  /** Replaces red, green and blue. Its alpha is ignored. */
  readonly tint: Color | null;
  /** Multiplies alpha after the threshold. */
  readonly opacity: number;
}

const IDENTITY_COLOR_ROWS = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0];

function createColorFilter(
  skia: SkiaApi,
  { gain, offset, tint, opacity }: CoverageFilter,
): SkColorFilter {
  const colorRows = tint
    ? [0, 0, 0, 0, tint[0], 0, 0, 0, 0, tint[1], 0, 0, 0, 0, tint[2]]
    : IDENTITY_COLOR_ROWS;
  const paintFilter = skia.ColorFilter.MakeMatrix([...colorRows, 0, 0, 0, gain, offset]);
  if (opacity === 1) return paintFilter;

  // One matrix cannot also apply `opacity`, because the threshold must clamp alpha first.
  const opacityFilter = skia.ColorFilter.MakeMatrix([...IDENTITY_COLOR_ROWS, 0, 0, 0, opacity, 0]);
  const colorFilter = skia.ColorFilter.MakeCompose(opacityFilter, paintFilter);
  paintFilter.dispose();
  opacityFilter.dispose();
  return colorFilter;
}

/** Returns a shared paint for the layer that holds a stroke's coverage. It is valid until the next call. */
export function getCoveragePaint(
  context: RenderContext,
  blendMode: SkiaBlendMode,
  filter: CoverageFilter,
): SkPaint {
  return getSharedPaint(context, "coverage", blendMode, filter, (paint) => {
    const colorFilter = createColorFilter(context.skia, filter);
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  });
}
