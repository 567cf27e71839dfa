import type { SkPaint, SkShader } from "@shopify/react-native-skia";
import { dequal as isDeepEqual } from "dequal/lite";

import type { Color } from "@/engine/color/color";
import type { RenderContext } from "@/engine/render/render-context";
import type { NativeResource } from "@/engine/render/resource-cache";
import type { SkiaBlendMode } from "@/engine/render/skia-api";

/** A nominal size for the cache's budget. */
const PAINT_BYTE_COUNT = 1024;

interface SharedPaint extends NativeResource {
  readonly paint: SkPaint;
  settings: object | null;
}

function createSharedPaint({ skia }: RenderContext, blendMode: SkiaBlendMode): SharedPaint {
  const paint = skia.Paint();
  paint.setBlendMode(blendMode);
  return { paint, settings: null, dispose: () => paint.dispose() };
}

/**
 * Returns the one paint for `name` and `blendMode`, which is valid until the next call. It calls
 * `applySettings` only if `settings` changed, because consecutive strokes usually share them.
 */
export function getSharedPaint(
  context: RenderContext,
  name: string,
  blendMode: SkiaBlendMode,
  settings: object,
  applySettings: (paint: SkPaint) => void,
): SkPaint {
  const shared = context.resources.getResource(
    `${name}Paint:${blendMode}`,
    () => createSharedPaint(context, blendMode),
    () => PAINT_BYTE_COUNT,
  );
  if (!isDeepEqual(shared.settings, settings)) {
    applySettings(shared.paint);
    shared.settings = settings;
  }
  return shared.paint;
}

/** Returns a shared antialiased paint, which is valid until the next call. */
export function getSolidPaint(
  context: RenderContext,
  color: Color,
  blendMode: SkiaBlendMode,
): SkPaint {
  return getSharedPaint(context, "solid", blendMode, color, (paint) =>
    paint.setColor(Float32Array.from(color)),
  );
}

export function getShaderPaint(
  context: RenderContext,
  cacheKey: object,
  blendMode: SkiaBlendMode,
  createShader: () => SkShader,
): SkPaint {
  function createPaint(): SkPaint {
    const paint = context.skia.Paint();
    const shader = createShader();
    paint.setShader(shader);
    paint.setBlendMode(blendMode);
    shader.dispose();
    return paint;
  }

  return context.resources.getResource(cacheKey, createPaint, () => PAINT_BYTE_COUNT);
}
