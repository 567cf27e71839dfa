import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { createContentBlob } from "@/engine/content-blob";
import type { DrawingElement } from "@/engine/drawing/element";
import { appendModifier } from "@/engine/drawing/modifiers";
import { applyModifiersToPoint } from "@/engine/drawing/placement";
import { selectAtPoint } from "@/engine/drawing/selection-queries";
import { computePointBounds, expandBounds } from "@/engine/geometry/bounds";
import { appendCenteredMatrix, getBoxCorners } from "@/engine/geometry/box-transform";
import { createScaling } from "@/engine/geometry/matrix";
import type { Point } from "@/engine/geometry/point";
import { isConvexQuad } from "@/engine/geometry/quad";
import { encodePng } from "@/engine/render/pixel-image";
import type { SelectionModel } from "@/engine/tools/selection/selection-model";
import {
  createDrawingWithElements,
  createRectangleFill,
  getLayerElements,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing, renderPixel } from "@/test/support/drawing-pixels";
import { createPathStroke, dragPen, openWithSelection, startPenDrag } from "@/test/support/editing";
import { createTestRenderContext } from "@/test/support/render-context";

import { getBoxRotationRad, listTransformHandles, type TransformMode } from "./transform-handles";
import { startTransformSession, type TransformSession } from "./transform-session";
import {
  createTransformTool,
  flipHorizontally,
  resetTransform,
  rotateQuarterTurn,
} from "./transform-tool";

const LINE = createPathStroke(
  1,
  [
    [40, 100],
    [160, 100],
  ],
  { diameterPx: 10 },
);
const DIAGONAL = createPathStroke(
  1,
  [
    [50, 50],
    [150, 150],
  ],
  { diameterPx: 10 },
);
/** With the margin of the box, its corner handles are at 50 and 150. */
const SQUARE = createRectangleFill(1, { minX: 54, minY: 54, maxX: 146, maxY: 146 });
const BOTTOM_RIGHT_HANDLE_INDEX = 2;
const ROTATION_HANDLE_INDEX = 4;

function openWithElement(element: DrawingElement) {
  return openWithSelection(createDrawingWithElements([element]));
}

function startTransform(model: SelectionModel, mode: TransformMode = "uniform") {
  const session = startTransformSession(model.editor, model.getSelection(), () => {});
  session.store.setState({ mode });
  return session;
}

function dragHandle(
  session: TransformSession,
  handleIndex: number,
  offsetX: number,
  offsetY: number,
) {
  const { transform, mode } = session.store.getState();
  const { x, y } = listTransformHandles(transform, mode, 1)[handleIndex].position;
  dragPen(createTransformTool(session), [x, y], [x + offsetX, y + offsetY]);
  return session;
}

function getRoundedCorners(session: TransformSession) {
  return getBoxCorners(session.store.getState().transform).flatMap(({ x, y }) =>
    [x, y].map(Math.round),
  );
}

function commitScaling(model: SelectionModel, factor: number) {
  const session = startTransform(model);
  session.setTransform(
    appendCenteredMatrix(session.store.getState().transform, createScaling(factor)),
  );
  session.commit();
}

function renderRed({ editor }: SelectionModel, x: number, y: number) {
  return renderPixel(editor.renderContext, editor.getDrawing(), x, y)[0];
}

test.each([
  ["uniform", [50, 50, 170, 50, 170, 170, 50, 170]],
  ["free", [50, 50, 180, 50, 180, 160, 50, 160]],
  ["distort", [50, 50, 150, 50, 180, 160, 50, 150]],
] as const)("a corner drag in %s mode gives the corners %j", async (mode, expectedCorners) => {
  const session = startTransform(await openWithElement(SQUARE), mode);

  dragHandle(session, BOTTOM_RIGHT_HANDLE_INDEX, 30, 10);

  expect(getRoundedCorners(session)).toEqual(expectedCorners);
});

test("a rotation near 90° snaps to it", async () => {
  const session = startTransform(await openWithElement(SQUARE));

  dragHandle(session, ROTATION_HANDLE_INDEX, 90, 92);

  expect(getBoxRotationRad(session.store.getState().transform)).toBeCloseTo(Math.PI / 2, 6);
});

test("a flip mirrors the selection around its center", async () => {
  const model = await openWithElement(DIAGONAL);
  const session = startTransform(model);

  flipHorizontally(session);
  session.commit();

  expect([renderRed(model, 60, 60), renderRed(model, 140, 60)]).toEqual([255, 0]);
});

test("an image transforms like a stroke", async () => {
  const { skia } = await createTestRenderContext();
  const image = createContentBlob(
    encodePng(skia, { width: 1, height: 1, pixels: Uint8Array.of(0, 0, 0, 255) }),
  );
  const { id, localBounds, modifiers, preservesAlpha } = LINE;
  const model = await openWithElement({
    kind: "image",
    image,
    opacity: 1,
    id,
    localBounds,
    modifiers,
    preservesAlpha,
  });
  const session = startTransform(model);

  rotateQuarterTurn(session);
  session.commit();

  expect([renderRed(model, 50, 100), renderRed(model, 100, 50)]).toEqual([255, 0]);
});

