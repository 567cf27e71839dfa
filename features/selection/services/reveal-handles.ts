import {
  computePointBounds,
  containsPoint,
  getBoundsCenter,
  getBoundsSize,
} from "@/engine/geometry/bounds";
import { getBoxCorners } from "@/engine/geometry/box-transform";
import { convertCanvasToScreen } from "@/engine/geometry/viewport";
import { panViewport, zoomViewport } from "@/engine/geometry/viewport-navigation";
import type { TransformSession } from "@/engine/tools/transform/transform-session";
import { animateViewport } from "@/features/canvas";

/** The space for the header and the rotation handle, and for the mode panel. */
const VERTICAL_MARGIN_PT = 170;
const HORIZONTAL_MARGIN_PT = 24;

/** Zooms out and pans, if that is needed to bring all corners of the box within reach. */
export function revealHandles({ editor, store }: TransformSession): void {
  const viewport = editor.getViewport();
  const { width, height } = viewport.screenSize;
  const verticalMargin = Math.min(VERTICAL_MARGIN_PT, height / 3);
  const freeBounds = {
    minX: HORIZONTAL_MARGIN_PT,
    minY: verticalMargin,
    maxX: width - HORIZONTAL_MARGIN_PT,
    maxY: height - verticalMargin,
  };
  const corners = getBoxCorners(store.getState().transform).map((corner) =>
    convertCanvasToScreen(viewport, corner),
  );
  if (corners.every((corner) => containsPoint(freeBounds, corner))) return;

  const boxBounds = computePointBounds(corners);
  const [freeSize, boxSize] = [freeBounds, boxBounds].map(getBoundsSize);
  const [freeCenter, boxCenter] = [freeBounds, boxBounds].map(getBoundsCenter);
  const zoomFactor = Math.min(1, freeSize.width / boxSize.width, freeSize.height / boxSize.height);
  const centered = panViewport(viewport, {
    x: freeCenter.x - boxCenter.x,
    y: freeCenter.y - boxCenter.y,
  });
  void animateViewport(editor, zoomViewport(centered, zoomFactor, freeCenter), "app");
}
