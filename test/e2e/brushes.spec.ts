import type { Page } from "@playwright/test";

import { createLinePositions } from "@/test/support/line-positions";

import { captureScreen, dragPen, openNewDrawing, readScreenColor } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

const SLIDER_THUMB_SIZE = 24;

function createWobblyLine(y: number) {
  return Array.from({ length: 70 }, (_, index) => [50 + 4 * index, y + 12 * Math.sin(index / 2)]);
}

async function editStudioInk(page: Page, changeSettings: () => Promise<void>) {
  await tapControl(page, "Brush");
  await tapControl(page, "Edit Studio Ink");
  await changeSettings();
  await tapControl(page, "Save Brush");
  await tapControl(page, "Done");
  await expect(page.getByText("New Brush")).toHaveCount(0);
}

async function setSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole("slider", { name }).last();
  const width = await slider.evaluate((element) => element.clientWidth);
  const x = SLIDER_THUMB_SIZE / 2 + fraction * (width - SLIDER_THUMB_SIZE);
  await slider.tap({ position: { x, y: 22 } });
}

/** Returns the positions of the dark pixels within 30 points of the row `centerY`. */
async function listInkPositions(page: Page, centerY: number) {
  const { width, pixels } = await captureScreen(page);
  const positions = Array.from({ length: 60 * width }, (_, index) => ({
    x: index % width,
    y: centerY - 30 + Math.floor(index / width),
  }));
  return positions.filter(({ x, y }) => pixels[(y * width + x) * 4] < 128);
}

async function measureInkHeight(page: Page, centerY: number) {
  return new Set((await listInkPositions(page, centerY)).map(({ y }) => y)).size;
}

test.beforeEach(({ page }) => openNewDrawing(page));

test("editing a brush changes new strokes and leaves old ones unchanged", async ({ page }) => {
  await dragPen(page, createLinePositions([60, 350], [330, 350]));
  const originalColor = await readScreenColor(page, [200, 350]);

  await editStudioInk(page, async () => {
    await tapControl(page, "Tip", "radio");
    await setSlider(page, "Opacity", 0.3);
  });
  await dragPen(page, createLinePositions([60, 450], [330, 450]));

  const [newGrayLevel] = await readScreenColor(page, [200, 450]);
  expect(await readScreenColor(page, [200, 350])).toEqual(originalColor);
  expect(Math.abs(newGrayLevel - 185)).toBeLessThan(15);
});

test("a 30 px lazy string smooths a wobbly line, which is identical after a reload", async ({
  page,
}) => {
  await dragPen(page, createWobblyLine(350));
  await editStudioInk(page, () => setSlider(page, "Lazy string", 0.3));
  await dragPen(page, createWobblyLine(450));
  const inkPositions = await listInkPositions(page, 450);

  await page.reload();

  expect(await listInkPositions(page, 450)).toEqual(inkPositions);
  expect(inkPositions.length).toBeGreaterThan(0);
  expect(await measureInkHeight(page, 450)).toBeLessThan((await measureInkHeight(page, 350)) - 3);
});
