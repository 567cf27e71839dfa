import type { ColorProfile } from "@/engine/color/color";
import type { PixelImage } from "@/engine/render/pixel-image";

export interface HeicOptions {
  readonly colorProfile: ColorProfile;
  readonly dpi: number;
  readonly qualityPercent: number;
}

/** The system's HEIC encoder. */
export interface HeicEncoder {
  /** Writes the opaque `image` to a `FileSystem` path. Resolves with false if the device cannot encode it. */
  encodeToFile(image: PixelImage, options: HeicOptions, path: string): Promise<boolean>;
}
