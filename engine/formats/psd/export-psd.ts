import { type ImageResources, type Layer as PsdLayer, writePsdUint8Array } from "ag-psd";

import {
  encodeUint16BigEndian,
  encodeUint32BigEndian,
} from "@/engine/formats/export/binary-fields";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type ExportSource,
  getOutputDpi,
  getOutputSize,
  getRenderProfile,
  hasOpaqueBackground,
} from "@/engine/formats/export/export-source";
import { applyWhiteMatte } from "@/engine/formats/export/render-opaque-pixels";
import { processStrips, renderPixels } from "@/engine/formats/export/render-strips";
import { encodeIccProfile } from "@/engine/formats/icc/encode-icc-profile";
import type { Job } from "@/engine/jobs/job";
import { hideProgress, runPart } from "@/engine/jobs/progress";

import { exportLayers } from "./export-layers";
import { ALPHA_SAMPLE_INDEX, COLOR_SAMPLE_INDEXES, RLE_COMPRESSION } from "./export-pixels";
import { createPackedChannels, joinChannels, packStrip } from "./pack-channels";

/** The position of the height and the width in the "File Header Section". */
const SIZE_OFFSET = 14;
const COMPRESSION_FIELD = encodeUint16BigEndian(RLE_COMPRESSION);
/** A row length, a packet header and a sample. */
const ONE_PIXEL_CHANNEL_BYTE_COUNT = 4;

function createImageResources(source: ExportSource): ImageResources {
  return {
    iccProfile: encodeIccProfile(getRenderProfile(source)),
    resolutionInfo: {
      horizontalResolution: getOutputDpi(source),
      horizontalResolutionUnit: "PPI",
      widthUnit: "Inches",
      verticalResolution: getOutputDpi(source),
      verticalResolutionUnit: "PPI",
      heightUnit: "Inches",
    },
  };
}

/**
 * Returns all sections but the last, which holds the composite. ag-psd would compress a composite in
 * one call that cannot be sliced, so it receives a single pixel, which is then cut off.
 */
function encodeStructure(source: ExportSource, children: PsdLayer[]): Uint8Array {
  const { width, height } = getOutputSize(source);
  const isOpaque = hasOpaqueBackground(source.drawing);
  const imageData = { width: 1, height: 1, data: Uint8Array.of(0, 0, 0, isOpaque ? 0xff : 0) };
  const bytes = writePsdUint8Array({
    width: 1,
    height: 1,
    imageData,
    children,
    imageResources: createImageResources(source),
  });
  bytes.set(encodeUint32BigEndian(height, width), SIZE_OFFSET);
  const channelCount = isOpaque ? 3 : 4;
  return bytes.subarray(
    0,
    -(COMPRESSION_FIELD.length + channelCount * ONE_PIXEL_CHANNEL_BYTE_COUNT),
  );
}

/** As in Photoshop, the colors of a translucent composite are matted with white. */
function* encodeComposite(source: ExportSource): Job<Uint8Array> {
  const colorChannels = createPackedChannels(COLOR_SAMPLE_INDEXES);
  const alphaChannels = createPackedChannels(
    hasOpaqueBackground(source.drawing) ? [] : [ALPHA_SAMPLE_INDEX],
  );
  yield* processStrips(source, renderPixels, function* (strip) {
    yield* hideProgress(packStrip(strip, alphaChannels));
    yield* applyWhiteMatte(source, strip);
    yield* packStrip(strip, colorChannels);
  });
  return yield* joinChannels([...colorChannels, ...alphaChannels]);
}

export function* exportPsd(source: ExportSource, sink: ByteSink): Job {
  yield* sink.write(encodeStructure(source, yield* runPart(exportLayers(source), 0, 2)));
  yield* sink.write(COMPRESSION_FIELD);
  yield* sink.write(yield* runPart(encodeComposite(source), 1, 2));
}
