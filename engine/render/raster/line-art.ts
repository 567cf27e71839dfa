import type { DrawingElement } from "@/engine/drawing/element";
import type { ElementChunk } from "@/engine/drawing/element-list";
import { listErasures } from "@/engine/drawing/erasures";
import type { Job } from "@/engine/jobs/job";
import { memoizeByIdentity } from "@/engine/memoize";
import { isSolidStroke } from "@/engine/render/elements/draw-stroke";
import { isSourceOver, type SceneNode } from "@/engine/render/scene/scene-node";

const LINE_ART_NODE_KINDS = new Set<SceneNode["kind"]>([
  "color",
  "elements",
  "sequence",
  "clip",
  "transform",
  "cache",
]);

export function isSolidPath(element: DrawingElement): boolean {
  if (element.kind === "image" || element.preservesAlpha) return false;
  if (element.kind === "stroke" && !isSolidStroke(element)) return false;
  return listErasures(element).every(({ stroke }) => isSolidStroke(stroke));
}

const hasOnlySolidPaths = memoizeByIdentity((chunk: ElementChunk) => chunk.every(isSolidPath));

function isLineArtOperation(node: SceneNode): boolean {
  if (node.kind !== "isolate") return LINE_ART_NODE_KINDS.has(node.kind);
  return isSourceOver(node) && node.opacity === 1 && !node.colorMatrix;
}

/**
 * True if drawing `node` takes no shader, image or blending of layers. Such a scene is filled on the
 * CPU, because the GPU would add only an upload and a readback.
 */
export function* isLineArt(node: SceneNode): Job<boolean> {
  if (!isLineArtOperation(node)) return false;
  for (const chunk of node.kind === "elements" ? node.elements : []) {
    if (!hasOnlySolidPaths(chunk)) return false;
    yield;
  }
  for (const child of node.children) {
    if (!(yield* isLineArt(child))) return false;
  }
  return true;
}
