import type { Drawing } from "@/engine/drawing/drawing";
import { collectBytes } from "@/engine/formats/export/byte-sink";
import {
  DEFAULT_STILL_OPTIONS,
  type ExportSource,
  type StillOptions,
} from "@/engine/formats/export/export-source";
import { exportStill, STILL_FORMATS } from "@/engine/formats/export/still-formats";
import { createScheduler } from "@/engine/jobs/scheduler";
import type { PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import type { RegionOptions } from "@/engine/render/render-region";
import { renderDrawing } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { writeTemporaryFile } from "./external-tools";

export type FormatId = keyof typeof STILL_FORMATS;

export const { runJob } = createScheduler(setImmediate);

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

export function renderCanvas(drawing: Drawing, options: RegionOptions = {}): PixelImage {
  return renderDrawing(context, drawing, options);
}

export function createSource(drawing: Drawing, options: Partial<StillOptions> = {}): ExportSource {
  return { ...DEFAULT_STILL_OPTIONS, ...options, context, drawing };
}

/** Returns the path of the exported file. */
export async function exportFile(
  formatId: FormatId,
  drawing: Drawing,
  options: Partial<StillOptions> = {},
): Promise<string> {
  const format = STILL_FORMATS[formatId];
  const bytes = await runJob(
    collectBytes((sink) => exportStill(format, createSource(drawing, options), sink)),
  );
  return writeTemporaryFile(format.extensions[0], bytes);
}
