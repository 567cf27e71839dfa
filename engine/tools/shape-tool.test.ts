import { computeCenterline } from "@/engine/brush/centerline";
import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { BLACK } from "@/engine/color/color";
import { createTestDrawing, getLayerElements } from "@/test/support/drawing-builders";
import {
  createPathSamples,
  openHeadlessEditor,
  type Position,
  startPenDrag,
} from "@/test/support/editing";

import { createBrushTool } from "./brush-tool";
import type { Editor } from "./editor";
import { addShapeSnapping, SHAPE_HOLD_DURATION_MS } from "./shape-tool";

const WOBBLY_LINE: Position[] = [
  [20, 100],
  [60, 104],
  [120, 95],
  [180, 100],
];

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

async function startStroke(path: Position[]) {
  const editor = await openHeadlessEditor(createTestDrawing());
  const getSettings = () => ({
    brush: DEFAULT_INK_BRUSH,
    color: BLACK,
    diameterPx: 4,
    toolBehaviorVersion: 1,
  });
  const onShapeChange = jest.fn();
  const tool = addShapeSnapping(editor, createBrushTool(editor, getSettings), {
    getSettings,
    onShapeChange,
  });
  return { editor, onShapeChange, gesture: startPenDrag(tool, path) };
}

function getCommittedCenterline(editor: Editor) {
  return getLayerElements(editor.getDrawing()).flatMap((element) =>
    element.kind === "stroke" ? computeCenterline(element) : [],
  );
}

test("holding at the end of a wobbly stroke commits only a straight line", async () => {
  const { editor, gesture } = await startStroke(WOBBLY_LINE);

  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);
  gesture?.finish();

  expect(new Set(getCommittedCenterline(editor).map(({ y }) => y))).toEqual(new Set([100]));
});

test("a snapped rectangle has straight edges up to its corners", async () => {
  const { editor, gesture } = await startStroke([
    [20, 20],
    [180, 23],
    [178, 120],
    [22, 118],
    [20, 22],
  ]);

  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);
  gesture?.finish();

  const slantedNodes = getCommittedCenterline(editor).filter(
    (node) => Math.abs(node.directionX * node.directionY) > 1e-6,
  );
  expect(slantedNodes).toEqual([]);
});

test("the end of a snapped line follows the pointer", async () => {
  const { editor, gesture } = await startStroke(WOBBLY_LINE);
  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);

  gesture?.addSamples(createPathSamples([[150, 40]]));
  gesture?.finish();

  expect(getCommittedCenterline(editor).at(-1)).toMatchObject({ x: 150, y: 40 });
});

test("a stroke that lifts before the hold ends never snaps", async () => {
  const { gesture, onShapeChange } = await startStroke(WOBBLY_LINE);

  gesture?.finish();
  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);

  expect(onShapeChange).not.toHaveBeenCalled();
});

test("a short stroke never snaps", async () => {
  const { onShapeChange } = await startStroke([
    [20, 20],
    [35, 20],
  ]);

  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);

  expect(onShapeChange).not.toHaveBeenCalled();
});

test("a cancelled shape leaves no mark", async () => {
  const { editor, gesture } = await startStroke(WOBBLY_LINE);
  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);

  gesture?.cancel();

  expect(getCommittedCenterline(editor)).toEqual([]);
  expect(editor.viewStore.getState().liveMark).toBeNull();
});

test("a stroke never snaps while its later samples wait in the gesture queue", async () => {
  const { editor, gesture, onShapeChange } = await startStroke(WOBBLY_LINE);
  function* moveAfterYield() {
    yield;
    gesture?.addSamples(createPathSamples([[190, 160]]));
  }
  editor.gestureQueue.addJob(moveAfterYield());

  jest.advanceTimersByTime(SHAPE_HOLD_DURATION_MS);
  editor.gestureQueue.flush();

  expect(onShapeChange).not.toHaveBeenCalled();
});
