import type { Drawing } from "@/engine/drawing/drawing";
import { type ElementChunk, type ElementList, listElements } from "@/engine/drawing/element-list";
import type { Layer } from "@/engine/drawing/layer";
import { memoizeByIdentity } from "@/engine/memoize";

import type { FrameSource } from "./frame-source";

/** Replaces the elements of every layer and mask. */
export function mapElementLists(
  drawing: Drawing,
  mapList: (elements: ElementList) => ElementList,
): Drawing {
  function mapLayer(source: Layer): Layer {
    const layer = {
      ...source,
      mask: source.mask && { ...source.mask, elements: mapList(source.mask.elements) },
    };
    if (layer.kind === "paint") return { ...layer, elements: mapList(layer.elements) };
    return layer.kind === "group" ? { ...layer, children: layer.children.map(mapLayer) } : layer;
  }
  return { ...drawing, layers: drawing.layers.map(mapLayer) };
}

function listVisibleImageHashes(layer: Layer): string[] {
  if (!layer.visible || layer.opacity === 0) return [];
  if (layer.kind === "paint") {
    return listElements(layer.elements).flatMap((element) =>
      element.kind === "image" && element.opacity > 0 ? element.image.hash : [],
    );
  }
  if (layer.kind !== "group") return [];
  return layer.children
    .flatMap(listVisibleImageHashes)
    .concat(layer.track?.clip?.source.video?.poster.hash ?? []);
}

/** Removes the images and videos that `finalDrawing` does not show, such as a traced photo. */
export function omitHiddenImages(source: FrameSource, finalDrawing: Drawing): FrameSource {
  const visibleHashes = new Set(finalDrawing.layers.flatMap(listVisibleImageHashes));
  const filterChunk = memoizeByIdentity((chunk: ElementChunk) =>
    chunk.filter((element) => element.kind !== "image" || visibleHashes.has(element.image.hash)),
  );
  return {
    ...source,
    *getFrame(frameIndex, outputSidePx) {
      const drawing = yield* source.getFrame(frameIndex, outputSidePx);
      return mapElementLists(drawing, (elements) =>
        elements.map(filterChunk).filter((chunk) => chunk.length > 0),
      );
    },
  };
}
