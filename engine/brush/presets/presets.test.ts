import { brushSchema } from "@/engine/brush/brush";

import { listPresetBrushes } from ".";

test("there are at least 32 presets", () => {
  expect(listPresetBrushes().length).toBeGreaterThanOrEqual(32);
});

test("preset ids are unique", () => {
  const brushIds = listPresetBrushes().map(({ id }) => id);

  expect([...new Set(brushIds)]).toEqual(brushIds);
});

test("every preset satisfies the brush schema", () => {
  const invalidBrushes = listPresetBrushes().filter(
    (brush) => !brushSchema.safeParse(brush).success,
  );

  expect(invalidBrushes.map(({ id }) => id)).toEqual([]);
});
