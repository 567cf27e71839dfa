import type { BlendMode } from "./blend-mode";
import type { ElementList } from "./element-list";
import type { AdjustmentParams, FilterParams } from "./layer-effect";
import type { Track, TrackAppearance } from "./track";

/** Unique among the layers and masks of a drawing. */
export type LayerId = number;

/** Multiplies the alpha of its owner by the luminance of `elements` painted over `baseLuminance`. */
export interface MaskLayer {
  readonly kind: "mask";
  readonly id: LayerId;
  readonly enabled: boolean;
  readonly inverted: boolean;
  /** 0 to 1. */
  readonly baseLuminance: number;
  readonly elements: ElementList;
}

interface LayerBase {
  readonly id: LayerId;
  readonly name: string;
  readonly visible: boolean;
  readonly locked: boolean;
  /** 0 to 1. */
  readonly opacity: number;
  readonly blendMode: BlendMode;
  /** True if the layer shows only inside the nearest unclipped sibling below it. */
  readonly clipped: boolean;
  readonly mask: MaskLayer | null;
  /** For how many steps of its track a frame shows. The default is 1. */
  readonly holdCount?: number;
}

export interface PaintLayer extends LayerBase {
  readonly kind: "paint";
  readonly alphaLocked: boolean;
  readonly elements: ElementList;
}

export interface GroupLayer extends LayerBase {
  readonly kind: "group";
  /** When true, the children blend with the layers below the group and `blendMode` is ignored. */
  readonly passThrough: boolean;
  /** Bottom first. */
  readonly children: readonly Layer[];
  readonly track?: Track;
  readonly appearance?: TrackAppearance;
}

export interface TrackLayer extends GroupLayer {
  readonly track: Track;
}

export interface AdjustmentLayer extends LayerBase {
  readonly kind: "adjustment";
  readonly params: AdjustmentParams;
}

export interface FilterLayer extends LayerBase {
  readonly kind: "filter";
  readonly params: FilterParams;
}

export type Layer = PaintLayer | GroupLayer | AdjustmentLayer | FilterLayer;

/** A target for painting. */
export type ElementLayer = PaintLayer | MaskLayer;

/** The fields named by `RequiredKey`, and any others that differ from their defaults. */
type LayerFields<Target, RequiredKey extends keyof Target> = Pick<Target, RequiredKey> &
  Partial<Omit<Target, "kind">>;

const LAYER_DEFAULTS: Omit<LayerBase, "id" | "name"> = {
  visible: true,
  locked: false,
  opacity: 1,
  blendMode: "normal",
  clipped: false,
  mask: null,
};

export function createPaintLayer(fields: LayerFields<PaintLayer, "id" | "name">): PaintLayer {
  return { ...LAYER_DEFAULTS, alphaLocked: false, elements: [], ...fields, kind: "paint" };
}

export function createGroupLayer(fields: LayerFields<GroupLayer, "id" | "name">): GroupLayer {
  return { ...LAYER_DEFAULTS, passThrough: true, children: [], ...fields, kind: "group" };
}

export function createAdjustmentLayer(
  fields: LayerFields<AdjustmentLayer, "id" | "name" | "params">,
): AdjustmentLayer {
  return { ...LAYER_DEFAULTS, ...fields, kind: "adjustment" };
}

export function createFilterLayer(
  fields: LayerFields<FilterLayer, "id" | "name" | "params">,
): FilterLayer {
  return { ...LAYER_DEFAULTS, ...fields, kind: "filter" };
}

/** By default the mask hides nothing. */
export function createMaskLayer(fields: LayerFields<MaskLayer, "id">): MaskLayer {
  return {
    enabled: true,
    inverted: false,
    baseLuminance: 1,
    elements: [],
    ...fields,
    kind: "mask",
  };
}

export function isTrackLayer(layer: Layer): layer is TrackLayer {
  return layer.kind === "group" && layer.track !== undefined;
}

export function isElementLayer(layer: Layer | MaskLayer): layer is ElementLayer {
  return layer.kind === "paint" || layer.kind === "mask";
}

/** True if `layer` does more than cover the pixels below it. */
export function readsBackdrop(layer: Layer): boolean {
  if (layer.kind === "group" && layer.passThrough) return layer.children.some(readsBackdrop);
  return layer.blendMode !== "normal" || isEffectLayer(layer);
}

export function isEffectLayer(layer: Layer): layer is AdjustmentLayer | FilterLayer {
  return layer.kind === "adjustment" || layer.kind === "filter";
}

/** Splits sibling `layers` into runs of one base layer and the layers that are clipped to it. */
export function listClippingGroups(layers: readonly Layer[]): Layer[][] {
  const clippingGroups: Layer[][] = [];
  for (const layer of layers) {
    const lastGroup = clippingGroups.at(-1);
    if (layer.clipped && lastGroup) lastGroup.push(layer);
    else clippingGroups.push([layer]);
  }
  return clippingGroups;
}
