import { getPageLayout } from "@/engine/drawing/pages";
import { formatCount } from "@/engine/format-count";
import { exportStill, STILL_FORMATS } from "@/engine/formats/export/still-formats";
import { getPageSizePt, MAX_PAGE_SIDE_PT, POINTS_PER_INCH } from "@/engine/formats/pdf/pdf-pages";
import { canPrint, createPrintDocument } from "@/engine/formats/pdf/print-document";
import { awaitPromise } from "@/engine/jobs/job";

import type { ExportPlan, ExportRequest } from "./export-format";
import { createSizeOption, listColorOptions } from "./still-options";
import { resolveStillOptions } from "./still-plan";

function formatInches(lengthPt: number): string {
  return String(Number((lengthPt / POINTS_PER_INCH).toFixed(2)));
}

export function createPdfPlan(request: ExportRequest): ExportPlan {
  const { scope, stillDrawing: drawing } = request;
  const format = STILL_FORMATS.pdf;
  const { pageCount } = getPageLayout(drawing);
  const { width, height } = getPageSizePt(drawing);
  const source = {
    ...resolveStillOptions(format, request),
    context: scope.services.renderContext,
    drawing,
  };
  const fileName = `${scope.drawingName}.pdf`;
  const sizeText = `${formatInches(width)} × ${formatInches(height)} in`;

  return {
    summary: formatCount(pageCount, "page"),
    options: [...listColorOptions(format, source), createSizeOption(format, drawing, source.scale)],
    note:
      pageCount === 1 ? `The page is ${sizeText}. Add more in Pages.` : `Each page is ${sizeText}.`,
    refusal:
      Math.max(width, height) > MAX_PAGE_SIDE_PT
        ? `A PDF page can’t be longer than ${formatInches(MAX_PAGE_SIDE_PT)} in. Raise the DPI in Resize Canvas.`
        : undefined,
    *writeFiles(outputDirectory) {
      if (canPrint(source)) {
        const printDocument = yield* createPrintDocument(source);
        yield* awaitPromise(
          scope.services.printer.printToFile(printDocument, outputDirectory.getPath(fileName)),
        );
      } else {
        yield* exportStill(format, source, yield* outputDirectory.createFile(fileName));
      }
    },
  };
}
