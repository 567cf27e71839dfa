import { loadPressProfile } from "@/engine/formats/cmyk/press-profile";
import { separateColors } from "@/engine/formats/cmyk/separate-colors";
import { encodeIccProfile } from "@/engine/formats/icc/encode-icc-profile";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

import type { ExportSource, StillOptions } from "./export-source";
import { renderOpaquePixels } from "./render-opaque-pixels";

/** The color space of a format that can hold either RGB or CMYK. */
export interface OutputProfile {
  readonly iccProfile: Uint8Array;
  /** The printing condition of a CMYK profile, and null for RGB. */
  readonly conditionId: string | null;
  /** Returns four samples a pixel: opaque RGBA, or CMYK. */
  renderSamples(source: ExportSource): Job<PixelImage>;
}

export function* loadOutputProfile({
  colorSpace,
  pressProfileId,
}: StillOptions): Job<OutputProfile> {
  if (colorSpace !== "cmyk") {
    return {
      iccProfile: encodeIccProfile(colorSpace),
      conditionId: null,
      renderSamples: renderOpaquePixels,
    };
  }
  const pressProfile = yield* loadPressProfile(pressProfileId);
  return {
    iccProfile: pressProfile.iccProfile,
    conditionId: pressProfile.conditionId,
    *renderSamples(source) {
      const image = yield* renderOpaquePixels(source);
      yield* separateColors(source.context, image, pressProfile);
      return image;
    },
  };
}
