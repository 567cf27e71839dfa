import { RED_PIXEL } from "@/test/support/import/image-files";
import { createPsdFile, createPsdImage } from "@/test/support/import/photoshop-files";
import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger, readScreenColor, waitForCanvas } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

test("a picked PSD opens on the canvas and can be painted on", async ({ page }) => {
  const file = createPsdFile([{ imageData: createPsdImage(RED_PIXEL, 600, 600) }], {
    width: 600,
    height: 600,
  });
  await page.goto("/");
  await tapControl(page, "Import");
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapControl(page, "Choose Files"),
  ]);
  await chooser.setFiles({
    name: "Red.psd",
    mimeType: "image/vnd.adobe.photoshop",
    buffer: Buffer.from(file),
  });
  await waitForCanvas(page);

  await dragFinger(page, createLinePositions([80, 420], [300, 420]));

  expect(await readScreenColor(page, [195, 380])).toEqual([255, 0, 0]);
  expect(await readScreenColor(page, [195, 420])).toEqual([28, 28, 30]);
});
