import { formatSize } from "@/components/format-text";
import { roundToEvenSize } from "@/engine/formats/clip/clip-size";
import type { Size } from "@/engine/geometry/point";
import { computeOutputSize } from "@/engine/render/render-region";

import type { ClipEncoder, ClipRequest } from "./clip-encoders";
import type { ExportOption } from "./export-format";
import { createChoices } from "./still-options";

const MAX_SIDE_PX = 4096;
/** Keyed by the longer side. */
const SIZE_DESCRIPTIONS = new Map([
  [480, "Small, for messages"],
  [720, "Medium"],
  [1280, "HD"],
  [1920, "Full HD"],
  [2560, "Quad HD"],
  [3840, "4K"],
]);

/** Returns the largest size within the user's choice that `encoder` can write, and the list of all. */
export function resolveClipSize(
  { isVideo, sizeKey, maxPixelCount = Infinity }: ClipEncoder,
  { drawing, settings }: ClipRequest,
): { size: Size; sizeOption: ExportOption } {
  const canvasSidePx = Math.max(drawing.width, drawing.height);

  function getSize(sidePx: number): Size {
    const size = computeOutputSize(drawing, sidePx / canvasSidePx);
    return isVideo ? roundToEvenSize(size) : size;
  }

  const sidesPx = [...new Set([...SIZE_DESCRIPTIONS.keys(), canvasSidePx])]
    .filter(
      (sidePx) =>
        sidePx <= MAX_SIDE_PX && getSize(sidePx).width * getSize(sidePx).height <= maxPixelCount,
    )
    .sort((first, second) => first - second);
  const selectedSidePx = sidesPx.findLast((sidePx) => sidePx <= settings[sizeKey]) ?? sidesPx[0];
  const choices = createChoices(sizeKey, sidesPx, selectedSidePx, (sidePx) => ({
    label: formatSize(getSize(sidePx)),
    description: sidePx === canvasSidePx ? "The size of the canvas" : SIZE_DESCRIPTIONS.get(sidePx),
  }));
  return { size: getSize(selectedSidePx), sizeOption: { kind: "list", label: "Size", choices } };
}
