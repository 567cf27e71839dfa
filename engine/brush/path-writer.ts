/** Receives closed contours. Each `moveTo` starts one. */
export interface PathWriter {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void;
}

export interface SvgPathWriter extends PathWriter {
  /** Returns path data that must be scaled by `SVG_PATH_UNIT_PX`. */
  getSvgPath(): string;
}

/** Path data holds integers in this unit, which Skia parses five times faster than fractions. */
export const SVG_PATH_UNIT_PX = 1 / 1024;

export function createSvgPathWriter(): SvgPathWriter {
  const { round } = Math;
  const scale = 1 / SVG_PATH_UNIT_PX;
  let svgPath = "";

  return {
    moveTo(x, y) {
      svgPath += `M${round(x * scale)} ${round(y * scale)}`;
    },
    lineTo(x, y) {
      svgPath += `L${round(x * scale)} ${round(y * scale)}`;
    },
    cubicTo(x1, y1, x2, y2, x, y) {
      svgPath += `C${round(x1 * scale)} ${round(y1 * scale)} ${round(x2 * scale)} ${round(y2 * scale)} ${round(x * scale)} ${round(y * scale)}`;
    },
    getSvgPath: () => svgPath,
  };
}
