import { countLimitedDrawings } from "./count-drawings";

function createSamples(count: number, modifiedAtMs: number) {
  const summary = {
    id: "sample",
    version: "1",
    createdAtMs: 0,
    modifiedAtMs,
    deletedAtMs: null,
    isThumbnailStale: false,
    isSample: true,
  };
  return Array.from({ length: count }, () => ({ summary, isDeleted: false }));
}

test("unedited samples never count", () => {
  expect(countLimitedDrawings(createSamples(20, 0))).toBe(0);
});

test("edited samples count after the first five", () => {
  expect(countLimitedDrawings(createSamples(7, 1000))).toBe(2);
});
