import { type Bounds, computePointBounds, getBoundsCorners } from "./bounds";
import type { Point } from "./point";

/** A 3×3 projective matrix in row-major order, which is also Skia's order. */
export type Matrix = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export function createTranslation(offsetX: number, offsetY: number): Matrix {
  return [1, 0, offsetX, 0, 1, offsetY, 0, 0, 1];
}

export function createScaling(scaleX: number, scaleY: number = scaleX): Matrix {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

/** A positive `angleRad` rotates clockwise, because the y axis points down. */
export function createRotation(angleRad: number): Matrix {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return [
    left[0] * right[0] + left[1] * right[3] + left[2] * right[6],
    left[0] * right[1] + left[1] * right[4] + left[2] * right[7],
    left[0] * right[2] + left[1] * right[5] + left[2] * right[8],
    left[3] * right[0] + left[4] * right[3] + left[5] * right[6],
    left[3] * right[1] + left[4] * right[4] + left[5] * right[7],
    left[3] * right[2] + left[4] * right[5] + left[5] * right[8],
    left[6] * right[0] + left[7] * right[3] + left[8] * right[6],
    left[6] * right[1] + left[7] * right[4] + left[8] * right[7],
    left[6] * right[2] + left[7] * right[5] + left[8] * right[8],
  ];
}

/** Returns the matrix that applies `matrices` in argument order. */
export function composeMatrices(...matrices: [Matrix, ...Matrix[]]): Matrix {
  return matrices.reduce((composed, matrix) => multiplyMatrices(matrix, composed));
}

export function computeDeterminant([a, b, c, d, e, f, g, h, i]: Matrix): number {
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
}

export function invertMatrix(matrix: Matrix): Matrix {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const factor = 1 / computeDeterminant(matrix);
  if (!Number.isFinite(factor)) {
    throw new RangeError(`matrix [${matrix.join(", ")}] is not invertible`);
  }
  return [
    (e * i - f * h) * factor,
    (c * h - b * i) * factor,
    (b * f - c * e) * factor,
    (f * g - d * i) * factor,
    (a * i - c * g) * factor,
    (c * d - a * f) * factor,
    (d * h - e * g) * factor,
    (b * g - a * h) * factor,
    (a * e - b * d) * factor,
  ];
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  const divisor = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / divisor,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / divisor,
  };
}

/** Returns the axis-aligned bounds of the transformed corners of `bounds`. */
export function transformBounds(matrix: Matrix, bounds: Bounds): Bounds {
  return computePointBounds(
    getBoundsCorners(bounds).map((corner) => transformPoint(matrix, corner)),
  );
}

/** Returns the value of an SVG `transform` attribute for an affine `matrix`. */
export function formatSvgMatrix([a, b, c, d, e, f]: Matrix): string {
  return `matrix(${a} ${d} ${b} ${e} ${c} ${f})`;
}
