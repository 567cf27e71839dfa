import fc from "fast-check";

import { concatenateBytes } from "@/engine/bytes";
import { type ContentBlob, createContentBlob } from "@/engine/content-blob";

import { createValueDecoder } from "./value-decoder";
import { encodeValue } from "./value-encoder";
import { createValueTable } from "./value-table";

function encodeAlone(value: unknown): Uint8Array {
  return encodeValue(value, createValueTable(), 0);
}

function encodeAndDecode<Value>(value: Value): Value {
  return createValueDecoder(encodeAlone(value), createValueTable())(0) as Value;
}

test("any plain data decodes to an equal value", () => {
  const arbitraryValue = fc.anything({
    key: fc.string().filter((key) => !(key in Object.prototype)),
    values: [
      fc.double(),
      fc.integer(),
      fc.string({ unit: "grapheme" }),
      fc.uint8Array(),
      fc.constantFrom(null, undefined, true, false),
    ],
  });

  fc.assert(
    fc.property(arbitraryValue, (value) => {
      expect(encodeAndDecode(value)).toEqual(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a shared object is stored once", () => {
  const erasure = { points: new Uint8Array(10_000) };

  const bytes = encodeAlone(Array.from({ length: 50 }, (_, id) => ({ id, modifiers: [erasure] })));

  expect(bytes.length).toBeLessThan(12_000);
});

test("blobs with equal content are stored once", () => {
  const blobs = [
    createContentBlob(new Uint8Array(10_000)),
    createContentBlob(new Uint8Array(10_000)),
  ];

  expect(encodeAlone(blobs).length).toBeLessThan(11_000);
});

test("the bytes of a decoded blob span their buffer", () => {
  const { bytes }: ContentBlob = encodeAndDecode(createContentBlob(Uint8Array.of(1, 2, 3)));

  expect(bytes.buffer.byteLength).toBe(3);
});

test("a shared object keeps one identity when a later value is decoded first", () => {
  const brush = { name: "Ink" };
  const table = createValueTable();
  const earlierBytes = encodeValue([brush], table, 0);
  const laterBytes = encodeValue([brush], table, earlierBytes.length);
  const decodeValue = createValueDecoder(
    concatenateBytes([earlierBytes, laterBytes]),
    createValueTable(),
  );

  const [laterBrush] = decodeValue(earlierBytes.length) as object[];
  const [earlierBrush] = decodeValue(0) as object[];

  expect(laterBrush).toBe(earlierBrush);
});

test.each([new Map(), new Float32Array(1), new Date(0), () => 0])("%p is rejected", (value) => {
  expect(() => encodeAlone({ value })).toThrow(TypeError);
});
