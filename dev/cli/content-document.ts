import { BLACK } from "@/engine/color/color";
import { formatHexColor } from "@/engine/color/color-conversion";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import { createElementList, listElements } from "@/engine/drawing/element-list";
import { createPaintLayer, isElementLayer } from "@/engine/drawing/layer";
import type { ImportedBrush, ImportedContent } from "@/engine/formats/import/importer";
import { createTranslation } from "@/engine/geometry/matrix";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { createBrushPreview } from "@/engine/render/brush-preview";
import type { RenderContext } from "@/engine/render/render-context";

import type { CliDocument } from "./cli-document";

const CELL = createDrawing({ width: 480, height: 160, dpi: 72, colorProfile: "srgb" });
const MAX_SAMPLE_DIAMETER_PX = 64;

/** Returns a grid with one sample stroke for each brush. */
function* createBrushSheet(
  context: RenderContext,
  brushes: readonly ImportedBrush[],
): Job<Drawing> {
  const columnCount = Math.ceil(Math.sqrt((brushes.length * CELL.height) / CELL.width));
  const layers = yield* mapJob(brushes, function* (brush, index) {
    const preview = yield* createBrushPreview(context, CELL, {
      brushSnapshot: { ...brush, id: `${index}`, category: "" },
      color: BLACK,
      diameterPx: Math.min(brush.sizeDefaultPx, MAX_SAMPLE_DIAMETER_PX),
    });
    const matrix = createTranslation(
      (index % columnCount) * CELL.width,
      Math.floor(index / columnCount) * CELL.height,
    );
    const strokes = preview.layers
      .flatMap((layer) => (isElementLayer(layer) ? listElements(layer.elements) : []))
      .map((stroke) => ({ ...stroke, modifiers: [{ kind: "transform" as const, matrix }] }));
    return createPaintLayer({
      id: index + 1,
      name: brush.name,
      elements: createElementList(strokes),
    });
  });
  const rowCount = Math.ceil(brushes.length / columnCount);
  return { ...CELL, width: columnCount * CELL.width, height: rowCount * CELL.height, layers };
}

export function* createContentDocument(
  context: RenderContext,
  content: ImportedContent,
): Job<CliDocument> {
  const warnings = content.changes.map(({ subject, description }) => `${subject}: ${description}`);
  const cliDocument = {
    drawing: "drawing" in content ? content.drawing : CELL,
    historyStepCount: 0,
    warnings,
  };
  switch (content.kind) {
    case "brushes":
      return {
        ...cliDocument,
        drawing: yield* createBrushSheet(context, content.brushes),
        details: { brushes: content.brushes.map(({ name }) => ({ name })) },
      };
    case "palette": {
      const colors = content.colors.map(({ color }) => formatHexColor(color));
      return { ...cliDocument, details: { palette: { name: content.name, colors } } };
    }
    default:
      return cliDocument;
  }
}
