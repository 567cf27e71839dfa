import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { expect, tapControl } from "./fixtures";

/** Chromium treats a finger that lifts while moving as a fling, and discards the next tap. */
const LIFT_DELAY_MS = 150;

/** x and y in points. A pen position may add its pressure. */
type Position = readonly number[];

/** Waits until both passes show the drawing at full sharpness. */
export async function waitForCanvas(page: Page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(page.getByTestId("drawing-surface")).toHaveAttribute("aria-busy", "false");
}

/** Each entry of `steps` holds the positions of all fingers. */
export async function moveFingers(
  page: Page,
  steps: readonly (readonly Position[])[],
  holdDurationMs = 0,
) {
  const client = await page.context().newCDPSession(page);
  for (const [index, positions] of steps.entries()) {
    const touchPoints = positions.map(([x, y], id) => ({ x, y, id }));
    await client.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
    if (index === 0 && holdDurationMs > 0) await page.waitForTimeout(holdDurationMs);
  }
  if (steps.length > 1) await page.waitForTimeout(LIFT_DELAY_MS);
  await client.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export function dragFinger(page: Page, positions: readonly Position[], holdDurationMs = 0) {
  return moveFingers(
    page,
    positions.map((position) => [position]),
    holdDurationMs,
  );
}

export async function dragPen(page: Page, positions: readonly Position[]) {
  const client = await page.context().newCDPSession(page);
  const sendEvent = (
    type: "mousePressed" | "mouseMoved" | "mouseReleased",
    [x, y, force = 1]: Position,
  ) =>
    client.send("Input.dispatchMouseEvent", {
      type,
      x,
      y,
      force,
      pointerType: "pen",
      button: "left",
      clickCount: 1,
    });
  await sendEvent("mousePressed", positions[0]);
  await Promise.all(positions.slice(1).map((position) => sendEvent("mouseMoved", position)));
  await sendEvent("mouseReleased", positions[positions.length - 1]);
}

/** Spreads two fingers around `[x, y]` so that the zoom is multiplied by `factor`. */
export function pinchCanvas(page: Page, [x, y]: Position, factor: number) {
  return moveFingers(
    page,
    [20, 10 * (1 + factor), 20 * factor].map((radius) => [
      [x - radius, y],
      [x + radius, y],
    ]),
  );
}

/** Returns the screen as RGBA pixels, once the canvas has settled. */
export async function captureScreen(page: Page) {
  await waitForCanvas(page);
  const { width, height, data } = PNG.sync.read(await page.screenshot());
  return { width, height, pixels: data };
}

/** Returns the red, green and blue values on screen at `[x, y]`. */
export async function readScreenColor(page: Page, [x, y]: Position) {
  const { width, pixels } = await captureScreen(page);
  const offset = (y * width + x) * 4;
  return [...pixels.subarray(offset, offset + 3)];
}

/** Opens a new square drawing, which spans the screen from y = 227 to y = 617. */
export async function openNewDrawing(page: Page) {
  await page.goto("/");
  await tapControl(page, "New Drawing");
  await tapControl(page, "Create Drawing");
  await waitForCanvas(page);
}
