import { computePageGrid, PAGE_GAP } from "./page-grid";

test("cells shrink so that two columns fit a narrow area", () => {
  expect(computePageGrid(240 + PAGE_GAP)).toMatchObject({
    columnCount: 2,
    cellSize: { width: 120 },
  });
});
