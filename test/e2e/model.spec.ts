import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger, readScreenColor } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

const MAX_INK_LEVEL = 60;

async function waitForModel(page) {
  await page.getByRole("button", { name: "Orbit" }).waitFor();
  await page.getByLabel("Loading the model").waitFor({ state: "detached" });
}

function pollRedLevel(page, position) {
  return expect.poll(async () => (await readScreenColor(page, position))[0]);
}

test("paint on a model shows under the finger, and returns after a rotation", async ({ page }) => {
  await page.goto("/");
  for (const name of ["New Drawing", "Paint a sphere"]) await tapControl(page, name);
  await waitForModel(page);
  await pollRedLevel(page, [195, 422]).toBeGreaterThan(MAX_INK_LEVEL);

  await dragFinger(page, createLinePositions([120, 422], [270, 422]));
  await pollRedLevel(page, [195, 422]).toBeLessThan(MAX_INK_LEVEL);
  await page.setViewportSize({ width: 844, height: 390 });

  await pollRedLevel(page, [422, 160]).toBeGreaterThan(MAX_INK_LEVEL);
  await pollRedLevel(page, [422, 195]).toBeLessThan(MAX_INK_LEVEL);
});