test("scaling to 1% and back restores the picture", async () => {
  const model = await openWithElement(DIAGONAL);
  const { renderContext, getDrawing } = model.editor;
  const expectedPixels = renderDrawing(renderContext, getDrawing()).pixels;

  commitScaling(model, 0.01);
  commitScaling(model, 100);

  expect(
    computeMaxDifference(renderDrawing(renderContext, getDrawing()).pixels, expectedPixels),
  ).toBeLessThanOrEqual(1);
});

describe("after a warp, a rotation and another warp", () => {
  const SOURCE_POINT = { x: 75, y: 75 };
  let model: SelectionModel;
  let movedPoint: Point;

  beforeAll(async () => {
    model = await openWithElement(DIAGONAL);
    dragHandle(startTransform(model, "warp"), 5, 12, -8).commit();
    dragHandle(startTransform(model), ROTATION_HANDLE_INDEX, 90, 70).commit();
    dragHandle(startTransform(model, "warp"), 6, -6, 10).commit();
    movedPoint = applyModifiersToPoint(
      getLayerElements(model.editor.getDrawing())[0].modifiers,
      SOURCE_POINT,
    );
  });

  test("each edge of the stroke is at most 2 pixels wide at 800%", () => {
    const { x, y } = movedPoint;
    const bounds = expandBounds(
      computePointBounds([
        { x: x - 30, y },
        { x: x + 30, y },
      ]),
      1 / 16,
    );

    const { pixels } = renderDrawing(model.editor.renderContext, model.editor.getDrawing(), {
      bounds,
      scale: 8,
    });

    const redValues = pixels.filter((_, index) => index % 4 === 0);
    expect(redValues).toContain(0);
    expect(redValues.filter((red) => red > 8 && red < 247).length).toBeLessThanOrEqual(4);
  });

  test("a tap hits the stroke only where it now appears", () => {
    expect(selectAtPoint(model.listSelectableLayers(), movedPoint, 1)).toHaveLength(1);
    expect(selectAtPoint(model.listSelectableLayers(), SOURCE_POINT, 1)).toHaveLength(0);
  });
});

test("a partly erased stroke keeps its gap when moved", async () => {
  const eraserStroke = createPathStroke(
    0,
    [
      [100, 80],
      [100, 120],
    ],
    { diameterPx: 16 },
  );
  const model = await openWithElement(
    appendModifier(LINE, { kind: "erasure", stroke: eraserStroke }),
  );
  const session = startTransform(model);

  dragPen(createTransformTool(session), [100, 100], [130, 160]);
  session.commit();

  expect([100, 130, 160].map((x) => renderRed(model, x, 160))).toEqual([0, 255, 0]);
});

test("a distort dragged across itself stops while the content is whole", async () => {
  const model = await openWithElement(SQUARE);

  const session = dragHandle(
    startTransform(model, "distort"),
    BOTTOM_RIGHT_HANDLE_INDEX,
    -140,
    -120,
  );
  session.commit();

  expect(isConvexQuad(getBoxCorners(session.store.getState().transform))).toBe(true);
  expect(renderPixel(model.editor.renderContext, model.editor.getDrawing(), 95, 95)).toEqual([
    255, 0, 0, 255,
  ]);
});

test("a scale dragged to zero can be scaled back up", async () => {
  const model = await openWithElement(SQUARE);
  const session = dragHandle(startTransform(model, "free"), BOTTOM_RIGHT_HANDLE_INDEX, -100, 0);

  dragHandle(session, BOTTOM_RIGHT_HANDLE_INDEX, 100, 0);

  expect(getRoundedCorners(session)).toEqual([50, 50, 150, 50, 150, 150, 50, 150]);
});

test("a matrix with a scale of zero is ignored", async () => {
  const model = await openWithElement(SQUARE);

  commitScaling(model, 0);

  expect(getLayerElements(model.editor.getDrawing())).toEqual([SQUARE]);
});

test("a drag shows a floating copy in place of the elements", async () => {
  const model = await openWithElement(SQUARE);
  const session = startTransform(model);
  await waitForInteractiveJobs(model.editor);

  startPenDrag(createTransformTool(session), [
    [100, 100],
    [120, 100],
  ]);

  const { previewDrawing, liveMark } = model.editor.viewStore.getState();
  expect(previewDrawing).toEqual(createDrawingWithElements([]));
  expect(liveMark?.getTailSegment()?.bounds).toEqual({ minX: 70, minY: 50, maxX: 170, maxY: 150 });
});

test("cancelling discards the transform and its preview", async () => {
  const model = await openWithElement(LINE);
  const session = startTransform(model);
  rotateQuarterTurn(session);

  session.cancel();

  expect(model.editor.viewStore.getState().previewDrawing).toBeNull();
  expect(model.editor.session.getState().stepCount).toBe(0);
});

test("committing after a reset adds no step", async () => {
  const model = await openWithElement(LINE);
  const session = startTransform(model);
  rotateQuarterTurn(session);
  resetTransform(session);

  session.commit();

  expect(model.editor.session.getState().stepCount).toBe(0);
});

test("a change to the drawing ends the transform", async () => {
  const model = await openWithElement(LINE);
  const onEnd = jest.fn();
  startTransformSession(model.editor, model.getSelection(), onEnd);

  model.editor.commitOperation({ kind: "removeElements", layerId: 1, elementIds: [1] }, TEST_LABEL);

  expect(onEnd).toHaveBeenCalledTimes(1);
});
