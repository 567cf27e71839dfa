import { RED } from "@/test/support/drawing-builders";
import { createImportHarness } from "@/test/support/import/import-harness";
import { createSwatchesFile, RED_SWATCH } from "@/test/support/import/procreate-files";

const { importBytes } = createImportHarness();
const PALETTE = { name: "Jesień", swatches: [null, RED_SWATCH] };

test.each([
  ["an object", PALETTE],
  ["an array", [PALETTE]],
])("reads the filled slots when the root is %s", async (_, root) => {
  const palette = await importBytes(createSwatchesFile(root));

  expect(palette).toMatchObject({ name: "Jesień", colors: [{ color: RED, colorProfile: "srgb" }] });
});

test("a swatch keeps its Display P3 profile", async () => {
  const file = createSwatchesFile({
    swatches: [{ ...RED_SWATCH, colorProfile: "hash" }],
    colorProfiles: [{ hash: "hash", iccName: "Display P3" }],
  });

  const palette = await importBytes(file);

  expect(palette).toMatchObject({ colors: [{ colorProfile: "p3" }] });
});
