import type { Layer as PsdLayer, LayerMaskData, LayerRawDataChannel } from "ag-psd";

import { WHITE } from "@/engine/color/color";
import { createPaintLayer, type MaskLayer } from "@/engine/drawing/layer";
import { getElementListBounds } from "@/engine/drawing/spatial-index";
import type { ExportSource } from "@/engine/formats/export/export-source";
import {
  type CroppedSource,
  cropSource,
  replaceLayers,
} from "@/engine/formats/export/layer-source";
import { processStrips, renderPixels } from "@/engine/formats/export/render-strips";
import { createSizeBounds, getBoundsCorners } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { hideProgress } from "@/engine/jobs/progress";

import { createFill } from "./import-vectors";
import { createPackedChannels, joinChannels, packStrip } from "./pack-channels";

export const RLE_COMPRESSION = 1;
export const COLOR_SAMPLE_INDEXES = [0, 1, 2];
export const ALPHA_SAMPLE_INDEX = 3;
const RGB_COLOR_MODE = 3;
const ALPHA_CHANNEL_ID = -1;
const MASK_CHANNEL_ID = -2;

interface ExportedChannels {
  readonly rectangle: Pick<PsdLayer, "left" | "top" | "right" | "bottom">;
  readonly channels: LayerRawDataChannel[];
}

/** A color channel's id is its index in a pixel. A negative id takes the alpha of `source`. */
function* exportChannels(
  source: CroppedSource | null,
  channelIds: readonly number[],
): Job<ExportedChannels> {
  if (!source)
    return {
      rectangle: {},
      channels: channelIds.map((id) => ({ id, compression: 0, data: undefined })),
    };
  const packedChannels = createPackedChannels(
    channelIds.map((id) => (id < 0 ? ALPHA_SAMPLE_INDEX : id)),
  );
  yield* processStrips(source, renderPixels, (strip) => packStrip(strip, packedChannels));

  const channels: LayerRawDataChannel[] = [];
  for (const [index, id] of channelIds.entries()) {
    channels.push({
      id,
      compression: RLE_COMPRESSION,
      data: yield* joinChannels([packedChannels[index]]),
    });
  }
  const { minX: left, minY: top, maxX: right, maxY: bottom } = source.pixelBounds;
  return { rectangle: { left, top, right, bottom }, channels };
}

/** Renders the coverage of `mask` as the alpha of a filled layer. Outside its rectangle, a PSD mask is 0 or 255. */
function* exportMask(
  source: ExportSource,
  mask: MaskLayer,
): Job<{ data: LayerMaskData; channels: LayerRawDataChannel[] }> {
  const canvasBounds = createSizeBounds(source.drawing);
  const baseCoverage = mask.inverted ? 1 - mask.baseLuminance : mask.baseLuminance;
  const filledLayer = createPaintLayer({
    id: 0,
    name: "Mask",
    elements: [[createFill(1, WHITE, [getBoundsCorners(canvasBounds)])]],
    mask: { ...mask, enabled: true },
  });
  const bounds = Number.isInteger(baseCoverage)
    ? getElementListBounds(mask.elements)
    : canvasBounds;
  const { rectangle, channels } = yield* exportChannels(
    cropSource(replaceLayers(source, [filledLayer]), bounds),
    [MASK_CHANNEL_ID],
  );
  return {
    channels,
    data: { ...rectangle, defaultColor: Math.round(baseCoverage) * 0xff, disabled: !mask.enabled },
  };
}

/** Returns the fields of a PSD layer that shows all of `source` through `mask`, with compressed pixels. */
export function* exportPixels(source: ExportSource, mask: MaskLayer | null): Job<PsdLayer> {
  const paint = yield* exportChannels(cropSource(source), [
    ALPHA_CHANNEL_ID,
    ...COLOR_SAMPLE_INDEXES,
  ]);
  const exportedMask = mask && (yield* hideProgress(exportMask(source, mask)));
  const channels = [...paint.channels, ...(exportedMask?.channels ?? [])];
  return {
    ...paint.rectangle,
    mask: exportedMask?.data,
    rawData: { colorMode: RGB_COLOR_MODE, bitsPerChannel: 8, large: false, channels },
  };
}
