import { readEncodedPixels } from "@/engine/formats/image/read-encoded-pixels";
import { getPixel } from "@/test/support/drawing-pixels";
import { createImportHarness } from "@/test/support/import/import-harness";
import { createAbrFile } from "@/test/support/import/photoshop-files";

const { importBrushes, getRenderContext } = createImportHarness();

test("maps the name, size and spacing", async () => {
  const { brushes } = await importBrushes(createAbrFile("木炭"));

  expect(brushes).toMatchObject([{ name: "木炭", sizeDefaultPx: 4, spacing: 0.4 }]);
});

test.each([
  ["", "Sample 1"],
  ["$$$/Presets/Brushes/Pencil=Pencil", "Pencil"],
])("the name %j becomes %j", async (storedName, expected) => {
  const { brushes } = await importBrushes(createAbrFile(storedName));

  expect(brushes[0].name).toBe(expected);
});

test("a wide tip is centered in a square", async () => {
  const { brushes } = await importBrushes(createAbrFile("Bar"));

  const tip = readEncodedPixels(
    getRenderContext().skia,
    brushes[0].tipImage?.bytes ?? new Uint8Array(),
  );
  expect([0, 1, 2, 3].map((y) => getPixel(tip, 0, y)[0])).toEqual([0, 255, 255, 0]);
});
