import { applyOperation } from "@/engine/drawing/apply-operation";
import { createFilterLayer, createGroupLayer, createMaskLayer } from "@/engine/drawing/layer";
import {
  BLUE,
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  GREEN,
  RED,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing } from "@/test/support/drawing-pixels";
import { createTestFile, openTestSession } from "@/test/support/drawing-session";
import { createTestRenderContext } from "@/test/support/render-context";

import {
  addMask,
  addPaintLayer,
  clearLayer,
  deleteLayer,
  deleteMask,
  duplicateLayer,
  insertLayerAbove,
} from "./content-edits";
import { updateLayer } from "./layer-edit";
import { mergeDown } from "./merge-down";
import { groupLayers, moveLayer, ungroupLayers } from "./structure-edits";

/** The fills of consecutive ids overlap. */
function createLayer(id, fields = {}) {
  return createTestLayer(
    id,
    [
      createRectangleFill(
        id,
        { minX: id, minY: 0, maxX: id + 3, maxY: 1 },
        [RED, GREEN, BLUE][id % 3],
      ),
    ],
    fields,
  );
}

const createStack = (...layers) => createTestDrawing({ width: 8, height: 1, layers });
const createGroup = (id, ...children) => createGroupLayer({ id, name: `Group ${id}`, children });
const applyEdit = (drawing, edit) =>
  applyOperation(drawing, { kind: "batch", operations: edit.operations }).drawing;
const listNames = (layers) =>
  layers.map((layer) => (layer.children ? listNames(layer.children) : layer.name));

describe("after a relaunch", () => {
  const drawing = createStack(
    createLayer(1),
    createLayer(2),
    createGroup(4, createLayer(3, { mask: createMaskLayer({ id: 5 }) })),
  );
  const blurLayer = createFilterLayer({
    id: 6,
    name: "Blur",
    params: { kind: "blur", radiusPx: 4 },
  });
  const edits = [
    addPaintLayer(drawing, 1),
    insertLayerAbove(drawing, 1, blurLayer),
    duplicateLayer(drawing, 4),
    deleteLayer(drawing, 4),
    clearLayer(drawing, 1),
    groupLayers(drawing, 2),
    ungroupLayers(drawing, 4),
    mergeDown(drawing, 2),
    moveLayer(drawing, 1, { parentId: 4, index: 1 }),
    addMask(drawing, 1),
    deleteMask(3),
    updateLayer(5, { inverted: true, enabled: false }, "Mask settings"),
    updateLayer(
      2,
      {
        name: "Ink",
        locked: true,
        alphaLocked: true,
        clipped: true,
        visible: false,
        opacity: 0.5,
        blendMode: "divide",
      },
      "Layer settings",
    ),
  ];

  test.each(edits)("$title undoes and redoes as one step", async (edit) => {
    const file = createTestFile(drawing);
    const firstSession = await openTestSession(file);
    firstSession.commitOperation({ kind: "batch", operations: edit.operations }, TEST_LABEL);
    await firstSession.close();
    const session = await openTestSession(file);

    session.undo();
    const undone = session.getState().drawing;
    session.redo();

    expect(undone).toEqual(drawing);
    expect(session.getState().drawing).toEqual(applyEdit(drawing, edit));
  });
});

describe("for every combination of settings on three layers", () => {
  const settings = [
    {},
    { opacity: 0.5 },
    { blendMode: "multiply" },
    { clipped: true },
    { visible: false },
  ];
  const drawings = settings.flatMap((bottom) =>
    settings.flatMap((middle) =>
      settings.map((top) =>
        createStack(createLayer(1, bottom), createLayer(2, middle), createLayer(3, top)),
      ),
    ),
  );

  test.each([mergeDown, groupLayers])("%p keeps the picture or is refused", async (createEdit) => {
    const context = await createTestRenderContext();

    const differences = drawings.flatMap((drawing) =>
      [2, 3]
        .map((layerId) => createEdit(drawing, layerId))
        .filter(Boolean)
        .map((edit) =>
          computeMaxDifference(
            renderDrawing(context, drawing).pixels,
            renderDrawing(context, applyEdit(drawing, edit)).pixels,
          ),
        ),
    );

    expect(differences.length).toBeGreaterThan(30);
    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });
});

test("merging down keeps the elements of both layers editable, in order", () => {
  const drawing = createStack(createLayer(2), createLayer(1));

  const { layers } = applyEdit(drawing, mergeDown(drawing, 1));

  expect(layers).toMatchObject([{ elements: [[{ color: BLUE }, { color: GREEN }]] }]);
});

test("a layer added inside a clipping group is clipped", () => {
  const drawing = createStack(createLayer(1), createLayer(2, { clipped: true }));

  expect(applyEdit(drawing, addPaintLayer(drawing, 1)).layers[1]).toMatchObject({
    name: "Layer 3",
    clipped: true,
  });
});

test("deleting a clipping base releases its clipped layers", () => {
  const drawing = createStack(createLayer(1), createLayer(2), createLayer(3, { clipped: true }));

  expect(applyEdit(drawing, deleteLayer(drawing, 2)).layers[1].clipped).toBe(false);
});

test("deleting the only layer leaves an empty one", () => {
  const drawing = createStack(createLayer(1));

  expect(applyEdit(drawing, deleteLayer(drawing, 1)).layers).toMatchObject([
    { kind: "paint", elements: [] },
  ]);
});

test("ungrouping the only, empty group leaves an empty layer", () => {
  const drawing = createStack(createGroup(1));

  expect(applyEdit(drawing, ungroupLayers(drawing, 1)).layers).toMatchObject([{ kind: "paint" }]);
});

test("ungrouping keeps the order of the layers", () => {
  const drawing = createStack(
    createLayer(1),
    createGroup(5, createLayer(2), createLayer(3)),
    createLayer(4),
  );

  expect(listNames(applyEdit(drawing, ungroupLayers(drawing, 5)).layers)).toEqual([
    "Layer 1",
    "Layer 2",
    "Layer 3",
    "Layer 4",
  ]);
});

test("a group cannot move into its own descendant", () => {
  const drawing = createStack(createGroup(3, createGroup(2, createLayer(1))));

  expect(moveLayer(drawing, 3, { parentId: 2, index: 0 })).toBeNull();
});
