import { toByteArray } from "base64-js";

import { concatenateBytes } from "@/engine/bytes";
import type { PressProfileId } from "@/engine/formats/export/export-source";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

const BASE64_SLICE_LENGTH = 16_384;

/** dev/build-press-profiles.ts writes these files. */
const PROFILE_LOADERS = {
  fogra39: async () => import("@/assets/press-profiles/fogra39.json"),
  swop: async () => import("@/assets/press-profiles/swop.json"),
};

export interface PressProfile {
  /** The name of the printing condition in the ICC's characterization registry. */
  readonly conditionId: string;
  readonly iccProfile: Uint8Array;
  readonly gridPointCount: number;
  /**
   * The inks of an sRGB grid, at x = blue × `gridPointCount` + red and y = green. The upper half
   * holds cyan, magenta and yellow, and the red channel of the lower half holds black.
   */
  readonly lookupTable: PixelImage;
}

function* decodeBase64(text: string): Job<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < text.length; offset += BASE64_SLICE_LENGTH) {
    parts.push(toByteArray(text.slice(offset, offset + BASE64_SLICE_LENGTH)));
    yield;
  }
  return concatenateBytes(parts);
}

/** Black cannot be stored as alpha, by which Skia would multiply the other inks. */
function* createLookupTable(inks: Uint8Array, gridPointCount: number): Job<PixelImage> {
  const width = gridPointCount ** 2;
  const pixels = new Uint8Array(2 * inks.length).fill(0xff);
  pixels.set(inks);
  for (let offset = 0; offset < inks.length; offset += CHANNEL_COUNT) {
    pixels[offset + 3] = 0xff;
    pixels[inks.length + offset] = inks[offset + 3];
    if (offset % (width * CHANNEL_COUNT) === 0) yield;
  }
  return { width, height: 2 * gridPointCount, pixels };
}

export function* loadPressProfile(id: PressProfileId): Job<PressProfile> {
  const { default: file } = yield* awaitPromise(PROFILE_LOADERS[id]());
  const { conditionId, gridPointCount } = file;
  return {
    conditionId,
    gridPointCount,
    iccProfile: yield* decodeBase64(file.iccProfileBase64),
    lookupTable: yield* createLookupTable(
      yield* decodeBase64(file.lookupTableBase64),
      gridPointCount,
    ),
  };
}
