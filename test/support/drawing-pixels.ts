import { runJobSync } from "@/engine/jobs/job";
import { renderRegion } from "@/engine/render/render-region";

export function renderDrawing(context, drawing, options = {}) {
  return runJobSync(renderRegion(context, drawing, options));
}

/** Returns the unpremultiplied 8-bit RGBA values of one canvas pixel. */
export function renderPixel(context, drawing, x = 5, y = 5) {
  const bounds = { minX: x, minY: y, maxX: x + 1, maxY: y + 1 };
  return [...renderDrawing(context, drawing, { bounds }).pixels];
}

export function computeMaxDifference(first, second) {
  return first.reduce(
    (maximum, value, index) => Math.max(maximum, Math.abs(value - second[index])),
    0,
  );
}

export function computeMeanDifference(first, second) {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

export function getPixel({ width, pixels }, x, y) {
  const offset = (y * width + x) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}

/** Counts the dark pixels of a column, and the gray ones between them and the white paper. */
export function measureColumn(image, x, startY = 0, endY = image.height) {
  const levels = Array.from(
    { length: endY - startY },
    (_, index) => getPixel(image, x, startY + index)[0],
  );
  return {
    inkPixelCount: levels.filter((level) => level <= 40).length,
    edgePixelCount: levels.filter((level) => level > 40 && level < 245).length,
  };
}
