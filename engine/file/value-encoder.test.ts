import fc from "fast-check";

import { concatenateBytes } from "@/engine/bytes";
import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import { runJobSync } from "@/engine/jobs/job";
import { createPathStroke } from "@/test/support/editing";

import { createValueDecoder } from "./value-decoder";
import { encodeValue } from "./value-encoder";
import { createValueTable } from "./value-table";

const STROKE = createPathStroke(1.5, [
  [0, 0],
  [50, 50],
]);

function encodeAlone(value: unknown): Uint8Array {
  return encodeValue(value, createValueTable(), 0);
}

function encodeAndDecode<Value>(value: Value): Value {
  return createValueDecoder(createValueTable(encodeAlone(value))).decodeValue(0) as Value;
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

test("a value decoded in slices equals the encoded value", () => {
  const shared = { name: "Ink", curve: [0, 1] };
  const value = { layers: [[STROKE, shared], [shared], []], title: "Ink" };
  const decoder = createValueDecoder(createValueTable(encodeAlone(value)));

  expect(runJobSync(decoder.decodeValueInSlices(0))).toEqual(value);
});

test.each([
  ["only required fields", STROKE],
  ["optional fields", { ...STROKE, isGeometric: true, clipPath: [[0, 0, 9, 0, 9, 9]] }],
  ["a field outside the stroke layout", { ...STROKE, futureField: 7 }],
  ["a seed outside 32 bits", { ...STROKE, randomSeed: -0.5 }],
])("a stroke with %s decodes to an equal stroke", (_, stroke) => {
  expect(encodeAndDecode(stroke)).toEqual(stroke);
});

test("decoded bytes are not stored again", () => {
  const fileBytes = encodeAlone([new Uint8Array(10_000)]);
  const table = createValueTable(fileBytes);
  const [points] = createValueDecoder(table).decodeValue(0) as Uint8Array[];

  expect(encodeValue({ points }, table, fileBytes.length).length).toBeLessThan(100);
});

test("a part of decoded bytes is stored as a value of its own", () => {
  const fileBytes = encodeAlone([Uint8Array.of(1, 2, 3)]);
  const table = createValueTable(fileBytes);
  const [points] = createValueDecoder(table).decodeValue(0) as Uint8Array[];

  const appendedBytes = encodeValue(points.subarray(0, 2), table, fileBytes.length);

  const decoder = createValueDecoder(
    createValueTable(concatenateBytes([fileBytes, appendedBytes])),
  );
  expect(decoder.decodeValue(fileBytes.length)).toEqual(Uint8Array.of(1, 2));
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
  const { decodeValue } = createValueDecoder(
    createValueTable(concatenateBytes([earlierBytes, laterBytes])),
  );

  const [laterBrush] = decodeValue(earlierBytes.length) as object[];
  const [earlierBrush] = decodeValue(0) as object[];

  expect(laterBrush).toBe(earlierBrush);
});

test.each([new Map(), new Float32Array(1), new Date(0), () => 0])("%p is rejected", (value) => {
  expect(() => encodeAlone({ value })).toThrow(TypeError);
});
