import { createContentBlob } from "./content-blob";

test("equal bytes have equal hashes at any alignment", () => {
  const bytes = Uint8Array.from({ length: 100 }, (_, index) => index);

  expect(createContentBlob(bytes.subarray(1)).hash).toBe(createContentBlob(bytes.slice(1)).hash);
});

test("every single-bit difference changes the hash", () => {
  const bitCount = 8 * 70;

  const hashes = Array.from({ length: bitCount }, (_, bitIndex) => {
    const bytes = new Uint8Array(bitCount / 8);
    bytes[bitIndex >> 3] = 1 << (bitIndex % 8);
    return createContentBlob(bytes).hash;
  });

  expect(new Set(hashes).size).toBe(bitCount);
});

test("trailing zeros change the hash", () => {
  expect(createContentBlob(Uint8Array.of(1)).hash).not.toBe(
    createContentBlob(Uint8Array.of(1, 0)).hash,
  );
});

test("a subarray is copied to its own buffer", () => {
  expect(createContentBlob(new Uint8Array(10).subarray(4)).bytes.byteOffset).toBe(0);
});
