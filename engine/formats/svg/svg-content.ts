import { fromByteArray } from "base64-js";

import type { DrawingElement } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import { encodeText } from "@/engine/formats/export/binary-fields";
import { type ByteSink, collectBytes } from "@/engine/formats/export/byte-sink";
import type { ExportSource } from "@/engine/formats/export/export-source";
import { cropSource, replaceLayers } from "@/engine/formats/export/layer-source";
import { exportPng } from "@/engine/formats/png/export-png";
import { getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";

import { batchElements, type ElementBatch } from "./element-batches";
import { formatElementPath, isPathElement } from "./element-paths";
import { formatAttributes } from "./svg-markup";

/** A multiple of 3, so that only the last slice is padded. */
const BASE64_SLICE_BYTE_COUNT = 12_288;

export function writeLine(sink: ByteSink, markup: string): Job {
  return sink.write(encodeText(`${markup}\n`));
}

/** Writes the painted area of `source` as an embedded PNG. */
export function* writeImage(source: ExportSource, sink: ByteSink): Job {
  const croppedSource = cropSource(source);
  if (!croppedSource) return;
  const { bounds } = croppedSource;
  const png = yield* collectBytes((imageSink) => exportPng(croppedSource, imageSink));
  const attributes = {
    x: bounds.minX,
    y: bounds.minY,
    ...getBoundsSize(bounds),
    preserveAspectRatio: "none",
  };
  yield* sink.write(
    encodeText(`<image${formatAttributes(attributes)} xlink:href="data:image/png;base64,`),
  );
  for (let offset = 0; offset < png.length; offset += BASE64_SLICE_BYTE_COUNT) {
    yield* sink.write(
      encodeText(fromByteArray(png.subarray(offset, offset + BASE64_SLICE_BYTE_COUNT))),
    );
    yield;
  }
  yield* writeLine(sink, '"/>');
}

function* writeBatch(
  source: ExportSource,
  { isVector, elements }: ElementBatch,
  sink: ByteSink,
): Job {
  if (!isVector) {
    const layer = createPaintLayer({ id: 1, name: "Paint", elements: createElementList(elements) });
    return yield* writeImage(replaceLayers(source, [layer]), sink);
  }
  yield* mapJob(elements.filter(isPathElement), (element) =>
    writeLine(sink, formatElementPath(element, source.drawing.colorProfile)),
  );
}

/** Writes each element that is a plain shape as a path, and the others as images between them. */
export function* writeElements(
  source: ExportSource,
  elements: readonly DrawingElement[],
  sink: ByteSink,
): Job {
  const batches = yield* batchElements(elements, source.drawing);
  yield* mapJob(batches, (batch) => writeBatch(source, batch, sink));
}
