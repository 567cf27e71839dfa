import { computeMeanDifference, measureColumn } from "@/test/support/drawing-pixels";
import { createLinePositions } from "@/test/support/line-positions";

import {
  captureScreen,
  dragFinger,
  dragPen,
  moveFingers,
  openNewDrawing,
  pinchCanvas,
  readScreenColor,
  waitForCanvas,
} from "./canvas";
import { expect, tapControl, test } from "./fixtures";

const INK = [28, 28, 30];
const PAPER = [255, 255, 255];
const CENTER = [195, 422];
const ABOVE_FITTED_CANVAS = [195, 200];
const DIAGONAL = createLinePositions([85, 400], [305, 444]);
const ROW_POSITIONS = [300, 400, 500];

test.beforeEach(({ page }) => openNewDrawing(page));

/** A mask, even an empty one, moves the strokes of its layer to the raster pass. */
async function moveStrokesToRasterPass(page) {
  for (const name of ["Layers", "Mask", "Close"]) await tapControl(page, name);
}

async function readRowColors(page) {
  const colors: number[][] = [];
  for (const y of ROW_POSITIONS) colors.push(await readScreenColor(page, [195, y]));
  return colors;
}

for (const pass of ["vector", "raster"]) {
  test(`check 1: a line in the ${pass} pass stays crisp at 800%`, async ({ page }) => {
    await dragFinger(page, DIAGONAL);
    if (pass === "raster") await moveStrokesToRasterPass(page);
    await tapControl(page, "Actions");
    await tapControl(page, "Actual Size");
    await expect.poll(() => readScreenColor(page, ABOVE_FITTED_CANVAS)).toEqual(PAPER);

    await pinchCanvas(page, CENTER, 8);

    const column = measureColumn(await captureScreen(page), 195, 250, 600);
    expect(column.inkPixelCount).toBeGreaterThan(40);
    expect(column.edgePixelCount).toBeLessThanOrEqual(4);
  });
}

test("check 3: after a reload, undo removes all three strokes", async ({ page }) => {
  for (const y of ROW_POSITIONS) await dragPen(page, createLinePositions([60, y], [330, y]));
  await expect.poll(() => readRowColors(page)).toEqual([INK, INK, INK]);
  await page.reload();
  expect(await readRowColors(page)).toEqual([INK, INK, INK]);

  for (let undoCount = 0; undoCount < 3; undoCount++) await tapControl(page, "Undo");

  expect(await readRowColors(page)).toEqual([PAPER, PAPER, PAPER]);
});

test("redo by a three-finger tap survives a reload", async ({ page }) => {
  await dragPen(page, DIAGONAL);
  await tapControl(page, "Undo");
  expect(await readScreenColor(page, CENTER)).toEqual(PAPER);
  await page.reload();
  await waitForCanvas(page);

  await expect(async () => {
    await moveFingers(page, [
      [
        [100, 300],
        [160, 300],
        [220, 300],
      ],
    ]);
    expect(await readScreenColor(page, CENTER)).toEqual(INK);
  }).toPass();
});

test("the SVG pass and the Skia pass agree within a mean of 1/255", async ({ page }) => {
  const captureCanvasRows = async () =>
    (await captureScreen(page)).pixels.subarray(390 * 4 * 380, 390 * 4 * 460);
  await dragFinger(page, DIAGONAL);
  const vectorPixels = await captureCanvasRows();

  await moveStrokesToRasterPass(page);

  expect(computeMeanDifference(await captureCanvasRows(), vectorPixels)).toBeLessThan(1);
});

test("the mouse wheel zooms", async ({ page }) => {
  await page.mouse.move(195, 422);

  await page.mouse.wheel(0, -400);

  await expect.poll(() => readScreenColor(page, ABOVE_FITTED_CANVAS)).toEqual(PAPER);
});

test("rotating the window keeps the view centered", async ({ page }) => {
  await dragPen(page, DIAGONAL);

  await page.setViewportSize({ width: 844, height: 600 });

  await expect.poll(() => readScreenColor(page, [422, 300])).toEqual(INK);
});

test("the eyedropper picks the color under the finger", async ({ page }) => {
  await tapControl(page, "Color");
  await tapControl(page, "Pick Color");

  await dragFinger(page, [CENTER]);

  await tapControl(page, "Color");
  await expect(page.getByLabel("Hex")).toHaveValue("#FFFFFF");
});

test("a layer is dragged into a group", async ({ page }) => {
  for (const name of ["Layers", "Add", "New Layer", "Group"]) await tapControl(page, name);
  const getRowCenter = async (name) => {
    const box = await page.getByRole("button", { name, exact: true }).boundingBox();
    return [150, (box?.y ?? 0) + 27];
  };

  await dragFinger(
    page,
    createLinePositions(await getRowCenter("Layer 1"), await getRowCenter("Group 1")),
    600,
  );

  await expect(page.getByText("2 layers")).toBeVisible();
});

test("the canvas takes strokes while a sheet is open", async ({ page }) => {
  await tapControl(page, "Layers");

  await dragFinger(page, createLinePositions([60, 300], [330, 300]));

  expect(await readScreenColor(page, [195, 300])).toEqual(INK);
});
