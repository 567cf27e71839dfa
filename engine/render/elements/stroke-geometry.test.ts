import { getStrokeSvgPath } from "@/engine/brush/stroke-outline";
import { SVG_PATH_UNIT_PX } from "@/engine/brush/path-writer";
import { runJobSync } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import { computeMaxDifference } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";
import {
  captureCanvas,
  captureElements,
  createSamples,
  createStroke,
  createStyle,
} from "@/test/support/strokes";

import { loadOutlinePath, loadVertices } from "./stroke-geometry";

const SHADING_SAMPLES = createSamples(2000, (fraction, index) => ({
  x: 100 + 80 * Math.sin(index / 10),
  y: 20 + 160 * fraction,
}));

let context: RenderContext;

beforeAll(async () => {
  context = await createTestRenderContext();
});

function createLongShape(brushId: string) {
  const stroke = createStroke(createStyle(brushId, { diameterPx: 4 }), SHADING_SAMPLES);
  return { stroke, cuts: [], deformations: [] };
}

test.each(["studio-ink", "brush-pen"])(
  "the parts of a long %s outline join without gaps",
  (brushId) => {
    const { stroke } = createLongShape(brushId);
    const expected = captureCanvas(context, (canvas) => {
      canvas.scale(4 * SVG_PATH_UNIT_PX, 4 * SVG_PATH_UNIT_PX);
      canvas.drawPath(
        context.skia.Path.MakeFromSVGString(getStrokeSvgPath(stroke)),
        context.skia.Paint(),
      );
    });

    const image = captureElements(context, [stroke], 4);

    expect(computeMaxDifference(image.pixels, expected.pixels)).toBeLessThan(96);
  },
);

test("a long outline is built in many steps", () => {
  const stepCount = [...loadOutlinePath(context, createLongShape("studio-ink"))].length;

  expect(stepCount).toBeGreaterThan(10);
});

test("two jobs that build the same mesh at once share the result", () => {
  const shape = createLongShape("soft-pencil");
  const earlierJob = loadVertices(context, shape, 0);
  earlierJob.next();

  const vertices = runJobSync(loadVertices(context, shape, 0));

  expect(runJobSync(earlierJob)).toBe(vertices);
});

test("cancelling a job disposes of the meshes that it has built", () => {
  const makeVertices = jest.spyOn(context.skia, "MakeVertices");
  const job = loadVertices(context, createLongShape("wet-acrylic"), 0);
  while (makeVertices.mock.results.length === 0) job.next();
  const dispose = jest.spyOn(makeVertices.mock.results[0].value, "dispose");

  job.return(undefined as never);

  expect(dispose).toHaveBeenCalledTimes(1);
});
