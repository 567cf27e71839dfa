/** Each stamp is one quad whose texture coordinates run from −1 to 1. */
import type { Point } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";

import { type CenterlineNode, interpolateNodes } from "./centerline-node";
import { computeTipAngleRad } from "./dynamics";
import { hashToFraction } from "./random";
import type { StrokeStyle } from "./stroke-data";
import type { StrokeSegment } from "./stroke-segment";
import {
  appendGridIndices,
  createTriangleMesh,
  getCoverageColor,
  type TriangleMesh,
} from "./triangle-mesh";

export const MIN_STAMP_SPACING = 0.02;
/** Keeps the stamp count of a very small brush proportional to the length of its stroke. */
const MIN_STAMP_SPACING_PX = 0.25;
const MAX_STAMPS_PER_MESH = 64;
/** Touching down deposits the stamps of this much travel, so that a tap is visible. */
const INITIAL_DEPOSIT_DIAMETERS = 0.35;
const MAX_INITIAL_STAMP_COUNT = 8;
const RANDOM_VALUES_PER_STAMP = 4;
/** Makes small stamps more common than large ones, as droplets are. */
const SIZE_DISTRIBUTION_EXPONENT = 3;
const QUAD_CORNERS: readonly Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];

function appendStamp(
  mesh: TriangleMesh,
  style: StrokeStyle,
  node: CenterlineNode,
  stampIndex: number,
): void {
  const brush = style.brushSnapshot;
  const getRandom = (offset: number): number =>
    hashToFraction(style.randomSeed, stampIndex * RANDOM_VALUES_PER_STAMP + offset);
  const scatterPx = 2 * node.radiusPx * brush.scatter * getRandom(0);
  const scatterAngleRad = 2 * Math.PI * getRandom(1);
  const centerX = node.x + scatterPx * Math.cos(scatterAngleRad);
  const centerY = node.y + scatterPx * Math.sin(scatterAngleRad);
  const sizeScale = 1 - brush.sizeJitter * (1 - getRandom(2) ** SIZE_DISTRIBUTION_EXPONENT);
  const angleRad =
    computeTipAngleRad(brush, node) + brush.angleJitter * Math.PI * (2 * getRandom(3) - 1);
  const axisX = node.radiusPx * sizeScale * Math.cos(angleRad);
  const axisY = node.radiusPx * sizeScale * Math.sin(angleRad);
  const acrossX = -axisY * brush.roundness;
  const acrossY = axisX * brush.roundness;
  const color = getCoverageColor(node.flow);

  appendGridIndices(mesh.indices, mesh.positions.length, 2, 2);
  mesh.positions.push(
    { x: centerX - axisX - acrossX, y: centerY - axisY - acrossY },
    { x: centerX + axisX - acrossX, y: centerY + axisY - acrossY },
    { x: centerX - axisX + acrossX, y: centerY - axisY + acrossY },
    { x: centerX + axisX + acrossX, y: centerY + axisY + acrossY },
  );
  mesh.texturePoints.push(...QUAD_CORNERS);
  mesh.colors.push(color, color, color, color);
}

/** Stamp n lies n spacings from the start of the stroke, so segments and cuts never move it. */
export function buildStampMeshes(
  style: StrokeStyle,
  { nodes, hasStartCap }: StrokeSegment,
): TriangleMesh[] {
  const spacing = Math.max(
    style.brushSnapshot.spacing,
    MIN_STAMP_SPACING,
    MIN_STAMP_SPACING_PX / style.diameterPx,
  );
  const meshes: TriangleMesh[] = [];
  let stampCount = 0;

  function addStamp(node: CenterlineNode, stampIndex: number): void {
    if (stampCount % MAX_STAMPS_PER_MESH === 0) meshes.push(createTriangleMesh());
    appendStamp(meshes[meshes.length - 1], style, node, stampIndex);
    stampCount++;
  }

  if (hasStartCap && nodes[0].distanceDiameters === 0) {
    const initialCount = clamp(
      Math.floor(INITIAL_DEPOSIT_DIAMETERS / spacing),
      1,
      MAX_INITIAL_STAMP_COUNT,
    );
    for (let index = 0; index < initialCount; index++) addStamp(nodes[0], -index);
  }
  for (let index = 1; index < nodes.length; index++) {
    const startPosition = nodes[index - 1].distanceDiameters / spacing;
    const endPosition = nodes[index].distanceDiameters / spacing;
    for (let stampIndex = Math.floor(startPosition) + 1; stampIndex <= endPosition; stampIndex++) {
      const fraction = (stampIndex - startPosition) / (endPosition - startPosition);
      addStamp(interpolateNodes(nodes[index - 1], nodes[index], fraction), stampIndex);
    }
  }
  return meshes;
}
