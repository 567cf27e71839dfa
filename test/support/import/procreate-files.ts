import createBinaryPlist from "bplist-creator";
import { zipSync } from "fflate";
import { compressBlock, compressBound } from "lz4js";

import { encodeUint32, joinBytes, RED_PIXEL, repeatPixel } from "./image-files";

/** A fixed date makes the bytes reproducible. */
const ZIP_OPTIONS = { mtime: new Date(2020, 0) };

type Entries = Record<string, Uint8Array>;

/** Archives `root` as NSKeyedArchiver does. It may contain cycles. */
function createKeyedArchive(root: object) {
  const objects: unknown[] = ["$null"];
  const indexes = new Map<unknown, number>([[null, 0]]);

  function encodeObject(value: unknown): unknown {
    if (typeof value === "string") return value;
    if (value instanceof Uint8Array) return Buffer.from(value);
    if (Array.isArray(value)) return { "NS.objects": value.map(encodeValue) };
    return Object.fromEntries(
      Object.entries(value as object).map(([key, field]) => [key, encodeValue(field)]),
    );
  }

  function encodeValue(value: unknown) {
    if (typeof value === "number" || typeof value === "boolean") return value;
    if (!indexes.has(value)) {
      const index = indexes.size;
      indexes.set(value, index);
      objects[index] = encodeObject(value);
    }
    return { UID: indexes.get(value) };
  }

  const top = { root: encodeValue(root) };
  return new Uint8Array(createBinaryPlist({ $top: top, $objects: objects }));
}

export function createLz4Tile(samples: Uint8Array) {
  const block = new Uint8Array(compressBound(samples.length));
  const byteCount = compressBlock(samples, block, 0, samples.length, new Uint32Array(0x10000));
  const sizes = [samples.length, byteCount].flatMap((size) => encodeUint32(size).reverse());
  return joinBytes("bv41", sizes, block.subarray(0, byteCount), "bv4$");
}

/** The stored size is 16×12 in 8 px tiles. By default the layer "A" has a red tile at the origin. */
export function createProcreateFile(fields: object = {}, entries: Entries = {}) {
  const root = {
    size: "{16, 12}",
    tileSize: 8,
    orientation: 4,
    backgroundHidden: true,
    unwrappedLayers: [{ UUID: "A", name: "Paint" }],
    ...fields,
  };
  return zipSync(
    {
      "Document.archive": createKeyedArchive(root),
      "A/0~0.lz4": createLz4Tile(repeatPixel(RED_PIXEL, 64)),
      ...entries,
    },
    ZIP_OPTIONS,
  );
}

export function createBrushArchive(fields: object = {}) {
  return createKeyedArchive({ name: "Pen", maxSize: 1, ...fields });
}

export function createBrushFile(fields: object = {}, entries: Entries = {}) {
  return zipSync({ "Brush.archive": createBrushArchive(fields), ...entries }, ZIP_OPTIONS);
}

export const RED_SWATCH = { hue: 0, saturation: 1, brightness: 1 };

export function createSwatchesFile(root: object) {
  return zipSync({ "Swatches.json": joinBytes(Buffer.from(JSON.stringify(root))) }, ZIP_OPTIONS);
}
