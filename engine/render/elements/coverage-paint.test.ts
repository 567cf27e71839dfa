import { SkiaBlendMode } from "@/engine/render/skia-api";
import { BLUE, GREEN } from "@/test/support/drawing-builders";
import { createTestRenderContext } from "@/test/support/render-context";

import { getCoveragePaint } from "./coverage-paint";

afterEach(() => jest.restoreAllMocks());

test("a color filter is created only when the style differs from the last one", async () => {
  const context = await createTestRenderContext();
  const createFilter = jest.spyOn(context.skia.ColorFilter, "MakeMatrix");

  for (const tint of [BLUE, BLUE, GREEN, GREEN]) {
    getCoveragePaint(context, SkiaBlendMode.SrcOver, { gain: 2, offset: 0, tint, opacity: 1 });
  }

  expect(createFilter).toHaveBeenCalledTimes(2);
});
