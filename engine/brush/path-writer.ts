/** Receives closed contours. Each `moveTo` starts one. */
export interface PathWriter {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void;
}

export interface SvgPathWriter extends PathWriter {
  getSvgPath(): string;
}

/** Writes thousandths of a pixel as "1234e-3", because integers format faster than fractions. */
export function createSvgPathWriter(): SvgPathWriter {
  const { round } = Math;
  let svgPath = "";

  return {
    moveTo(x, y) {
      svgPath += `M${round(x * 1e3)}e-3 ${round(y * 1e3)}e-3`;
    },
    lineTo(x, y) {
      svgPath += `L${round(x * 1e3)}e-3 ${round(y * 1e3)}e-3`;
    },
    cubicTo(x1, y1, x2, y2, x, y) {
      svgPath += `C${round(x1 * 1e3)}e-3 ${round(y1 * 1e3)}e-3 ${round(x2 * 1e3)}e-3 ${round(y2 * 1e3)}e-3 ${round(x * 1e3)}e-3 ${round(y * 1e3)}e-3`;
    },
    getSvgPath: () => svgPath,
  };
}
