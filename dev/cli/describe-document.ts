import { listElements } from "@/engine/drawing/element-list";
import { isElementLayer, type Layer } from "@/engine/drawing/layer";
import { flattenLayersAndMasks } from "@/engine/drawing/layer-tree";
import { decodeMesh } from "@/engine/drawing/model/mesh";

import type { CliDocument } from "./cli-document";

/** Lists the top layer first. */
function describeLayers(layers: readonly Layer[]): object[] {
  return [...layers].reverse().map((layer) => ({
    name: layer.name,
    kind: layer.kind,
    ...(layer.kind === "group" && { children: describeLayers(layer.children) }),
  }));
}

export function describeDocument({
  drawing,
  historyStepCount,
  warnings,
  details,
}: CliDocument): object {
  const strokes = flattenLayersAndMasks(drawing.layers)
    .filter(isElementLayer)
    .flatMap((layer) => listElements(layer.elements))
    .filter((element) => element.kind === "stroke");
  return {
    width: drawing.width,
    height: drawing.height,
    strokeCount: strokes.length,
    historyStepCount,
    warnings,
    layers: describeLayers(drawing.layers),
    ...(drawing.model && { triangleCount: decodeMesh(drawing.model.mesh).indexes.length / 3 }),
    ...details,
  };
}
