import { readEncodedPixels } from "@/engine/formats/image/read-encoded-pixels";
import { getPixel } from "@/test/support/drawing-pixels";
import {
  COMPUTED_TIP,
  createDescriptorAbrFile,
  SAMPLED_TIP,
  SHAPE_DYNAMICS,
} from "@/test/support/import/abr-files";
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

test.each([
  [6, 1],
  [6, 2],
  [7, 2],
  [9, 2],
  [10, 2],
])("version %d.%d gives a brush with its sampled tip", async (version, minorVersion) => {
  const { brushes } = await importBrushes(
    createDescriptorAbrFile(SAMPLED_TIP, version, minorVersion),
  );

  expect(brushes).toMatchObject([
    { name: "Chalk", sizeDefaultPx: 30, spacing: 0.2, tipImage: expect.anything() },
  ]);
});

test("a computed tip keeps its hardness, roundness and angle", async () => {
  const { brushes } = await importBrushes(createDescriptorAbrFile(COMPUTED_TIP));

  expect(brushes).toMatchObject([{ hardness: 0.75, roundness: 0.5, tipAngleRad: -Math.PI / 2 }]);
});

test("shape dynamics become the pressure response and the tip rotation", async () => {
  const { brushes } = await importBrushes(
    createDescriptorAbrFile({ ...COMPUTED_TIP, ...SHAPE_DYNAMICS }),
  );

  expect(brushes).toMatchObject([{ pressureSize: 0.75, tipRotation: "direction" }]);
});
