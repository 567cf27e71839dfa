import { DRAWING_STORE_CONTRACT } from "@/test/support/drawing-store-contract";

import { expect, test } from "./fixtures";

test("the preview's IndexedDB store meets the DrawingStore contract", async ({ page }) => {
  await page.goto("/");
  await page.getByText("No drawings yet").waitFor();

  for (const { name, run, expected } of DRAWING_STORE_CONTRACT) {
    await test.step(name, async () => {
      const store = await page.evaluateHandle(
        (id) => Reflect.get(globalThis, "previewFakes").remoteLocations.folder.openStore({ id }),
        name,
      );

      expect(await store.evaluate(run)).toEqual(expected);
    });
  }
});
