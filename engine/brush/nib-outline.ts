/**
 * Outlines the area that a flat nib sweeps. The nib is a bar with round ends: each end sweeps a
 * smooth rail, and clockwise polygons fill the area between the two rails.
 */
import type { Point } from "@/engine/geometry/point";
import { isClockwise } from "@/engine/geometry/segment";

import type { Brush } from "./brush";
import type { CenterlineNode } from "./centerline-node";
import { computeTipAngleRad } from "./dynamics";
import type { PathWriter } from "./path-writer";
import { type SweptCircle, writeCapsule, writeRoundOutline } from "./round-outline";

function computeRail(brush: Brush, nodes: readonly CenterlineNode[], side: 1 | -1): SweptCircle[] {
  const offsets = nodes.map((node) => {
    const angleRad = computeTipAngleRad(brush, node);
    const lengthPx = side * node.radiusPx * (1 - brush.roundness);
    return { x: Math.cos(angleRad) * lengthPx, y: Math.sin(angleRad) * lengthPx };
  });
  return nodes.map((node, index) => {
    const beforeIndex = Math.max(0, index - 1);
    const afterIndex = Math.min(nodes.length - 1, index + 1);
    const spanPx = nodes[afterIndex].distancePx - nodes[beforeIndex].distancePx || 1;
    const tangentX = node.directionX + (offsets[afterIndex].x - offsets[beforeIndex].x) / spanPx;
    const tangentY = node.directionY + (offsets[afterIndex].y - offsets[beforeIndex].y) / spanPx;
    const tangentLength = Math.hypot(tangentX, tangentY) || 1;
    return {
      x: node.x + offsets[index].x,
      y: node.y + offsets[index].y,
      radiusPx: node.radiusPx * brush.roundness,
      radiusSlope: node.radiusSlope * brush.roundness,
      directionX: tangentX / tangentLength,
      directionY: tangentY / tangentLength,
    };
  });
}

/** Writes the boundary of a triangle strip whose triangles all have the orientation of the first. */
function writeStrip(writer: PathWriter, strip: readonly Point[]): void {
  const oddPoints = strip.filter((_, index) => index % 2 === 1);
  const evenPoints = strip.filter((_, index) => index % 2 === 0);
  const polygon = oddPoints.concat(evenPoints.reverse());
  if (!isClockwise(strip[0], strip[1], strip[2])) polygon.reverse();
  polygon.forEach(({ x, y }, index) => (index === 0 ? writer.moveTo(x, y) : writer.lineTo(x, y)));
}

export function writeNibOutline(
  writer: PathWriter,
  brush: Brush,
  nodes: readonly CenterlineNode[],
): void {
  const firstRail = computeRail(brush, nodes, 1);
  const secondRail = computeRail(brush, nodes, -1);
  writeRoundOutline(writer, firstRail);
  writeRoundOutline(writer, secondRail);
  writeCapsule(writer, firstRail[0], secondRail[0]);

  // The second node of a corner would add triangles with no area, and so with no orientation.
  const strip = nodes.flatMap((node, index) =>
    node.distancePx === nodes[index - 1]?.distancePx ? [] : [firstRail[index], secondRail[index]],
  );
  const isFrontFacing = (index: number): boolean =>
    isClockwise(strip[index], strip[index + 1], strip[index + 2]) === (index % 2 === 0);
  const triangleCount = strip.length - 2;
  let runStartIndex = 0;
  for (let index = 1; index <= triangleCount; index++) {
    if (index < triangleCount && isFrontFacing(index) === isFrontFacing(runStartIndex)) continue;
    writeStrip(writer, strip.slice(runStartIndex, index + 2));
    writeCapsule(writer, strip[index], strip[index + 1]);
    runStartIndex = index;
  }
}
