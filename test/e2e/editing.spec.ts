import type { Page } from "@playwright/test";

import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger, openNewDrawing, readScreenColor } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];

async function enterColor(page: Page, buttonName: string, hexColor: string) {
  await tapControl(page, buttonName);
  await page.getByRole("textbox", { name: "Hex" }).fill(hexColor);
  await tapControl(page, "Done");
}

function expectColor(page: Page, position: number[], color: number[]) {
  return expect.poll(() => readScreenColor(page, position)).toEqual(color);
}

async function selectRedLine(page: Page) {
  await dragFinger(page, createLinePositions([80, 400], [310, 400]));
  await tapControl(page, "Select");
  await page.touchscreen.tap(195, 400);
  await expect(page.getByText("1 stroke")).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openNewDrawing(page);
  await enterColor(page, "Color", "#FF0000");
});

test("a selected red stroke turns blue, and undo restores red", async ({ page }) => {
  await selectRedLine(page);

  await enterColor(page, "Change Color", "#0000FF");
  await expectColor(page, [130, 400], BLUE);

  await tapControl(page, "Undo");
  await expectColor(page, [130, 400], RED);
});

test("a transformed stroke appears where it was dragged", async ({ page }) => {
  await selectRedLine(page);
  await tapControl(page, "Transform");

  await dragFinger(page, createLinePositions([195, 400], [195, 500]));
  await tapControl(page, "Done");

  await expectColor(page, [130, 500], RED);
  await expectColor(page, [130, 400], WHITE);
});

test("a fill stays inside crossing lines", async ({ page }) => {
  await dragFinger(page, createLinePositions([60, 500], [330, 500]));
  await dragFinger(page, createLinePositions([80, 540], [220, 300]));
  await dragFinger(page, createLinePositions([310, 540], [170, 300]));
  await tapControl(page, "Fill");

  await page.touchscreen.tap(195, 450);

  await expectColor(page, [195, 480], RED);
  await expectColor(page, [100, 400], WHITE);
});
