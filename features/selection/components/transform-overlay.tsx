import { type ReactElement, useCallback, useEffect } from "react";

import { CanvasOverlay, type OverlayGraphic } from "@/components/canvas-overlay";
import { useServices } from "@/context/services-context";
import {
  type BoxTransform,
  createFractions,
  getBoxCorners,
  getBoxPoint,
  getWarpedPoint,
} from "@/engine/geometry/box-transform";
import { transformPoint } from "@/engine/geometry/matrix";
import type { Point } from "@/engine/geometry/point";
import { getScreenScale } from "@/engine/geometry/viewport";
import { WARP_GRID_SIZE } from "@/engine/geometry/warp-mesh";
import {
  getRotationSnapIndex,
  listTransformHandles,
  TOP_EDGE_FRACTIONS,
  type TransformHandle,
} from "@/engine/tools/transform/transform-handles";
import type { TransformSession } from "@/engine/tools/transform/transform-session";

const CURVE_POINT_COUNT = 19;

function listMeshLines(transform: BoxTransform): Point[][] {
  const getMeshPoint = (x: number, y: number): Point =>
    transformPoint(transform.matrix, getWarpedPoint(transform, { x, y }));
  const curveFractions = createFractions(CURVE_POINT_COUNT);
  return createFractions(WARP_GRID_SIZE).flatMap((gridFraction) => [
    curveFractions.map((fraction) => getMeshPoint(fraction, gridFraction)),
    curveFractions.map((fraction) => getMeshPoint(gridFraction, fraction)),
  ]);
}

function listBoxLines(transform: BoxTransform, handles: readonly TransformHandle[]): Point[][] {
  const corners = getBoxCorners(transform);
  const rotationLines = handles
    .filter((handle) => handle.kind === "rotate")
    .map((handle) => [getBoxPoint(transform, TOP_EDGE_FRACTIONS), handle.position]);
  return [[...corners, corners[0]], ...rotationLines];
}

function getTransformGraphic({ store, editor }: TransformSession): OverlayGraphic {
  const { transform, mode, heldHandleIndex } = store.getState();
  const handles = listTransformHandles(transform, mode, getScreenScale(editor.getLayerViewport()));
  return {
    lines: mode === "warp" ? listMeshLines(transform) : listBoxLines(transform, handles),
    handles: handles.map((handle) => handle.position),
    heldHandleIndex,
  };
}

function useRotationSnapFeedback({ store }: TransformSession): void {
  const { haptics } = useServices();
  useEffect(
    () =>
      store.subscribe(({ transform }, previous) => {
        const snapIndex = getRotationSnapIndex(transform);
        if (snapIndex !== null && snapIndex !== getRotationSnapIndex(previous.transform))
          haptics.playFeedback("selection");
      }),
    [store, haptics],
  );
}

interface TransformOverlayProps {
  readonly session: TransformSession;
}

export function TransformOverlay({ session }: TransformOverlayProps): ReactElement {
  const getGraphic = useCallback(() => getTransformGraphic(session), [session]);
  useRotationSnapFeedback(session);
  return <CanvasOverlay getGraphic={getGraphic} store={session.store} />;
}
