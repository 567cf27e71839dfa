import type { LayerId } from "@/engine/drawing/layer";
import type { RenderContext } from "@/engine/render/render-context";
import type { ShaderProgram } from "@/engine/render/shaders/shader-program";

import { createExpansionCounter, type ExpansionCounter } from "./import-error";
import type { ImportChange } from "./importer";

export const MERGED_LAYER_NAME = "Merged Picture";
export const RASTERIZED_TEXT_DESCRIPTION = "The text became pixels.";
/** The resolution of a file that states none. */
export const DEFAULT_DPI = 72;

/** The state that the layers of one document share while they are converted. */
export interface LayerImport {
  readonly renderContext: RenderContext;
  /** Converts color pixels to the profile of the drawing. */
  readonly conversion: ShaderProgram | null;
  readonly changes: ImportChange[];
  readonly addExpandedBytes: ExpansionCounter;
  createLayerId(): LayerId;
}

export function createLayerImport(
  renderContext: RenderContext,
  conversion: ShaderProgram | null,
): LayerImport {
  let lastLayerId = 0;
  return {
    renderContext,
    conversion,
    changes: [],
    addExpandedBytes: createExpansionCounter(),
    createLayerId: () => ++lastLayerId,
  };
}
