import type { SkRuntimeEffect } from "@shopify/react-native-skia";

import { createResourceCache, type ResourceCache } from "./resource-cache";
import type { SkiaApi } from "./skia-api";
import { createSurfacePool, type SurfacePool } from "./surface-pool";

const RESOURCE_BUDGET_BYTE_COUNT = 96 * 1024 * 1024;

/** The Skia API and the native objects that all rendering shares. The app creates one. */
export interface RenderContext {
  readonly skia: SkiaApi;
  readonly resources: ResourceCache;
  readonly surfaces: SurfacePool;
  /** Compiles each `skslSource` once. */
  getRuntimeEffect(skslSource: string): SkRuntimeEffect;
}

export function createRenderContext(skia: SkiaApi): RenderContext {
  const runtimeEffects = new Map<string, SkRuntimeEffect>();

  return {
    skia,
    resources: createResourceCache(RESOURCE_BUDGET_BYTE_COUNT),
    surfaces: createSurfacePool(skia),
    getRuntimeEffect(skslSource) {
      const effect = runtimeEffects.get(skslSource) ?? skia.RuntimeEffect.Make(skslSource);
      if (!effect) throw new Error(`skslSource failed to compile:\n${skslSource}`);
      runtimeEffects.set(skslSource, effect);
      return effect;
    },
  };
}
