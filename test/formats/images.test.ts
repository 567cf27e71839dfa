import { readFileSync } from "node:fs";

import { createNoiseDrawing, createPainting } from "@/test/support/export-drawings";

import { computePsnrDb, expectEqualImages, runTool, writeTemporaryFile } from "./external-tools";
import {
  decodeStill,
  exportFile,
  flattenOverWhite,
  MIN_PSNR_DB,
  renderCanvas,
} from "./still-files";

const DRAWINGS = Object.entries({
  "one pixel": createNoiseDrawing({ width: 1, height: 1 }),
  "a painting of an odd size": createPainting({ width: 201, height: 133 }),
  "noise that spans several tiles": createNoiseDrawing({ width: 521, height: 515 }),
  "a transparent painting": createPainting({ width: 300, backgroundVisible: false }),
});

describe.each(["png", "jxl", "tiff"] as const)("%s", (formatId) => {
  test.each(DRAWINGS)("stores %s exactly", async (_name, drawing) => {
    const filePath = await exportFile(formatId, drawing);

    expectEqualImages(decodeStill(filePath), renderCanvas(drawing));
  });
});

describe.each(["jpeg", "heic"] as const)("%s", (formatId) => {
  test.each(DRAWINGS)("stores %s over white within 38 dB", async (_name, drawing) => {
    const filePath = await exportFile(formatId, drawing);

    expect(
      computePsnrDb(decodeStill(filePath), flattenOverWhite(renderCanvas(drawing))),
    ).toBeGreaterThan(MIN_PSNR_DB);
  });

  test("stores a painting within 38 dB with subsampled chroma", async () => {
    const drawing = createPainting({ width: 201, height: 133 });

    const filePath = await exportFile(formatId, drawing, { quality: "high", scale: 3 });

    expect(
      computePsnrDb(decodeStill(filePath), renderCanvas(drawing, { scale: 3 })),
    ).toBeGreaterThan(MIN_PSNR_DB);
  });
});

test.each(DRAWINGS.slice(0, 3))("the PSD composite of %s is exact", async (_name, drawing) => {
  const filePath = await exportFile("psd", drawing);

  expectEqualImages(decodeStill(`${filePath}[0]`), renderCanvas(drawing));
});

test("the PSD composite of a transparent painting keeps its alpha", async () => {
  const drawing = createPainting({ backgroundVisible: false });

  const composite = decodeStill(`${await exportFile("psd", drawing)}[0]`);

  expect(composite.pixels[3]).toBe(0);
  expect(
    computePsnrDb(flattenOverWhite(composite), flattenOverWhite(renderCanvas(drawing))),
  ).toBeGreaterThan(50);
});

test("ImageMagick finds the layers of a PSD", async () => {
  const filePath = await exportFile("psd", createPainting());

  expect(runTool("identify", ["-format", "%l,", filePath]).toString()).toBe(
    ",Background,Sky,Glow,Ink,",
  );
});

test("a larger size is redrawn from the strokes, with no seam between strips", async () => {
  const drawing = createPainting();

  const filePath = await exportFile("tiff", drawing, { scale: 4 });

  expectEqualImages(decodeStill(filePath), renderCanvas(drawing, { scale: 4 }));
});

test("a PNG that is too large for Skia's encoder is exact", async () => {
  const drawing = createPainting({ width: 4100, height: 4100 });
  const bounds = { minX: 0, minY: 0, maxX: 512, maxY: 600 };

  const filePath = await exportFile("png", drawing);

  const pixels = runTool("convert", [
    "-regard-warnings",
    filePath,
    "-crop",
    "512x600+0+0",
    "rgba:-",
  ]);
  expectEqualImages({ width: 512, height: 600, pixels }, renderCanvas(drawing, { bounds }));
});

test.each([
  ["png", "srgb"],
  ["jpeg", "srgb"],
  ["jpeg", "cmyk"],
  ["tiff", "srgb"],
  ["psd", "srgb"],
] as const)("%s in %s keeps its physical size when it is scaled", async (formatId, colorSpace) => {
  const filePath = await exportFile(formatId, createPainting({ dpi: 300 }), {
    scale: 0.5,
    colorSpace,
  });

  const resolution = runTool("identify", [
    "-units",
    "PixelsPerInch",
    "-format",
    "%x",
    `${filePath}[0]`,
  ]);
  expect(parseFloat(resolution.toString())).toBeCloseTo(150, 1);
});

test.each(["heic", "jxl"] as const)("%s stores its resolution as Exif", async (formatId) => {
  const bytes = readFileSync(await exportFile(formatId, createPainting({ dpi: 300 })));

  const exifPath = writeTemporaryFile(".tiff", bytes.subarray(bytes.indexOf("II*\0")));

  expect(runTool("tiffdump", [exifPath]).toString()).toMatch(/XResolution.*<300>/);
});
