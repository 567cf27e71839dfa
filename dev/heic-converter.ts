import { encodePng } from "@/engine/render/pixel-image";
import type { SkiaApi } from "@/engine/render/skia-api";

/** Stands in for the system's decoder with libheif, which does not report the color profile. */
export async function convertHeicWithLibheif(
  skia: SkiaApi,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const { default: decodeHeic } = await import("heic-decode");
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  return encodePng(skia, { width, height, pixels: new Uint8Array(data) });
}
