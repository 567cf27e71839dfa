import { BoxGeometry } from "three";

import { createModelDrawing } from "@/engine/drawing/model/model-drawing";
import { createScaling } from "@/engine/geometry/matrix";
import { runJobSync } from "@/engine/jobs/job";
import { getPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { renderModelPicture } from "./model-picture";

test("the top face of a cube hides the faces behind it", async () => {
  const drawing = runJobSync(
    createModelDrawing([{ geometry: new BoxGeometry().toNonIndexed(), texture: null }]),
  );
  const view = {
    orbit: { yawRad: 0.5, pitchRad: 0.8 },
    outputSize: { width: 64, height: 64 },
    canvasToOutput: createScaling(1 / 32),
  };

  const picture = runJobSync(
    renderModelPicture(await createTestRenderContext(), drawing, drawing.model, view),
  );

  const redLevels = Array.from({ length: 18 }, (_, index) => getPixel(picture, 23 + index, 17)[0]);
  expect(Math.max(...redLevels) - Math.min(...redLevels)).toBeLessThanOrEqual(1);
});
