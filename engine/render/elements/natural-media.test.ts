import { listPresetBrushes } from "@/engine/brush/presets";
import { createStrokeBuilder } from "@/engine/brush/stroke-builder";
import type { Color } from "@/engine/color/color";
import { convertColorToHsb } from "@/engine/color/color-conversion";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";
import { createDrawingWithElements } from "@/test/support/drawing-builders";
import { renderDrawing, getPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";
import {
  captureCanvas,
  captureElements,
  createLineSamples,
  createSamples,
  createStroke,
  createStyle,
  listAlphas,
  listColumnAlphas,
  LOOP_SAMPLES,
  sumCoverage,
} from "@/test/support/strokes";

import { createStrokeMark } from "./stroke-mark";

let context: RenderContext;

beforeAll(async () => {
  context = await createTestRenderContext();
});

test("every brush with paint leaves a mark for a finger tap", () => {
  const samples = createSamples(1, () => ({ x: 100, y: 100 }));

  const invisibleBrushes = listPresetBrushes().filter(({ id, sizeDefaultPx, paintLoad }) => {
    const dot = createStroke(createStyle(id, { diameterPx: sizeDefaultPx }), samples, {
      isFinger: true,
    });
    return paintLoad > 0 && sumCoverage(listAlphas(captureElements(context, [dot]))) < 3;
  });

  expect(invisibleBrushes.map(({ id }) => id)).toEqual([]);
});

test.each([
  "studio-ink",
  "highlighter",
  "hatching",
  "soft-pencil",
  "filbert-bristle",
  "wet-wash",
  "soft-airbrush",
  "leaves",
])("the last live frame of %s matches the committed stroke", (brushId) => {
  const style = createStyle(brushId);
  const builder = createStrokeBuilder(style, LOOP_SAMPLES[0]);
  LOOP_SAMPLES.slice(1).forEach(builder.addSample);
  const mark = createStrokeMark(context, builder, 1, SkiaBlendMode.SrcOver);
  const segments = [...mark.getFinishedSegments(), mark.getTailSegment()];

  const live = captureCanvas(context, (canvas) =>
    mark.composite(canvas, () => segments.forEach((segment) => segment?.draw(canvas))),
  );

  const committedAlphas = listAlphas(captureElements(context, [createStroke(style, LOOP_SAMPLES)]));
  const differences = listAlphas(live).map((alpha, index) =>
    Math.abs(alpha - committedAlphas[index]),
  );
  expect(sumCoverage(differences) / sumCoverage(committedAlphas)).toBeLessThan(0.01);
});

describe("a tilted pencil", () => {
  function listMarkAlphas(tiltRad: number): number[] {
    const line = createStroke(createStyle("soft-pencil"), createLineSamples({ tiltRad }));
    return listColumnAlphas(captureElements(context, [line]), 100).filter((alpha) => alpha > 0);
  }

  test("shades broader", () => {
    expect(listMarkAlphas(1.3).length).toBeGreaterThan(2 * listMarkAlphas(0).length);
  });

  test("shades lighter", () => {
    const [upright, tilted] = [0, 1.3]
      .map(listMarkAlphas)
      .map((alphas) => sumCoverage(alphas) / alphas.length);

    expect(tilted).toBeLessThan(0.8 * upright);
  });
});

describe("chalk at 800%", () => {
  const line = createStroke(
    createStyle("sidewalk-chalk", { diameterPx: 60 }),
    createLineSamples({ pressure: 0.6 }),
  );
  const origin = { x: 90, y: 90 };

  test("has sharp grain", () => {
    const alphas = listAlphas(captureElements(context, [line], 8, origin));

    const blurredAlphas = alphas.filter((alpha) => alpha > 30 && alpha < 225);
    expect(blurredAlphas.length / alphas.length).toBeLessThan(0.1);
  });

  test("covers as much paper as at 100%", () => {
    const image = captureElements(context, [line], 1, origin);
    const alphas = Array.from({ length: 25 }, (_, x) =>
      listColumnAlphas(image, x).slice(0, 25),
    ).flat();

    const magnifiedAlphas = listAlphas(captureElements(context, [line], 8, origin));

    expect(sumCoverage(magnifiedAlphas) / magnifiedAlphas.length).toBeCloseTo(
      sumCoverage(alphas) / alphas.length,
      1,
    );
  });
});

test("a pencil line thinner than a pixel has no gaps", () => {
  const samples = createSamples(2, (fraction) => ({ x: 2000 * fraction, y: 900 + 70 * fraction }));
  const line = createStroke(createStyle("sketch-pencil", { diameterPx: 4 }), samples);

  const image = captureElements(context, [line], 0.1);

  const coverages = Array.from({ length: image.width }, (_, x) =>
    sumCoverage(listColumnAlphas(image, x)),
  );
  expect(Math.min(...coverages)).toBeGreaterThan(0.05);
});

test("500 faint airbrush passes keep their hue from the center to the fringe", () => {
  const color: Color = [0.9, 0.45, 0.1, 0.02];
  const pass = createStroke(
    createStyle("soft-airbrush", { color, diameterPx: 60 }),
    createLineSamples(),
  );
  const drawing = createDrawingWithElements(
    Array.from({ length: 500 }, (_, index) => ({ ...pass, id: index + 1 })),
  );

  const image = renderDrawing(context, drawing, {
    bounds: { minX: 100, minY: 100, maxX: 101, maxY: 130 },
  });

  const hueErrorsDeg = [0, 5, 10, 15, 18].map((y) => {
    const [red, green, blue] = getPixel(image, 0, y).map((level) => level / 255);
    return Math.abs(
      convertColorToHsb([red, green, blue, 1]).hueDeg - convertColorToHsb(color).hueDeg,
    );
  });
  expect(Math.max(...hueErrorsDeg)).toBeLessThan(3);
});
