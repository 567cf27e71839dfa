import { STILL_FORMATS } from "@/engine/formats/export/still-formats";

import type { ExportFormat } from "./export-format";
import { MODEL_FORMATS } from "./model-formats";
import { createStillPlan } from "./still-plan";

function defineStillFormat(
  id: keyof typeof STILL_FORMATS,
  fields: Pick<ExportFormat, "category"> & Partial<ExportFormat>,
): ExportFormat {
  const format = STILL_FORMATS[id];
  return {
    id,
    label: format.label,
    mimeType: format.mimeType,
    canSaveToPhotos: false,
    createPlan: (request) => createStillPlan(format, request),
    ...fields,
  };
}

/** The Export sheet shows its tabs and chips in this order. */
export const EXPORT_FORMATS: readonly ExportFormat[] = [
  defineStillFormat("png", { category: "Image", canSaveToPhotos: true }),
  ...MODEL_FORMATS,
];
