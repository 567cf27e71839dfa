import { createDataView } from "@/engine/bytes";
import { type ContentBlob, isContentBlob } from "@/engine/content-blob";
import type { Stroke } from "@/engine/drawing/element";

import {
  fitsStrokeLayout,
  listStrokeValues,
  STROKE_NUMBERS_BYTE_COUNT,
  writeStrokeNumbers,
} from "./stroke-layout";
import { findViewOffset, joinKeys, VALUE_TAGS, type ValueTable } from "./value-table";

const INITIAL_BYTE_COUNT = 1024;

/**
 * Encodes immutable plain data for the file position `startOffset` and adds it to `table`. Throws a
 * TypeError for a value other than a primitive, an array, a plain object or a Uint8Array.
 */
export function encodeValue(
  rootValue: unknown,
  table: ValueTable,
  startOffset: number,
): Uint8Array {
  let bytes = new Uint8Array(INITIAL_BYTE_COUNT);
  let view = createDataView(bytes);
  let position = 0;

  /** Writes `tag`, reserves `byteCount` bytes after it and returns their position. */
  function writeTag(tag: number, byteCount: number): number {
    const tagPosition = position;
    position += 1 + byteCount;
    if (position > bytes.length) {
      const previousBytes = bytes;
      bytes = new Uint8Array(position + previousBytes.length);
      bytes.set(previousBytes);
      view = createDataView(bytes);
    }
    bytes[tagPosition] = tag;
    return tagPosition + 1;
  }

  function writeUint32(tag: number, value: number, extraByteCount: number = 0): void {
    const valuePosition = writeTag(tag, 4 + extraByteCount);
    view.setUint32(valuePosition, value, true);
  }

  function writeNumber(value: number): void {
    if (Math.fround(value) === value) {
      const valuePosition = writeTag(VALUE_TAGS.float32, 4);
      view.setFloat32(valuePosition, value, true);
    } else {
      const valuePosition = writeTag(VALUE_TAGS.float64, 8);
      view.setFloat64(valuePosition, value, true);
    }
  }

  function writeBytes(tag: number, content: Uint8Array): void {
    writeUint32(tag, content.length, content.length);
    bytes.set(content, position - content.length);
  }

  function writeItems(tag: number, items: readonly unknown[]): void {
    writeUint32(tag, items.length);
    for (let index = 0; index < items.length; index++) writeValue(items[index]);
  }

  /** Writes a reference and returns true if `offsets` has `key`. */
  function tryWriteReference(offsets: Map<unknown, number>, key: unknown): boolean {
    const offset = offsets.get(key);
    if (offset !== undefined) writeUint32(VALUE_TAGS.reference, offset);
    return offset !== undefined;
  }

  function registerValue(offsets: Map<unknown, number>, key: unknown, value: unknown): void {
    offsets.set(key, startOffset + position);
    table.valuesByOffset.set(startOffset + position, value);
  }

  function writeBlob(blob: ContentBlob): void {
    if (tryWriteReference(table.offsetsByBlobHash, blob.hash)) return;
    registerValue(table.offsetsByBlobHash, blob.hash, blob);
    writeBytes(VALUE_TAGS.blob, blob.bytes);
    writeValue(blob.hash);
  }

  function writeObject(value: object): void {
    const typeName = Object.prototype.toString.call(value);
    if (typeName !== "[object Object]") throw new TypeError(`value ${typeName} is not plain data`);
    const keys = Object.keys(value);
    const joinedKeys = joinKeys(keys);
    writeTag(VALUE_TAGS.object, 0);
    if (!tryWriteReference(table.offsetsByKeys, joinedKeys)) {
      registerValue(table.offsetsByKeys, joinedKeys, keys);
      writeItems(VALUE_TAGS.keys, keys);
    }
    Object.values(value).forEach(writeValue);
  }

  function writeStroke(stroke: Stroke): void {
    const numbersPosition = writeTag(VALUE_TAGS.stroke, STROKE_NUMBERS_BYTE_COUNT);
    writeStrokeNumbers(view, numbersPosition, stroke);
    listStrokeValues(stroke).forEach(writeValue);
  }

  function writeShareableValue(value: NonNullable<unknown>): void {
    if (tryWriteReference(table.offsetsByValue, value)) return;
    if (typeof value === "object" && isContentBlob(value)) return writeBlob(value);
    const viewOffset = value instanceof Uint8Array ? findViewOffset(table, value) : null;
    if (viewOffset !== null) return writeUint32(VALUE_TAGS.reference, viewOffset);
    registerValue(table.offsetsByValue, value, value);
    if (typeof value === "string") writeBytes(VALUE_TAGS.string, new TextEncoder().encode(value));
    else if (Array.isArray(value)) writeItems(VALUE_TAGS.array, value);
    else if (value instanceof Uint8Array) writeBytes(VALUE_TAGS.bytes, value);
    else if (fitsStrokeLayout(value)) writeStroke(value);
    else writeObject(value);
  }

  function writeValue(value: unknown): void {
    if (typeof value === "number") writeNumber(value);
    else if (typeof value === "boolean") writeTag(value ? VALUE_TAGS.true : VALUE_TAGS.false, 0);
    else if (value === null) writeTag(VALUE_TAGS.null, 0);
    else if (value === undefined) writeTag(VALUE_TAGS.undefined, 0);
    else if (Array.isArray(value) && value.length === 0) writeTag(VALUE_TAGS.emptyArray, 0);
    else writeShareableValue(value);
  }

  writeValue(rootValue);
  return bytes.subarray(0, position);
}
