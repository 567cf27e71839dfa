import { runJobSync } from "@/engine/jobs/job";
import { createSquareFrame } from "@/test/support/animation";
import { BLUE, createTestDrawing, RED } from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { createFrameRenderer } from "./frame-renderer";

const STILL_LAYER = createSquareFrame(1, 0, RED);
/** Only the frames at full opacity are line art. */
const FADING_FRAMES = [1, 1, 0.5, 1].map((opacity) =>
  createTestDrawing({ layers: [STILL_LAYER, { ...createSquareFrame(2, 10, BLUE), opacity }] }),
);

test("line art is rendered on a software surface, and other frames on the GPU", async () => {
  const context = await createTestRenderContext();
  const acquireSurface = jest.fn(context.surfaces.acquireSurface);
  const surfaces = { ...context.surfaces, acquireSurface };
  const renderer = createFrameRenderer({ ...context, surfaces }, FADING_FRAMES[0]);

  FADING_FRAMES.forEach((drawing) => runJobSync(renderer.renderPixels(drawing)));

  expect(acquireSurface.mock.calls.flat()).toEqual(["software", "srgb", "software"]);
});

test("frames equal still renders when the surface changes between them", async () => {
  const context = await createTestRenderContext();
  const renderer = createFrameRenderer(context, FADING_FRAMES[0]);

  const differences = FADING_FRAMES.map((drawing) =>
    computeMaxDifference(
      runJobSync(renderer.renderPixels(drawing)).pixels,
      renderDrawing(context, drawing).pixels,
    ),
  );

  expect(Math.max(...differences)).toBeLessThanOrEqual(1);
});
