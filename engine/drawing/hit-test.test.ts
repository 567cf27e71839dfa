import { createRectangleFill } from "@/test/support/drawing-builders";
import {
  ARCH_WARP,
  CENTER_ERASURE,
  createLineSamples,
  createStroke,
  createStyle,
} from "@/test/support/strokes";

import type { DrawingElement } from "./element";
import { createElementList } from "./element-list";
import { hitTestElements } from "./hit-test";

const LINE = createStroke(createStyle("studio-ink"), createLineSamples());

function isHit(element: DrawingElement, x: number, y: number): boolean {
  const probe = { start: { x, y }, end: { x, y }, radiusPx: 2 };
  return hitTestElements(createElementList([element]), probe).length > 0;
}

test("a stroke is hit up to the probe's radius from its edge", () => {
  expect([111, 113].map((y) => isHit(LINE, 100, y))).toEqual([true, false]);
});

test("a warped stroke is hit where it now appears", () => {
  const warped = { ...LINE, modifiers: [ARCH_WARP] };

  expect([55, 100].map((y) => isHit(warped, 100, y))).toEqual([true, false]);
});

test("an erased gap is not hit", () => {
  const erased = { ...LINE, modifiers: [CENTER_ERASURE] };

  expect([50, 100].map((x) => isHit(erased, x, 100))).toEqual([true, false]);
});

test("the inside of a fill is hit", () => {
  const fill = createRectangleFill(1, { minX: 0, minY: 0, maxX: 100, maxY: 100 });

  expect(isHit(fill, 50, 50)).toBe(true);
});
