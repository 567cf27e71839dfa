import { warpGrid, type WarpMesh, warpPoint } from "./warp-mesh";

const MESH: WarpMesh = {
  sourceBounds: { minX: 10, minY: 20, maxX: 110, maxY: 70 },
  controlPoints: Array.from({ length: 16 }, (_, index) => ({ x: index ** 2, y: (index * 7) % 11 })),
};

test("a grid warps like its single points", () => {
  const expectedPoint = warpPoint(MESH, { x: 90, y: 25 });

  const point = warpGrid(MESH, [30, 90], [25, 60])[0][1];

  expect(point).toEqual({ x: expect.closeTo(expectedPoint.x), y: expect.closeTo(expectedPoint.y) });
});
