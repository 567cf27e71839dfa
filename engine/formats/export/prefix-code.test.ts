import fc from "fast-check";

import { computeCodeLengths, createCanonicalCode } from "./prefix-code";

test("codewords match the example of RFC 1951, section 3.2.2", () => {
  expect(createCanonicalCode([3, 3, 3, 3, 3, 2, 4, 4]).codewords).toEqual([
    0b010, 0b011, 0b100, 0b101, 0b110, 0b00, 0b1110, 0b1111,
  ]);
});

test("skewed counts give a complete code within the length limit", () => {
  const arbitraryCounts = fc.array(
    fc.nat(24).map((exponent) => 2 ** exponent),
    { minLength: 2, maxLength: 40, size: "max" },
  );

  fc.assert(
    fc.property(arbitraryCounts, (counts) => {
      const lengths = computeCodeLengths(counts, 7);

      expect(Math.max(...lengths)).toBeLessThanOrEqual(7);
      expect(lengths.reduce((sum, length) => sum + 2 ** -length, 0)).toBe(1);
    }),
    { seed: 1 },
  );
});
