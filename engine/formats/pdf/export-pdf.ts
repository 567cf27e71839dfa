import { type ByteSink, collectBytes } from "@/engine/formats/export/byte-sink";
import { type ExportSource, getOutputSize } from "@/engine/formats/export/export-source";
import { loadOutputProfile } from "@/engine/formats/export/output-profile";
import { writeJpeg } from "@/engine/formats/jpeg/export-jpeg";
import type { Job } from "@/engine/jobs/job";

import { getPageSizePt, listPageSources } from "./pdf-pages";
import { type PageImage, writePdf } from "./write-pdf";

/** Writes the documents that the system's printer cannot: CMYK ones, and ones of any length. */
export function* exportPdf(source: ExportSource, sink: ByteSink): Job {
  const profile = yield* loadOutputProfile(source);
  const pages = listPageSources(source);

  function* encodePage(pageIndex: number): Job<PageImage> {
    const page = pages[pageIndex];
    const jpeg = yield* collectBytes((pageSink) => writeJpeg(page, profile, [], pageSink));
    return { ...getOutputSize(page), jpeg };
  }

  yield* writePdf(
    { ...profile, pageSizePt: getPageSizePt(source.drawing), pageCount: pages.length, encodePage },
    sink,
  );
}
