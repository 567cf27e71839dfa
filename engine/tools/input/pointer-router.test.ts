import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { BLACK } from "@/engine/color/color";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { createTestDrawing, getLayerElements } from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import { openHeadlessEditor } from "@/test/support/editing";

import { createPointerRouter } from "./pointer-router";

const INK_SETTINGS = {
  brush: DEFAULT_INK_BRUSH,
  color: BLACK,
  diameterPx: 12,
  toolBehaviorVersion: 1,
};

let editor;
let router;
let handlers;

beforeEach(async () => {
  editor = await openHeadlessEditor(createTestDrawing({ width: 400, height: 400 }));
  handlers = {
    getTool: () => createBrushTool(editor, () => INK_SETTINGS),
    isFingerDrawingEnabled: () => true,
    startLongPress: () => null,
  };
  router = createPointerRouter(editor, handlers);
  jest.useFakeTimers({ now: 0 });
});
afterEach(() => jest.useRealTimers());

function sendTouch(phase, pointerId, x, y, pointerType = "touch") {
  router.handleTouchInput(phase, { pointerId, pointerType, x, y, timeMs: Date.now() });
}

function sendPen(phase, x, y) {
  router.handlePenInput(phase, [
    { x, y, timeMs: Date.now(), pressure: 1, tiltRad: 0, azimuthRad: 0, rollRad: 0 },
  ]);
}

function drawPenLine(y = 50) {
  sendPen("down", 20, y);
  sendPen("move", 100, y);
  sendPen("up", 180, y);
}

function tapWithFingers(fingerCount, durationMs = 80) {
  for (let id = 0; id < fingerCount; id++) sendTouch("down", id, 100 + 50 * id, 200);
  jest.advanceTimersByTime(durationMs);
  for (let id = 0; id < fingerCount; id++) sendTouch("up", id, 100 + 50 * id, 200);
}

const countStrokes = () => getLayerElements(editor.getDrawing()).length;
const isInked = (x, y) => renderPixel(editor.renderContext, editor.getDrawing(), x, y)[0] === 0;

test("a finger tap leaves a dot", () => {
  tapWithFingers(1);

  expect(isInked(100, 200)).toBe(true);
});

test("100 strokes 20 ms apart all commit", () => {
  for (let index = 0; index < 100; index++) {
    drawPenLine(index * 3);
    jest.advanceTimersByTime(20);
  }

  expect(countStrokes()).toBe(100);
});

test("a touch that is down when the pen lands leaves no mark", () => {
  sendTouch("down", 0, 300, 300);
  sendTouch("move", 0, 320, 300);

  drawPenLine();
  sendTouch("move", 0, 340, 300);
  sendTouch("up", 0, 340, 300);

  expect([isInked(100, 50), countStrokes()]).toEqual([true, 1]);
});

test("a touch that arrives during a pen stroke leaves no mark", () => {
  sendPen("down", 20, 50);

  sendTouch("down", 0, 300, 300);
  sendPen("up", 180, 50);
  sendTouch("move", 0, 340, 300);
  sendTouch("up", 0, 340, 300);

  expect([isInked(100, 50), countStrokes()]).toEqual([true, 1]);
});

test("a cancelled palm does not end the pen stroke", () => {
  sendPen("down", 20, 50);
  sendTouch("down", 0, 300, 300);

  sendTouch("cancel", 0, 300, 300);
  sendPen("up", 180, 50);

  expect(isInked(100, 50)).toBe(true);
});

test("a cancelled pen stroke leaves no mark", () => {
  sendPen("down", 20, 50);

  sendPen("cancel", 100, 50);

  expect([countStrokes(), editor.viewStore.getState().liveMark]).toEqual([0, null]);
});

describe("a pinch whose first finger moved before the second landed", () => {
  beforeEach(() => {
    sendTouch("down", 0, 170, 200);
    sendTouch("move", 0, 150, 200);
    sendTouch("down", 1, 250, 200);
    sendTouch("move", 1, 350, 200);
    sendTouch("up", 1, 350, 200);
    sendTouch("move", 0, 100, 200);
    sendTouch("up", 0, 100, 200);
  });

  test("leaves no mark", () => expect(countStrokes()).toBe(0));

  test("zooms by the change in finger distance", () => expect(editor.getViewport().zoom).toBe(2));
});

test("a second touch does not discard a long finger stroke", () => {
  sendTouch("down", 0, 20, 50);
  sendTouch("move", 0, 200, 50);
  jest.advanceTimersByTime(1000);

  sendTouch("down", 1, 300, 300);
  sendTouch("up", 0, 220, 50);

  expect(countStrokes()).toBe(1);
});

test("a two-finger tap undoes", () => {
  drawPenLine();

  tapWithFingers(2);

  expect(countStrokes()).toBe(0);
});

test("a three-finger tap redoes", () => {
  drawPenLine();
  editor.session.undo();

  tapWithFingers(3);

  expect(isInked(100, 50)).toBe(true);
});

test("two resting fingers do not undo", () => {
  drawPenLine();

  tapWithFingers(2, 1000);

  expect(countStrokes()).toBe(1);
});

describe("with finger drawing disabled", () => {
  beforeEach(() => {
    handlers.isFingerDrawingEnabled = () => false;
  });

  test("a finger pans instead of drawing", () => {
    sendTouch("down", 0, 100, 100);
    sendTouch("up", 0, 140, 130);

    expect([countStrokes(), editor.getViewport().origin]).toEqual([0, { x: 40, y: 30 }]);
  });

  test("a mouse still draws", () => {
    sendTouch("down", 0, 100, 100, "mouse");
    sendTouch("up", 0, 140, 130, "mouse");

    expect(countStrokes()).toBe(1);
  });
});

describe("with a long-press menu", () => {
  beforeEach(() => {
    handlers.startLongPress = jest.fn(() => ({ addSamples() {}, finish() {}, cancel() {} }));
  });

  test("a long press opens it and leaves no dot", () => {
    tapWithFingers(1, 1000);

    expect(handlers.startLongPress).toHaveBeenCalledTimes(1);
    expect(countStrokes()).toBe(0);
  });

  test("a move that was queued behind several stalls does not open it", () => {
    sendTouch("down", 0, 100, 100);

    jest.advanceTimersToNextTimer(3);
    sendTouch("move", 0, 120, 100);
    jest.advanceTimersByTime(1000);

    expect(handlers.startLongPress).not.toHaveBeenCalled();
  });

  test("a press that has moved does not open it", () => {
    sendTouch("down", 0, 100, 100);
    sendTouch("move", 0, 120, 100);

    jest.advanceTimersByTime(1000);

    expect(handlers.startLongPress).not.toHaveBeenCalled();
  });
});

test("a stroke lands under the pen in a rotated, flipped and zoomed view", () => {
  editor.setViewport({
    ...editor.getViewport(),
    zoom: 2,
    rotationRad: -Math.PI / 2,
    flipped: true,
  });

  drawPenLine(60);

  expect(isInked(30, 50)).toBe(true);
});
