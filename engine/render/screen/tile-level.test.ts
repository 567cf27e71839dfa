import { IDENTITY_MATRIX } from "@/engine/geometry/matrix";
import { createSequenceNode } from "@/engine/render/scene/scene-node";

import { createTileLevel } from "./tile-level";

test("a tile that only borders the canvas is not rendered", () => {
  const level = createTileLevel(IDENTITY_MATRIX, { width: 100, height: 100 });
  const canvasBounds = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

  level.setCoverage({ minX: -50, minY: -50, maxX: 150, maxY: 150 }, canvasBounds);

  const tiles = level.listStaleTiles(createSequenceNode([]));
  expect(tiles.map(({ region }) => region.pixelBounds)).toEqual([canvasBounds]);
});
