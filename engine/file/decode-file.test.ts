import { concatenateBytes, getWords } from "@/engine/bytes";
import { createSavedSession, createTestFile } from "@/test/support/drawing-session";

import { CHECKSUM_WORD_COUNT, computeChecksum } from "./checksum";
import { decodeDrawingFile } from "./decode-file";
import { FORMAT_VERSION, HEADER_BYTE_COUNT } from "./file-header";
import { encodeRecord, PAYLOAD_OFFSET, RECORD_TYPES } from "./file-record";
import { encodeValue } from "./value-encoder";

const SIGNATURE_BYTE_COUNT = 8;

function expectRefusal(bytes: Uint8Array, reason: string): void {
  expect(() => decodeDrawingFile(bytes)).toThrow(expect.objectContaining({ reason }));
}

function createFileWithRecord(type: number, value: unknown): Uint8Array {
  const bytes = createTestFile().getBytes();
  const { lastRecord, values } = decodeDrawingFile(bytes).log;
  const payload = encodeValue(value, values, lastRecord.endOffset + PAYLOAD_OFFSET);
  const record = encodeRecord(lastRecord, { ...lastRecord, type, historyCursor: 1 }, payload);
  return concatenateBytes([bytes, record.bytes]);
}

test.each([new Uint8Array(0), new Uint8Array(500)])(
  "other bytes are not a drawing (%#)",
  (bytes) => {
    expectRefusal(bytes, "notDrawing");
  },
);

test("a file that ends before its first metadata record is damaged", () => {
  const bytes = createTestFile().getBytes();

  for (let byteCount = SIGNATURE_BYTE_COUNT; byteCount < bytes.length; byteCount++) {
    expectRefusal(bytes.slice(0, byteCount), "damaged");
  }
});

test("a flipped bit anywhere before the last record is detected", async () => {
  const bytes = (await createSavedSession(2)).file.getBytes();
  const lastRecordOffset = decodeDrawingFile(bytes).log.lastRecord.offset;

  for (let offset = SIGNATURE_BYTE_COUNT; offset < lastRecordOffset; offset++) {
    const corruptBytes = bytes.slice();
    corruptBytes[offset] ^= 1 << (offset % 8);

    expectRefusal(corruptBytes, "damaged");
  }
});

test("a greater format version is refused as newer", () => {
  const bytes = createTestFile().getBytes();
  const headerWords = getWords(bytes.subarray(0, HEADER_BYTE_COUNT));
  const checksumIndex = headerWords.length - CHECKSUM_WORD_COUNT;
  bytes[SIGNATURE_BYTE_COUNT] = FORMAT_VERSION + 1;
  headerWords.set(computeChecksum(headerWords, 0, checksumIndex), checksumIndex);

  expectRefusal(bytes, "newerVersion");
});

test("an unknown record type is refused as newer", () => {
  expectRefusal(createFileWithRecord(99, null), "newerVersion");
});

test("an unknown operation is refused as newer", () => {
  const step = { operation: { kind: "liquify" } };

  expectRefusal(createFileWithRecord(RECORD_TYPES.historyStep, step), "newerVersion");
});
