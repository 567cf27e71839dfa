import { STILL_FORMATS } from "@/engine/formats/export/still-formats";

import type { ExportFormat } from "./export-format";
import { createHeicPlan } from "./heic-plan";
import { createPsdPlan, createSvgPlan } from "./layered-plans";
import { createPdfPlan } from "./pdf-plan";
import { createStillPlan } from "./still-plan";

function defineStillFormat(
  id: keyof typeof STILL_FORMATS,
  fields: Partial<ExportFormat> = {},
): ExportFormat {
  const format = STILL_FORMATS[id];
  return {
    id,
    label: format.label,
    category: "Image",
    mimeType: format.mimeType,
    canSaveToPhotos: false,
    createPlan: (request) => createStillPlan(format, request),
    ...fields,
  };
}

export const IMAGE_FORMATS: readonly ExportFormat[] = [
  defineStillFormat("png", { canSaveToPhotos: true }),
  defineStillFormat("jpeg", {
    canSaveToPhotos: true,
    createPlan: (request) => createStillPlan(STILL_FORMATS.jpeg, request, "jpegQuality"),
  }),
  defineStillFormat("heic", { canSaveToPhotos: true, createPlan: createHeicPlan }),
  defineStillFormat("jxl"),
  defineStillFormat("tiff"),
];

export const LAYERED_FORMATS: readonly ExportFormat[] = [
  defineStillFormat("psd", { category: "Layers", createPlan: createPsdPlan }),
  defineStillFormat("svg", { category: "Layers", createPlan: createSvgPlan }),
];

export const PDF_FORMAT = defineStillFormat("pdf", {
  category: "PDF",
  isAvailable: ({ model }) => model === null,
  createPlan: createPdfPlan,
});
