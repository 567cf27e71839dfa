import { adjustValue, convertFractionToValue, convertValueToFraction } from "./slider-range";

test("a position past the end of the track gives the maximum", () => {
  expect(convertFractionToValue(1.5, { min: 1, max: 60 })).toBe(60);
});

test("a value snaps to an exact multiple of a decimal step", () => {
  expect(convertFractionToValue(0.31, { min: 0, max: 1, step: 0.1 })).toBe(0.3);
});

test("an exponent gives more of the track to low values", () => {
  expect(convertValueToFraction(25, { min: 0, max: 100, exponent: 2 })).toBe(0.5);
});

test("an increment moves at least one step", () => {
  expect(adjustValue(2, 1, { min: 0, max: 5, step: 1 })).toBe(3);
});
