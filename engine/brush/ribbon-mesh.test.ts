import { isClockwise } from "@/engine/geometry/segment";
import { createSamples, createStroke, createStyle } from "@/test/support/strokes";

import { computeCenterline } from "./centerline";
import { buildRibbonMesh } from "./ribbon-mesh";

test.each([1, -1])(
  "a turn tighter than the brush, in direction %d, has no folded triangle",
  (sign) => {
    const samples = createSamples(60, (fraction) => ({
      x: 100 + 15 * Math.cos(5 * fraction),
      y: 100 + 15 * Math.sin(5 * fraction) * sign,
    }));
    const stroke = createStroke(createStyle("soft-pencil", { diameterPx: 50 }), samples);
    const segment = { nodes: computeCenterline(stroke), hasStartCap: false, hasEndCap: false };

    const { positions, indices } = buildRibbonMesh(stroke, segment);

    const corners = indices.map((index) => positions[index]);
    const foldedCorners = corners.filter(
      (corner, index) =>
        index % 3 === 0 && isClockwise(corner, corners[index + 1], corners[index + 2]),
    );
    expect(corners.length).toBeGreaterThan(0);
    expect(foldedCorners).toEqual([]);
  },
);
