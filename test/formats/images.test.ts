import { createNoiseDrawing, createPainting } from "@/test/support/export-drawings";

import { decodeWithImageMagick, expectEqualImages } from "./external-tools";
import { exportFile, renderCanvas } from "./still-files";

const DRAWINGS = Object.entries({
  "one pixel": createNoiseDrawing({ width: 1, height: 1 }),
  "a painting of an odd size": createPainting({ width: 201, height: 133 }),
  "noise that spans several tiles": createNoiseDrawing({ width: 521, height: 515 }),
  "a transparent painting": createPainting({ backgroundVisible: false }),
});

test.each(DRAWINGS)("PNG stores %s exactly", async (_name, drawing) => {
  const filePath = await exportFile("png", drawing);

  expectEqualImages(decodeWithImageMagick(filePath), renderCanvas(drawing));
});
