import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type ExportSource,
  getOutputDpi,
  getOutputSize,
  getRenderProfile,
} from "@/engine/formats/export/export-source";
import { renderOpaquePixels } from "@/engine/formats/export/render-opaque-pixels";
import { processStrips, STRIP_HEIGHT_PX } from "@/engine/formats/export/render-strips";
import { encodeHevcPicture } from "@/engine/formats/hevc/encode-hevc-picture";
import type { Job } from "@/engine/jobs/job";

import { encodeHeifHeader, type TileGrid } from "./heif-container";

const MIN_TILE_SIDE_PX = 64;

function createTileGrid(source: ExportSource): TileGrid {
  const { width, height } = getOutputSize(source);
  const [tileWidth, tileHeight] = [width, height].map((side) =>
    Math.min(STRIP_HEIGHT_PX, Math.ceil(side / MIN_TILE_SIDE_PX) * MIN_TILE_SIDE_PX),
  );
  return {
    width,
    height,
    columnCount: Math.ceil(width / tileWidth),
    rowCount: Math.ceil(height / tileHeight),
    tileFormat: {
      width: tileWidth,
      height: tileHeight,
      chromaFormat: source.quality === "maximum" ? "4:4:4" : "4:2:0",
      colorProfile: getRenderProfile(source),
    },
  };
}

/** The software encoder. It does not compress: a pixel takes 3 bytes at 4:4:4 and 1.5 at 4:2:0. */
export function* exportHeic(source: ExportSource, sink: ByteSink): Job {
  const grid = createTileGrid(source);
  const { columnCount, tileFormat } = grid;
  yield* sink.write(encodeHeifHeader(grid, getOutputDpi(source)));
  yield* processStrips(source, renderOpaquePixels, function* (strip) {
    for (let column = 0; column < columnCount; column++) {
      yield* sink.write(
        yield* encodeHevcPicture(strip, tileFormat, { x: column * tileFormat.width, y: 0 }),
      );
      yield (column + 1) / columnCount;
    }
  });
}
