import { createDataView } from "@/engine/bytes";

/** The first byte of an encoded value. 0 is invalid, so that zeroed bytes never decode. */
export const VALUE_TAGS = {
  undefined: 1,
  null: 2,
  false: 3,
  true: 4,
  emptyArray: 5,
  float32: 6,
  float64: 7,
  /** The file offset of an earlier value with one of the tags below. */
  reference: 8,
  string: 9,
  bytes: 10,
  blob: 11,
  array: 12,
  /** The keys of an object, shared by all objects that have the same ones. */
  keys: 13,
  object: 14,
  /** A fixed layout, which decodes faster than an object. */
  stroke: 15,
} as const;

/** A tag and the 32-bit count, offset or float after it. */
export const TAGGED_WORD_BYTE_COUNT = 5;

/**
 * Maps between the values in memory and their offsets in one file. The encoder writes a known value
 * as a reference, and the decoder returns one object for all references to it.
 */
export interface ValueTable {
  /** The file as it was read, without the records appended since. */
  readonly fileBytes: Uint8Array;
  readonly valuesByOffset: Map<number, unknown>;
  /** Compares strings by content, and other values by identity. */
  readonly offsetsByValue: Map<unknown, number>;
  readonly offsetsByBlobHash: Map<unknown, number>;
  /** Indexed by the result of `joinKeys`. */
  readonly offsetsByKeys: Map<unknown, number>;
}

export function createValueTable(fileBytes: Uint8Array = new Uint8Array(0)): ValueTable {
  return {
    fileBytes,
    valuesByOffset: new Map(),
    offsetsByValue: new Map(),
    offsetsByBlobHash: new Map(),
    offsetsByKeys: new Map(),
  };
}

/**
 * Returns the offset of the stored bytes of which `content` is a view, or null. Deriving it saves
 * two map entries for each stroke that is decoded.
 */
export function findViewOffset({ fileBytes }: ValueTable, content: Uint8Array): number | null {
  if (content.buffer !== fileBytes.buffer) return null;
  const offset = content.byteOffset - fileBytes.byteOffset - TAGGED_WORD_BYTE_COUNT;
  const isStored =
    fileBytes[offset] === VALUE_TAGS.bytes &&
    createDataView(fileBytes).getUint32(offset + 1, true) === content.length;
  return isStored ? offset : null;
}

export function joinKeys(keys: readonly string[]): string {
  return `${keys.length}\0${keys.join("\0")}`;
}

/** Removes the values at and after `startOffset`, whose bytes will not be written. */
export function removeValuesFrom(table: ValueTable, startOffset: number): void {
  for (const offsets of [table.offsetsByValue, table.offsetsByBlobHash, table.offsetsByKeys]) {
    for (const [key, offset] of offsets) {
      if (offset < startOffset) continue;
      offsets.delete(key);
      table.valuesByOffset.delete(offset);
    }
  }
}
