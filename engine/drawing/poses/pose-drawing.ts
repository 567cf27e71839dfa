import type { Color } from "@/engine/color/color";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { Fill } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import { computePointBounds, getBoundsCenter, getBoundsSize } from "@/engine/geometry/bounds";
import { createCubicSpline } from "@/engine/geometry/cubic-spline";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  transformPoint,
} from "@/engine/geometry/matrix";
import {
  computeDirectionRad,
  computeDistance,
  offsetPoint,
  type Point,
} from "@/engine/geometry/point";
import { interpolateLinear } from "@/engine/geometry/scalar";

import { buildFigureParts, type FigurePart } from "./figure-parts";
import type { Pose } from "./pose";

const PIXELS_PER_HEAD = 100;
const MARGIN_PX = 60;
const SIDE_POINT_COUNT = 10;
const CAP_POINT_COUNT = 14;
const LIGHT_DIRECTION_RAD = -2.3;
const SHADOW_COLOR: Color = [0.62, 0.42, 0.22, 1];
const HIGHLIGHT_COLOR: Color = [0.98, 0.85, 0.65, 1];

/** Nested shapes that move toward the light give each part an outline and a rounded form. */
const SHADING_STEPS = [
  { radiusFactor: 1, lightOffset: 0, brightness: 0 },
  { radiusFactor: 0.93, lightOffset: 0.02, brightness: 0.5 },
  { radiusFactor: 0.8, lightOffset: 0.14, brightness: 0.68 },
  { radiusFactor: 0.6, lightOffset: 0.26, brightness: 0.82 },
  { radiusFactor: 0.32, lightOffset: 0.38, brightness: 0.94 },
];
const JOINT_BRIGHTNESS_FACTOR = 0.55;

function outlinePart(
  { start, end, radii }: FigurePart,
  radiusFactor: number,
  lightOffset: number,
): Point[] {
  const axisRad = computeDirectionRad(start, end);
  const getRadius = createCubicSpline(
    radii.map((y, index) => ({ x: index / (radii.length - 1), y })),
  );

  function getSurfacePoint(fraction: number, angleRad: number): Point {
    const radius = getRadius(fraction);
    const axisPoint = offsetPoint(start, axisRad, fraction * computeDistance(start, end));
    return offsetPoint(
      offsetPoint(axisPoint, LIGHT_DIRECTION_RAD, radius * lightOffset),
      axisRad + angleRad,
      radius * radiusFactor,
    );
  }
  const samplePoints = (count: number, getPoint: (fraction: number) => Point): Point[] =>
    Array.from({ length: count }, (_, index) => getPoint(index / count));

  return [
    ...samplePoints(SIDE_POINT_COUNT, (fraction) => getSurfacePoint(fraction, -Math.PI / 2)),
    ...samplePoints(CAP_POINT_COUNT, (fraction) => getSurfacePoint(1, Math.PI * (fraction - 0.5))),
    ...samplePoints(SIDE_POINT_COUNT, (fraction) => getSurfacePoint(1 - fraction, Math.PI / 2)),
    ...samplePoints(CAP_POINT_COUNT, (fraction) => getSurfacePoint(0, Math.PI * (fraction + 0.5))),
  ];
}

function mixWoodColor(brightness: number): Color {
  const mixChannel = (index: number): number =>
    interpolateLinear(SHADOW_COLOR[index], HIGHLIGHT_COLOR[index], brightness);
  return [mixChannel(0), mixChannel(1), mixChannel(2), 1];
}

/** Returns a wooden figure in `pose`, as fills on a transparent canvas that fits it. */
export function createPoseDrawing(pose: Pose, mirrored: boolean): Drawing {
  const shapes = buildFigureParts(pose)
    .filter((part) => part.radii[0] > 0)
    .flatMap((part) =>
      SHADING_STEPS.map(({ radiusFactor, lightOffset, brightness }) => ({
        outline: outlinePart(part, radiusFactor, lightOffset),
        color: mixWoodColor(part.isJoint ? brightness * JOINT_BRIGHTNESS_FACTOR : brightness),
      })),
    );
  const bounds = computePointBounds(shapes.flatMap((shape) => shape.outline));
  const center = getBoundsCenter(bounds);
  const size = getBoundsSize(bounds);
  const [width, height] = [size.width, size.height].map(
    (length) => Math.ceil(length * PIXELS_PER_HEAD) + 2 * MARGIN_PX,
  );
  const matrix = composeMatrices(
    createTranslation(-center.x, -center.y),
    createScaling(mirrored ? -PIXELS_PER_HEAD : PIXELS_PER_HEAD, PIXELS_PER_HEAD),
    createTranslation(width / 2, height / 2),
  );
  const fills = shapes.map(({ outline, color }, index): Fill => {
    const points = outline.map((point) => transformPoint(matrix, point));
    const contours = [points.flatMap(({ x, y }) => [x, y])];
    return {
      kind: "fill",
      id: index + 1,
      color,
      contours,
      localBounds: computePointBounds(points),
      modifiers: [],
      preservesAlpha: false,
    };
  });
  return {
    ...createDrawing({ width, height, dpi: 72, colorProfile: "srgb" }),
    backgroundVisible: false,
    layers: [createPaintLayer({ id: 1, name: pose.name, elements: createElementList(fills) })],
  };
}
