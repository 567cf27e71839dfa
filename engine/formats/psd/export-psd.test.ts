import { BLEND_MODES } from "@/engine/drawing/blend-mode";
import type { Drawing } from "@/engine/drawing/drawing";
import { flattenLayers } from "@/engine/drawing/layer-tree";
import { collectBytes } from "@/engine/formats/export/byte-sink";
import { DEFAULT_STILL_OPTIONS } from "@/engine/formats/export/export-source";
import { createTestDrawing, createTestLayer } from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing } from "@/test/support/drawing-pixels";
import { LAYER_STACKS } from "@/test/support/export-drawings";
import { runWithHermesGlobals } from "@/test/support/import/hermes-globals";
import { createImportHarness } from "@/test/support/import/import-harness";

import { exportPsd } from "./export-psd";

const { getRenderContext, importDrawing, runJob } = createImportHarness();

async function exportAndImport(drawing: Drawing): Promise<Drawing> {
  const source = { ...DEFAULT_STILL_OPTIONS, context: getRenderContext(), drawing };
  const bytes = await runWithHermesGlobals(() =>
    runJob(collectBytes((sink) => exportPsd(source, sink))),
  );
  return (await importDrawing(bytes)).drawing;
}

describe.each(LAYER_STACKS)("a PSD of %s", (_name, fields) => {
  const drawing = createTestDrawing(fields);
  let reopened: Drawing;
  beforeAll(async () => {
    reopened = await exportAndImport(drawing);
  });

  test("reopens as the same picture", () => {
    const [actual, expected] = [reopened, drawing].map(
      (version) => renderDrawing(getRenderContext(), version).pixels,
    );

    expect(computeMaxDifference(actual, expected)).toBeLessThanOrEqual(2);
  });

  test("keeps the kind of every layer but a filter", () => {
    const expectedLayers = flattenLayers(drawing.layers).map(({ name, kind }) => ({
      name,
      kind: kind === "filter" ? "paint" : kind,
    }));

    expect(
      flattenLayers(reopened.layers).filter(({ name }) => name !== "Background"),
    ).toMatchObject(expectedLayers);
  });
});

test("every blend mode survives", async () => {
  const layers = BLEND_MODES.map((blendMode, index) =>
    createTestLayer(index + 1, [], { blendMode }),
  );

  const reopened = await exportAndImport(createTestDrawing({ layers, backgroundVisible: false }));

  expect(reopened.layers.map(({ blendMode }) => blendMode)).toEqual(BLEND_MODES);
});

test("a layer keeps its non-Latin name and its locks", async () => {
  const fields = { name: "線画 ✏️", locked: true, alphaLocked: true };

  const reopened = await exportAndImport(
    createTestDrawing({ layers: [createTestLayer(1, [], fields)] }),
  );

  expect(reopened.layers.at(-1)).toMatchObject(fields);
});
