import { setTimeout as sleep } from "node:timers/promises";

import { createHeadlessScreen } from "@/dev/headless-screen";
import { panViewport, zoomViewport } from "@/engine/geometry/viewport-navigation";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import {
  computeMaxDifference,
  computeMeanDifference,
  getPixel,
  renderDrawing,
} from "@/test/support/drawing-pixels";
import { createPathStroke, openHeadlessEditor } from "@/test/support/editing";

const NAVIGATION_TIMEOUT_MS = 120;
const VECTOR_STROKE = createPathStroke(1, [
  [400, 20],
  [550, 20],
]);
/** Translucent, so that the raster pass draws it. */
const CORNER_STROKE = createPathStroke(
  1,
  [
    [0, -10],
    [60, 15],
  ],
  { color: [0, 0, 0, 0.9] },
);

let editor;
let screen;
afterEach(() => screen.dispose());

async function showElement(element, onFrame?) {
  editor = await openHeadlessEditor(
    createTestDrawing({ width: 560, height: 40, layers: [createTestLayer(1, [element])] }),
  );
  screen = createHeadlessScreen(editor, onFrame);
  await screen.waitUntilIdle();
}

const captureIdlePixels = () => screen.waitUntilIdle().then(() => screen.capturePixels().pixels);
const renderExport = (options) =>
  renderDrawing(editor.renderContext, editor.getDrawing(), options).pixels;

async function moveViewport(viewport) {
  editor.viewStore.setState({ viewport, isViewportFinal: false });
  await sleep(NAVIGATION_TIMEOUT_MS);
}

test("during a pinch, Skia draws the strokes of the hidden vector pass", async () => {
  await showElement(VECTOR_STROKE);

  editor.viewStore.setState({
    viewport: panViewport(editor.getViewport(), { x: -300, y: 0 }),
    isViewportFinal: false,
  });
  await new Promise(setImmediate);

  expect(screen.state.isVectorVisible).toBe(false);
  expect(getPixel(screen.capturePixels(), 150, 20)).toEqual([0, 0, 0, 255]);
});

test("after zooming to 800%, the tiles are redrawn from the points", async () => {
  await showElement(CORNER_STROKE);

  await moveViewport(zoomViewport(editor.getViewport(), 8, { x: 0, y: 0 }));

  const expected = renderExport({ scale: 8, bounds: { minX: 0, minY: 0, maxX: 70, maxY: 5 } });
  expect(computeMeanDifference(await captureIdlePixels(), expected)).toBeLessThan(1);
});

test("when a pinch ends, the tiles are redrawn without waiting for the timeout", async () => {
  await showElement(CORNER_STROKE);
  const viewport = zoomViewport(editor.getViewport(), 8, { x: 0, y: 0 });
  editor.viewStore.setState({ viewport, isViewportFinal: false });

  editor.endNavigation();

  const expected = renderExport({ scale: 8, bounds: { minX: 0, minY: 0, maxX: 70, maxY: 5 } });
  expect(computeMeanDifference(await captureIdlePixels(), expected)).toBeLessThan(1);
});

test("every frame shows a stroke of the vector pass from a pan until the tiles are redrawn", async () => {
  const pixels = [];
  let isRecording = false;
  await showElement(VECTOR_STROKE, () => {
    if (isRecording) pixels.push(getPixel(screen.capturePixels(), 150, 20)[0]);
  });
  const viewport = panViewport(editor.getViewport(), { x: -300, y: 0 });
  isRecording = true;

  await moveViewport(viewport);
  await screen.waitUntilIdle();

  expect(new Set(pixels)).toEqual(new Set([0]));
});

test("tiles stay on the pixel grid of a panned screen with a pixel ratio of 2", async () => {
  await showElement(createRectangleFill(1, { minX: 480, minY: 0, maxX: 530, maxY: 40 }));
  const screenSize = { width: 100, height: 40 };

  await moveViewport({
    ...editor.getViewport(),
    screenSize,
    pixelRatio: 2,
    zoom: 2,
    origin: { x: -450.5, y: 0 },
  });

  const expected = renderExport({
    scale: 2,
    bounds: { minX: 450.5, minY: 0, maxX: 550.5, maxY: 40 },
  });
  expect(computeMaxDifference(await captureIdlePixels(), expected)).toBe(0);
});
