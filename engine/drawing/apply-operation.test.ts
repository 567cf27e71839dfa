import fc from "fast-check";

import { createScaling } from "@/engine/geometry/matrix";
import { MAX_NESTING_DEPTH } from "@/engine/limits";
import { arbitraryOperationSeed, createSeededOperation } from "@/test/support/arbitrary-operation";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  getLayerElements,
  serializeWithoutChunks,
} from "@/test/support/drawing-builders";

import { applyOperation, previewOperation } from "./apply-operation";
import { createGroupLayer, createMaskLayer, type Layer } from "./layer";
import { getLayerPosition } from "./layer-tree";
import { appendModifier } from "./modifiers";
import type { Operation } from "./operation";

const fill = createRectangleFill(1);
const maskedLayer = createTestLayer(3, [], { mask: createMaskLayer({ id: 4 }) });
const drawing = createTestDrawing({
  layers: [
    createTestLayer(1, [fill]),
    createGroupLayer({ id: 2, name: "Group", children: [maskedLayer] }),
  ],
});
const ROOT_POSITION = { parentId: null, index: 0 };

function createNestedGroups(depth: number): Layer {
  const children = depth > 1 ? [createNestedGroups(depth - 1)] : [];
  return createGroupLayer({ id: 100 + depth, name: "Group", children });
}

test("the inverse of any operation restores the drawing", () => {
  fc.assert(
    fc.property(fc.array(arbitraryOperationSeed, { minLength: 20 }), (operationSeeds) => {
      let previousDrawing = drawing;
      for (const operationSeed of operationSeeds) {
        const result = applyOperation(
          previousDrawing,
          createSeededOperation(previousDrawing, operationSeed),
        );

        const restoredDrawing = applyOperation(result.drawing, result.inverse).drawing;

        expect(serializeWithoutChunks(restoredDrawing)).toBe(
          serializeWithoutChunks(previousDrawing),
        );
        previousDrawing = result.drawing;
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("elements can be added to a mask inside a group", () => {
  const elements = [createRectangleFill(2)];

  const result = applyOperation(drawing, { kind: "addElements", layerId: 4, elements });

  expect(getLayerElements(result.drawing, 4)).toEqual(elements);
});

test("an untouched layer keeps its identity", () => {
  const result = applyOperation(drawing, {
    kind: "updateLayer",
    layerId: 3,
    changes: { opacity: 0.5 },
  });

  expect(result.drawing.layers[0]).toBe(drawing.layers[0]);
});

test("a moved layer has the requested position", () => {
  const position = { parentId: 2, index: 1 };

  const result = applyOperation(drawing, { kind: "moveLayer", layerId: 1, position });

  expect(getLayerPosition(result.drawing, 1)).toEqual(position);
});

test.each<[string, Operation]>([
  ["a duplicate element id", { kind: "addElements", layerId: 1, elements: [fill] }],
  ["elements in a group", { kind: "addElements", layerId: 2, elements: [fill] }],
  ["a missing element", { kind: "removeElements", layerId: 1, elementIds: [9] }],
  [
    "a singular matrix",
    {
      kind: "replaceElements",
      layerId: 1,
      elements: [appendModifier(fill, { kind: "transform", matrix: createScaling(0) })],
    },
  ],
  ["a missing layer", { kind: "removeLayer", layerId: 9 }],
  [
    "a duplicate layer id",
    { kind: "insertLayer", layer: createTestLayer(4), position: ROOT_POSITION },
  ],
  [
    "an index past the siblings",
    { kind: "moveLayer", layerId: 1, position: { parentId: null, index: 2 } },
  ],
  [
    "a group moved into itself",
    { kind: "moveLayer", layerId: 2, position: { parentId: 2, index: 0 } },
  ],
  [
    "nesting past the limit",
    {
      kind: "insertLayer",
      layer: createNestedGroups(MAX_NESTING_DEPTH + 1),
      position: ROOT_POSITION,
    },
  ],
  ["an opacity of NaN", { kind: "updateLayer", layerId: 1, changes: { opacity: NaN } }],
  ["a width of 0", { kind: "updateDrawing", changes: { width: 0 } }],
])("an operation with %s is rejected", (_, operation) => {
  expect(() => applyOperation(drawing, operation)).toThrow(RangeError);
});

test("applying a previewed operation gives the previewed drawing itself", () => {
  const operation: Operation = { kind: "removeElements", layerId: 1, elementIds: [1] };
  const preview = previewOperation(drawing, operation);

  expect(applyOperation(drawing, operation).drawing).toBe(preview);
});

test("a preview is not reused for a drawing that has changed since", () => {
  const operation: Operation = { kind: "removeElements", layerId: 1, elementIds: [1] };
  previewOperation(drawing, operation);

  expect(applyOperation({ ...drawing, dpi: 600 }, operation).drawing.dpi).toBe(600);
});
