/** Builds and caches the Skia geometry of committed strokes. A long stroke takes many slices. */
import type { SkPath } from "@shopify/react-native-skia";

import { isWetBrush } from "@/engine/brush/brush";
import { computeCenterlineInSlices } from "@/engine/brush/centerline";
import { cutCenterline, type IndexRange } from "@/engine/brush/centerline-cuts";
import { buildSegmentMeshes } from "@/engine/brush/segment-meshes";
import type { StrokeData } from "@/engine/brush/stroke-data";
import { writeOutline } from "@/engine/brush/stroke-outline";
import { splitIntoSegments, type StrokeSegment } from "@/engine/brush/stroke-segment";
import { computeColoredCenterline } from "@/engine/brush/wet-mixing";
import type { Modifier } from "@/engine/drawing/element";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import type { NativeResource } from "@/engine/render/resource-cache";

import { getCacheKey } from "./cache-key";
import { createPath, getPathByteCount, joinPaths } from "./skia-path";
import {
  BYTES_PER_VERTEX,
  createStrokeVertices,
  joinStrokeVertices,
  type StrokeVertices,
} from "./stroke-vertices";

/** Keeps each mesh within the 16-bit indices of `MakeVertices`. */
const SPANS_PER_MESH = 32;
const SPANS_PER_OUTLINE = 128;

/** The inputs that decide the shape of a stroke, apart from its matrix. */
export interface StrokeShape {
  readonly stroke: StrokeData;
  readonly cuts: readonly IndexRange[];
  readonly deformations: readonly Modifier[];
}

/** Creates one resource for each segment, and yields between them. The caller owns the result. */
function* createParts<Part extends NativeResource>(
  segments: readonly StrokeSegment[],
  createPart: (segment: StrokeSegment) => Part,
): Job<Part[]> {
  const parts: Part[] = [];
  try {
    for (const segment of segments) {
      if (parts.length > 0) yield;
      parts.push(createPart(segment));
    }
    return parts;
  } finally {
    const isInterrupted = parts.length < segments.length;
    if (isInterrupted) parts.forEach((part) => part.dispose());
  }
}

export function loadOutlinePath(
  { skia, resources }: RenderContext,
  { stroke, cuts, deformations }: StrokeShape,
): Job<SkPath> {
  const brush = stroke.brushSnapshot;
  return resources.loadResource(
    getCacheKey(stroke.points, [brush, stroke.diameterPx, ...cuts, ...deformations]),
    function* () {
      const segments = cutCenterline(yield* computeCenterlineInSlices(stroke), cuts).flatMap(
        (nodes) => splitIntoSegments(nodes, SPANS_PER_OUTLINE),
      );
      const paths = yield* createParts(segments, ({ nodes }) =>
        createPath(skia, deformations, (writer) => writeOutline(writer, brush, nodes)),
      );
      return joinPaths(skia, paths);
    },
    getPathByteCount,
  );
}

export function loadVertices(
  context: RenderContext,
  { stroke, cuts, deformations }: StrokeShape,
  minRadiusPx: number,
): Job<StrokeVertices> {
  const brush = stroke.brushSnapshot;
  const shapeInputs = [brush, stroke.diameterPx, stroke.randomSeed, minRadiusPx];
  const colorInputs = isWetBrush(brush) ? [stroke.color, stroke.sampledColors] : [];
  return context.resources.loadResource(
    getCacheKey(stroke.points, [...shapeInputs, ...colorInputs, ...cuts, ...deformations]),
    function* () {
      const segments = cutCenterline(yield* computeColoredCenterline(stroke), cuts).flatMap(
        (nodes) => splitIntoSegments(nodes, SPANS_PER_MESH),
      );
      const parts = yield* createParts(segments, (segment) =>
        createStrokeVertices(
          context,
          buildSegmentMeshes(stroke, segment, minRadiusPx),
          deformations,
        ),
      );
      return joinStrokeVertices(parts);
    },
    ({ vertexCount }) => vertexCount * BYTES_PER_VERTEX,
  );
}
