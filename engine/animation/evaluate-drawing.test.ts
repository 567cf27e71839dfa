import { createContentBlob } from "@/engine/content-blob";
import type { TrackValues } from "@/engine/drawing/track";
import { encodePng } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import {
  createSquareFrame,
  createTestAnimation,
  createTestClip,
  createTestSource,
  createTestTrack,
} from "@/test/support/animation";
import { BLUE, createTestDrawing } from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { evaluateDrawing } from "./evaluate-drawing";
import { createKeyframes } from "./keyframes";

const WHITE_PIXEL = [255, 255, 255, 255];
const RED_PIXEL = [255, 0, 0, 255];
const GREEN_PIXEL = [0, 255, 0, 255];
const BLUE_PIXEL = [0, 0, 255, 255];

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

function evaluateWithValues(values: Partial<TrackValues>) {
  return evaluateDrawing(
    createTestAnimation({ keyframes: createKeyframes(0, values, "linear") }),
    0,
  );
}

function createSolidImage(pixel: number[]) {
  return createContentBlob(
    encodePng(context.skia, { width: 1, height: 1, pixels: Uint8Array.from(pixel) }),
  );
}

function createVideoDrawing() {
  const video = { width: 1, height: 1, poster: createSolidImage(RED_PIXEL) };
  const clip = createTestClip({ source: createTestSource({ video }), offsetMs: 1000 });
  return createTestDrawing({
    layers: [createTestTrack(1, [], { clip }), createSquareFrame(2, 0, BLUE)],
  });
}

test("only the frame at the given time shows", () => {
  const drawing = evaluateDrawing(createTestAnimation(), 100);

  expect([10, 30, 50].map((x) => renderPixel(context, drawing, x))).toEqual([
    WHITE_PIXEL,
    GREEN_PIXEL,
    WHITE_PIXEL,
  ]);
});

test("an animation that is rendered unevaluated shows its first frame", () => {
  expect([10, 30].map((x) => renderPixel(context, createTestAnimation(), x))).toEqual([
    RED_PIXEL,
    WHITE_PIXEL,
  ]);
});

test("a layer outside the tracks shows on every frame", () => {
  const animation = createTestAnimation();
  const drawing = { ...animation, layers: [createSquareFrame(20, 100, BLUE), ...animation.layers] };

  expect(
    [0, 200].map((timeMs) => renderPixel(context, evaluateDrawing(drawing, timeMs), 110)),
  ).toEqual([BLUE_PIXEL, BLUE_PIXEL]);
});

test.each<[string, Partial<TrackValues>, number, number, number[]]>([
  ["move", { x: 100, y: 50 }, 110, 60, RED_PIXEL],
  ["scale", { scale: 4 }, 70, 70, RED_PIXEL],
  ["rotate", { x: 100, rotation: Math.PI / 2 }, 90, 10, RED_PIXEL],
  ["fade", { opacity: 0.2 }, 10, 10, [255, 204, 204, 255]],
  ["tint", { tint: BLUE }, 10, 10, BLUE_PIXEL],
])("keyframes %s a track", (_, values, x, y, expectedPixel) => {
  expect(renderPixel(context, evaluateWithValues(values), x, y)).toEqual(expectedPixel);
});

test("a blur keyframe spreads a track past its edge", () => {
  const [, green] = renderPixel(context, evaluateWithValues({ blur: 4 }), 22, 10);

  expect(green).toBeGreaterThan(128);
  expect(green).toBeLessThan(230);
});

test("a video frame composites beneath the layers above it", () => {
  const drawing = evaluateDrawing(
    createVideoDrawing(),
    1500,
    new Map([[1, createSolidImage(GREEN_PIXEL)]]),
  );

  expect([10, 100].map((x) => renderPixel(context, drawing, x))).toEqual([BLUE_PIXEL, GREEN_PIXEL]);
});

test("a video does not show before its offset", () => {
  expect(renderPixel(context, evaluateDrawing(createVideoDrawing(), 500), 100)).toEqual(
    WHITE_PIXEL,
  );
});
