import type { PathCommand, SkPath } from "@shopify/react-native-skia";

import { createDeformedPathWriter } from "@/engine/brush/deformed-path-writer";
import type { PathWriter } from "@/engine/brush/path-writer";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifiersToPoint } from "@/engine/drawing/placement";
import { FillType, PathVerb, type SkiaApi } from "@/engine/render/skia-api";

const PATH_OVERHEAD_BYTE_COUNT = 256;
const BYTES_PER_PATH_POINT = 9;

/** Takes ownership of `path`. */
function replaceFillType(skia: SkiaApi, path: SkPath, fillType: FillType): SkPath {
  const builder = skia.PathBuilder.MakeFromPath(path);
  const result = builder.setFillType(fillType).detach();
  builder.dispose();
  path.dispose();
  return result;
}

/** Returns the contours that `writeContours` produces, moved by `deformations`. */
export function createPath(
  skia: SkiaApi,
  deformations: readonly Modifier[],
  writeContours: (writer: PathWriter) => void,
  fillType: FillType = FillType.Winding,
): SkPath {
  const commands: PathCommand[] = [];
  const writer: PathWriter = {
    moveTo: (x, y) => commands.push([PathVerb.Move, x, y]),
    lineTo: (x, y) => commands.push([PathVerb.Line, x, y]),
    cubicTo: (x1, y1, x2, y2, x, y) => commands.push([PathVerb.Cubic, x1, y1, x2, y2, x, y]),
  };
  writeContours(
    deformations.length === 0
      ? writer
      : createDeformedPathWriter(writer, (point) => applyModifiersToPoint(deformations, point)),
  );
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`MakeFromCmds returned null for ${commands.length} commands`);
  return fillType === FillType.Winding ? path : replaceFillType(skia, path, fillType);
}

/** Takes ownership of `paths`, and returns one path with all their contours. */
export function joinPaths(skia: SkiaApi, paths: readonly SkPath[]): SkPath {
  if (paths.length === 1) return paths[0];
  const builder = skia.PathBuilder.Make();
  for (const path of paths) {
    builder.addPath(path);
    path.dispose();
  }
  const joinedPath = builder.detach();
  builder.dispose();
  return joinedPath;
}

export function getPathByteCount(path: SkPath): number {
  return PATH_OVERHEAD_BYTE_COUNT + path.countPoints() * BYTES_PER_PATH_POINT;
}
