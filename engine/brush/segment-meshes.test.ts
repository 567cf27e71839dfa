import { computePointBounds } from "@/engine/geometry/bounds";
import { computeDistance } from "@/engine/geometry/point";
import { createSamples, createStroke, createStyle } from "@/test/support/strokes";

import { computeCenterline } from "./centerline";
import { buildSegmentMeshes } from "./segment-meshes";

const STROKE = createStroke(
  createStyle("soft-pencil", { diameterPx: 8 }),
  createSamples(100, (fraction) => ({ x: 200 * fraction, y: 30 * Math.sin(12 * fraction) })),
);
const SEGMENT = { nodes: computeCenterline(STROKE), hasStartCap: true, hasEndCap: true };

const listPositions = (minRadiusPx: number) =>
  buildSegmentMeshes(STROKE, SEGMENT, minRadiusPx)[0].positions;

test("a ribbon one pixel wide has under a third of the vertices", () => {
  expect(listPositions(8).length).toBeLessThan(listPositions(0).length / 3);
});

test("a ribbon one pixel wide keeps its extent within a pixel", () => {
  const fullBounds = computePointBounds(listPositions(0));

  const coarseBounds = computePointBounds(listPositions(8));

  const offsetsPx = Object.keys(fullBounds).map((edge) =>
    Math.abs(coarseBounds[edge] - fullBounds[edge]),
  );
  expect(Math.max(...offsetsPx)).toBeLessThan(8);
});

test("the thin part of a ribbon that is wide elsewhere is still widened", () => {
  const [firstNode, ...laterNodes] = SEGMENT.nodes;
  const nodes = [
    { ...firstNode, radiusPx: 1 },
    ...laterNodes.map((node) => ({ ...node, radiusPx: 40 })),
  ];

  const [{ positions }] = buildSegmentMeshes(STROKE, { ...SEGMENT, nodes, hasStartCap: false }, 8);

  expect(computeDistance(positions[0], firstNode)).toBeCloseTo(8);
});
