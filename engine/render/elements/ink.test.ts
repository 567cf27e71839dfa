import fc from "fast-check";

import { computeCenterline } from "@/engine/brush/centerline";
import type { Stroke } from "@/engine/drawing/element";
import { containsPoint, expandBounds } from "@/engine/geometry/bounds";
import { computeClosestApproach } from "@/engine/geometry/segment";
import type { RenderContext } from "@/engine/render/render-context";
import { createTestRenderContext } from "@/test/support/render-context";
import {
  captureElements,
  createLineSamples,
  createSamples,
  createStroke,
  createStyle,
  getAlpha,
  listAlphas,
  listColumnAlphas,
  LOOP_SAMPLES,
  sumCoverage,
} from "@/test/support/strokes";

let context: RenderContext;

beforeAll(async () => {
  context = await createTestRenderContext();
});

function measureWidthPx(stroke: Stroke, x: number): number {
  return sumCoverage(listColumnAlphas(captureElements(context, [stroke]), x));
}

test("a tap leaves a dot as wide as its peak pressure", () => {
  const samples = createSamples(3, (_, index) => ({ x: 100, y: 100, pressure: index % 2 }));

  const dot = createStroke(createStyle("studio-ink"), samples);

  expect(measureWidthPx(dot, 100)).toBeCloseTo(20, 0);
});

test("a finger tap is not tapered away", () => {
  const samples = createSamples(1, () => ({ x: 100, y: 100 }));

  const dot = createStroke(createStyle("studio-ink"), samples, { isFinger: true });

  expect(measureWidthPx(dot, 100)).toBeGreaterThan(15);
});

test("a finger line tapers at both ends", () => {
  const line = createStroke(createStyle("studio-ink"), createLineSamples(), { isFinger: true });

  const [startWidth, middleWidth, endWidth] = [23, 100, 176].map((x) => measureWidthPx(line, x));

  expect(Math.max(startWidth, endWidth)).toBeLessThan(middleWidth / 3);
});

test("light pressure draws a thinner line", () => {
  const line = createStroke(createStyle("studio-ink"), createLineSamples({ pressure: 0.2 }));

  expect(measureWidthPx(line, 100)).toBeLessThan(10);
});

test("a sharp zigzag covers the points within its radius and no others", () => {
  const samples = createSamples(9, (fraction, index) => ({
    x: 30 + 140 * fraction,
    y: index % 2 === 0 ? 30 : 170,
  }));

  const image = captureElements(context, [createStroke(createStyle("technical-pen"), samples)]);

  const wrongAlphas = listAlphas(image).filter((alpha, index) => {
    const point = { x: (index % image.width) + 0.5, y: Math.floor(index / image.width) + 0.5 };
    const distances = samples
      .slice(1)
      .map(
        (end, spanIndex) => computeClosestApproach(samples[spanIndex], end, point, point).distance,
      );
    const depthPx = 10 - Math.min(...distances);
    return (depthPx > 1.5 && alpha < 250) || (depthPx < -1.5 && alpha > 0);
  });
  expect(wrongAlphas).toEqual([]);
});

test("sparse samples of a circle give a round curve, not a polygon", () => {
  const samples = createSamples(11, (fraction) => ({
    x: 100 + 80 * Math.cos(2 * Math.PI * fraction),
    y: 100 + 80 * Math.sin(2 * Math.PI * fraction),
  }));

  const image = captureElements(context, [createStroke(createStyle("technical-pen"), samples)]);

  // The top lies between two samples, where a chord would be 4 pixels lower.
  const topY = listColumnAlphas(image, 100).findIndex((alpha) => alpha > 64);
  expect(topY).toBe(10);
});

test.each(["azimuthRad", "rollRad"])("%s turns a flat nib", (channel) => {
  const [broad, thin] = [0, Math.PI / 2].map((angleRad) =>
    createStroke(createStyle("turning-nib"), createLineSamples({ [channel]: angleRad })),
  );

  expect(measureWidthPx(thin, 100)).toBeLessThan(measureWidthPx(broad, 100) / 5);
});

test.each(["round-marker", "highlighter"])("%s does not darken at its own joints", (brushId) => {
  const style = createStyle(brushId);

  const alphas = listAlphas(captureElements(context, [createStroke(style, LOOP_SAMPLES)]));

  expect(Math.max(...alphas)).toBe(Math.round(255 * style.brushSnapshot.opacity));
});

test.each(["manga-nib", "broad-nib"])(
  "%s never has a hole at a knot or paint outside its bounds",
  (brushId) => {
    const sampleArbitrary = fc.record({
      x: fc.integer({ min: 70, max: 130 }),
      y: fc.integer({ min: 70, max: 130 }),
      pressure: fc.constantFrom(0.1, 0.5, 1),
    });

    fc.assert(
      fc.property(fc.array(sampleArbitrary, { minLength: 1 }), (pens) => {
        const stroke = createStroke(
          createStyle(brushId, { diameterPx: 40 }),
          createSamples(pens.length, (_, index) => pens[index]),
        );

        const image = captureElements(context, [stroke]);

        const knots = computeCenterline(stroke).filter(
          ({ isKnot, radiusPx }) => isKnot && radiusPx > 2,
        );
        const bounds = expandBounds(stroke.localBounds, 1.5);
        const strayAlphas = listAlphas(image).filter(
          (alpha, index) =>
            alpha > 0 &&
            !containsPoint(bounds, { x: index % image.width, y: Math.floor(index / image.width) }),
        );
        expect(
          knots.filter(({ x, y }) => getAlpha(image, Math.floor(x), Math.floor(y)) < 240),
        ).toEqual([]);
        expect(strayAlphas).toEqual([]);
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);
