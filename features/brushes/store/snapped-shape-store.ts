import { createStore } from "zustand";

import type { ShapeKind } from "@/engine/geometry/shapes/shape";
import { memoizeByIdentity } from "@/engine/memoize";
import type { ToolHost } from "@/engine/tools/tool";

/** Holds the shape to which the stroke in progress has snapped. */
export const getSnappedShapeStore = memoizeByIdentity((_host: ToolHost) =>
  createStore<{ readonly shapeKind: ShapeKind | null }>(() => ({ shapeKind: null })),
);
