import {
  CLEAR_PIXEL,
  createIccProfile,
  joinBytes,
  RED_PIXEL,
  repeatPixel,
} from "@/test/support/import/image-files";
import { createImportHarness } from "@/test/support/import/import-harness";
import { createLz4Tile, createProcreateFile } from "@/test/support/import/procreate-files";

const { importDrawing, readPixel } = createImportHarness();

test("keeps groups, order and non-Latin names", async () => {
  const group = {
    name: "グループ",
    children: [
      { UUID: "B", name: "Линии" },
      { UUID: "C", name: "🎨" },
    ],
  };

  const { drawing } = await importDrawing(
    createProcreateFile({ unwrappedLayers: [group, { UUID: "A", name: "Base" }] }),
  );

  expect(drawing.layers).toMatchObject([
    { name: "Base" },
    { name: "グループ", children: [{ name: "🎨" }, { name: "Линии" }] },
  ]);
});

test("maps the properties of a layer", async () => {
  const layer = {
    UUID: "A",
    hidden: true,
    clipped: true,
    preserve: true,
    opacity: 0.5,
    extendedBlend: 17,
  };

  const { drawing } = await importDrawing(createProcreateFile({ unwrappedLayers: [layer] }));

  expect(drawing.layers[0]).toMatchObject({
    visible: false,
    clipped: true,
    alphaLocked: true,
    opacity: 0.5,
    blendMode: "softLight",
  });
});

test("maps the canvas settings", async () => {
  const file = createProcreateFile({
    SilicaDocumentArchiveDPIKey: 300,
    colorProfile: { SiColorProfileArchiveICCDataKey: createIccProfile("p3") },
    backgroundColor: new Uint8Array(Float32Array.of(0, 0.5, 1, 1).buffer),
  });

  const { drawing } = await importDrawing(file);

  expect(drawing).toMatchObject({
    width: 12,
    height: 16,
    dpi: 300,
    colorProfile: "p3",
    backgroundColor: [0, 0.5, 1, 1],
  });
});

test.each([
  [1, 0, 11],
  [2, 15, 0],
  [3, 11, 15],
  [4, 0, 0],
])("orientation %i shows the stored origin at (%i, %i)", async (orientation, x, y) => {
  const { drawing } = await importDrawing(createProcreateFile({ orientation }));

  expect(readPixel(drawing, x, y)).toEqual(RED_PIXEL);
});

test("tiles are premultiplied", async () => {
  const tile = createLz4Tile(repeatPixel([128, 0, 0, 128], 64));

  const { drawing } = await importDrawing(createProcreateFile({}, { "A/0~0.lz4": tile }));

  expect(readPixel(drawing)).toEqual([255, 0, 0, 128]);
});

test("decodes an LZO tile that is cropped at the edge", async () => {
  const [fourLiterals, repeat124Bytes, endOfStream] = [
    [21, ...RED_PIXEL],
    [32, 91, 12, 0],
    [17, 0, 0],
  ];
  const tile = joinBytes(fourLiterals, repeat124Bytes, endOfStream);

  const { drawing } = await importDrawing(createProcreateFile({}, { "A/1~1.chunk": tile }));

  expect(readPixel(drawing, 11, 15)).toEqual(RED_PIXEL);
});

test.each([
  [
    "a black mask tile hides the layer",
    { "M/0~0.lz4": createLz4Tile(new Uint8Array(64)) },
    CLEAR_PIXEL,
  ],
  ["an absent mask tile shows the layer", {}, RED_PIXEL],
])("%s", async (_, entries, expected) => {
  const unwrappedLayers = [{ UUID: "A", mask: { UUID: "M" } }];

  const { drawing } = await importDrawing(createProcreateFile({ unwrappedLayers }, entries));

  expect(readPixel(drawing)).toEqual(expected);
});
