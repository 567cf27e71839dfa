import { dequal as isDeepEqual } from "dequal/lite";

import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { diffElementLists, type ElementList } from "@/engine/drawing/element-list";
import { type Bounds, EMPTY_BOUNDS, isEmptyBounds, uniteBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";
import { isFaintElement } from "@/engine/render/elements/draw-elements";

import { getSceneBounds, mapChildBounds, uniteSceneBounds } from "./scene-bounds";
import {
  createElementsNode,
  createSceneNode,
  createSegmentsNode,
  memoizeByNode,
  type SceneNode,
  type SceneNodeOfKind,
} from "./scene-node";

export interface SceneChange {
  /** The two scenes have equal pixels outside these canvas bounds. */
  readonly dirtyBounds: Bounds;
  /** If not null, drawing this node over the previous scene gives the next one. */
  readonly appendedNode: SceneNode | null;
}

const NO_CHANGE: SceneChange = { dirtyBounds: EMPTY_BOUNDS, appendedNode: null };

function createAppendChange(appendedNode: SceneNode): SceneChange {
  return { dirtyBounds: getSceneBounds(appendedNode), appendedNode };
}

function diffElements(previous: ElementList, next: ElementList): SceneChange {
  const { removed, added } = diffElementLists(previous, next);
  const lastId = previous.at(-1)?.at(-1)?.id ?? -Infinity;
  // A faint element is redrawn with its neighbors, because a cached tile has only 8 bits.
  const isAppended = (element: DrawingElement): boolean =>
    element.id > lastId && !isFaintElement(element);
  if (removed.length === 0 && added.length > 0 && added.every(isAppended)) {
    return createAppendChange(createElementsNode([added]));
  }
  const dirtyBounds = [...removed, ...added]
    .map(getElementBounds)
    .reduce(uniteBounds, EMPTY_BOUNDS);
  return { dirtyBounds, appendedNode: null };
}

function diffSegments(
  previous: SceneNodeOfKind<"segments">,
  next: SceneNodeOfKind<"segments">,
): SceneChange {
  const isExtended =
    previous.segments[0] === next.segments[0] && previous.segmentCount <= next.segmentCount;
  if (!isExtended) return { dirtyBounds: uniteSceneBounds([previous, next]), appendedNode: null };
  return createAppendChange(
    createSegmentsNode(next.segments.slice(previous.segmentCount, next.segmentCount)),
  );
}

function isUnchanged(previous: SceneNode, next: SceneNode): boolean {
  return isEmptyBounds(diffScenes(previous, next).dirtyBounds);
}

function diffChildren(previous: readonly SceneNode[], next: readonly SceneNode[]): Bounds {
  if (previous.length === next.length) {
    return next
      .map((child, index) => diffScenes(previous[index], child).dirtyBounds)
      .reduce(uniteBounds, EMPTY_BOUNDS);
  }
  // Treat the surplus children as inserted at the first mismatch, and pair up the rest.
  const [shorter, longer] = previous.length < next.length ? [previous, next] : [next, previous];
  const mismatchIndex = shorter.findIndex((child, index) => !isUnchanged(child, longer[index]));
  const paired = [...longer];
  const inserted = paired.splice(
    mismatchIndex < 0 ? shorter.length : mismatchIndex,
    longer.length - shorter.length,
  );
  return uniteBounds(uniteSceneBounds(inserted), diffChildren(shorter, paired));
}

/** A sequence or a clip draws its last child last, so what is appended to that child is appended to it. */
function findAppendedNode(previous: SceneNode, next: SceneNode): SceneNode | null {
  const drawsInOrder = next.kind === "sequence" || next.kind === "clip";
  if (!drawsInOrder || previous.children.length !== next.children.length) return null;
  const changes = next.children.map((child, index) => diffScenes(previous.children[index], child));
  const appendedNode = changes.pop()?.appendedNode;
  return appendedNode && changes.every(({ dirtyBounds }) => isEmptyBounds(dirtyBounds))
    ? createSceneNode(next, [appendedNode])
    : null;
}

function computeChange(previous: SceneNode, next: SceneNode): SceneChange {
  if (previous.kind === "elements" && next.kind === "elements") {
    return previous.elements === next.elements
      ? NO_CHANGE
      : diffElements(previous.elements, next.elements);
  }
  if (previous.kind === "segments" && next.kind === "segments") return diffSegments(previous, next);
  const hasSameOperation = isDeepEqual(
    { ...previous, children: null, memoizedValues: null },
    { ...next, children: null, memoizedValues: null },
  );
  const dirtyBounds = hasSameOperation
    ? mapChildBounds(next, diffChildren(previous.children, next.children))
    : uniteSceneBounds([previous, next]);
  return { dirtyBounds, appendedNode: hasSameOperation ? findAppendedNode(previous, next) : null };
}

const getChangeFunction = memoizeByNode((next) =>
  memoizeByIdentity((previous: SceneNode) => computeChange(previous, next)),
);

/** The result is memoized, because every tile asks for the same pair of scenes. */
export function diffScenes(previous: SceneNode, next: SceneNode): SceneChange {
  return previous === next ? NO_CHANGE : getChangeFunction(next)(previous);
}
