/** Makes Skia's WebAssembly build, which the preview and Node use, behave like its native build. */
import type { CanvasKit, GrDirectContext, Surface, WebGLContextHandle } from "canvaskit-wasm";

import { CHANNEL_COUNT } from "@/engine/render/pixel-image";
import type { SkiaApi } from "@/engine/render/skia-api";

/** CanvasKit's CPU surfaces are unpremultiplied, which disables Skia's fast blitters. */
function premultiplySoftwareSurfaces(canvasKit: CanvasKit): void {
  const prototypeSurface = canvasKit.MakeSurface(1, 1);
  const createSurface = (width: number, height: number): Surface | null =>
    prototypeSurface?.makeSurface({
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    }) ?? null;
  canvasKit.MakeSurface = createSurface;
}

/** A phone has one GPU context for all offscreen surfaces of a thread, and so compiles each shader once. */
function shareOffscreenContext(canvasKit: CanvasKit): void {
  const { GetWebGLContext, MakeWebGLContext } = canvasKit;
  let offscreenHandle: WebGLContextHandle | undefined;
  let offscreenContext: GrDirectContext | null | undefined;
  canvasKit.GetWebGLContext = (canvas, options) =>
    canvas instanceof OffscreenCanvas
      ? (offscreenHandle ??= GetWebGLContext.call(canvasKit, canvas, options))
      : GetWebGLContext.call(canvasKit, canvas, options);
  canvasKit.MakeWebGLContext = (handle) =>
    handle === offscreenHandle
      ? (offscreenContext ??= MakeWebGLContext.call(canvasKit, handle))
      : MakeWebGLContext.call(canvasKit, handle);
}

/** CanvasKit skips the flush of a surface while a layer is open. Flushing a sibling submits all work. */
function flushOpenLayers(canvasKit: CanvasKit): void {
  const { MakeRenderTarget } = canvasKit;
  function createRenderTarget(...parameters: unknown[]): Surface | null {
    const surface: Surface | null = Reflect.apply(MakeRenderTarget, canvasKit, parameters);
    if (!surface) return null;
    const sibling = surface.makeSurface({ ...surface.imageInfo(), width: 1, height: 1 });
    surface.flush = () => {
      sibling.getCanvas().clear(canvasKit.TRANSPARENT);
      sibling.flush();
    };
    return surface;
  }
  canvasKit.MakeRenderTarget = createRenderTarget;
}

function joinColors(colors: readonly Float32Array[]): Float32Array {
  const channels = new Float32Array(colors.length * CHANNEL_COUNT);
  colors.forEach((color, index) => channels.set(color, index * CHANNEL_COUNT));
  return channels;
}

/** `skia` must be backed by `canvasKit`. */
export function adaptWebSkia(skia: SkiaApi, canvasKit: CanvasKit): SkiaApi {
  premultiplySoftwareSurfaces(canvasKit);
  shareOffscreenContext(canvasKit);
  flushOpenLayers(canvasKit);
  return {
    ...skia,
    // The web build joins the colors in quadratic time, unless they are joined already.
    MakeVertices: (mode, positions, texturePoints, colors, indices) =>
      skia.MakeVertices(mode, positions, texturePoints, colors && [joinColors(colors)], indices),
  };
}
