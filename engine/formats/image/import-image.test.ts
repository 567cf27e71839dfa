import { completeTileSets, describeElements } from "@/engine/drawing/selection";
import { ImageFormat } from "@/engine/render/skia-api";
import { getLayerElements } from "@/test/support/drawing-builders";
import { computeMaxDifference, getPixel, renderDrawing } from "@/test/support/drawing-pixels";
import {
  createIccProfile,
  createPngChunk,
  createPngFile,
  createProfileChunk,
  encodeUint32,
  encodeWithSkia,
  GIF_FILE,
  insertJpegSegment,
  joinBytes,
  RED_PIXEL,
} from "@/test/support/import/image-files";
import { createImportHarness } from "@/test/support/import/import-harness";

const { importDrawing, readPixel, getRenderContext } = createImportHarness();

test.each([
  ["PNG", () => createPngFile(2, 2)],
  ["JPEG", () => encodeWithSkia(getRenderContext(), ImageFormat.JPEG)],
  ["WebP", () => encodeWithSkia(getRenderContext(), ImageFormat.WEBP)],
  ["GIF", () => GIF_FILE],
])("decodes a %s, whatever its extension", async (_, createFile) => {
  const { drawing } = await importDrawing(createFile());

  expect(computeMaxDifference(readPixel(drawing), RED_PIXEL)).toBeLessThanOrEqual(1);
});

test("a HEIC is decoded by the system's codec", async () => {
  const convertHeicToPng = jest.fn().mockResolvedValue(createPngFile(3, 2));

  const { drawing } = await importDrawing(joinBytes(encodeUint32(12), "ftypheic"), {
    convertHeicToPng,
  });

  expect(drawing).toMatchObject({ width: 3, height: 2 });
});

test("EXIF orientation 6 turns a JPEG upright", async () => {
  const exif = joinBytes(
    "Exif\0\0MM\0*\0\0\0\x08\0\x01",
    "\x01\x12\0\x03\0\0\0\x01\0\x06\0\0",
    encodeUint32(0),
  );
  const file = insertJpegSegment(encodeWithSkia(getRenderContext(), ImageFormat.JPEG), 0xe1, exif);

  const { drawing } = await importDrawing(file);

  expect(drawing).toMatchObject({ width: 8, height: 16 });
});

test("keeps the resolution of a PNG", async () => {
  const density = createPngChunk("pHYs", encodeUint32(11811), encodeUint32(11811), [1]);

  const { drawing } = await importDrawing(createPngFile(1, 1, RED_PIXEL, density));

  expect(drawing.dpi).toBe(300);
});

test("a Display P3 image keeps its samples in a Display P3 drawing", async () => {
  const pixel = [250, 20, 10, 255];

  const { drawing } = await importDrawing(
    createPngFile(1, 1, pixel, createProfileChunk(createIccProfile("p3"))),
  );

  expect([drawing.colorProfile, readPixel(drawing)]).toEqual(["p3", pixel]);
});

test("reads the profile of a JPEG", async () => {
  const segment = joinBytes("ICC_PROFILE\0\x01\x01", createIccProfile("p3"));
  const file = insertJpegSegment(
    encodeWithSkia(getRenderContext(), ImageFormat.JPEG),
    0xe2,
    segment,
  );

  const { drawing } = await importDrawing(file);

  expect(drawing.colorProfile).toBe("p3");
});

test("converts the tone curve of a linear profile", async () => {
  const profileChunk = createProfileChunk(createIccProfile("srgb", 1));

  const { drawing } = await importDrawing(createPngFile(1, 1, [128, 128, 128, 255], profileChunk));

  expect(readPixel(drawing)).toEqual([188, 188, 188, 255]);
});

test("converts an sRGB image to the requested profile", async () => {
  const { drawing } = await importDrawing(createPngFile(1, 1), { colorProfile: "p3" });

  expect(readPixel(drawing)).toEqual([234, 51, 35, 255]);
});

describe("an image of several tiles", () => {
  test("shows no seam at a fractional scale", async () => {
    const { drawing } = await importDrawing(createPngFile(600, 10));

    const image = renderDrawing(getRenderContext(), drawing, { scale: 0.7 });

    expect(getPixel(image, Math.floor(512 * 0.7), 3)).toEqual(RED_PIXEL);
  });

  test("is selected as a whole", async () => {
    const { drawing } = await importDrawing(createPngFile(600, 10));
    const [leftTile, rightTile] = getLayerElements(drawing);

    const selection = completeTileSets(drawing, [{ layerId: 1, elements: [leftTile] }]);

    expect(selection[0].elements).toEqual([leftTile, rightTile]);
  });

  test("counts as one image", async () => {
    const { drawing } = await importDrawing(createPngFile(600, 10));

    expect(describeElements(getLayerElements(drawing))).toBe("1 image");
  });
});
