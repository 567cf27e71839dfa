/**
 * Reads Apple's "bplist00" format, as defined by CFBinaryPList.c. The published parsers need Node's
 * `Buffer` or a UTF-16 `TextDecoder`, and Hermes has neither.
 */
import { createDataView } from "@/engine/bytes";
import { hasSignature } from "@/engine/formats/import/signature";

const TRAILER_BYTE_COUNT = 32;
const MAX_CONTAINER_DEPTH = 32;
const TRUE_MARKER = 0x09;
/** In the low half of a marker, means that the count follows as an integer object. */
const EXTENDED_COUNT = 0xf;
/** The high half of the marker byte that starts each object. */
const OBJECT_TYPES = {
  boolean: 0x0,
  integer: 0x1,
  real: 0x2,
  date: 0x3,
  data: 0x4,
  asciiString: 0x5,
  utf16String: 0x6,
  uid: 0x8,
  array: 0xa,
  dictionary: 0xd,
};

/** An index into the object table of a keyed archive. */
export class PlistUid {
  readonly index: number;

  constructor(index: number) {
    this.index = index;
  }
}

function readUnsigned(view: DataView, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = 0; index < byteCount; index++) {
    value = value * 0x100 + view.getUint8(offset + index);
  }
  return value;
}

function readUnsignedList(view: DataView, offset: number, count: number, size: number): number[] {
  if (size === 0 || offset + count * size > view.byteLength) {
    throw new RangeError(`${count} integers of size ${size} at offset ${offset} are out of bounds`);
  }
  return Array.from({ length: count }, (_, index) =>
    readUnsigned(view, offset + index * size, size),
  );
}

/** Locates the items of the data, string or container whose marker is at `offset`. */
function readItemRange(view: DataView, offset: number): { start: number; count: number } {
  const count = view.getUint8(offset) & 0xf;
  if (count !== EXTENDED_COUNT) return { start: offset + 1, count };
  const countSize = 2 ** (view.getUint8(offset + 1) & 0xf);
  return { start: offset + 2 + countSize, count: readUnsigned(view, offset + 2, countSize) };
}

function readScalar(bytes: Uint8Array, offset: number): unknown {
  const view = createDataView(bytes);
  const marker = view.getUint8(offset);
  const type = marker >> 4;
  const size = 2 ** (marker & 0xf);
  switch (type) {
    case OBJECT_TYPES.boolean:
      return marker === 0 ? null : marker === TRUE_MARKER;
    case OBJECT_TYPES.integer:
      return size === 8
        ? Number(view.getBigInt64(offset + 1))
        : readUnsigned(view, offset + 1, size);
    case OBJECT_TYPES.real:
    case OBJECT_TYPES.date:
      return size === 8 ? view.getFloat64(offset + 1) : view.getFloat32(offset + 1);
    case OBJECT_TYPES.uid:
      return new PlistUid(readUnsigned(view, offset + 1, (marker & 0xf) + 1));
    case OBJECT_TYPES.data: {
      const { start, count } = readItemRange(view, offset);
      return bytes.subarray(start, start + count);
    }
    case OBJECT_TYPES.asciiString:
    case OBJECT_TYPES.utf16String: {
      const { start, count } = readItemRange(view, offset);
      const codes = readUnsignedList(view, start, count, type === OBJECT_TYPES.utf16String ? 2 : 1);
      return codes.map((code) => String.fromCharCode(code)).join("");
    }
    default:
      throw new RangeError(`marker ${marker} at offset ${offset} is unsupported`);
  }
}

export function isBinaryPlist(bytes: Uint8Array): boolean {
  return hasSignature(bytes, "bplist00");
}

export function readBinaryPlist(bytes: Uint8Array): unknown {
  if (!isBinaryPlist(bytes)) throw new RangeError('bytes do not start with "bplist00"');
  const view = createDataView(bytes);
  const trailerOffset = bytes.length - TRAILER_BYTE_COUNT;
  const [offsetSize, referenceSize] = readUnsignedList(view, trailerOffset + 6, 2, 1);
  const [objectCount, rootIndex, tableOffset] = readUnsignedList(view, trailerOffset + 8, 3, 8);
  const objectOffsets = readUnsignedList(view, tableOffset, objectCount, offsetSize);
  const objectsByOffset = new Map<number, unknown>();

  function readObject(offset: number, depth: number): unknown {
    const type = view.getUint8(offset) >> 4;
    const isDictionary = type === OBJECT_TYPES.dictionary;
    if (!isDictionary && type !== OBJECT_TYPES.array) return readScalar(bytes, offset);
    const { start, count } = readItemRange(view, offset);
    const items = readUnsignedList(
      view,
      start,
      isDictionary ? count * 2 : count,
      referenceSize,
    ).map((objectIndex) => getObject(objectIndex, depth + 1));
    if (!isDictionary) return items;
    return Object.fromEntries(
      items.slice(0, count).map((key, index) => [key, items[count + index]]),
    );
  }

  function getObject(objectIndex: number, depth: number): unknown {
    if (objectIndex >= objectCount || depth > MAX_CONTAINER_DEPTH) {
      throw new RangeError(`objectIndex ${objectIndex} at depth ${depth} is out of range`);
    }
    const offset = objectOffsets[objectIndex];
    if (!objectsByOffset.has(offset)) objectsByOffset.set(offset, readObject(offset, depth));
    return objectsByOffset.get(offset);
  }

  return getObject(rootIndex, 0);
}
