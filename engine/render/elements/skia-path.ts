import type { SkPath } from "@shopify/react-native-skia";

import { createDeformedPathWriter } from "@/engine/brush/deformed-path-writer";
import { createSvgPathWriter, type PathWriter, SVG_PATH_UNIT_PX } from "@/engine/brush/path-writer";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifiersToPoint } from "@/engine/drawing/placement";
import { createScaling } from "@/engine/geometry/matrix";
import { FillType, type SkiaApi } from "@/engine/render/skia-api";

const PATH_OVERHEAD_BYTE_COUNT = 256;
const BYTES_PER_PATH_POINT = 9;
const SVG_PATH_TO_PX_MATRIX = [...createScaling(SVG_PATH_UNIT_PX)];

/** Returns the contours that `writeContours` produces, moved by `deformations`. */
export function createPath(
  skia: SkiaApi,
  deformations: readonly Modifier[],
  writeContours: (writer: PathWriter) => void,
  fillType: FillType = FillType.Winding,
): SkPath {
  const svgWriter = createSvgPathWriter();
  writeContours(
    deformations.length === 0
      ? svgWriter
      : createDeformedPathWriter(svgWriter, (point) => applyModifiersToPoint(deformations, point)),
  );
  const svgPath = svgWriter.getSvgPath();
  const unscaledPath = skia.Path.MakeFromSVGString(svgPath);
  if (!unscaledPath) throw new Error(`svgPath failed to parse: ${svgPath.slice(0, 200)}`);
  const builder = skia.PathBuilder.MakeFromPath(unscaledPath);
  const path = builder.transform(SVG_PATH_TO_PX_MATRIX).setFillType(fillType).detach();
  builder.dispose();
  unscaledPath.dispose();
  return path;
}

export function getPathByteCount(path: SkPath): number {
  return PATH_OVERHEAD_BYTE_COUNT + path.countPoints() * BYTES_PER_PATH_POINT;
}
