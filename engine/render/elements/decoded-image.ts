import type { SkImage } from "@shopify/react-native-skia";

import type { ContentBlob } from "@/engine/content-blob";
import type { RenderContext } from "@/engine/render/render-context";

const BYTES_PER_PIXEL = 4;

/** Returns the cached image, or null if Skia cannot decode `blob`. */
export function getDecodedImage(context: RenderContext, blob: ContentBlob): SkImage | null {
  return context.resources.getResource(
    `image:${blob.hash}`,
    () => {
      const data = context.skia.Data.fromBytes(blob.bytes);
      const image = context.skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      return { image, dispose: () => image?.dispose() };
    },
    ({ image }) => (image ? image.width() * image.height() * BYTES_PER_PIXEL : 0),
  ).image;
}
