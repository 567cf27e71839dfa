import fc from "fast-check";

import { containsPoint } from "@/engine/geometry/bounds";
import { convertCanvasToScreen } from "@/engine/geometry/viewport";
import { createVanishingPoints } from "@/engine/tools/guides/guide-geometry";

import { computeFreeScreenArea } from "./free-screen-area";

const MARGINS = { top: 51, right: 16, bottom: 34, left: 16 };
const HANDLE_RADIUS = 12;
const HEADER_BOTTOM = 91;
const PANEL_TOP_OFFSET = 190;

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
const viewports = fc.record({
  screenSize: fc.record({ width: generateNumber(320, 2560), height: generateNumber(340, 1600) }),
  pixelRatio: generateNumber(1, 4),
  zoom: generateNumber(0.05, 64),
  rotationRad: generateNumber(-Math.PI, Math.PI),
  flipped: fc.boolean(),
  origin: fc.record({ x: generateNumber(-1e5, 1e5), y: generateNumber(-1e5, 1e5) }),
});

test("every vanishing point starts on screen and clear of the controls", () => {
  fc.assert(
    fc.property(viewports, fc.integer({ min: 1, max: 3 }), (viewport, pointCount) => {
      const { width, height } = viewport.screenSize;
      const clearArea = {
        minX: HANDLE_RADIUS,
        minY: HEADER_BOTTOM + HANDLE_RADIUS,
        maxX: width - HANDLE_RADIUS,
        maxY: height - PANEL_TOP_OFFSET - HANDLE_RADIUS,
      };

      const points = createVanishingPoints(
        pointCount,
        viewport,
        computeFreeScreenArea(viewport.screenSize, MARGINS),
      );

      expect(
        points.filter((point) => containsPoint(clearArea, convertCanvasToScreen(viewport, point))),
      ).toHaveLength(pointCount);
    }),
    { numRuns: 1000, seed: 1 },
  );
});
