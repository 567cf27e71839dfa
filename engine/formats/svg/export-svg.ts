import type { BlendMode } from "@/engine/drawing/blend-mode";
import { listElements } from "@/engine/drawing/element-list";
import {
  isEffectLayer,
  type Layer,
  listClippingGroups,
  readsBackdrop,
} from "@/engine/drawing/layer";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import { type ExportSource, getOutputSize } from "@/engine/formats/export/export-source";
import { replaceLayers, resetCompositing } from "@/engine/formats/export/layer-source";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { hideProgress } from "@/engine/jobs/progress";

import { writeElements, writeImage, writeLine } from "./svg-content";
import { createFillAttributes, formatAttributes } from "./svg-markup";

/** The values of the CSS property mix-blend-mode. */
const CSS_BLEND_MODES: readonly BlendMode[] = [
  "normal",
  "darken",
  "multiply",
  "colorBurn",
  "lighten",
  "screen",
  "colorDodge",
  "overlay",
  "softLight",
  "hardLight",
  "difference",
  "exclusion",
  "hue",
  "saturation",
  "color",
  "luminosity",
];

function listVisibleClippingGroups(layers: readonly Layer[]): Layer[][] {
  return listClippingGroups(layers)
    .filter(([base]) => base.visible)
    .map((clippingGroup) => clippingGroup.filter(({ visible }) => visible));
}

/** True if SVG cannot express what the clipping group does to the layers below it. */
function needsFlattening([base]: readonly Layer[]): boolean {
  if (base.kind !== "group" || !base.passThrough)
    return isEffectLayer(base) || !CSS_BLEND_MODES.includes(base.blendMode);
  const isIsolatedInSvg = base.opacity < 1 || base.mask?.enabled;
  return isIsolatedInSvg
    ? readsBackdrop(base)
    : listVisibleClippingGroups(base.children).some(needsFlattening);
}

function getGroupStyle(layer: Layer): string | undefined {
  if (layer.kind === "group" && layer.passThrough) return undefined;
  if (layer.blendMode !== "normal")
    return `mix-blend-mode:${layer.blendMode.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
  return layer.kind === "group" ? "isolation:isolate" : undefined;
}

function writeContent(
  source: ExportSource,
  [base, ...clippedLayers]: readonly Layer[],
  sink: ByteSink,
): Job {
  if (clippedLayers.length === 0 && !base.mask?.enabled) {
    if (base.kind === "paint") return writeElements(source, listElements(base.elements), sink);
    if (base.kind === "group" && !base.appearance)
      return writeLayers(replaceLayers(source, base.children), sink);
  }
  return writeImage(replaceLayers(source, [resetCompositing(base), ...clippedLayers]), sink);
}

/** Writes the background and the layers of `source`. Those that need flattening become one image. */
function* writeLayers(source: ExportSource, sink: ByteSink): Job {
  const { width, height, layers, backgroundVisible, backgroundColor, colorProfile } =
    source.drawing;
  const clippingGroups = listVisibleClippingGroups(layers);
  const flattenedCount = clippingGroups.map(needsFlattening).lastIndexOf(true) + 1;
  if (flattenedCount > 0) {
    const flattenedLayers = clippingGroups.slice(0, flattenedCount).flat();
    yield* hideProgress(
      writeImage(replaceLayers(source, flattenedLayers, backgroundVisible), sink),
    );
  } else if (backgroundVisible) {
    const attributes = { width, height, ...createFillAttributes(backgroundColor, colorProfile) };
    yield* writeLine(sink, `<rect${formatAttributes(attributes)}/>`);
  }
  yield* mapJob(clippingGroups.slice(flattenedCount), function* (clippingGroup) {
    const [base] = clippingGroup;
    const attributes = {
      "data-name": base.name,
      opacity: base.opacity < 1 ? base.opacity : undefined,
      style: getGroupStyle(base),
    };
    yield* writeLine(sink, `<g${formatAttributes(attributes)}>`);
    yield* writeContent(source, clippingGroup, sink);
    yield* writeLine(sink, "</g>");
  });
}

export function* exportSvg(source: ExportSource, sink: ByteSink): Job {
  const attributes = {
    xmlns: "http://www.w3.org/2000/svg",
    "xmlns:xlink": "http://www.w3.org/1999/xlink",
    ...getOutputSize(source),
    viewBox: `0 0 ${source.drawing.width} ${source.drawing.height}`,
    style: "isolation:isolate",
  };
  yield* writeLine(sink, `<svg${formatAttributes(attributes)}>`);
  yield* writeLayers(source, sink);
  yield* writeLine(sink, "</svg>");
}
