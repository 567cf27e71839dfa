import { loadNodeSkia } from "@/dev/node-skia";
import { createRenderContext } from "@/engine/render/render-context";

export async function createTestRenderContext() {
  return createRenderContext(await loadNodeSkia());
}
