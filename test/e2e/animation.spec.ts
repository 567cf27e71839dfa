import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { dragFinger, openNewDrawing } from "./canvas";
import { expect, test, tapControl } from "./fixtures";

async function drawLine(page: Page, y: number) {
  await dragFinger(page, [
    [120, y],
    [200, y],
    [280, y],
  ]);
}

test("an animation plays to its last frame and exports as a GIF", async ({ page }) => {
  await openNewDrawing(page);
  await drawLine(page, 400);
  await tapControl(page, "Actions");
  await tapControl(page, "Timeline");
  await tapControl(page, "Animate “Layer 1”");
  await tapControl(page, "Add Frame");
  await tapControl(page, "Previous frame");
  await tapControl(page, "Loop");

  await tapControl(page, "Play");
  await expect(page.getByText("Frame 2 of 2")).toBeVisible();
  await tapControl(page, "Actions");
  await tapControl(page, "Export");
  await tapControl(page, "Animation", "radio");
  await tapControl(page, "GIF", "radio");
  const [download] = await Promise.all([page.waitForEvent("download"), tapControl(page, "Share")]);

  expect(download.suggestedFilename()).toBe("Untitled.gif");
});

test("a timelapse goes from blank paper to the drawing", async ({ page }) => {
  await openNewDrawing(page);
  await drawLine(page, 400);
  await tapControl(page, "Actions");
  await tapControl(page, "Timelapse");
  await expect(page.getByText("Untitled · 1 step")).toBeVisible();
  const hasInk = async () => {
    const screenshot = await page.getByRole("img", { name: "Timelapse" }).screenshot();
    return PNG.sync.read(screenshot).data.some((level) => level < 100);
  };
  await expect.poll(hasInk).toBe(true);

  await page.getByLabel("Position").tap({ position: { x: 1, y: 20 } });

  await expect.poll(hasInk).toBe(false);
});
