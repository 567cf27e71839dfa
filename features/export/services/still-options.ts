import { formatSize } from "@/components/format-text";
import type { Drawing } from "@/engine/drawing/drawing";
import {
  EXPORT_QUALITIES,
  type ExportColorSpace,
  type ExportQuality,
  PRESS_PROFILE_IDS,
  type PressProfileId,
  type StillOptions,
} from "@/engine/formats/export/export-source";
import {
  canExport16Bit,
  canExportSize,
  computeImageSize,
  type StillFormat,
} from "@/engine/formats/export/still-formats";
import type { ExportSettings } from "@/features/export/store/export-settings-store";

import type { ExportChoice, ExportOption } from "./export-format";

type ChoiceText = Pick<ExportChoice, "label" | "description">;
export type QualityKey = "jpegQuality" | "heicQuality";

const SCALES = [0.25, 0.5, 1, 2, 3, 4, 8];
const COLOR_SPACE_LABELS: Record<ExportColorSpace, string> = {
  srgb: "sRGB",
  p3: "Display P3",
  cmyk: "CMYK",
};
const PRESS_PROFILE_TEXTS: Record<PressProfileId, ChoiceText> = {
  fogra39: { label: "FOGRA39", description: "Coated paper, usual in Europe" },
  swop: { label: "SWOP", description: "Coated paper, usual in North America" },
};
const QUALITY_TEXTS: Record<ExportQuality, ChoiceText> = {
  maximum: { label: "Maximum", description: "Keeps thin colored lines crisp" },
  high: { label: "High", description: "Faster, with a much smaller file" },
  medium: { label: "Medium", description: "The smallest file, for messages" },
};

/** Returns one choice for each of `values`, which stores that value in the setting `key`. */
export function createChoices<Key extends keyof ExportSettings, Value extends ExportSettings[Key]>(
  key: Key,
  values: readonly Value[],
  selectedValue: Value,
  getText: (value: Value) => ChoiceText,
): ExportChoice[] {
  return values.map((value) => ({
    ...getText(value),
    isSelected: value === selectedValue,
    changes: { [key]: value },
  }));
}

/** In ascending order. The smallest scale fits every format, even for the largest canvas. */
export function listScales(format: StillFormat, drawing: Drawing): number[] {
  return SCALES.filter((scale) => canExportSize(format, computeImageSize(format, drawing, scale)));
}

export function listColorOptions(
  format: StillFormat,
  { colorSpace, pressProfileId, bitDepth }: StillOptions,
): ExportOption[] {
  const options: ExportOption[] = [];
  if (format.colorSpaces.length > 1) {
    const choices = createChoices("colorSpace", format.colorSpaces, colorSpace, (value) => ({
      label: COLOR_SPACE_LABELS[value],
    }));
    options.push({ kind: "chips", label: "Color space", choices });
  }
  if (colorSpace === "cmyk") {
    const choices = createChoices(
      "pressProfileId",
      PRESS_PROFILE_IDS,
      pressProfileId,
      (id) => PRESS_PROFILE_TEXTS[id],
    );
    options.push({ kind: "list", label: "CMYK profile", choices });
  }
  if (canExport16Bit(format, colorSpace)) {
    const choices = createChoices("bitDepth", [8, 16], bitDepth, (value) => ({
      label: `${value}-bit`,
    }));
    options.push({ kind: "list", label: "Bit depth", choices });
  }
  return options;
}

export function createQualityOption(key: QualityKey, quality: ExportQuality): ExportOption {
  const choices = createChoices(key, EXPORT_QUALITIES, quality, (value) => QUALITY_TEXTS[value]);
  return { kind: "list", label: "Quality", choices };
}

export function createSizeOption(
  format: StillFormat,
  drawing: Drawing,
  selectedScale: number,
): ExportOption {
  const choices = createChoices("scale", listScales(format, drawing), selectedScale, (scale) => {
    const sizeText = formatSize(computeImageSize(format, drawing, scale));
    const dpiText = `${Math.round(drawing.dpi * scale)} DPI`;
    return format.hasPages
      ? { label: dpiText, description: sizeText }
      : { label: `${scale}×`, description: `${sizeText} · ${dpiText}` };
  });
  return { kind: "list", label: format.hasPages ? "Resolution" : "Size", choices };
}

export function createTransparencyOption({ isTransparent }: ExportSettings): ExportOption {
  return {
    kind: "switch",
    label: "Transparent background",
    isSelected: isTransparent,
    changes: { isTransparent: !isTransparent },
  };
}
