import { createDrawing } from "@/engine/drawing/drawing";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import { planColorConversion } from "@/engine/formats/icc/plan-color-conversion";
import { readIccProfile } from "@/engine/formats/icc/read-icc-profile";
import { createTileElements, encodeTiles } from "@/engine/formats/import/image-tiles";
import type { ImportContext, ImportedImage, ImportSource } from "@/engine/formats/import/importer";
import { DEFAULT_DPI } from "@/engine/formats/import/layer-import";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { detectImageFormat } from "./detect-image-format";
import { readEncodedPixels } from "./read-encoded-pixels";
import { readImageMetadata } from "./read-image-metadata";

export function* importImage(
  { baseName: name, bytes }: ImportSource,
  { renderContext, convertHeicToPng, colorProfile: targetProfile }: ImportContext,
): Job<ImportedImage> {
  const isHeic = detectImageFormat(bytes) === "heic";
  const metadata = readImageMetadata(isHeic ? yield* awaitPromise(convertHeicToPng(bytes)) : bytes);
  const encoding = readIccProfile(metadata.iccProfile);
  const { colorProfile, conversion } = planColorConversion(encoding, targetProfile);
  const image = readEncodedPixels(renderContext.skia, metadata.untaggedBytes);
  const tiles = yield* encodeTiles(renderContext, image, { x: 0, y: 0 }, conversion);
  const elements = createElementList(createTileElements(tiles));
  const dpi = Math.round(metadata.dpi ?? 0) || DEFAULT_DPI;
  return {
    kind: "image",
    name,
    changes: [],
    drawing: {
      ...createDrawing({ width: image.width, height: image.height, dpi, colorProfile }),
      backgroundVisible: false,
      layers: [createPaintLayer({ id: 1, name, elements })],
    },
  };
}
