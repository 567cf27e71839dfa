import type { IconName } from "@/constants/icon-name";
import type { BlendMode } from "@/engine/drawing/blend-mode";
import { type GroupLayer, isEffectLayer, type Layer } from "@/engine/drawing/layer";
import type { EffectParams } from "@/engine/drawing/layer-effect";
import { formatCount } from "@/engine/format-count";

export type BlendChoice = BlendMode | "passThrough";

export const EFFECT_DESCRIPTIONS: Record<EffectParams["kind"], { label: string; icon: IconName }> =
  {
    hueSaturation: { label: "Hue and Saturation", icon: "color-filter-outline" },
    curves: { label: "Curves", icon: "material:chart-bell-curve-cumulative" },
    levels: { label: "Levels", icon: "material:chart-histogram" },
    blur: { label: "Blur", icon: "material:blur" },
    sharpen: { label: "Sharpen", icon: "material:triangle-outline" },
    noise: { label: "Noise", icon: "material:grain" },
  };

export function getBlendChoice(layer: Layer): BlendChoice {
  return layer.kind === "group" && layer.passThrough ? "passThrough" : layer.blendMode;
}

export function hasDefaultBlendChoice(layer: Layer): boolean {
  return getBlendChoice(layer) === (layer.kind === "group" ? "passThrough" : "normal");
}

/** Formats "colorBurn" as "Color Burn". */
export function formatBlendChoice(choice: BlendChoice): string {
  return choice[0].toUpperCase() + choice.slice(1).replace(/[A-Z]/, " $&");
}

/** Returns the second line of the row of `layer`, or null if it has none. */
export function describeLayer(layer: Layer, isMaskActive: boolean): string | null {
  if (isMaskActive) return "Painting the mask";
  if (isEffectLayer(layer)) {
    const { label } = EFFECT_DESCRIPTIONS[layer.params.kind];
    const kindLabel = layer.kind === "filter" ? "Filter" : "Adjustment";
    return layer.name === label ? kindLabel : `${label} ${layer.kind}`;
  }
  if (layer.kind === "group") return describeGroup(layer);
  if (!layer.mask) return null;
  return layer.mask.enabled ? "Masked" : "Mask off";
}

function describeGroup({ children, track }: GroupLayer): string {
  if (track?.clip) return track.clip.source.video ? "Video" : "Sound";
  const noun = track ? "frame" : "layer";
  return formatCount(children.length, noun);
}
