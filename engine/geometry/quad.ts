import { type Bounds, getBoundsSize } from "./bounds";
import { composeMatrices, createScaling, createTranslation, type Matrix } from "./matrix";
import { computeDirectionRad, type Point } from "./point";

/** The images of the top left, top right, bottom right and bottom left corners of a rectangle. */
export type Quad = readonly Point[];

/** A flatter corner would magnify the content near it without limit. */
const MIN_CORNER_SINE = 0.05;

/** Returns true if `quad` is convex, in either winding direction, with no nearly flat corner. */
export function isConvexQuad(quad: Quad): boolean {
  const sines = quad.map((corner, index) => {
    const next = quad[(index + 1) % quad.length];
    const previous = quad[(index + quad.length - 1) % quad.length];
    return Math.sin(computeDirectionRad(corner, next) - computeDirectionRad(previous, corner));
  });
  return (
    sines.every((sine) => sine > MIN_CORNER_SINE) || sines.every((sine) => sine < -MIN_CORNER_SINE)
  );
}

/**
 * Returns the projective matrix that maps the corners of `bounds` to the convex `quad`, using
 * Heckbert's mapping from the unit square.
 */
export function computeQuadMatrix(
  bounds: Bounds,
  [topLeft, topRight, bottomRight, bottomLeft]: Quad,
): Matrix {
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
  const perspectiveX = (skewX * bottomEdge.y - bottomEdge.x * skewY) / determinant;
  const perspectiveY = (rightEdge.x * skewY - skewX * rightEdge.y) / determinant;
  const { width, height } = getBoundsSize(bounds);
  return composeMatrices(
    createTranslation(-bounds.minX, -bounds.minY),
    createScaling(1 / width, 1 / height),
    [
      topRight.x * (1 + perspectiveX) - topLeft.x,
      bottomLeft.x * (1 + perspectiveY) - topLeft.x,
      topLeft.x,
      topRight.y * (1 + perspectiveX) - topLeft.y,
      bottomLeft.y * (1 + perspectiveY) - topLeft.y,
      topLeft.y,
      perspectiveX,
      perspectiveY,
      1,
    ],
  );
}
