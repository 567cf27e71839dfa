import { computeFittedTileSize } from "./tile-grid";

test("fitted tiles divide a phone's screen evenly", () => {
  expect(computeFittedTileSize({ width: 1170, height: 2532 })).toEqual({ width: 390, height: 507 });
});
