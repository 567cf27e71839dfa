import type { Drawing } from "@/engine/drawing/drawing";
import { isElementLayer, type LayerId } from "@/engine/drawing/layer";
import { findLayer } from "@/engine/drawing/layer-tree";
import { memoizeByIdentity } from "@/engine/memoize";
import type { LiveMark } from "@/engine/render/live-mark";

import { buildScene } from "./build-scene";
import {
  createCacheNode,
  createElementsNode,
  createIsolateNode,
  createSceneNode,
  createSegmentsNode,
  createSequenceNode,
  isSourceOver,
  memoizeByNode,
  type SceneNode,
} from "./scene-node";

/** Bounds the memory of one tile. Nodes past this count are drawn again for each change. */
const MAX_STATIC_CACHE_COUNT = 6;

export const LIVE_MARK_CACHE_KEY = "liveMark";

const ACTIVE_CONTENT_PLACEHOLDER = createSequenceNode([]);

const containsPlaceholder = memoizeByNode(
  (node: SceneNode): boolean =>
    node === ACTIVE_CONTENT_PLACEHOLDER || node.children.some(containsPlaceholder),
);

/** Merges the nodes below the active one, and each run of source-over nodes above it. */
function groupStaticNodes(nodes: readonly SceneNode[]): SceneNode[] {
  const activeIndex = nodes.findIndex(containsPlaceholder);
  const groups = [createSequenceNode(nodes.slice(0, activeIndex)), nodes[activeIndex]];
  let runStartIndex = activeIndex + 1;
  for (let index = runStartIndex; index < nodes.length; index++) {
    if (isSourceOver(nodes[index])) continue;
    groups.push(createSequenceNode(nodes.slice(runStartIndex, index)), nodes[index]);
    runStartIndex = index + 1;
  }
  return [...groups, createSequenceNode(nodes.slice(runStartIndex))];
}

function isUniformColor(node: SceneNode): boolean {
  return node.kind === "color" || (node.kind === "sequence" && node.children.every(isUniformColor));
}

/** Wraps the largest subgraphs that do not depend on the active layer in cache nodes. */
function insertStaticCaches(scene: SceneNode): SceneNode {
  let cacheCount = 0;
  const visitNode = memoizeByIdentity((node: SceneNode): SceneNode => {
    if (node === ACTIVE_CONTENT_PLACEHOLDER) return node;
    if (containsPlaceholder(node) || !isSourceOver(node)) {
      const children = node.kind === "sequence" ? groupStaticNodes(node.children) : node.children;
      return createSceneNode(node, children.map(visitNode));
    }
    if (isUniformColor(node) || cacheCount === MAX_STATIC_CACHE_COUNT) return node;
    return createCacheNode(node, `static${cacheCount++}`);
  });
  return visitNode(scene);
}

function replacePlaceholder(scene: SceneNode, content: SceneNode): SceneNode {
  const visitNode = memoizeByIdentity((node: SceneNode): SceneNode => {
    if (node === ACTIVE_CONTENT_PLACEHOLDER) return content;
    return containsPlaceholder(node) ? createSceneNode(node, node.children.map(visitNode)) : node;
  });
  return visitNode(scene);
}

function buildLiveMark(liveMark: LiveMark, finishedNode: SceneNode): SceneNode {
  const tailSegment = liveMark.getTailSegment();
  const buffer = createSequenceNode([
    createCacheNode(finishedNode, LIVE_MARK_CACHE_KEY),
    createSegmentsNode(tailSegment ? [tailSegment] : []),
  ]);
  return createSceneNode({ kind: "liveMark", liveMark }, [buffer]);
}

/** Returns the scene with `liveMark` in the active layer. Its cost is independent of the layer count. */
export type EditingSceneBuilder = (liveMark: LiveMark | null) => SceneNode;

/** The scenes cache the active layer and, composited, the layers below and above it. */
export function createEditingSceneBuilder(
  drawing: Drawing,
  activeLayerId: LayerId,
): EditingSceneBuilder {
  const activeLayer = findLayer(drawing, activeLayerId);
  const template = buildScene(drawing, {
    layerId: activeLayerId,
    node: ACTIVE_CONTENT_PLACEHOLDER,
  });
  if (!containsPlaceholder(template)) return () => template;

  const cachedTemplate = insertStaticCaches(template);
  const elements = activeLayer && isElementLayer(activeLayer) ? activeLayer.elements : [];
  const elementsNode = createCacheNode(createElementsNode(elements), "activeLayer", {
    keepsCheckpoint: true,
  });
  let finishedNode = createSegmentsNode([]);
  return (liveMark) => {
    finishedNode = createSegmentsNode(liveMark?.getFinishedSegments() ?? [], finishedNode);
    const nodes = liveMark ? [elementsNode, buildLiveMark(liveMark, finishedNode)] : [elementsNode];
    return replacePlaceholder(cachedTemplate, createIsolateNode(createSequenceNode(nodes)));
  };
}
