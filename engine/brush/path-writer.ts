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

/** Path data holds integers in this unit, which are faster to format and parse than fractions. */
export const SVG_PATH_UNIT_PX = 1 / 1024;

/** Consecutive uses of one SVG command, which need its letter only once. */
interface CommandRun {
  readonly command: "M" | "L" | "C";
  readonly coordinates: number[];
}

/** `JSON.stringify` is three times faster than `join`, which allocates a string for each number. */
function formatRun({ command, coordinates }: CommandRun): string {
  return command + JSON.stringify(coordinates).slice(1, -1);
}

export function createSvgPathWriter(): SvgPathWriter {
  const { round } = Math;
  const scale = 1 / SVG_PATH_UNIT_PX;
  const runs: CommandRun[] = [];
  let currentRun: CommandRun | null = null;

  function startRun(command: CommandRun["command"]): CommandRun {
    currentRun = { command, coordinates: [] };
    runs.push(currentRun);
    return currentRun;
  }

  return {
    moveTo(x, y) {
      startRun("M").coordinates.push(round(x * scale), round(y * scale));
    },
    lineTo(x, y) {
      const { coordinates } = currentRun?.command === "L" ? currentRun : startRun("L");
      coordinates.push(round(x * scale), round(y * scale));
    },
    cubicTo(x1, y1, x2, y2, x, y) {
      const { coordinates } = currentRun?.command === "C" ? currentRun : startRun("C");
      coordinates.push(
        round(x1 * scale),
        round(y1 * scale),
        round(x2 * scale),
        round(y2 * scale),
        round(x * scale),
        round(y * scale),
      );
    },
    getSvgPath: () => runs.map(formatRun).join(""),
  };
}
