import { ANIMATION_FORMATS } from "./animation-formats";
import type { ExportFormat } from "./export-format";
import { MODEL_FORMATS } from "./model-formats";
import { IMAGE_FORMATS, LAYERED_FORMATS, PDF_FORMAT } from "./still-formats";

/** The Export sheet shows its tabs and chips in this order. */
export const EXPORT_FORMATS: readonly ExportFormat[] = [
  ...IMAGE_FORMATS,
  ...LAYERED_FORMATS,
  ...ANIMATION_FORMATS,
  ...MODEL_FORMATS,
  PDF_FORMAT,
];
