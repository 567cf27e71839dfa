import { PNG } from "pngjs";

import { runJobSync } from "@/engine/jobs/job";
import { createTestDrawing } from "@/test/support/drawing-builders";
import { createTestRenderContext } from "@/test/support/render-context";

import { renderGalleryThumbnail } from "./render-thumbnail";

test("the gallery thumbnail of a drawing with pages has the shape of one page", async () => {
  const pageLayout = { pageCount: 2, pageSize: { width: 100, height: 200 }, marginPx: 0 };
  const drawing = createTestDrawing({ width: 212, height: 200, pageLayout });

  const pngBytes = runJobSync(renderGalleryThumbnail(await createTestRenderContext(), drawing));

  const { width, height } = PNG.sync.read(Buffer.from(pngBytes));
  expect([width, height]).toEqual([256, 512]);
});
