import { createGroupLayer, createMaskLayer } from "@/engine/drawing/layer";
import { findPaintRefusal } from "@/engine/drawing/paint-target";
import { createTestDrawing, createTestLayer, TEST_LABEL } from "@/test/support/drawing-builders";
import { openHeadlessEditor } from "@/test/support/editing";

const openLayers = (...layers) => openHeadlessEditor(createTestDrawing({ layers }));

test("the topmost layer that can be painted on starts active", async () => {
  const editor = await openLayers(
    createTestLayer(1),
    createTestLayer(2),
    createTestLayer(3, [], { locked: true }),
  );

  expect(editor.getActiveLayerId()).toBe(2);
});

test("removing the active layer activates the one below", async () => {
  const editor = await openLayers(createTestLayer(1), createTestLayer(2), createTestLayer(3));
  editor.setActiveLayer(2);

  editor.commitOperation({ kind: "removeLayer", layerId: 2 }, TEST_LABEL);

  expect(editor.getActiveLayerId()).toBe(1);
});

test("removing the active mask activates its owner", async () => {
  const editor = await openLayers(
    createTestLayer(1, [], { mask: createMaskLayer({ id: 5 }) }),
    createTestLayer(2),
  );
  editor.setActiveLayer(5);

  editor.commitOperation({ kind: "setMask", layerId: 1, mask: null }, TEST_LABEL);

  expect(editor.getActiveLayerId()).toBe(1);
});

test.each([
  ["hidden", { visible: false }, 1],
  ["locked", { locked: true }, 1],
  ["notPaintable", {}, 2],
])("painting is refused as %s, naming the responsible group", (reason, fields, layerId) => {
  const group = createGroupLayer({ id: 2, name: "Sky", children: [createTestLayer(1)], ...fields });

  expect(findPaintRefusal(createTestDrawing({ layers: [group] }), layerId)).toEqual({
    reason,
    layerName: "Sky",
  });
});
