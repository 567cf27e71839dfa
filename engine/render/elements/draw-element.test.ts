import { createContentBlob } from "@/engine/content-blob";
import type { DrawingElement, ImageElement, Modifier } from "@/engine/drawing/element";
import { createTranslation } from "@/engine/geometry/matrix";
import { encodePng } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { BLUE, createRectangleFill } from "@/test/support/drawing-builders";
import { createTestRenderContext } from "@/test/support/render-context";
import { getPixel } from "@/test/support/drawing-pixels";
import {
  ARCH_WARP,
  captureElements,
  CENTER_ERASURE,
  createLineSamples,
  createStroke,
  createStyle,
  getAlpha,
  listColumnAlphas,
} from "@/test/support/strokes";

const BAR_BOUNDS = { minX: 20, minY: 90, maxX: 180, maxY: 110 };
const MOVE_DOWN: Modifier = { kind: "transform", matrix: createTranslation(0, 60) };

let context: RenderContext;

beforeAll(async () => {
  context = await createTestRenderContext();
});

function createBarImage(bytes: Uint8Array): ImageElement {
  const image = createContentBlob(bytes);
  return {
    kind: "image",
    id: 1,
    image,
    opacity: 1,
    localBounds: BAR_BOUNDS,
    modifiers: [],
    preservesAlpha: false,
  };
}

const BAR_FACTORIES: Record<string, () => DrawingElement> = {
  "an outline stroke": () => createStroke(createStyle("studio-ink"), createLineSamples()),
  "a mesh stroke": () => createStroke(createStyle("rough-ink"), createLineSamples()),
  "a fill": () => createRectangleFill(1, BAR_BOUNDS),
  "an image": () =>
    createBarImage(
      encodePng(context.skia, { width: 1, height: 1, pixels: Uint8Array.of(0, 0, 0, 255) }),
    ),
};

describe.each(Object.entries(BAR_FACTORIES))("%s", (_, createBar) => {
  function isPainted(modifiers: Modifier[], x: number, y: number): boolean {
    return getAlpha(captureElements(context, [{ ...createBar(), modifiers }]), x, y) > 128;
  }

  test("moves with a transform", () => {
    expect(isPainted([MOVE_DOWN], 100, 100)).toBe(false);
    expect(isPainted([MOVE_DOWN], 100, 160)).toBe(true);
  });

  test("follows a projective matrix", () => {
    const perspective: Modifier = { kind: "transform", matrix: [1, 0, 0, 0, 1, 0, 0.01, 0, 1] };

    expect(isPainted([perspective], 50, 50)).toBe(true);
  });

  test("bends with a warp", () => {
    expect(isPainted([ARCH_WARP], 100, 100)).toBe(false);
    expect(isPainted([ARCH_WARP], 100, 55)).toBe(true);
  });

  test("keeps its erased gap through a warp and a move", () => {
    const modifiers = [CENTER_ERASURE, ARCH_WARP, MOVE_DOWN];

    expect(isPainted(modifiers, 100, 115)).toBe(false);
    expect(isPainted(modifiers, 125, 118)).toBe(true);
  });

  test("is not erased where it used to be", () => {
    expect(isPainted([MOVE_DOWN, CENTER_ERASURE], 100, 160)).toBe(true);
  });
});

test("a warped edge is sharp at 800%", () => {
  const line = {
    ...createStroke(createStyle("studio-ink"), createLineSamples()),
    modifiers: [ARCH_WARP],
  };

  const alphas = listColumnAlphas(captureElements(context, [line], 8, { x: 60, y: 40 }), 0);

  expect(alphas).toContain(255);
  expect(alphas.filter((alpha) => alpha > 0 && alpha < 255).length).toBeLessThanOrEqual(2);
});

test("a cut removes only its part of a stroke", () => {
  const line = createStroke(createStyle("studio-ink"), createLineSamples());

  const image = captureElements(context, [
    { ...line, modifiers: [{ kind: "cut", startIndex: 12, endIndex: 27 }] },
  ]);

  expect([40, 100, 160].map((x) => getAlpha(image, x, 100))).toEqual([255, 0, 255]);
});

test("a contour inside another is a hole in a fill", () => {
  const { contours: hole } = createRectangleFill(2, { minX: 95, minY: 95, maxX: 105, maxY: 105 });
  const bar = createRectangleFill(1, BAR_BOUNDS);

  const image = captureElements(context, [{ ...bar, contours: [...bar.contours, ...hole] }]);

  expect([50, 100].map((x) => getAlpha(image, x, 100))).toEqual([255, 0]);
});

test("an element that preserves alpha paints only over existing paint", () => {
  const wash = createRectangleFill(2, { minX: 0, minY: 0, maxX: 200, maxY: 200 }, BLUE);

  const image = captureElements(context, [
    createRectangleFill(1, BAR_BOUNDS),
    { ...wash, preservesAlpha: true },
  ]);

  expect(getPixel(image, 100, 100)).toEqual([0, 0, 255, 255]);
  expect(getAlpha(image, 100, 50)).toBe(0);
});

test("a damaged image draws nothing", () => {
  const image = captureElements(context, [createBarImage(Uint8Array.of(1, 2, 3))]);

  expect(getAlpha(image, 100, 100)).toBe(0);
});

test("recoloring and moving a stroke reuses its path", () => {
  const line = createStroke(createStyle("studio-ink"), createLineSamples());
  captureElements(context, [line]);
  const parsePath = jest.spyOn(context.skia.Path, "MakeFromSVGString");

  captureElements(context, [{ ...line, color: BLUE, modifiers: [MOVE_DOWN] }]);

  expect(parsePath).not.toHaveBeenCalled();
});
