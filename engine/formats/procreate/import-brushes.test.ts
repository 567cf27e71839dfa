import { zipSync } from "fflate";

import { readEncodedPixels } from "@/engine/formats/image/read-encoded-pixels";
import { createPngFile, joinBytes } from "@/test/support/import/image-files";
import { createImportHarness } from "@/test/support/import/import-harness";
import { createBrushArchive, createBrushFile } from "@/test/support/import/procreate-files";

const { importBrushes, getRenderContext } = createImportHarness();

test("maps spacing, scatter and dynamics", async () => {
  const file = createBrushFile({
    plotSpacing: 0.25,
    plotJitter: 1.5,
    dynamicsPressureSize: 0.5,
    dynamicsTiltOpacity: 0.25,
  });

  const { brushes } = await importBrushes(file);

  expect(brushes).toMatchObject([
    { spacing: 0.5, scatter: 1.5, pressureSize: 0.5, tiltFlow: 0.25 },
  ]);
});

test.each([
  ["tipImage", "Shape.png", "shapeInverted"],
  ["grainImage", "Grain.png", "textureInverted"],
] as const)("black paints in an inverted %s", async (field, path, key) => {
  const file = createBrushFile({ [key]: true }, { [path]: createPngFile(4, 4, [0, 0, 0, 255]) });

  const { brushes } = await importBrushes(file);

  const { pixels } = readEncodedPixels(
    getRenderContext().skia,
    brushes[0][field]?.bytes ?? new Uint8Array(),
  );
  expect(pixels[0]).toBe(255);
});

test("reports the substitute for a grain that is not in the file", async () => {
  const { changes } = await importBrushes(createBrushFile({ bundledGrainPath: "Canvas.jpg" }));

  expect(changes).toEqual([{ subject: "Pen", description: expect.stringContaining("grain") }]);
});

test("a set lists its brushes in index order, without their reset copies", async () => {
  const file = zipSync({
    "A/Brush.archive": createBrushArchive({ name: "筆" }),
    "A/Reset/Brush.archive": createBrushArchive(),
    "B/Brush.archive": createBrushArchive({ name: "Кисть" }),
    "brushset.plist": joinBytes(
      "<key>brushes</key><array><string>B</string><string>A</string></array>",
    ),
  });

  const { brushes } = await importBrushes(file);

  expect(brushes.map(({ name }) => name)).toEqual(["Кисть", "筆"]);
});
