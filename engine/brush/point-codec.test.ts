import fc from "fast-check";

import { createSamples, createStyle, LOOP_SAMPLES } from "@/test/support/strokes";

import { decodePoints, decodeSamples, encodePoints } from "./point-codec";
import { createQuantizedPoints, readSample, writeSample } from "./quantized-points";
import { buildStroke } from "./stroke-builder";

function createNumberArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

const sampleArbitrary = fc.record({
  x: createNumberArbitrary(-1e6, 1e6),
  y: createNumberArbitrary(-1e6, 1e6),
  timeMs: createNumberArbitrary(0, 1e8),
  pressure: createNumberArbitrary(0, 1),
  tiltRad: fc.constantFrom(0, 0.5),
  azimuthRad: createNumberArbitrary(-7, 7),
  rollRad: createNumberArbitrary(-7, 7),
  widthScale: createNumberArbitrary(0, 50),
});

test("decoding returns exactly the quantized samples at any zoom", () => {
  const samplesArbitrary = fc.array(sampleArbitrary, { minLength: 1 });

  fc.assert(
    fc.property(samplesArbitrary, createNumberArbitrary(0.01, 64), (samples, screenScale) => {
      const points = createQuantizedPoints(screenScale, false);
      samples.forEach((sample, index) => writeSample(points, index, sample));

      const decoded = decodeSamples({ points: encodePoints(points), pointCount: samples.length });

      expect(decoded).toEqual(samples.map((_, index) => readSample(points, index)));
    }),
    { seed: 1 },
  );
});

test("a point drawn at 6,400% is stored within a tenth of a screen point", () => {
  const samples = createSamples(1, () => ({ x: 30_000.0123, y: 0 }));

  const [stored] = decodeSamples(
    buildStroke(createStyle("studio-ink"), samples, { screenScale: 64 }),
  );

  expect(Math.abs(stored.x - samples[0].x) * 64).toBeLessThan(0.1);
});

test("a pen stroke takes at most 6 bytes a point", () => {
  const stroke = buildStroke(createStyle("studio-ink"), LOOP_SAMPLES);

  expect(stroke.points.length / stroke.pointCount).toBeLessThanOrEqual(6);
});

test("truncated points are rejected", () => {
  const stroke = buildStroke(createStyle("studio-ink"), LOOP_SAMPLES);

  const decodeTruncated = () => decodePoints({ ...stroke, points: stroke.points.slice(0, 50) });

  expect(decodeTruncated).toThrow("points has 50 bytes, too few for pointCount 120");
});
