import { createTranslation } from "@/engine/geometry/matrix";
import { createRectangleFill } from "@/test/support/drawing-builders";

import type { Modifier } from "./element";
import { appendModifier, appendModifierToAll } from "./modifiers";

const translation: Modifier = { kind: "transform", matrix: createTranslation(10, 0) };

test("adjacent matrices are multiplied into one", () => {
  const fill = appendModifier({ ...createRectangleFill(1), modifiers: [translation] }, translation);

  expect(fill.modifiers).toEqual([{ kind: "transform", matrix: createTranslation(20, 0) }]);
});

test("matrices on both sides of another modifier stay apart", () => {
  const modifiers: Modifier[] = [translation, { kind: "cut", startIndex: 0, endIndex: 1 }];

  const fill = appendModifier({ ...createRectangleFill(1), modifiers }, translation);

  expect(fill.modifiers).toEqual([...modifiers, translation]);
});

test("elements that shared a matrix share the product", () => {
  const fills = appendModifierToAll([createRectangleFill(1), createRectangleFill(2)], translation);

  const [first, second] = appendModifierToAll(fills, translation);

  expect(first.modifiers[0]).toBe(second.modifiers[0]);
});
