import type { Layer } from "ag-psd";

import { hashToFraction } from "@/engine/brush/random";
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORTED_LAYER_COUNT,
  MAX_NESTING_DEPTH,
} from "@/engine/limits";
import { ImageFormat } from "@/engine/render/skia-api";
import {
  createIccProfile,
  createPngChunk,
  createPngFile,
  createProfileChunk,
  encodeUint32,
  encodeWithSkia,
  GIF_FILE,
  joinBytes,
  RED_PIXEL,
} from "@/test/support/import/image-files";
import { createImportHarness } from "@/test/support/import/import-harness";
import {
  createAbrFile,
  createFlatPsdFile,
  createPsdFile,
  createPsdImage,
  createPsdLayer,
} from "@/test/support/import/photoshop-files";
import {
  createBrushArchive,
  createBrushFile,
  createLz4Tile,
  createProcreateFile,
  createSwatchesFile,
  RED_SWATCH,
} from "@/test/support/import/procreate-files";

import { IMPORT_LIMITS, ImportError } from "./import-error";

const { importBytes, readPixel, getRenderContext } = createImportHarness();
const MUTATION_COUNT = 40;

function nestGroups(depth: number): Layer[] {
  return depth === 0 ? [] : [{ children: nestGroups(depth - 1) }];
}

function createCyclicGroup() {
  const group = { children: [] as object[] };
  group.children.push(group);
  return group;
}

function createExcessLayers() {
  return Array.from({ length: MAX_IMPORTED_LAYER_COUNT + 1 }, () => ({ name: "Empty", UUID: "B" }));
}

function createPngWithDeclaredSide(sidePx: number) {
  const file = createPngFile(1, 1);
  const header = createPngChunk(
    "IHDR",
    encodeUint32(sidePx),
    encodeUint32(sidePx),
    [8, 6, 0, 0, 0],
  );
  return joinBytes(file.subarray(0, 8), header, file.subarray(8 + header.length));
}

/** An even `seed` truncates, and an odd one flips a bit. */
function mutateBytes(bytes: Uint8Array, seed: number) {
  const offset = Math.floor(hashToFraction(seed, 0) * bytes.length);
  const bit = 1 << Math.floor(hashToFraction(seed, 1) * 8);
  return seed % 2 === 0 ? bytes.slice(0, offset) : bytes.with(offset, bytes[offset] ^ bit);
}

test.each([
  ["an empty file", "unknownFormat", () => new Uint8Array()],
  ["text", "unknownFormat", () => joinBytes("Not a picture")],
  ["a Lab PSD", "labMode", () => createFlatPsdFile({ colorMode: 9 })],
  ["a truncated flat PSD", "damaged", () => createFlatPsdFile({ sidePx: 2 })],
  ["a truncated PNG", "damaged", () => createPngFile(8, 8).slice(0, -20)],
  [
    "a truncated JPEG",
    "damaged",
    () => encodeWithSkia(getRenderContext(), ImageFormat.JPEG).slice(0, -4),
  ],
  [
    "an overlong tile",
    "damaged",
    () => createProcreateFile({}, { "A/0~0.lz4": createLz4Tile(new Uint8Array(9999)) }),
  ],
  ["an oversized file", "fileByteCount", () => new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)],
  ["a wide PSD", "sidePx", () => createFlatPsdFile({ sidePx: 40_000 })],
  ["a wide Procreate document", "sidePx", () => createProcreateFile({ size: "{40000, 8}" })],
  ["a large flat PSD", "pixelCount", () => createFlatPsdFile({ sidePx: 9000 })],
  ["a large PNG", "pixelCount", () => createPngWithDeclaredSide(9000)],
  ["excess PSD layers", "layerCount", () => createPsdFile(createExcessLayers())],
  [
    "excess Procreate layers",
    "layerCount",
    () => createProcreateFile({ unwrappedLayers: createExcessLayers() }),
  ],
  ["deep PSD groups", "nestingDepth", () => createPsdFile(nestGroups(MAX_NESTING_DEPTH + 1))],
  [
    "a group that contains itself",
    "nestingDepth",
    () => createProcreateFile({ unwrappedLayers: [createCyclicGroup()] }),
  ],
])("refuses %s with reason %s", async (_, reason, createFile) => {
  await expect(importBytes(createFile())).rejects.toMatchObject({ reason });
});

test("refuses an archive that expands beyond the limit", async () => {
  const loweredLimit = jest.replaceProperty(IMPORT_LIMITS, "expandedByteCount", 100);

  const result = importBytes(createProcreateFile()).finally(loweredLimit.restore);

  await expect(result).rejects.toMatchObject({ reason: "expandedByteCount" });
});

test("refuses a PSD whose layers together expand beyond the limit", async () => {
  const loweredLimit = jest.replaceProperty(IMPORT_LIMITS, "expandedByteCount", 300);

  const result = importBytes(createPsdFile([createPsdLayer(), createPsdLayer()])).finally(
    loweredLimit.restore,
  );

  await expect(result).rejects.toMatchObject({ reason: "expandedByteCount" });
});

type Mutation = (bytes: Uint8Array) => Uint8Array;

const PSD_LAYERS = [
  { children: [createPsdLayer({ mask: { imageData: createPsdImage(RED_PIXEL) } })] },
];

test.each<[string, (mutate: Mutation) => Uint8Array]>([
  ["PSD", (mutate) => mutate(createPsdFile(PSD_LAYERS))],
  ["PSB", (mutate) => mutate(createPsdFile(PSD_LAYERS, {}, { psb: true }))],
  ["Procreate document", (mutate) => mutate(createProcreateFile())],
  [
    "LZ4 tile",
    (mutate) =>
      createProcreateFile({}, { "A/0~0.lz4": mutate(createLz4Tile(new Uint8Array(256))) }),
  ],
  [
    "keyed archive",
    (mutate) => createBrushFile({}, { "Brush.archive": mutate(createBrushArchive()) }),
  ],
  [
    "Procreate brush",
    (mutate) => mutate(createBrushFile({}, { "Shape.png": createPngFile(4, 4) })),
  ],
  ["palette", (mutate) => mutate(createSwatchesFile({ swatches: [RED_SWATCH] }))],
  ["ABR", (mutate) => mutate(createAbrFile("Bar"))],
  [
    "PNG",
    (mutate) => mutate(createPngFile(4, 4, RED_PIXEL, createProfileChunk(createIccProfile("p3")))),
  ],
  ["JPEG", (mutate) => mutate(encodeWithSkia(getRenderContext(), ImageFormat.JPEG))],
  ["WebP", (mutate) => mutate(encodeWithSkia(getRenderContext(), ImageFormat.WEBP))],
  ["GIF", (mutate) => mutate(GIF_FILE)],
])("a corrupted %s is refused or gives content that renders", async (_, createFile) => {
  for (let seed = 0; seed < MUTATION_COUNT; seed++) {
    const file = createFile((bytes) => mutateBytes(bytes, seed));

    const [outcome] = await Promise.allSettled([importBytes(file)]);

    if (outcome.status === "rejected") expect(outcome.reason).toBeInstanceOf(ImportError);
    else if ("drawing" in outcome.value) expect(readPixel(outcome.value.drawing)).toHaveLength(4);
  }
});
