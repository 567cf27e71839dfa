import {
  appendCenteredMatrix,
  appendMatrix,
  type BoxTransform,
  createBoxTransform,
  getBoxCenter,
} from "@/engine/geometry/box-transform";
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  invertMatrix,
  type Matrix,
} from "@/engine/geometry/matrix";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { getCanvasToScreenMatrix, getScreenScale } from "@/engine/geometry/viewport";
import type { Tool } from "@/engine/tools/tool";

import { listTransformHandles, type TransformHandle } from "./transform-handles";
import type { TransformSession } from "./transform-session";

const HANDLE_TOUCH_RADIUS_PT = 24;

function findNearestHandleIndex(
  handles: readonly TransformHandle[],
  point: Point,
  maxDistancePx: number,
): number | null {
  const distancesPx = handles.map(({ position }) => computeDistance(position, point));
  const minDistancePx = Math.min(...distancesPx);
  return minDistancePx <= maxDistancePx ? distancesPx.indexOf(minDistancePx) : null;
}

/** Dragging a handle reshapes the selection, and dragging anywhere else moves it. */
export function createTransformTool(session: TransformSession): Tool {
  return {
    startGesture(startPoint) {
      const { transform, mode } = session.store.getState();
      const screenScale = getScreenScale(session.editor.getLayerViewport());
      const handles = listTransformHandles(transform, mode, screenScale);
      // The handles of a small box cover it, so a touch nearer to its center moves it.
      const maxDistancePx = Math.min(
        HANDLE_TOUCH_RADIUS_PT / screenScale,
        computeDistance(startPoint, getBoxCenter(transform)),
      );
      const heldHandleIndex = findNearestHandleIndex(handles, startPoint, maxDistancePx);
      session.store.setState({ heldHandleIndex });

      function computeDraggedTransform(offsetX: number, offsetY: number): BoxTransform {
        if (heldHandleIndex === null)
          return appendMatrix(transform, createTranslation(offsetX, offsetY));
        const handle = handles[heldHandleIndex];
        return handle.dragTo({ x: handle.position.x + offsetX, y: handle.position.y + offsetY });
      }

      function endDrag(finalTransform: BoxTransform): void {
        session.store.setState({ heldHandleIndex: null });
        session.setTransform(finalTransform);
      }

      return {
        addSamples(samples) {
          const { x, y } = samples.at(-1) ?? startPoint;
          session.dragTransform(computeDraggedTransform(x - startPoint.x, y - startPoint.y));
        },
        finish: () => endDrag(session.store.getState().transform),
        cancel: () => endDrag(transform),
      };
    },
  };
}

/** Applies the linear `screenMatrix` along the axes of the screen, however the view is turned. */
function applyScreenMatrix(session: TransformSession, screenMatrix: Matrix): void {
  const canvasToScreen = getCanvasToScreenMatrix({
    ...session.editor.getLayerViewport(),
    origin: { x: 0, y: 0 },
  });
  const matrix = composeMatrices(canvasToScreen, screenMatrix, invertMatrix(canvasToScreen));
  session.setTransform(appendCenteredMatrix(session.store.getState().transform, matrix));
}

export function flipHorizontally(session: TransformSession): void {
  applyScreenMatrix(session, createScaling(-1, 1));
}

export function flipVertically(session: TransformSession): void {
  applyScreenMatrix(session, createScaling(1, -1));
}

export function rotateQuarterTurn(session: TransformSession): void {
  applyScreenMatrix(session, createRotation(Math.PI / 2));
}

export function resetTransform(session: TransformSession): void {
  session.setTransform(createBoxTransform(session.store.getState().transform.sourceBounds));
}
