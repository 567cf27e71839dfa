import fc from "fast-check";

import type { Color } from "./color";
import { convertColorToHsb } from "./color-conversion";
import { convertColorToPigment, convertPigmentToColor, mixPigments } from "./pigment";

function mixEqually(first: Color, second: Color) {
  const mixture = mixPigments(convertColorToPigment(first), convertColorToPigment(second), 0.5);
  return convertColorToHsb(convertPigmentToColor(mixture, 1));
}

test("an unmixed color is unchanged", () => {
  fc.assert(
    fc.property(fc.nat(255), fc.nat(255), fc.nat(255), (red, green, blue) => {
      const pigment = convertColorToPigment([red / 255, green / 255, blue / 255, 1]);

      const levels = convertPigmentToColor(pigment, 1).map((channel) => Math.round(channel * 255));

      expect(levels).toEqual([red, green, blue, 255]);
    }),
    { seed: 1 },
  );
});

test("blue and yellow mix to green, not gray", () => {
  const { hueDeg, saturation } = mixEqually([0, 0.2, 0.7, 1], [1, 0.9, 0, 1]);

  expect(Math.abs(hueDeg - 120)).toBeLessThan(30);
  expect(saturation).toBeGreaterThan(0.35);
});

test("red and yellow mix to orange", () => {
  const { hueDeg } = mixEqually([0.9, 0.1, 0.1, 1], [1, 0.9, 0, 1]);

  expect(Math.abs(hueDeg - 30)).toBeLessThan(12);
});
