import { readFileSync } from "node:fs";

import { type Browser, chromium, type Page } from "@playwright/test";
import { PNG } from "pngjs";

import { findChromium } from "@/dev/find-chromium";
import type { Drawing } from "@/engine/drawing/drawing";
import { getPageFrames } from "@/engine/drawing/pages";
import { createPrintDocument } from "@/engine/formats/pdf/print-document";
import type { PixelImage } from "@/engine/render/pixel-image";
import { createDrawingWithElements, createTestDrawing } from "@/test/support/drawing-builders";
import { computeMaxDifference, getPixel } from "@/test/support/drawing-pixels";
import {
  AIRBRUSH_STROKE,
  createBooklet,
  createPainting,
  INK_STROKE,
  LAYER_STACKS,
  SKY_FILL,
} from "@/test/support/export-drawings";
import { ARCH_WARP, CENTER_ERASURE } from "@/test/support/strokes";

import {
  computePsnrDb,
  createTemporaryPath,
  decodeWithImageMagick,
  runTool,
  writeTemporaryFile,
} from "./external-tools";
import {
  createSource,
  exportFile,
  flattenOverWhite,
  MIN_PSNR_DB,
  renderCanvas,
  runJob,
} from "./still-files";

let browser: Browser;
let page: Page;
beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
  page = await browser.newPage({ viewport: { width: 200, height: 200 } });
});
afterAll(() => browser.close());

function decodePng(bytes: Buffer): PixelImage {
  const { width, height, data } = PNG.sync.read(bytes);
  return { width, height, pixels: data };
}

describe("SVG", () => {
  async function measureSvgPsnrDb(drawing: Drawing): Promise<number> {
    await page.goto(`file://${await exportFile("svg", drawing)}`);
    return computePsnrDb(
      decodePng(await page.screenshot()),
      flattenOverWhite(renderCanvas(drawing)),
    );
  }

  test("fills and ink are paths, and soft paint is an image", async () => {
    const filePath = await exportFile("svg", createPainting());

    expect(readFileSync(filePath, "utf8").match(/<(path|image)/g)).toEqual([
      "<path",
      "<image",
      "<path",
    ]);
  });

  test.each(LAYER_STACKS)("Chromium shows %s as the canvas does", async (_name, fields) => {
    expect(await measureSvgPsnrDb(createTestDrawing(fields))).toBeGreaterThan(MIN_PSNR_DB);
  });

  test.each([
    ["a warped stroke", [{ ...INK_STROKE, modifiers: [ARCH_WARP] }]],
    ["an erased fill", [{ ...SKY_FILL, modifiers: [CENTER_ERASURE] }]],
    ["paint under alpha lock", [SKY_FILL, { ...INK_STROKE, id: 2, preservesAlpha: true }]],
    [
      "soft paint between paths",
      [SKY_FILL, { ...AIRBRUSH_STROKE, id: 2 }, { ...INK_STROKE, id: 3 }],
    ],
  ])("Chromium shows %s as the canvas does", async (_name, elements) => {
    expect(await measureSvgPsnrDb(createDrawingWithElements(elements))).toBeGreaterThan(
      MIN_PSNR_DB,
    );
  });
});

describe("PDF", () => {
  const booklet = createBooklet();

  async function printInChromium(): Promise<string> {
    const { html } = await runJob(createPrintDocument(createSource(booklet)));
    const printPage = await browser.newPage();
    await printPage.setContent(html);
    return writeTemporaryFile(".pdf", await printPage.pdf({ preferCSSPageSize: true }));
  }

  const filePaths: Record<string, string> = {};
  beforeAll(async () => {
    filePaths.printed = await printInChromium();
    filePaths.sRGB = await exportFile("pdf", booklet);
    filePaths.CMYK = await exportFile("pdf", booklet, { colorSpace: "cmyk" });
  });

  describe.each(["printed", "sRGB", "CMYK"])("%s", (variant) => {
    test("three frames become three pages", () => {
      expect(runTool("pdfinfo", [filePaths[variant]]).toString()).toMatch(/^Pages: +3$/m);
    });

    test("a page has the physical size of its frame, within a point", () => {
      const info = runTool("pdfinfo", [filePaths[variant]]).toString();

      const sizePt = /Page size: +([\d.]+) x ([\d.]+)/.exec(info)?.slice(1).map(Number);
      expect(computeMaxDifference(sizePt, [297.36, 419.76])).toBeLessThan(1);
    });

    test("the art reaches the corners of its page", () => {
      const image = decodePng(
        runTool("pdftoppm", ["-png", "-r", "72", "-f", "3", filePaths[variant]]),
      );

      const centerPixel = getPixel(image, 150, 200);
      expect(computeMaxDifference(centerPixel, [128, 179, 230, 255])).toBeLessThan(20);
      expect([getPixel(image, 1, 1), getPixel(image, 295, 417)]).toEqual([
        centerPixel,
        centerPixel,
      ]);
    });
  });

  test.each(["printed", "sRGB"])(
    "the first %s page holds the pixels of the first frame",
    (variant) => {
      const pathPrefix = createTemporaryPath("");

      runTool("pdfimages", ["-png", "-l", "1", filePaths[variant], pathPrefix]);

      const expected = renderCanvas(booklet, { bounds: getPageFrames(booklet)[0] });
      expect(
        computePsnrDb(decodeWithImageMagick(`${pathPrefix}-000.png`), expected),
      ).toBeGreaterThan(MIN_PSNR_DB);
    },
  );

  test("every CMYK page holds four inks", () => {
    expect(
      runTool("pdfimages", ["-list", filePaths.CMYK])
        .toString()
        .match(/ cmyk +4 /g),
    ).toHaveLength(3);
  });
});
