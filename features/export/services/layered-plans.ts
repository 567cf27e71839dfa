import type { Drawing } from "@/engine/drawing/drawing";
import { flattenLayers } from "@/engine/drawing/layer-tree";
import { STILL_FORMATS } from "@/engine/formats/export/still-formats";
import { isRasterizedInPsd } from "@/engine/formats/psd/rasterized-layers";

import type { ExportPlan, ExportRequest } from "./export-format";
import { createStillPlan } from "./still-plan";

function describePsdContent({ layers }: Drawing): string {
  const names = flattenLayers(layers)
    .filter(isRasterizedInPsd)
    .map(({ name }) => `“${name}”`);
  const summary =
    "Layers, groups, masks, blend modes and adjustments stay editable. Strokes become pixels.";
  if (names.length === 0) return summary;
  return `${summary} So ${names.length === 1 ? "does the effect" : "do the effects"} of ${names.join(", ")}.`;
}

export function createPsdPlan(request: ExportRequest): ExportPlan {
  return {
    ...createStillPlan(STILL_FORMATS.psd, request),
    note: describePsdContent(request.stillDrawing),
  };
}

export function createSvgPlan(request: ExportRequest): ExportPlan {
  return {
    ...createStillPlan(STILL_FORMATS.svg, request),
    note: "Ink lines and fills become editable paths. Textured paint, and anything erased, masked, clipped or adjusted, is embedded as pictures.",
  };
}
