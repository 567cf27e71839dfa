import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import initializeCanvasKit from "canvaskit-wasm/full";

import type { SkiaApi } from "@/engine/render/skia-api";

import { adaptWebSkia } from "./adapt-web-skia";

/** Loads Skia's WebAssembly build, which renders on the CPU. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  const canvasKit = await initializeCanvasKit();
  // CanvasKit's own surfaces blend in floats, as a GPU does, so they stand in for GPU surfaces.
  const { Surface: floatSurfaces } = JsiSkApi({ ...canvasKit });
  const skia = adaptWebSkia(JsiSkApi(canvasKit), canvasKit);
  skia.Surface.MakeOffscreen = (width, height) => floatSurfaces.Make(width, height);
  return skia;
}
