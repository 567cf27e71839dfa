import { createSizeBounds, hasOverlap } from "./bounds";
import { transformBounds } from "./matrix";
import { convertScreenToCanvas, getCanvasToScreenMatrix } from "./viewport";
import {
  constrainViewport,
  createFittedViewport,
  flipViewport,
  panViewport,
  pinchViewport,
  resizeViewport,
  zoomViewport,
} from "./viewport-navigation";

const CANVAS_SIZE = { width: 2000, height: 1000 };
const VIEWPORT = createFittedViewport(CANVAS_SIZE, { width: 400, height: 800 }, 2);

const getCanvasScreenBounds = (viewport) =>
  transformBounds(getCanvasToScreenMatrix(viewport), createSizeBounds(CANVAS_SIZE));

function rotateByPinch(angleRad) {
  const pivot = { x: 0, y: 0 };
  return pinchViewport(
    VIEWPORT,
    [pivot, { x: 100, y: 0 }],
    [pivot, { x: 100 * Math.cos(angleRad), y: 100 * Math.sin(angleRad) }],
  );
}

test("a fitted canvas is centered and spans the screen", () => {
  expect(getCanvasScreenBounds(VIEWPORT)).toEqual({ minX: 0, minY: 300, maxX: 400, maxY: 500 });
});

test.each([
  [1e-6, 0.05],
  [1e6, 64],
])("zooming by %d stops at %d", (factor, expectedZoom) => {
  expect(zoomViewport(VIEWPORT, factor).zoom).toBe(expectedZoom);
});

test("zooming keeps the canvas point under the pointer", () => {
  const pointer = { x: 100, y: 350 };

  const zoomed = zoomViewport(VIEWPORT, 5, pointer);

  expect(convertScreenToCanvas(zoomed, pointer)).toEqual({
    x: expect.closeTo(500),
    y: expect.closeTo(250),
  });
});

test("a pinch rotates the view", () => {
  expect(rotateByPinch(0.5).rotationRad).toBeCloseTo(0.5);
});

test("a slight rotation snaps to upright", () => {
  expect(rotateByPinch(0.05).rotationRad).toBe(0);
});

test("flipping mirrors a rotated view about the screen center", () => {
  const rotated = rotateByPinch(0.5);
  const expected = convertScreenToCanvas(rotated, { x: 100, y: 300 });

  const actual = convertScreenToCanvas(flipViewport(rotated), { x: 300, y: 300 });

  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(2);
});

test("resizing keeps the canvas point at the screen center", () => {
  const resized = resizeViewport(VIEWPORT, { width: 800, height: 400 }, 2);

  expect(convertScreenToCanvas(resized, { x: 400, y: 200 })).toEqual({
    x: expect.closeTo(1000),
    y: expect.closeTo(500),
  });
});

test("the canvas cannot be panned off screen", () => {
  const constrained = constrainViewport(panViewport(VIEWPORT, { x: 9000, y: -9000 }), CANVAS_SIZE);

  expect(
    hasOverlap(getCanvasScreenBounds(constrained), createSizeBounds(VIEWPORT.screenSize)),
  ).toBe(true);
});
