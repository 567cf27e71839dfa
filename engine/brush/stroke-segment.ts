import type { CenterlineNode } from "./centerline-node";

/** A part of a centerline. Consecutive segments share one node. */
export interface StrokeSegment {
  readonly nodes: readonly CenterlineNode[];
  readonly hasStartCap: boolean;
  readonly hasEndCap: boolean;
}

export function splitIntoSegments(
  nodes: readonly CenterlineNode[],
  maxSpanCount: number,
): StrokeSegment[] {
  const segmentCount = Math.max(1, Math.ceil((nodes.length - 1) / maxSpanCount));
  return Array.from({ length: segmentCount }, (_, index) => ({
    nodes: nodes.slice(index * maxSpanCount, (index + 1) * maxSpanCount + 1),
    hasStartCap: index === 0,
    hasEndCap: index === segmentCount - 1,
  }));
}
