import type { SkImage } from "@shopify/react-native-skia";

import type { ContentBlob } from "@/engine/content-blob";
import type { RenderContext } from "@/engine/render/render-context";
import type { SkiaApi } from "@/engine/render/skia-api";

const BYTES_PER_PIXEL = 4;

/** The caller owns the image. `bytes` must not be a subarray. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Returns the cached image, or null if Skia cannot decode `blob`. */
export function getDecodedImage(context: RenderContext, blob: ContentBlob): SkImage | null {
  return context.resources.getResource(
    `image:${blob.hash}`,
    () => {
      const image = decodeImage(context.skia, blob.bytes);
      return { image, dispose: () => image?.dispose() };
    },
    ({ image }) => (image ? image.width() * image.height() * BYTES_PER_PIXEL : 0),
  ).image;
}
