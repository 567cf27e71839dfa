import { BLACK } from "@/engine/color/color";
import { createFilterLayer } from "@/engine/drawing/layer";
import { PRESS_PROFILE_IDS } from "@/engine/formats/export/export-source";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import {
  computeMaxDifference,
  computeMeanDifference,
  getPixel,
} from "@/test/support/drawing-pixels";
import { createNoiseDrawing, createPainting } from "@/test/support/export-drawings";

import { createTemporaryPath, decodeWithImageMagick, runTool } from "./external-tools";
import {
  convertForImageMagick,
  decodeStill,
  exportFile,
  flattenOverWhite,
  renderCanvas,
} from "./still-files";

const P3_RED_DRAWING = createTestDrawing({
  width: 8,
  height: 8,
  colorProfile: "p3",
  backgroundColor: [1, 0, 0, 1],
});
/** CIELAB under D50. */
const P3_RED_LAB = [56.2, 94.5, 98.9];
const SRGB_RED_LAB = [54.3, 80.8, 69.9];

function extractProfile(filePath: string): string {
  const profilePath = createTemporaryPath(".icc");
  runTool("convert", [`${convertForImageMagick(filePath)}[0]`, profilePath]);
  return profilePath;
}

/** Converts with the relative colorimetric intent and black point compensation. */
function convertWithLittleCms(
  rgbSamples: ArrayLike<number>,
  inputProfile: string,
  outputProfile: string,
): number[] {
  const output = runTool(
    "transicc",
    ["-n", "-t1", "-b", `-i${inputProfile}`, `-o${outputProfile}`],
    `${Array.from(rgbSamples).join("\n")}\n`,
  );
  return output.toString().trim().split(/\s+/).map(Number);
}

function measureLab(filePath: string): number[] {
  return convertWithLittleCms(
    decodeStill(filePath).pixels.subarray(0, 3),
    extractProfile(filePath),
    "*Lab",
  );
}

test("a smooth gradient has more than 1,024 levels in a 16-bit TIFF", async () => {
  const leftHalf = createRectangleFill(1, { minX: 0, minY: 0, maxX: 256, maxY: 32 }, BLACK);
  const blur = createFilterLayer({ id: 2, name: "Blur", params: { kind: "blur", radiusPx: 100 } });
  const drawing = createTestDrawing({
    width: 512,
    height: 32,
    layers: [createTestLayer(1, [leftHalf]), blur],
  });

  const filePath = await exportFile("tiff", drawing, { bitDepth: 16, scale: 4 });

  expect(runTool("tiffinfo", ["-D", filePath]).toString()).toContain("Bits/Sample: 16");
  expect(Number(runTool("identify", ["-format", "%k", filePath]))).toBeGreaterThan(1024);
});

test("a transparent 16-bit TIFF shows the same picture as the canvas", async () => {
  const drawing = createPainting({ width: 201, backgroundVisible: false });

  const filePath = await exportFile("tiff", drawing, { bitDepth: 16 });

  const [actual, expected] = [decodeStill(filePath), renderCanvas(drawing)].map(flattenOverWhite);
  expect(computeMeanDifference(actual.pixels, expected.pixels)).toBeLessThan(1);
});

test.each(["tiff", "heic"] as const)(
  "%s in Display P3 keeps a red outside sRGB",
  async (formatId) => {
    const filePath = await exportFile(formatId, P3_RED_DRAWING, { colorSpace: "p3" });

    expect(computeMaxDifference(measureLab(filePath), P3_RED_LAB)).toBeLessThan(1);
  },
);

test.each(["tiff", "heic", "jpeg"] as const)(
  "%s in sRGB embeds the sRGB profile",
  async (formatId) => {
    const filePath = await exportFile(formatId, P3_RED_DRAWING);

    expect(computeMaxDifference(measureLab(filePath), SRGB_RED_LAB)).toBeLessThan(1);
  },
);

test("an sRGB format converts the colors of a Display P3 drawing", async () => {
  const filePath = await exportFile("png", {
    ...P3_RED_DRAWING,
    backgroundColor: [0.8, 0.4, 0.2, 1],
  });

  expect(
    computeMaxDifference(getPixel(decodeStill(filePath), 0, 0), [219, 94, 31, 255]),
  ).toBeLessThanOrEqual(1);
});

describe.each(PRESS_PROFILE_IDS)("CMYK for %s", (pressProfileId) => {
  test.each(["tiff", "jpeg"] as const)(
    "%s is within 2 ink points of transicc on average",
    async (formatId) => {
      const drawing = createNoiseDrawing({ width: 65, height: 33 });
      const rgbSamples = renderCanvas(drawing).pixels.filter((_, index) => index % 4 !== 3);

      const filePath = await exportFile(formatId, drawing, { colorSpace: "cmyk", pressProfileId });

      const inkPercentages = Array.from(
        decodeWithImageMagick(filePath, "cmyk").pixels,
        (ink) => ink / 2.55,
      );
      const expectedPercentages = convertWithLittleCms(
        rgbSamples,
        "*sRGB",
        extractProfile(filePath),
      );
      expect(computeMeanDifference(inkPercentages, expectedPercentages)).toBeLessThan(2);
    },
  );

  test("a transparent area gets no ink", async () => {
    const drawing = createTestDrawing({ width: 1, height: 1, backgroundVisible: false });

    const filePath = await exportFile("tiff", drawing, { colorSpace: "cmyk", pressProfileId });

    expect([...decodeWithImageMagick(filePath, "cmyk").pixels]).toEqual([0, 0, 0, 0]);
  });
});
