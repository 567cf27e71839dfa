import { createDataView } from "@/engine/bytes";
import type { ContentBlob } from "@/engine/content-blob";
import type { Job } from "@/engine/jobs/job";

import { readStroke, STROKE_NUMBERS_BYTE_COUNT } from "./stroke-layout";
import { joinKeys, TAGGED_WORD_BYTE_COUNT, VALUE_TAGS, type ValueTable } from "./value-table";

/** Both methods throw a RangeError if the bytes at the file `offset` are malformed. */
export interface ValueDecoder {
  decodeValue(offset: number): unknown;
  /** The jobs of one decoder must not run concurrently. */
  decodeValueInSlices(offset: number): Job<unknown>;
}

/** The values of the tags from `undefined` to `emptyArray`, which have no content. */
const CONSTANTS: readonly unknown[] = [undefined, null, false, true, []];
const { undefined: FIRST_CONSTANT_TAG, emptyArray: LAST_CONSTANT_TAG } = VALUE_TAGS;
const ITEMS_PER_YIELD = 64;
const TAGGED_FLOAT64_BYTE_COUNT = 9;

/** Decodes values on demand and adds them to `table`. A Uint8Array result is a view of the file. */
export function createValueDecoder(table: ValueTable): ValueDecoder {
  const { fileBytes: bytes, valuesByOffset, offsetsByValue } = table;
  const { buffer, byteOffset, length: fileByteCount } = bytes;
  const view = createDataView(bytes);
  const textDecoder = new TextDecoder("utf-8", { ignoreBOM: true });
  let position = 0;

  /** Reads the count or offset after the tag at `position`. */
  function readUint32(): number {
    const value = view.getUint32(position + 1, true);
    position += TAGGED_WORD_BYTE_COUNT;
    return value;
  }

  function readBytes(): Uint8Array {
    const byteCount = readUint32();
    position += byteCount;
    if (position > fileByteCount) throw new RangeError(`byteCount ${byteCount} exceeds the file`);
    return new Uint8Array(buffer, byteOffset + position - byteCount, byteCount);
  }

  function readItems(): unknown[] {
    const items = [];
    for (let itemCount = readUint32(); itemCount > 0; itemCount--) items.push(readValue());
    return items;
  }

  function readObject(offset: number): unknown {
    position++;
    const keys = readValue() as string[];
    const fields: Record<string, unknown> = {};
    for (let index = 0; index < keys.length; index++) fields[keys[index]] = readValue();
    return registerValue(offset, fields);
  }

  function readKeys(offset: number): unknown {
    const keys = readItems().map(String);
    if (keys.includes("__proto__")) throw new RangeError(`keys at ${offset} include __proto__`);
    table.offsetsByKeys.set(joinKeys(keys), offset);
    return registerValue(offset, keys);
  }

  function readBlob(offset: number): unknown {
    const blob: ContentBlob = { bytes: new Uint8Array(readBytes()), hash: String(readValue()) };
    table.offsetsByBlobHash.set(blob.hash, offset);
    return registerValue(offset, blob);
  }

  function rejectTag(offset: number): never {
    throw new RangeError(`tag ${bytes[offset]} at ${offset} is invalid`);
  }

  /** A reference may have decoded the value at `offset` already. That object keeps its identity. */
  function registerValue(offset: number, value: unknown): unknown {
    const knownValue = valuesByOffset.get(offset);
    if (knownValue !== undefined) return knownValue;
    valuesByOffset.set(offset, value);
    offsetsByValue.set(value, offset);
    return value;
  }

  /** Each reader is called with `position` at the tag, and moves it past the value. */
  const readersByTag: Record<number, ((offset: number) => unknown) | undefined> = {
    [VALUE_TAGS.float32]: (offset) => {
      position = offset + TAGGED_WORD_BYTE_COUNT;
      return view.getFloat32(offset + 1, true);
    },
    [VALUE_TAGS.float64]: (offset) => {
      position = offset + TAGGED_FLOAT64_BYTE_COUNT;
      return view.getFloat64(offset + 1, true);
    },
    [VALUE_TAGS.reference]: (offset) => {
      position = offset + TAGGED_WORD_BYTE_COUNT;
      const targetOffset = view.getUint32(offset + 1, true);
      return valuesByOffset.get(targetOffset) ?? readValueAt(targetOffset);
    },
    [VALUE_TAGS.string]: (offset) => registerValue(offset, textDecoder.decode(readBytes())),
    [VALUE_TAGS.bytes]: readBytes,
    [VALUE_TAGS.blob]: readBlob,
    [VALUE_TAGS.array]: (offset) => registerValue(offset, readItems()),
    [VALUE_TAGS.keys]: readKeys,
    [VALUE_TAGS.object]: readObject,
    [VALUE_TAGS.stroke]: (offset) => {
      position = offset + 1 + STROKE_NUMBERS_BYTE_COUNT;
      return registerValue(offset, readStroke(view, offset + 1, readValue));
    },
  };

  function readValue(): unknown {
    const tag = bytes[position];
    if (tag <= LAST_CONSTANT_TAG && tag >= FIRST_CONSTANT_TAG) {
      position++;
      return CONSTANTS[tag - FIRST_CONSTANT_TAG];
    }
    return (readersByTag[tag] ?? rejectTag)(position);
  }

  function readValueAt(offset: number): unknown {
    const returnPosition = position;
    position = offset;
    const value = readValue();
    position = returnPosition;
    // Bytes that are stored in place are not registered: see `findViewOffset`.
    return bytes[offset] === VALUE_TAGS.bytes ? registerValue(offset, value) : value;
  }

  /** Returns true if the next value is, or refers to, an array or an object that is not decoded. */
  function isAtUndecodedContainer(): boolean {
    const isReference = bytes[position] === VALUE_TAGS.reference;
    const offset = isReference ? view.getUint32(position + 1, true) : position;
    const tag = bytes[offset];
    return (tag === VALUE_TAGS.array || tag === VALUE_TAGS.object) && !valuesByOffset.has(offset);
  }

  function* readValuesInSlices(valueCount: number): Job<unknown[]> {
    const values = [];
    for (let index = 0; index < valueCount; index++) {
      values.push(isAtUndecodedContainer() ? yield* readContainerInSlices() : readValue());
      if (index % ITEMS_PER_YIELD === 0) yield;
    }
    return values;
  }

  function* readContainerInSlices(): Job<unknown> {
    const offset = position;
    if (bytes[offset] === VALUE_TAGS.reference) return yield* decodeValueInSlices(readUint32());
    if (bytes[offset] === VALUE_TAGS.array) {
      return registerValue(offset, yield* readValuesInSlices(readUint32()));
    }
    position++;
    const keys = readValue() as string[];
    const values = yield* readValuesInSlices(keys.length);
    return registerValue(
      offset,
      Object.fromEntries(keys.map((key, index) => [key, values[index]])),
    );
  }

  function* decodeValueInSlices(offset: number): Job<unknown> {
    if (valuesByOffset.has(offset)) return valuesByOffset.get(offset);
    const returnPosition = position;
    position = offset;
    const [value] = yield* readValuesInSlices(1);
    position = returnPosition;
    return value;
  }

  return {
    decodeValue: (offset) => valuesByOffset.get(offset) ?? readValueAt(offset),
    decodeValueInSlices,
  };
}
