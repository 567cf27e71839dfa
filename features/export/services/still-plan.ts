import { formatSize } from "@/components/format-text";
import {
  DEFAULT_STILL_OPTIONS,
  type ExportSource,
  getOutputSize,
  type StillOptions,
} from "@/engine/formats/export/export-source";
import {
  canExport16Bit,
  exportStill,
  type StillFormat,
} from "@/engine/formats/export/still-formats";

import type { ExportPlan, ExportRequest } from "./export-format";
import {
  createQualityOption,
  createSizeOption,
  createTransparencyOption,
  listColorOptions,
  listScales,
  type QualityKey,
} from "./still-options";

export interface StillPlan extends ExportPlan {
  readonly source: ExportSource;
  readonly fileName: string;
}

/** Replaces each setting that `format` cannot use with the nearest one that it can. */
export function resolveStillOptions(
  format: StillFormat,
  { drawing, settings }: ExportRequest,
): StillOptions {
  const preferredColorSpace = settings.colorSpace ?? drawing.colorProfile;
  const colorSpace = format.colorSpaces.includes(preferredColorSpace)
    ? preferredColorSpace
    : "srgb";
  const scales = listScales(format, drawing);
  return {
    ...DEFAULT_STILL_OPTIONS,
    scale: Math.max(scales[0], ...scales.filter((scale) => scale <= settings.scale)),
    colorSpace,
    pressProfileId: settings.pressProfileId,
    bitDepth: canExport16Bit(format, colorSpace) ? settings.bitDepth : 8,
  };
}

/** `qualityKey` names the quality setting of a lossy format. */
export function createStillPlan(
  format: StillFormat,
  request: ExportRequest,
  qualityKey?: QualityKey,
): StillPlan {
  const { scope, stillDrawing, settings } = request;
  const options = resolveStillOptions(format, request);
  const canHideBackground =
    format.supportsAlpha && options.colorSpace !== "cmyk" && stillDrawing.backgroundVisible;
  const source: ExportSource = {
    ...options,
    quality: qualityKey ? settings[qualityKey] : options.quality,
    context: scope.services.renderContext,
    drawing:
      canHideBackground && settings.isTransparent
        ? { ...stillDrawing, backgroundVisible: false }
        : stillDrawing,
  };
  const fileName = scope.drawingName + format.extensions[0];

  return {
    source,
    fileName,
    summary: formatSize(getOutputSize(source)),
    options: [
      ...listColorOptions(format, source),
      ...(qualityKey ? [createQualityOption(qualityKey, source.quality)] : []),
      createSizeOption(format, stillDrawing, source.scale),
      ...(canHideBackground ? [createTransparencyOption(settings)] : []),
    ],
    *writeFiles(outputDirectory) {
      yield* exportStill(format, source, yield* outputDirectory.createFile(fileName));
    },
  };
}
