import type { BezierPath, Layer } from "ag-psd";

import {
  BLUE_PIXEL,
  CLEAR_PIXEL,
  createIccProfile,
  RED_PIXEL,
} from "@/test/support/import/image-files";
import { createImportHarness } from "@/test/support/import/import-harness";
import {
  createFlatPsdFile,
  createPsdFile,
  createPsdImage,
  createPsdLayer,
} from "@/test/support/import/photoshop-files";
import { getLayerElements } from "@/test/support/drawing-builders";

const { importDrawing, readPixel, runJob } = createImportHarness();

const LEFT_HALF_PATH: BezierPath = {
  open: false,
  operation: "combine",
  fillRule: "even-odd",
  knots: [
    [0, 0],
    [4, 0],
    [4, 8],
    [0, 8],
  ].map((point) => ({ linked: true, points: [...point, ...point, ...point] })),
};

function importLayer(fields: Layer) {
  return importDrawing(createPsdFile([createPsdLayer(fields)]));
}

test.each([false, true])("keeps groups, order and non-Latin names when psb is %s", async (psb) => {
  const group = {
    name: "그룹",
    children: [createPsdLayer({ name: "Фон" }), createPsdLayer({ name: "👽" })],
  };

  const { drawing } = await importDrawing(
    createPsdFile([createPsdLayer({ name: "背景" }), group], {}, { psb }),
  );

  expect(drawing.layers).toMatchObject([
    { name: "背景" },
    { name: "그룹", children: [{ name: "Фон" }, { name: "👽" }] },
  ]);
});

test.each<[Layer, object]>([
  [{ hidden: true }, { visible: false }],
  [{ clipping: true }, { clipped: true }],
  [{ blendMode: "linear dodge" }, { blendMode: "add" }],
  [{ blendMode: "soft light" }, { blendMode: "softLight" }],
  [{ opacity: 0.4, fillOpacity: 0.2 }, { opacity: expect.closeTo(0.08) }],
])("maps %j", async (fields, expected) => {
  const { drawing } = await importLayer(fields);

  expect(drawing.layers[0]).toMatchObject(expected);
});

test("keeps pixels outside the canvas", async () => {
  const { drawing } = await importLayer({ left: -20, top: 30 });

  expect(getLayerElements(drawing)[0].localBounds).toEqual({
    minX: -20,
    minY: 30,
    maxX: -12,
    maxY: 38,
  });
});

test.each([{}, { psb: true }, { compress: true }])(
  "decodes rows below the first band with %j",
  async (options) => {
    const imageData = createPsdImage(RED_PIXEL, 8, 600);
    imageData.data.set(BLUE_PIXEL, 550 * 8 * 4);

    const { drawing } = await importDrawing(
      createPsdFile([{ imageData }], { height: 600 }, options),
    );

    expect([549, 550].map((y) => readPixel(drawing, 0, y))).toEqual([RED_PIXEL, BLUE_PIXEL]);
  },
);

test("stores no element for a transparent tile", async () => {
  const imageData = createPsdImage(CLEAR_PIXEL, 1100, 8);
  imageData.data.set(RED_PIXEL);

  const { drawing } = await importLayer({ imageData });

  expect(getLayerElements(drawing)).toHaveLength(1);
});

test.each<[string, Layer]>([
  ["painted", { mask: { defaultColor: 0, imageData: createPsdImage([255, 255, 255, 255], 4, 8) } }],
  ["vector", { vectorMask: { paths: [LEFT_HALF_PATH] } }],
])("a %s mask hides the pixels outside it", async (_, fields) => {
  const { drawing } = await importLayer(fields);

  expect([1, 6].map((x) => readPixel(drawing, x, 1))).toEqual([RED_PIXEL, CLEAR_PIXEL]);
});

test("redraws a color fill that has no pixels", async () => {
  const { drawing } = await importLayer({
    imageData: undefined,
    vectorFill: { type: "color", color: { r: 0, g: 0, b: 255 } },
  });

  expect(readPixel(drawing, 4, 4)).toEqual(BLUE_PIXEL);
});

test("redraws a gradient fill that has no pixels", async () => {
  const colorStops = [0, 1].map((location) => ({
    location,
    midpoint: 0.5,
    color: { r: 255 * location, g: 0, b: 0 },
  }));

  const { drawing } = await importLayer({
    imageData: undefined,
    vectorFill: {
      type: "solid",
      name: "",
      style: "linear",
      angle: 0,
      colorStops,
      opacityStops: [],
    },
  });

  expect([0, 7].map((x) => readPixel(drawing, x, 4)[0])).toEqual([16, 239]);
});

test("curves stay editable", async () => {
  const curve = [
    { input: 0, output: 51 },
    { input: 255, output: 255 },
  ];

  const { drawing } = await importLayer({ adjustment: { type: "curves", channels: [curve] } });

  expect(drawing.layers[0]).toHaveProperty("params.channels.composite.0", { x: 0, y: 0.2 });
});

test.each<[string, Layer]>([
  ["drop shadow", { effects: { dropShadow: [{ enabled: true }] } }],
  ["posterize", { adjustment: { type: "posterize", levels: 4 } }],
  ["Dissolve", { blendMode: "dissolve" }],
])("reports %s by layer name", async (feature, fields) => {
  const { changes } = await importLayer({ ...fields, name: "Title" });

  expect(changes).toEqual([{ subject: "Title", description: expect.stringContaining(feature) }]);
});

test("offers the merged picture as a layer", async () => {
  const file = createPsdFile([createPsdLayer()], { imageData: createPsdImage(BLUE_PIXEL) });
  const { drawing, readMergedLayer } = await importDrawing(file);

  const layers = readMergedLayer ? [await runJob(readMergedLayer())] : [];

  expect(readPixel({ ...drawing, layers })).toEqual(BLUE_PIXEL);
});

test("a Display P3 document stays in Display P3", async () => {
  const imageResources = { iccProfile: createIccProfile("p3") };

  const { drawing } = await importDrawing(createPsdFile([createPsdLayer()], { imageResources }));

  expect(drawing.colorProfile).toBe("p3");
});

test.each([
  ["grayscale", { colorMode: 1, channels: [[90]] }, 90],
  ["indexed", { colorMode: 2, channels: [[7]], palette: Array(768).fill(40) }, 40],
  ["16-bit", { colorMode: 1, bitsPerChannel: 16, channels: [[0x80, 0x80]] }, 128],
  ["linear 32-bit", { colorMode: 1, bitsPerChannel: 32, channels: [[0x3f, 0, 0, 0]] }, 188],
  ["CMYK", { colorMode: 4, channels: [[255], [255], [255], [255]] }, 255],
])("converts a %s document without layers", async (_, fields, level) => {
  const { drawing } = await importDrawing(createFlatPsdFile(fields));

  expect(readPixel(drawing)).toEqual([level, level, level, 255]);
});
