import { createDataView } from "@/engine/bytes";
import type { ContentBlob } from "@/engine/content-blob";

import { joinKeys, VALUE_TAGS, type ValueTable } from "./value-table";

/** Returns the value at the file `offset`. Throws a RangeError if the bytes there are malformed. */
export type ValueDecoder = (offset: number) => unknown;

const EMPTY_ARRAY: readonly unknown[] = [];

/** Decodes values on demand and adds them to `table`. A Uint8Array result is a view of `bytes`. */
export function createValueDecoder(bytes: Uint8Array, table: ValueTable): ValueDecoder {
  const { valuesByOffset, offsetsByValue } = table;
  const view = createDataView(bytes);
  const textDecoder = new TextDecoder("utf-8", { ignoreBOM: true });
  let position = 0;

  function readUint32(): number {
    position += 4;
    return view.getUint32(position - 4, true);
  }

  function readBytes(): Uint8Array {
    const byteCount = readUint32();
    position += byteCount;
    if (position > bytes.length) throw new RangeError(`byteCount ${byteCount} exceeds the file`);
    return bytes.subarray(position - byteCount, position);
  }

  function readItems(): unknown[] {
    const items = [];
    for (let itemCount = readUint32(); itemCount > 0; itemCount--) items.push(readValue());
    return items;
  }

  function readObject(): object {
    const keys = readValue() as string[];
    const fields: Record<string, unknown> = {};
    for (let index = 0; index < keys.length; index++) fields[keys[index]] = readValue();
    return fields;
  }

  /** A reference may have decoded the value at `offset` already. That object keeps its identity. */
  function registerValue(
    offset: number,
    value: unknown,
    offsets: Map<unknown, number> = offsetsByValue,
    key: unknown = value,
  ): unknown {
    const knownValue = valuesByOffset.get(offset);
    if (knownValue !== undefined) return knownValue;
    valuesByOffset.set(offset, value);
    offsets.set(key, offset);
    return value;
  }

  const readersByTag: Record<number, ((offset: number) => unknown) | undefined> = {
    [VALUE_TAGS.undefined]: () => undefined,
    [VALUE_TAGS.null]: () => null,
    [VALUE_TAGS.false]: () => false,
    [VALUE_TAGS.true]: () => true,
    [VALUE_TAGS.emptyArray]: () => EMPTY_ARRAY,
    [VALUE_TAGS.float32]: (offset) => {
      position += 4;
      return view.getFloat32(offset + 1, true);
    },
    [VALUE_TAGS.float64]: (offset) => {
      position += 8;
      return view.getFloat64(offset + 1, true);
    },
    [VALUE_TAGS.reference]: (offset) => {
      position += 4;
      const targetOffset = view.getUint32(offset + 1, true);
      return valuesByOffset.get(targetOffset) ?? decodeValue(targetOffset);
    },
    [VALUE_TAGS.string]: (offset) => registerValue(offset, textDecoder.decode(readBytes())),
    [VALUE_TAGS.bytes]: (offset) => registerValue(offset, readBytes()),
    [VALUE_TAGS.blob]: (offset) => {
      const blob: ContentBlob = { bytes: new Uint8Array(readBytes()), hash: String(readValue()) };
      return registerValue(offset, blob, table.offsetsByBlobHash, blob.hash);
    },
    [VALUE_TAGS.array]: (offset) => registerValue(offset, readItems()),
    [VALUE_TAGS.keys]: (offset) => {
      const keys = readItems().map(String);
      if (keys.includes("__proto__")) throw new RangeError(`keys at ${offset} include __proto__`);
      return registerValue(offset, keys, table.offsetsByKeys, joinKeys(keys));
    },
    [VALUE_TAGS.object]: (offset) => registerValue(offset, readObject()),
  };

  function readValue(): unknown {
    const offset = position++;
    const readTaggedValue = readersByTag[bytes[offset]];
    if (!readTaggedValue) throw new RangeError(`tag ${bytes[offset]} at ${offset} is invalid`);
    return readTaggedValue(offset);
  }

  function decodeValue(offset: number): unknown {
    const knownValue = valuesByOffset.get(offset);
    if (knownValue !== undefined) return knownValue;
    const returnPosition = position;
    position = offset;
    const value = readValue();
    position = returnPosition;
    return value;
  }

  return decodeValue;
}
