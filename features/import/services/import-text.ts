import { formatInteger } from "@/engine/format-count";
import { IMPORT_LIMITS, type ImportErrorReason } from "@/engine/formats/import/import-error";
import { BYTES_PER_MEGABYTE } from "@/engine/limits";

const BRUSH_FILE_PATTERN = /\.(abr|brush|brushset)$/i;

export const BRUSH_FAILURE_TITLE = "This brush file couldn't be read.";

function describeColorMode(modeName: string): string {
  return `uses ${modeName} color. Convert it to RGB and try again.`;
}

/** Each completes a sentence whose subject is the file. */
export const FAILURE_CAUSES: Record<ImportErrorReason, string> = {
  unknownFormat: "isn’t a kind of file that Filbert can open.",
  damaged: "is damaged or incomplete.",
  newerVersion: "was made with a newer version of Filbert. Update the app to open it.",
  labMode: describeColorMode("Lab"),
  duotoneMode: describeColorMode("Duotone"),
  multichannelMode: describeColorMode("Multichannel"),
  fileByteCount: `is larger than ${IMPORT_LIMITS.fileByteCount / BYTES_PER_MEGABYTE} MB.`,
  expandedByteCount: "is too large once it is unpacked.",
  sidePx: `is more than ${formatInteger(IMPORT_LIMITS.sidePx)} pixels on a side.`,
  pixelCount: `has a picture of more than ${IMPORT_LIMITS.pixelCount / 2 ** 20} megapixels.`,
  layerCount: `has more than ${formatInteger(IMPORT_LIMITS.layerCount)} layers.`,
  triangleCount: `has more than ${IMPORT_LIMITS.triangleCount / 1e6} million triangles.`,
  nestingDepth: `has groups nested more than ${IMPORT_LIMITS.nestingDepth} deep.`,
};

/** A file that cannot be read can be recognized only by its name. */
export function isBrushFileName(fileName: string): boolean {
  return BRUSH_FILE_PATTERN.test(fileName);
}
