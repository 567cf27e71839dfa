import { readFileSync } from "node:fs";

import { PNG } from "pngjs";

import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger, openNewDrawing, readScreenColor } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

test("a shared PNG shows the stroke that is on the canvas", async ({ page, viewport }) => {
  const [centerX, centerY] = [(viewport?.width ?? 0) / 2, (viewport?.height ?? 0) / 2];
  await openNewDrawing(page);
  await dragFinger(page, createLinePositions([centerX, centerY - 100], [centerX, centerY + 100]));
  const strokeColor = await readScreenColor(page, [centerX, centerY]);
  const download = page.waitForEvent("download");

  for (const name of ["Actions", "Export", "Share"]) await tapControl(page, name);

  const { width, height, data } = PNG.sync.read(readFileSync(await (await download).path()));
  const centerOffset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * 4;
  expect(strokeColor).not.toEqual([255, 255, 255]);
  expect([...data.subarray(centerOffset, centerOffset + 3)]).toEqual(strokeColor);
});
