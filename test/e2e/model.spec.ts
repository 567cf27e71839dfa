import { PNG } from "pngjs";

import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

const MAX_INK_LEVEL = 120;
const MAX_BACKDROP_LEVEL = 215;

async function waitForModel(page) {
  await page.getByTestId("model-surface").waitFor();
  await page.getByLabel("Loading the model").waitFor({ state: "detached" });
}

function pollRedLevel(page, [x, y]) {
  const clip = { x, y, width: 1, height: 1 };
  return expect.poll(async () => PNG.sync.read(await page.screenshot({ clip })).data[0]);
}

test("paint on a model shows under the finger, and returns after a rotation", async ({ page }) => {
  await page.goto("/");
  for (const name of ["New Drawing", "Paint a sphere"]) await tapControl(page, name);
  await waitForModel(page);
  await pollRedLevel(page, [195, 422]).toBeGreaterThan(MAX_BACKDROP_LEVEL);

  await dragFinger(page, createLinePositions([120, 422], [270, 422]));
  await pollRedLevel(page, [195, 422]).toBeLessThan(MAX_INK_LEVEL);
  await page.setViewportSize({ width: 844, height: 390 });

  await pollRedLevel(page, [422, 160]).toBeGreaterThan(MAX_INK_LEVEL);
  await pollRedLevel(page, [422, 195]).toBeLessThan(MAX_INK_LEVEL);
});
