/**
 * A ribbon has one row of vertices per centerline node. Texture x is the distance along the stroke
 * in nominal diameters, and texture y runs from −1 at the left edge to 1 at the right edge.
 */
import { isClockwise } from "@/engine/geometry/segment";

import type { Brush } from "./brush";
import type { CenterlineNode } from "./centerline-node";
import { computeTipExtent } from "./dynamics";
import { hashToFraction } from "./random";
import type { StrokeStyle } from "./stroke-data";
import type { StrokeSegment } from "./stroke-segment";
import {
  appendGridIndices,
  createTriangleMesh,
  getCoverageColor,
  type TriangleMesh,
} from "./triangle-mesh";

const DRY_COLUMN_COUNT = 5;
const CAP_ROW_COUNT = 8;

interface RowShape {
  /** The distance ahead of the node, as a fraction of the cap length. */
  readonly advance: number;
  readonly widthScale: number;
}

const BODY_ROW: RowShape = { advance: 0, widthScale: 1 };
const END_CAP_ROWS = Array.from({ length: CAP_ROW_COUNT }, (_, index): RowShape => {
  const angleRad = ((index + 1) / CAP_ROW_COUNT) * (Math.PI / 2);
  return { advance: Math.sin(angleRad), widthScale: Math.cos(angleRad) };
});
const START_CAP_ROWS = END_CAP_ROWS.map((row) => ({ ...row, advance: -row.advance })).reverse();

/** The shader fades the sides of a ribbon; this fades its caps by the same profile. */
function computeCapCoverage({ hardness }: Brush, advance: number): number {
  if (Math.abs(advance) <= hardness) return 1;
  const depth = (1 - Math.abs(advance)) / (1 - hardness);
  return depth * depth * (3 - 2 * depth);
}

function appendRow(
  mesh: TriangleMesh,
  style: StrokeStyle,
  node: CenterlineNode,
  row: RowShape,
): void {
  const { directionX, directionY, laneColors } = node;
  const brush = style.brushSnapshot;
  const { acrossPx, alongPx } = computeTipExtent(brush, node);
  const advancePx = row.advance * alongPx;
  const textureOffset = hashToFraction(style.randomSeed, 0) * brush.tipStretch;
  const textureX = textureOffset + (node.distancePx + advancePx) / style.diameterPx;
  const coverage = node.flow * computeCapCoverage(brush, row.advance);
  const columnCount = laneColors?.length ?? DRY_COLUMN_COUNT;

  for (let column = 0; column < columnCount; column++) {
    const textureY = (2 * column) / (columnCount - 1) - 1;
    const offsetPx = textureY * acrossPx * row.widthScale;
    mesh.positions.push({
      x: node.x + directionX * advancePx - directionY * offsetPx,
      y: node.y + directionY * advancePx + directionX * offsetPx,
    });
    mesh.texturePoints.push({ x: textureX, y: textureY });
    const color = laneColors?.[column];
    mesh.colors.push(
      color
        ? Float32Array.of(color[0], color[1], color[2], color[3] * coverage)
        : getCoverageColor(coverage),
    );
  }
}

function appendRibbon(mesh: TriangleMesh, style: StrokeStyle, segment: StrokeSegment): void {
  const { nodes, hasStartCap, hasEndCap } = segment;
  const firstVertexIndex = mesh.positions.length;
  if (hasStartCap) START_CAP_ROWS.forEach((row) => appendRow(mesh, style, nodes[0], row));
  nodes.forEach((node) => appendRow(mesh, style, node, BODY_ROW));
  if (hasEndCap)
    END_CAP_ROWS.forEach((row) => appendRow(mesh, style, nodes[nodes.length - 1], row));
  const columnCount = nodes[0].laneColors?.length ?? DRY_COLUMN_COUNT;
  const rowCount = (mesh.positions.length - firstVertexIndex) / columnCount;
  appendGridIndices(mesh.indices, firstVertexIndex, rowCount, columnCount);
}

/**
 * Inside a turn that is tighter than its radius, a ribbon runs backward over an area that it
 * already covers. Those triangles would show as a dark wedge in translucent paint.
 */
function removeFoldedTriangles({ positions, indices }: TriangleMesh): number[] {
  const keptIndices: number[] = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    const first = indices[offset];
    const second = indices[offset + 1];
    const third = indices[offset + 2];
    if (!isClockwise(positions[first], positions[second], positions[third]))
      keptIndices.push(first, second, third);
  }
  return keptIndices;
}

/** A corner ends one ribbon and starts another, so that no triangle twists across it. */
export function buildRibbonMesh(style: StrokeStyle, segment: StrokeSegment): TriangleMesh {
  const { nodes } = segment;
  const mesh = createTriangleMesh();
  let startIndex = 0;
  for (let index = 1; index <= nodes.length; index++) {
    const isCorner = nodes[index]?.distancePx === nodes[index - 1].distancePx;
    if (!isCorner && index < nodes.length) continue;
    appendRibbon(mesh, style, {
      nodes: nodes.slice(startIndex, index),
      hasStartCap: startIndex > 0 || segment.hasStartCap,
      hasEndCap: isCorner || segment.hasEndCap,
    });
    startIndex = index;
  }
  return { ...mesh, indices: removeFoldedTriangles(mesh) };
}
