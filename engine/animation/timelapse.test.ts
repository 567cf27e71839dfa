import { createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import { getElementIds } from "@/engine/drawing/element-list";
import type { Operation } from "@/engine/drawing/operation";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { runJobSync } from "@/engine/jobs/job";
import {
  createDrawingWithElements,
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  getLayerElements,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import {
  commitFills,
  createSavedSession,
  createTestFile,
  openTestSession,
} from "@/test/support/drawing-session";
import { createPathStroke } from "@/test/support/editing";
import { createTestRenderContext } from "@/test/support/render-context";

import { omitHiddenImages } from "./element-filter";
import type { FrameSource } from "./frame-source";
import { createTimelapseSource, getTimelapseDurationMs, loadTimelapse } from "./timelapse";

const PHOTO: ImageElement = {
  ...createRectangleFill(1),
  kind: "image",
  image: createContentBlob(Uint8Array.of(1)),
  opacity: 1,
};

function createSource(session: DrawingSession, durationMs?: number) {
  const timelapse = runJobSync(loadTimelapse(session));
  return createTimelapseSource(timelapse, durationMs ?? getTimelapseDurationMs(timelapse));
}

function formatElementIds(drawing: Drawing) {
  return getElementIds(drawing.layers.flatMap(({ id }) => getLayerElements(drawing, id)))
    .sort()
    .join();
}

/** Returns the distinct sets of element ids that the frames show, in order. */
function listStages(source: FrameSource) {
  const frames = Array.from({ length: source.frameCount }, (_, index) =>
    runJobSync(source.getFrame(index, 1)),
  );
  return [...new Set(frames.map(formatElementIds))];
}

function openDrawing(drawing: Drawing) {
  return openTestSession(createTestFile(drawing));
}

test("the steps replay in order, without the undone ones", async () => {
  const { session } = await createSavedSession(3);
  session.undo();

  expect(listStages(createSource(session))).toEqual(["", "1", "1,2"]);
});

test("a stroke draws itself from its start", async () => {
  const context = await createTestRenderContext();
  const stroke = createPathStroke(
    1,
    [
      [10, 50],
      [190, 50],
    ],
    { color: [0, 0, 0, 1] },
  );
  const source = createSource(await openDrawing(createDrawingWithElements([stroke])));

  const drawing = runJobSync(source.getFrame(4, 1));

  expect([40, 160].map((x) => renderPixel(context, drawing, x, 50)[0])).toEqual([0, 255]);
});

test("without history, the elements of all layers replay in creation order", async () => {
  const layers = [
    createTestLayer(1, [createRectangleFill(1), createRectangleFill(3)]),
    createTestLayer(2, [createRectangleFill(2)]),
  ];

  expect(listStages(createSource(await openDrawing(createTestDrawing({ layers }))))).toEqual([
    "",
    "1",
    "1,2",
    "1,2,3",
  ]);
});

test("a step merged by compaction replays its elements one by one", async () => {
  const { session } = await createSavedSession(1);
  const drawing = createDrawingWithElements([1, 2, 3].map((id) => createRectangleFill(id)));
  session.commitOperation({ kind: "replaceDrawing", drawing }, TEST_LABEL);

  expect(listStages(createSource(session))).toEqual(["", "1", "1,2", "1,2,3"]);
});

test("a shortened timelapse still ends with the finished drawing", async () => {
  const { session } = await createSavedSession(200);

  const source = createSource(session, 30_000);

  expect(source.frameCount / source.fps).toBe(30);
  expect(runJobSync(source.getFrame(source.frameCount - 1, 1))).toBe(session.getState().drawing);
});

test("seeking backward gives the same frame as playing forward", async () => {
  const source = createSource((await createSavedSession(200)).session);
  const expectedDrawing = runJobSync(source.getFrame(700, 1));

  runJobSync(source.getFrame(1500, 1));

  expect(runJobSync(source.getFrame(700, 1))).toEqual(expectedDrawing);
});

test.each<[string, Operation]>([
  ["hidden", { kind: "updateLayer", layerId: 2, changes: { visible: false } }],
  ["deleted", { kind: "removeLayer", layerId: 2 }],
])("an export omits an image that is now %s", async (_, operation) => {
  const session = await openDrawing(
    createTestDrawing({ layers: [createTestLayer(2, [PHOTO]), createTestLayer(1)] }),
  );
  commitFills(session, 1);
  session.commitOperation(operation, TEST_LABEL);

  expect(listStages(omitHiddenImages(createSource(session), session.getState().drawing))).toEqual([
    "",
    "2",
  ]);
});

test("an export keeps an image that still shows", async () => {
  const drawing = createDrawingWithElements([PHOTO]);

  expect(listStages(omitHiddenImages(createSource(await openDrawing(drawing)), drawing))).toEqual([
    "",
    "1",
  ]);
});
