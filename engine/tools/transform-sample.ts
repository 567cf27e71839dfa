import type { StrokeSample } from "@/engine/brush/stroke-data";
import { computeDeterminant, type Matrix, transformPoint } from "@/engine/geometry/matrix";
import { computeDirectionRad, offsetPoint } from "@/engine/geometry/point";

/** Maps the position of `sample`, and turns or mirrors the pen's orientation with it. */
export function transformSample(matrix: Matrix, sample: StrokeSample): StrokeSample {
  const point = transformPoint(matrix, sample);
  const azimuthRad = computeDirectionRad(
    point,
    transformPoint(matrix, offsetPoint(sample, sample.azimuthRad, 1)),
  );
  return {
    ...sample,
    ...point,
    azimuthRad,
    rollRad: sample.rollRad * Math.sign(computeDeterminant(matrix)),
  };
}
