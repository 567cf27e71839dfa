import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import initializeCanvasKit from "canvaskit-wasm/full";

import type { SkiaApi } from "@/engine/render/skia-api";

/** Loads Skia's WebAssembly build, which renders on the CPU. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  return JsiSkApi(await initializeCanvasKit());
}
