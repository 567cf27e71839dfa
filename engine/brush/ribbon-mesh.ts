/**
 * A ribbon has one row of vertices per centerline node. Texture x is the distance along the stroke
 * in nominal diameters, and texture y runs from −1 at the left edge to 1 at the right edge.
 */
import type { Point } from "@/engine/geometry/point";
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

interface RowShape {
  /** The distance ahead of the node, as a fraction of the cap length. */
  readonly advance: number;
  readonly widthScale: number;
}

const BODY_ROW: RowShape = { advance: 0, widthScale: 1 };

interface RibbonDetail {
  /** A wet ribbon has one column for each lane instead. */
  readonly dryColumnCount: number;
  readonly startCapRows: readonly RowShape[];
  readonly endCapRows: readonly RowShape[];
}

function createDetail(dryColumnCount: number, capRowCount: number): RibbonDetail {
  const endCapRows = Array.from({ length: capRowCount }, (_, index): RowShape => {
    const angleRad = ((index + 1) / capRowCount) * (Math.PI / 2);
    return { advance: Math.sin(angleRad), widthScale: Math.cos(angleRad) };
  });
  const startCapRows = endCapRows.map((row) => ({ ...row, advance: -row.advance })).reverse();
  return { dryColumnCount, startCapRows, endCapRows };
}

const FULL_DETAIL = createDetail(5, 8);
/** For a ribbon that is only a few pixels wide. */
export const COARSE_DETAIL = createDetail(2, 3);

/** The shader fades the sides of a ribbon; this fades its caps by the same profile. */
function computeCapCoverage({ hardness }: Brush, advance: number): number {
  if (Math.abs(advance) <= hardness) return 1;
  const depth = (1 - Math.abs(advance)) / (1 - hardness);
  return depth * depth * (3 - 2 * depth);
}

function computeRowColors(
  { flow, laneColors }: CenterlineNode,
  coverage: number,
  dryColumnCount: number,
): Float32Array[] {
  const alpha = flow * coverage;
  if (!laneColors) return new Array(dryColumnCount).fill(getCoverageColor(alpha));
  return laneColors.map((laneColor) => {
    // Assigning the channels is several times faster than `Float32Array.of`.
    const color = new Float32Array(4);
    color[0] = laneColor[0];
    color[1] = laneColor[1];
    color[2] = laneColor[2];
    color[3] = laneColor[3] * alpha;
    return color;
  });
}

function appendRows(
  { positions, texturePoints, colors }: TriangleMesh,
  style: StrokeStyle,
  node: CenterlineNode,
  rows: readonly RowShape[],
  dryColumnCount: number,
): void {
  const { directionX, directionY } = node;
  const brush = style.brushSnapshot;
  const { acrossPx, alongPx } = computeTipExtent(brush, node);
  const textureOffset = hashToFraction(style.randomSeed, 0) * brush.tipStretch;
  const fullColors = computeRowColors(node, 1, dryColumnCount);
  const lastColumn = fullColors.length - 1;

  for (const { advance, widthScale } of rows) {
    const advancePx = advance * alongPx;
    const centerX = node.x + directionX * advancePx;
    const centerY = node.y + directionY * advancePx;
    const acrossX = -directionY * acrossPx * widthScale;
    const acrossY = directionX * acrossPx * widthScale;
    const textureX = textureOffset + (node.distancePx + advancePx) / style.diameterPx;
    for (let column = 0; column <= lastColumn; column++) {
      const textureY = (2 * column - lastColumn) / lastColumn;
      positions.push({ x: centerX + acrossX * textureY, y: centerY + acrossY * textureY });
      texturePoints.push({ x: textureX, y: textureY });
    }
    const coverage = computeCapCoverage(brush, advance);
    colors.push(
      ...(coverage === 1 ? fullColors : computeRowColors(node, coverage, dryColumnCount)),
    );
  }
}

/** True if a triangle of the cell whose first vertices are `top` and `bottom` faces backward. */
function isCellFolded(positions: readonly Point[], top: number, bottom: number): boolean {
  return (
    isClockwise(positions[top], positions[top + 1], positions[bottom]) ||
    isClockwise(positions[top + 1], positions[bottom + 1], positions[bottom])
  );
}

/**
 * Joins the row that starts at `rowStart` to the next one. Inside a turn that is tighter than its
 * radius, a ribbon runs backward over an area that it already covers. Those triangles are omitted,
 * because they would show as a dark wedge in translucent paint.
 */
function appendRowTriangles(
  { positions, indices }: TriangleMesh,
  rowStart: number,
  columnCount: number,
): void {
  const lastTop = rowStart + columnCount - 2;
  // A fold always includes one edge of the ribbon.
  const hasFold =
    isCellFolded(positions, rowStart, rowStart + columnCount) ||
    isCellFolded(positions, lastTop, lastTop + columnCount);
  if (!hasFold) return appendGridIndices(indices, rowStart, 2, columnCount);

  function appendIfUnfolded(first: number, second: number, third: number): void {
    if (!isClockwise(positions[first], positions[second], positions[third]))
      indices.push(first, second, third);
  }

  for (let top = rowStart; top <= lastTop; top++) {
    const bottom = top + columnCount;
    appendIfUnfolded(top, top + 1, bottom);
    appendIfUnfolded(top + 1, bottom + 1, bottom);
  }
}

function appendRibbon(
  mesh: TriangleMesh,
  style: StrokeStyle,
  segment: StrokeSegment,
  { dryColumnCount, startCapRows, endCapRows }: RibbonDetail,
): void {
  const { nodes, hasStartCap, hasEndCap } = segment;
  const firstRowStart = mesh.positions.length;
  nodes.forEach((node, index) => {
    const rows = [BODY_ROW];
    if (hasStartCap && index === 0) rows.unshift(...startCapRows);
    if (hasEndCap && index === nodes.length - 1) rows.push(...endCapRows);
    appendRows(mesh, style, node, rows, dryColumnCount);
  });
  const columnCount = nodes[0].laneColors?.length ?? dryColumnCount;
  const lastRowStart = mesh.positions.length - columnCount;
  for (let rowStart = firstRowStart; rowStart < lastRowStart; rowStart += columnCount)
    appendRowTriangles(mesh, rowStart, columnCount);
}

/** A corner ends one ribbon and starts another, so that no triangle twists across it. */
export function buildRibbonMesh(
  style: StrokeStyle,
  segment: StrokeSegment,
  detail: RibbonDetail = FULL_DETAIL,
): TriangleMesh {
  const { nodes } = segment;
  const mesh = createTriangleMesh();
  let startIndex = 0;
  for (let index = 1; index <= nodes.length; index++) {
    const isCorner = nodes[index]?.distancePx === nodes[index - 1].distancePx;
    if (!isCorner && index < nodes.length) continue;
    const part = {
      nodes: nodes.slice(startIndex, index),
      hasStartCap: startIndex > 0 || segment.hasStartCap,
      hasEndCap: isCorner || segment.hasEndCap,
    };
    appendRibbon(mesh, style, part, detail);
    startIndex = index;
  }
  return mesh;
}
