import { type CenterlineNode, interpolateNodes } from "./centerline-node";

/** A part of a stroke between two fractional point indexes. */
export interface IndexRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

function interpolateAtIndex(
  start: CenterlineNode,
  end: CenterlineNode,
  pointIndex: number,
): CenterlineNode {
  const fraction = (pointIndex - start.pointIndex) / (end.pointIndex - start.pointIndex);
  return { ...interpolateNodes(start, end, fraction), pointIndex };
}

function removeRange(
  nodes: readonly CenterlineNode[],
  { startIndex, endIndex }: IndexRange,
): (readonly CenterlineNode[])[] {
  const head = nodes.filter((node) => node.pointIndex < startIndex);
  const tail = nodes.filter((node) => node.pointIndex > endIndex);
  if (head.length === nodes.length || tail.length === nodes.length) return [nodes];
  if (head.length > 0) {
    head.push(interpolateAtIndex(nodes[head.length - 1], nodes[head.length], startIndex));
  }
  if (tail.length > 0) {
    tail.unshift(interpolateAtIndex(nodes[nodes.length - tail.length - 1], tail[0], endIndex));
  }
  return [head, tail].filter((part) => part.length > 0);
}

/** Returns the connected parts of `nodes` that remain after removing `cuts`. */
export function cutCenterline(
  nodes: readonly CenterlineNode[],
  cuts: readonly IndexRange[],
): (readonly CenterlineNode[])[] {
  return cuts.reduce((parts, cut) => parts.flatMap((part) => removeRange(part, cut)), [nodes]);
}
