import { formatInteger } from "./format-count";

test.each([
  [999.4, "999"],
  [999.6, "1,000"],
  [-123_456, "-123,456"],
  [1_234_567, "1,234,567"],
])("%d is formatted as %j", (value, expectedText) => {
  expect(formatInteger(value)).toBe(expectedText);
});
