import fc from "fast-check";

import { runJobSync } from "@/engine/jobs/job";
import {
  createLineSamples,
  createSamples,
  createStyle,
  LOOP_SAMPLES,
} from "@/test/support/strokes";

import type { Stabilization } from "./brush";
import { NO_STABILIZATION } from "./default-brush";
import { decodeSamples } from "./point-codec";
import { buildStroke, createStrokeBuilder, type StrokeBuilder } from "./stroke-builder";
import { getStrokeSvgPath } from "./stroke-outline";
import { computeColoredCenterline } from "./wet-mixing";

const WOBBLE_PX = 4;
const WOBBLY_SAMPLES = createSamples(200, (_, index) => ({
  x: 2 * index,
  y: WOBBLE_PX * Math.sin(index),
}));

/** A coarse grid makes repeated points and exact reversals common. */
const samplesArbitrary = fc
  .array(fc.tuple(fc.nat(12), fc.nat(12), fc.nat(4)), { minLength: 1, maxLength: 40, size: "max" })
  .chain((steps) =>
    fc.constantFrom(0.5, 2, 15).map((gridPx) =>
      createSamples(steps.length, (_, index) => {
        const [column, row, pressureLevel] = steps[index];
        return { x: column * gridPx, y: row * gridPx, pressure: pressureLevel / 4 };
      }),
    ),
  );

function listLiveNodes(builder: StrokeBuilder) {
  return [...builder.getFinishedSegments(), builder.getTailSegment()].flatMap(({ nodes }, index) =>
    nodes.slice(index === 0 ? 0 : 1),
  );
}

function measureWobblePx(stabilization: Partial<Stabilization>): number {
  const options = { stabilization: { ...NO_STABILIZATION, ...stabilization } };
  const samples = decodeSamples(buildStroke(createStyle("studio-ink"), WOBBLY_SAMPLES, options));
  return Math.max(...samples.slice(20, -1).map(({ y }) => Math.abs(y)));
}

test.each(["studio-ink", "broad-nib", "soft-pencil", "oil-filbert", "fine-spatter"])(
  "the live centerline of %s equals the committed one for any input",
  (brushId) => {
    const style = createStyle(brushId);
    const { stabilization } = style.brushSnapshot;

    fc.assert(
      fc.property(samplesArbitrary, fc.boolean(), ([firstSample, ...samples], isFinger) => {
        const builder = createStrokeBuilder(style, firstSample, {
          isFinger,
          stabilization,
          sampleColor: ({ x }) => (x > 10 ? 0x0000ffff : 0),
        });
        samples.forEach(builder.addSample);

        expect(listLiveNodes(builder)).toEqual(
          runJobSync(computeColoredCenterline(builder.finish())),
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  },
);

test.each(["studio-ink", "broad-nib"])("the outline of %s is finite for any input", (brushId) => {
  fc.assert(
    fc.property(samplesArbitrary, fc.boolean(), (samples, isFinger) => {
      const svgPath = getStrokeSvgPath(buildStroke(createStyle(brushId), samples, { isFinger }));

      expect(svgPath).toMatch(/^M[-\dMLC,]+$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the tail stays short however long the stroke is", () => {
  const samples = createSamples(5000, (_, index) => ({ x: index, y: 50 * Math.sin(index / 20) }));
  const builder = createStrokeBuilder(createStyle("studio-ink"), samples[0], { isFinger: true });

  samples.slice(1).forEach(builder.addSample);

  expect(builder.getTailSegment().nodes.length).toBeLessThan(30);
});

test("the tail is computed once for each sample", () => {
  const samples = createLineSamples();
  const builder = createStrokeBuilder(createStyle("wet-wash"), samples[0]);
  samples.slice(1).forEach(builder.addSample);

  const tail = builder.getTailSegment();

  expect(builder.getTailSegment()).toBe(tail);
});

test("a finger ignores the pressure that its samples report", () => {
  const style = createStyle("studio-ink");

  const [light, heavy] = [0, 1].map((pressure) =>
    buildStroke(style, createLineSamples({ pressure }), { isFinger: true }),
  );

  expect(light).toEqual(heavy);
});

test.each([{ lazyRadiusPx: 30 }, { smoothing: 0.6 }, { motionFilter: 1 }])(
  "%j reduces the wobble of a line",
  (stabilization) => {
    expect(measureWobblePx(stabilization)).toBeLessThan(0.6 * WOBBLE_PX);
  },
);

test("a lazy string leaves the line one string length behind the pointer", () => {
  const stabilization = { ...NO_STABILIZATION, lazyRadiusPx: 30 };

  const stroke = buildStroke(createStyle("studio-ink"), createLineSamples(), { stabilization });

  expect(decodeSamples(stroke).at(-1)).toMatchObject({ x: 150, y: 100 });
});

test("a smoothed line still ends at the pointer", () => {
  const stabilization = { ...NO_STABILIZATION, smoothing: 1 };

  const samples = decodeSamples(
    buildStroke(createStyle("studio-ink"), LOOP_SAMPLES, { stabilization }),
  );

  expect(samples[samples.length - 1].x).toBeCloseTo(LOOP_SAMPLES[LOOP_SAMPLES.length - 1].x, 0);
});
