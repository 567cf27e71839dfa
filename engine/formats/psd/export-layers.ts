import type { Layer as PsdLayer } from "ag-psd";

import type { GroupLayer, Layer } from "@/engine/drawing/layer";
import { type ExportSource, hasOpaqueBackground } from "@/engine/formats/export/export-source";
import { replaceLayers, resetCompositing } from "@/engine/formats/export/layer-source";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { hideProgress } from "@/engine/jobs/progress";

import { getPsdBlendMode } from "./blend-modes";
import { exportAdjustment } from "./export-adjustment";
import { exportPixels } from "./export-pixels";
import { isRasterizedInPsd } from "./rasterized-layers";

/** What a filter at some position reads, bottom first. `psdLayers` are the exports of `layers`. */
interface Backdrop {
  readonly backgroundVisible: boolean;
  readonly layers: readonly Layer[];
  readonly psdLayers: readonly PsdLayer[];
}

const EMPTY_BACKDROP: Backdrop = { backgroundVisible: false, layers: [], psdLayers: [] };

function exportSettings(layer: Layer): PsdLayer {
  const isPassThrough = layer.kind === "group" && layer.passThrough;
  return {
    name: layer.name,
    hidden: !layer.visible,
    opacity: layer.opacity,
    blendMode: getPsdBlendMode(isPassThrough ? "normal" : layer.blendMode),
    clipping: layer.clipped,
    protected: { all: layer.locked, transparency: layer.kind === "paint" && layer.alphaLocked },
  };
}

/** Returns the clipping group that ends with `filter`, or otherwise all that is below it. */
function createFilterSource(
  source: ExportSource,
  filter: Layer,
  { layers, backgroundVisible }: Backdrop,
): ExportSource {
  const stack = [...layers, { ...filter, visible: true }];
  if (!filter.clipped) return replaceLayers(source, stack, backgroundVisible);
  const [base, ...clippedLayers] = stack.slice(
    stack.map(({ clipped }) => clipped).lastIndexOf(false),
  );
  return replaceLayers(source, [resetCompositing(base), ...clippedLayers]);
}

/** Stores the result of `filter`. If that may be translucent, hides the input, which would show through. */
function* exportFilter(source: ExportSource, filter: Layer, backdrop: Backdrop): Job<PsdLayer> {
  const filterSource = createFilterSource(source, filter, backdrop);
  if (filter.visible && !filter.clipped && !hasOpaqueBackground(filterSource.drawing)) {
    for (const psdLayer of backdrop.psdLayers) psdLayer.hidden = true;
  }
  return { ...(yield* exportPixels(filterSource, null)), opacity: 1, blendMode: "normal" };
}

function* exportGroup(source: ExportSource, group: GroupLayer, backdrop: Backdrop): Job<PsdLayer> {
  // A filter in a hidden group must not hide the layers outside the group.
  const outerBackdrop = group.visible ? backdrop : { ...backdrop, psdLayers: [] };
  const children = yield* exportSiblings(
    source,
    group.children,
    group.passThrough ? outerBackdrop : EMPTY_BACKDROP,
  );
  return {
    ...(yield* exportPixels(replaceLayers(source, []), group.mask)),
    blendMode: group.passThrough ? "pass through" : getPsdBlendMode(group.blendMode),
    children,
  };
}

function* exportContent(source: ExportSource, layer: Layer, backdrop: Backdrop): Job<PsdLayer> {
  if (layer.kind === "filter") return yield* exportFilter(source, layer, backdrop);
  if (layer.kind === "group" && !isRasterizedInPsd(layer))
    return yield* exportGroup(source, layer, backdrop);
  if (layer.kind === "adjustment") {
    const maskFields = yield* exportPixels(replaceLayers(source, []), layer.mask);
    return { ...maskFields, adjustment: exportAdjustment(layer.params) };
  }
  const unmaskedLayer = { ...resetCompositing(layer), mask: null };
  return yield* exportPixels(replaceLayers(source, [unmaskedLayer]), layer.mask);
}

function* exportSiblings(
  source: ExportSource,
  siblings: readonly Layer[],
  backdrop: Backdrop,
): Job<PsdLayer[]> {
  // The bottom layer has nothing to be clipped to.
  const layers = siblings.map((layer, index) =>
    index === 0 ? { ...layer, clipped: false } : layer,
  );
  const psdLayers: PsdLayer[] = [];
  yield* mapJob(layers, function* (layer, index) {
    const content = yield* exportContent(source, layer, {
      backgroundVisible: backdrop.backgroundVisible,
      layers: [...backdrop.layers, ...layers.slice(0, index)],
      psdLayers: [...backdrop.psdLayers, ...psdLayers],
    });
    psdLayers.push({ ...exportSettings(layer), ...content });
  });
  return psdLayers;
}

/** Returns the layer tree, bottom first. A visible background becomes a layer. */
export function* exportLayers(source: ExportSource): Job<PsdLayer[]> {
  const { layers, backgroundVisible } = source.drawing;
  const psdLayers = yield* exportSiblings(source, layers, { ...EMPTY_BACKDROP, backgroundVisible });
  if (!backgroundVisible) return psdLayers;
  const background = yield* hideProgress(exportPixels(replaceLayers(source, [], true), null));
  return [{ name: "Background", ...background }, ...psdLayers];
}
