import type { ReactElement } from "react";
import { useStore } from "zustand";

import { CanvasHint } from "@/components/canvas-hint";
import type { ShapeKind } from "@/engine/geometry/shapes/shape";
import { getSnappedShapeStore } from "@/features/brushes/store/snapped-shape-store";
import { useEditor } from "@/store/editor-store";

const SHAPE_NAMES: Record<ShapeKind, string> = {
  line: "Line",
  arc: "Arc",
  polyline: "Lines",
  circle: "Circle",
  ellipse: "Ellipse",
  triangle: "Triangle",
  square: "Square",
  rectangle: "Rectangle",
  polygon: "Polygon",
};

export function SnappedShapeHint(): ReactElement | null {
  const shapeKind = useStore(getSnappedShapeStore(useEditor()), (state) => state.shapeKind);
  return shapeKind && <CanvasHint text={`${SHAPE_NAMES[shapeKind]} · Drag to adjust`} />;
}
