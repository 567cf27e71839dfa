import type { Layer as PsdLayer } from "ag-psd";

import { RASTERIZED_TEXT_DESCRIPTION } from "@/engine/formats/import/layer-import";

import { convertAdjustment } from "./import-adjustment";

const EFFECT_LABELS = [
  ["bevel", "bevel and emboss"],
  ["stroke", "stroke"],
  ["innerShadow", "inner shadow"],
  ["innerGlow", "inner glow"],
  ["satin", "satin"],
  ["solidFill", "color overlay"],
  ["gradientOverlay", "gradient overlay"],
  ["patternOverlay", "pattern overlay"],
  ["outerGlow", "outer glow"],
  ["dropShadow", "drop shadow"],
] as const;

function listEffectLabels({ effects }: PsdLayer): string[] {
  if (!effects || effects.disabled) return [];
  return EFFECT_LABELS.filter(([key]) =>
    [effects[key]].flat().some((effect) => effect?.enabled),
  ).map(([, label]) => label);
}

/** Each range holds two black points and two white points. */
function hasBlendIf({ blendingRanges }: PsdLayer): boolean {
  if (!blendingRanges) return false;
  return [
    blendingRanges.compositeGrayBlendSource,
    blendingRanges.compositeGraphBlendDestinationRange,
    ...blendingRanges.ranges.flatMap(({ sourceRange, destRange }) => [sourceRange, destRange]),
  ].some(([, black, white]) => black > 0 || white < 0xff);
}

/** Returns user-facing sentences about what the import of `layer` cannot keep. */
export function describeLayerChanges(layer: PsdLayer): string[] {
  const { adjustment, mask, vectorFill } = layer;
  const sentences: string[] = [];
  const effectLabels = listEffectLabels(layer);
  if (effectLabels.length > 0) sentences.push(`Effects were left out: ${effectLabels.join(", ")}.`);
  if (adjustment && !convertAdjustment(adjustment)) {
    sentences.push(`Filbert has no ${adjustment.type} adjustment, so this layer has no effect.`);
  }
  if (layer.blendMode === "dissolve") sentences.push("Dissolve became Normal.");
  if (hasBlendIf(layer)) sentences.push("Blend If was left out.");
  if (layer.knockout) sentences.push("Knockout was left out.");
  if (mask?.userMaskFeather || mask?.vectorMaskFeather)
    sentences.push("The mask lost its feather.");
  if (layer.artboard) sentences.push("The artboard became a group.");
  if (layer.text) sentences.push(RASTERIZED_TEXT_DESCRIPTION);
  if (layer.placedLayer) sentences.push("The smart object became pixels.");
  if (vectorFill) {
    const isRedrawn = layer.right === layer.left;
    const outcome = isRedrawn ? "was redrawn and may look different" : "became pixels";
    sentences.push(`The ${layer.vectorMask ? "shape" : "fill"} ${outcome}.`);
  }
  return sentences;
}
