/** The content of the `stroke` tag: its numbers at fixed offsets, then its other fields as values. */
import type { Stroke } from "@/engine/drawing/element";

const ID_OFFSET = 0;
const DIAMETER_OFFSET = 8;
const MIN_X_OFFSET = 16;
const MIN_Y_OFFSET = 24;
const MAX_X_OFFSET = 32;
const MAX_Y_OFFSET = 40;
const RANDOM_SEED_OFFSET = 48;
const POINT_COUNT_OFFSET = 52;
const TOOL_BEHAVIOR_VERSION_OFFSET = 56;
export const STROKE_NUMBERS_BYTE_COUNT = 60;

const STORED_KEYS: ReadonlySet<string> = new Set<keyof Stroke>([
  "kind",
  "id",
  "diameterPx",
  "localBounds",
  "randomSeed",
  "pointCount",
  "toolBehaviorVersion",
  "brushSnapshot",
  "color",
  "points",
  "sampledColors",
  "modifiers",
  "preservesAlpha",
  "isGeometric",
  "clipPath",
]);

function isUint32(value: unknown): boolean {
  return typeof value === "number" && value >>> 0 === value;
}

/** Returns true if `value` is a stroke that the layout stores without loss. */
export function fitsStrokeLayout(value: Partial<Stroke>): value is Stroke {
  return (
    value.kind === "stroke" &&
    Object.keys(value).every((key) => STORED_KEYS.has(key)) &&
    [value.randomSeed, value.pointCount, value.toolBehaviorVersion].every(isUint32)
  );
}

export function writeStrokeNumbers(view: DataView, offset: number, stroke: Stroke): void {
  view.setFloat64(offset + ID_OFFSET, stroke.id, true);
  view.setFloat64(offset + DIAMETER_OFFSET, stroke.diameterPx, true);
  view.setFloat64(offset + MIN_X_OFFSET, stroke.localBounds.minX, true);
  view.setFloat64(offset + MIN_Y_OFFSET, stroke.localBounds.minY, true);
  view.setFloat64(offset + MAX_X_OFFSET, stroke.localBounds.maxX, true);
  view.setFloat64(offset + MAX_Y_OFFSET, stroke.localBounds.maxY, true);
  view.setUint32(offset + RANDOM_SEED_OFFSET, stroke.randomSeed, true);
  view.setUint32(offset + POINT_COUNT_OFFSET, stroke.pointCount, true);
  view.setUint32(offset + TOOL_BEHAVIOR_VERSION_OFFSET, stroke.toolBehaviorVersion, true);
}

/** Returns the values that follow the numbers, in the order in which `readStroke` reads them. */
export function listStrokeValues(stroke: Stroke): unknown[] {
  return [
    stroke.brushSnapshot,
    stroke.color,
    stroke.points,
    stroke.sampledColors,
    stroke.modifiers,
    stroke.preservesAlpha,
    stroke.isGeometric,
    stroke.clipPath,
  ];
}

/** Reads the numbers at `offset`, and calls `readValue` for each value after them. */
export function readStroke(view: DataView, offset: number, readValue: () => unknown): Stroke {
  return {
    kind: "stroke",
    id: view.getFloat64(offset + ID_OFFSET, true),
    diameterPx: view.getFloat64(offset + DIAMETER_OFFSET, true),
    localBounds: {
      minX: view.getFloat64(offset + MIN_X_OFFSET, true),
      minY: view.getFloat64(offset + MIN_Y_OFFSET, true),
      maxX: view.getFloat64(offset + MAX_X_OFFSET, true),
      maxY: view.getFloat64(offset + MAX_Y_OFFSET, true),
    },
    randomSeed: view.getUint32(offset + RANDOM_SEED_OFFSET, true),
    pointCount: view.getUint32(offset + POINT_COUNT_OFFSET, true),
    toolBehaviorVersion: view.getUint32(offset + TOOL_BEHAVIOR_VERSION_OFFSET, true),
    brushSnapshot: readValue(),
    color: readValue(),
    points: readValue(),
    sampledColors: readValue(),
    modifiers: readValue(),
    preservesAlpha: readValue(),
    isGeometric: readValue(),
    clipPath: readValue(),
  } as Stroke;
}
