import { collectBytes } from "@/engine/formats/export/byte-sink";
import { encodeIccProfile } from "@/engine/formats/icc/encode-icc-profile";
import { type PageImage, type PdfDocument, writePdf } from "@/engine/formats/pdf/write-pdf";
import { runJobSync } from "@/engine/jobs/job";
import { ImageFormat, type SkiaApi } from "@/engine/render/skia-api";
import type { FileSystem } from "@/services/file-system";
import type { Printer } from "@/services/printer";

const JPEG_QUALITY_PERCENT = 95;

function convertToPageImage(skia: SkiaApi, base64: string): PageImage {
  const data = skia.Data.fromBase64(base64);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`an inlined image of ${base64.length} characters is not decodable`);
  const pageImage = {
    width: image.width(),
    height: image.height(),
    jpeg: image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT),
  };
  image.dispose();
  return pageImage;
}

/** Writes a PDF with one page for each inlined image. It does not lay out the HTML. */
export function createFakePrinter(skia: SkiaApi, fileSystem: FileSystem): Printer {
  return {
    async printToFile({ html, pageSizePt }, path) {
      const images = Array.from(html.matchAll(/;base64,([^"]+)/g), ([, base64]) => base64);
      const pdf: PdfDocument = {
        iccProfile: encodeIccProfile("srgb"),
        conditionId: null,
        pageSizePt,
        pageCount: images.length,
        *encodePage(pageIndex) {
          return convertToPageImage(skia, images[pageIndex]);
        },
      };
      await fileSystem.writeFile(path, runJobSync(collectBytes((sink) => writePdf(pdf, sink))));
    },
  };
}
