import { createSvgPathWriter } from "./path-writer";

test("coordinates are written as integers in 1/1024 px", () => {
  const writer = createSvgPathWriter();

  writer.moveTo(1.5, -0.1);

  expect(writer.getSvgPath()).toBe("M1536,-102");
});

test("consecutive lines share one command letter", () => {
  const writer = createSvgPathWriter();

  writer.moveTo(0, 0);
  writer.lineTo(1, 0);
  writer.lineTo(1, 1);

  expect(writer.getSvgPath()).toBe("M0,0L1024,0,1024,1024");
});

test("consecutive moves keep their letters, because SVG would read the second as a line", () => {
  const writer = createSvgPathWriter();

  writer.moveTo(0, 0);
  writer.moveTo(1, 1);

  expect(writer.getSvgPath()).toBe("M0,0M1024,1024");
});
