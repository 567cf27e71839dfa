const LINE_POINT_COUNT = 12;

/** Returns evenly spaced [x, y] positions, both ends included. */
export function createLinePositions([startX, startY], [endX, endY]) {
  return Array.from({ length: LINE_POINT_COUNT }, (_, index) => {
    const fraction = index / (LINE_POINT_COUNT - 1);
    return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
  });
}
