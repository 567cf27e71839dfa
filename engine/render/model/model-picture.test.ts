import { BoxGeometry, type BufferGeometry, PlaneGeometry } from "three";
import { mergeGeometries } from "three/examples/jsm/utils/BufferGeometryUtils.js";

import type { Orbit } from "@/engine/drawing/model/model";
import { createModelDrawing } from "@/engine/drawing/model/model-drawing";
import { createScaling } from "@/engine/geometry/matrix";
import { runJobSync } from "@/engine/jobs/job";
import { getPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { renderModelPicture } from "./model-picture";

const FRONT_VIEW = { yawRad: 0, pitchRad: 0 };

async function renderGeometries(geometries: BufferGeometry[], orbit: Orbit, sidePx: number) {
  const geometry = mergeGeometries(geometries).toNonIndexed();
  const drawing = runJobSync(createModelDrawing([{ geometry, texture: null }]));
  const view = {
    orbit,
    outputSize: { width: sidePx, height: sidePx },
    canvasToOutput: createScaling(sidePx / drawing.width),
  };
  const context = await createTestRenderContext();
  return runJobSync(renderModelPicture(context, drawing, drawing.model, view));
}

function computeRange(levels: number[]) {
  return Math.max(...levels) - Math.min(...levels);
}

test("the top face of a cube hides the faces behind it", async () => {
  const picture = await renderGeometries([new BoxGeometry()], { yawRad: 0.5, pitchRad: 0.8 }, 64);

  const redLevels = Array.from({ length: 18 }, (_, index) => getPixel(picture, 23 + index, 17)[0]);
  expect(computeRange(redLevels)).toBeLessThanOrEqual(1);
});

test.each([
  { side: "left", x: 199, interiorX: 150 },
  { side: "right", x: 200, interiorX: 250 },
])(
  "the nearer of two crossing planes shows up to the $side of their intersection",
  async ({ x, interiorX }) => {
    const planes = [
      new PlaneGeometry().rotateZ(0.3).rotateY(0.2),
      new PlaneGeometry().rotateZ(-0.5).rotateY(-0.3),
    ];

    const picture = await renderGeometries(planes, FRONT_VIEW, 400);

    const redLevels = Array.from(
      { length: 160 },
      (_, index) => getPixel(picture, x, 120 + index)[0],
    );
    expect(computeRange([...redLevels, getPixel(picture, interiorX, 200)[0]])).toBeLessThanOrEqual(
      1,
    );
  },
);

test("the back of an open surface hides a surface close behind it", async () => {
  const nearPlane = new PlaneGeometry(0.1, 0.1).rotateY(0.4).translate(0, 0, 0.03);
  const reversedPlane = new PlaneGeometry(0.1, 0.1).rotateY(0.4 + Math.PI).translate(0, 0, 0.03);
  const expectedPicture = await renderGeometries([new PlaneGeometry(), nearPlane], FRONT_VIEW, 64);

  const picture = await renderGeometries([new PlaneGeometry(), reversedPlane], FRONT_VIEW, 64);

  expect(getPixel(picture, 32, 32)).toEqual(getPixel(expectedPicture, 32, 32));
});
