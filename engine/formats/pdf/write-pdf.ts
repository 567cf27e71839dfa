import { encodeText } from "@/engine/formats/export/binary-fields";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import type { OutputProfile } from "@/engine/formats/export/output-profile";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";

// Section numbers refer to ISO 32000-1. Objects are numbered in the order in which they are written.

const OBJECT_IDS = { catalog: 1, pageTree: 2, iccProfile: 3, contents: 4, firstPage: 5 };
/** A page and its image. */
const OBJECTS_PER_PAGE = 2;
/** The non-ASCII comment marks the file as binary. */
const HEADER = "%PDF-1.7\n%\u00e2\u00e3\n";

export interface PageImage extends Size {
  /** YCbCr, or inverted CMYK if the document has a printing condition. */
  readonly jpeg: Uint8Array;
}

/** A document in which one image fills each page. */
export interface PdfDocument extends Pick<OutputProfile, "iccProfile" | "conditionId"> {
  readonly pageSizePt: Size;
  readonly pageCount: number;
  encodePage(pageIndex: number): Job<PageImage>;
}

interface ObjectWriter {
  writeObject(entries: string, stream?: Uint8Array): Job;
  writeTrailer(): Job;
}

/** Section 7.5. */
function* startFile(sink: ByteSink): Job<ObjectWriter> {
  const objectOffsets: number[] = [];
  let byteCount = 0;

  function* writeParts(...parts: (string | Uint8Array)[]): Job {
    for (const part of parts) {
      const bytes = typeof part === "string" ? encodeText(part) : part;
      byteCount += bytes.length;
      yield* sink.write(bytes);
    }
  }

  yield* writeParts(HEADER);
  return {
    *writeObject(entries, stream) {
      objectOffsets.push(byteCount);
      const body = stream
        ? [`<< ${entries} /Length ${stream.length} >>\nstream\n`, stream, "\nendstream"]
        : [`<< ${entries} >>`];
      yield* writeParts(`${objectOffsets.length} 0 obj\n`, ...body, "\nendobj\n");
    },
    *writeTrailer() {
      const entryCount = objectOffsets.length + 1;
      yield* writeParts(
        `xref\n0 ${entryCount}\n0000000000 65535 f \n`,
        objectOffsets.map((offset) => `${String(offset).padStart(10, "0")} 00000 n \n`).join(""),
        `trailer\n<< /Size ${entryCount} /Root ${OBJECT_IDS.catalog} 0 R >>\n`,
        `startxref\n${byteCount}\n%%EOF\n`,
      );
    },
  };
}

/** Section 14.11.5. With device colors and an output intent, a press does not separate the inks again. */
function describeOutputIntent({ conditionId }: PdfDocument): string {
  if (conditionId === null) return "";
  return `/OutputIntents [<< /Type /OutputIntent /S /GTS_PDFX /OutputConditionIdentifier (${conditionId}) /DestOutputProfile ${OBJECT_IDS.iccProfile} 0 R >>]`;
}

/** Section 8.9.5. */
function describeImage({ conditionId }: PdfDocument, { width, height }: Size): string {
  const colorSpace =
    conditionId === null
      ? `[/ICCBased ${OBJECT_IDS.iccProfile} 0 R]`
      : "/DeviceCMYK /Decode [1 0 1 0 1 0 1 0]";
  return `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8 /Filter /DCTDecode /ColorSpace ${colorSpace}`;
}

/** Holds one page in memory at a time. */
export function* writePdf(pdf: PdfDocument, sink: ByteSink): Job {
  const width = pdf.pageSizePt.width.toFixed(3);
  const height = pdf.pageSizePt.height.toFixed(3);
  const pageIds = Array.from(
    { length: pdf.pageCount },
    (_, index) => OBJECT_IDS.firstPage + index * OBJECTS_PER_PAGE,
  );
  const pageReferences = pageIds.map((id) => `${id} 0 R`).join(" ");
  const { writeObject, writeTrailer } = yield* startFile(sink);

  yield* writeObject(
    `/Type /Catalog /Pages ${OBJECT_IDS.pageTree} 0 R ${describeOutputIntent(pdf)}`,
  );
  yield* writeObject(
    `/Type /Pages /Count ${pdf.pageCount} /Kids [${pageReferences}] /MediaBox [0 0 ${width} ${height}]`,
  );
  yield* writeObject(`/N ${pdf.conditionId === null ? 3 : 4}`, pdf.iccProfile);
  yield* writeObject("", encodeText(`${width} 0 0 ${height} 0 0 cm /Art Do`));
  yield* mapJob(pageIds, function* (pageId, pageIndex) {
    const image = yield* pdf.encodePage(pageIndex);
    yield* writeObject(
      `/Type /Page /Parent ${OBJECT_IDS.pageTree} 0 R /Contents ${OBJECT_IDS.contents} 0 R /Resources << /XObject << /Art ${pageId + 1} 0 R >> >>`,
    );
    yield* writeObject(describeImage(pdf, image), image.jpeg);
  });
  yield* writeTrailer();
}
