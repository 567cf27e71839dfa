import { checkBitmapSize } from "@/engine/formats/import/import-error";
import { decodeImage } from "@/engine/render/elements/decoded-image";
import { type PixelImage, readImagePixels } from "@/engine/render/pixel-image";
import type { SkiaApi } from "@/engine/render/skia-api";

/** Returns the first frame, upright by its EXIF orientation. `bytes` must not be a subarray. */
export function readEncodedPixels(skia: SkiaApi, bytes: Uint8Array): PixelImage {
  const image = decodeImage(skia, bytes);
  if (!image) throw new RangeError(`${bytes.length} bytes are not a decodable image`);
  try {
    // Skia has read only the header so far.
    checkBitmapSize({ width: image.width(), height: image.height() });
    return readImagePixels(image);
  } finally {
    image.dispose();
  }
}
