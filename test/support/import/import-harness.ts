import type { Drawing } from "@/engine/drawing/drawing";
import { importFile } from "@/engine/formats/import/import-file";
import type {
  ImportContext,
  ImportedBrushes,
  ImportedDrawing,
} from "@/engine/formats/import/importer";
import { createScheduler } from "@/engine/jobs/scheduler";
import type { RenderContext } from "@/engine/render/render-context";
import { renderPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { runWithHermesGlobals } from "./hermes-globals";

/** Call at the top level of a test file. */
export function createImportHarness() {
  const { runJob } = createScheduler(setImmediate);
  let renderContext: RenderContext;
  beforeAll(async () => {
    renderContext = await createTestRenderContext();
  });

  function importBytes(bytes: Uint8Array, overrides: Partial<ImportContext> = {}) {
    const convertHeicToPng = () => Promise.reject(new Error("convertHeicToPng is not overridden"));
    const context = { renderContext, convertHeicToPng, ...overrides };
    return runWithHermesGlobals(() => runJob(importFile({ name: "Sample.DAT", bytes }, context)));
  }

  return {
    runJob,
    importBytes,
    importDrawing: (...args: Parameters<typeof importBytes>) =>
      importBytes(...args) as Promise<ImportedDrawing>,
    importBrushes: (bytes: Uint8Array) => importBytes(bytes) as Promise<ImportedBrushes>,
    getRenderContext: () => renderContext,
    readPixel: (drawing: Drawing, x = 0, y = 0) => renderPixel(renderContext, drawing, x, y),
  };
}
