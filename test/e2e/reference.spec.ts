import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger, openNewDrawing, readScreenColor, waitForCanvas } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

test.beforeEach(({ page }) => openNewDrawing(page));

test("a reference window returns after a reload, and a tap on it picks a color", async ({
  page,
}) => {
  for (const name of ["Actions", "Reference", "Whole Canvas"]) await tapControl(page, name);
  await expect(page.getByLabel("Reference picture").locator("img")).toBeVisible();
  await page.reload();

  await tapControl(page, "Reference picture", "img");

  await tapControl(page, "Color");
  await expect(page.getByRole("button", { name: "#FFFFFF" })).toBeAttached();
});

test("a symmetry guide mirrors strokes after a reload", async ({ page }) => {
  for (const name of ["Actions", "Perspective"]) await tapControl(page, name);
  for (const name of ["Symmetry", "Vertical"]) await tapControl(page, name, "radio");
  await tapControl(page, "Done");
  await waitForCanvas(page);
  await page.reload();
  await waitForCanvas(page);

  await dragFinger(page, createLinePositions([20, 300], [160, 300]));

  expect(await readScreenColor(page, [300, 300])).toEqual([28, 28, 30]);
});
