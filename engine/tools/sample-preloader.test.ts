import { setTimeout as sleep } from "node:timers/promises";

import { createSizeBounds } from "@/engine/geometry/bounds";
import { createLayerSampleTiles } from "@/engine/render/color-sampler";
import {
  BLUE,
  createDrawingWithElements,
  createRectangleFill,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import { openHeadlessEditor } from "@/test/support/editing";

import { PRELOAD_DELAY_MS, startSamplePreloading } from "./sample-preloader";

const OPTIONS = { diameterPx: 10, sampleBelow: false };
const BLUE_SQUARE = createRectangleFill(2, { minX: 150, minY: 150, maxX: 190, maxY: 190 }, BLUE);

let editor;
let runJob;
let stopPreloading;

async function waitForPreloading() {
  await sleep(PRELOAD_DELAY_MS);
  await Promise.all(runJob.mock.results.map(({ value }) => value));
}

function addBlueSquare() {
  editor.commitOperation({ kind: "addElements", layerId: 1, elements: [BLUE_SQUARE] }, TEST_LABEL);
}

function createTiles() {
  return createLayerSampleTiles(editor.renderContext, editor.getDrawing(), 1, OPTIONS);
}

function needsRendering(bounds = createSizeBounds(editor.getDrawing())) {
  return !createTiles().loadTiles(bounds).next().done;
}

beforeEach(async () => {
  editor = await openHeadlessEditor(createDrawingWithElements([createRectangleFill(1)]));
  editor.renderContext.resources.trim(0);
  runJob = jest.spyOn(editor.scheduler, "runJob");
  stopPreloading = startSamplePreloading(editor, OPTIONS);
  await waitForPreloading();
});
afterEach(() => stopPreloading());

test("sampling the visible area needs no rendering after preloading", () => {
  expect(needsRendering()).toBe(false);
});

test("an edit leaves the tiles that it does not touch loaded", () => {
  addBlueSquare();

  expect(needsRendering({ minX: 0, minY: 0, maxX: 100, maxY: 100 })).toBe(false);
});

test("a preloaded tile gives the color of a later edit", () => {
  addBlueSquare();

  expect(createTiles().sampleColor({ x: 170, y: 170 })).toBe(0x0000ffff);
});

test("an edit is preloaded too", async () => {
  addBlueSquare();

  await waitForPreloading();

  expect(needsRendering()).toBe(false);
});

test("nothing is preloaded after stopping", async () => {
  stopPreloading();

  addBlueSquare();
  await waitForPreloading();

  expect(needsRendering()).toBe(true);
});
