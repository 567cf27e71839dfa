import type { SkPath } from "@shopify/react-native-skia";

import { createDeformedPathWriter } from "@/engine/brush/deformed-path-writer";
import { createSvgPathWriter, type PathWriter } from "@/engine/brush/path-writer";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifiersToPoint } from "@/engine/drawing/placement";
import type { SkiaApi } from "@/engine/render/skia-api";

const PATH_OVERHEAD_BYTE_COUNT = 256;
const BYTES_PER_PATH_POINT = 9;

/** Returns the contours that `writeContours` produces, moved by `deformations`. */
export function createPath(
  skia: SkiaApi,
  deformations: readonly Modifier[],
  writeContours: (writer: PathWriter) => void,
): SkPath {
  const svgWriter = createSvgPathWriter();
  writeContours(
    deformations.length === 0
      ? svgWriter
      : createDeformedPathWriter(svgWriter, (point) => applyModifiersToPoint(deformations, point)),
  );
  const svgPath = svgWriter.getSvgPath();
  const path = skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`svgPath failed to parse: ${svgPath.slice(0, 200)}`);
  return path;
}

export function getPathByteCount(path: SkPath): number {
  return PATH_OVERHEAD_BYTE_COUNT + path.countPoints() * BYTES_PER_PATH_POINT;
}
