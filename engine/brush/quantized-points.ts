import { clamp } from "@/engine/geometry/scalar";

import { RESPONSE_TABLE_MAX_INDEX } from "./response-curve";
import type { StrokeSample } from "./stroke-data";

export const QUANTA_PER_SCREEN_POINT = 8;
export const ANGLE_QUANTUM_RAD = Math.PI / 180;
export const WIDTH_SCALE_QUANTUM = 1 / 256;
const PRESSURE_QUANTUM = 1 / RESPONSE_TABLE_MAX_INDEX;
const TILT_QUANTUM_RAD = Math.PI / 2 / RESPONSE_TABLE_MAX_INDEX;

/** The points of a stroke as one array of integers per channel. */
export interface QuantizedPoints {
  /** One unit of `x` and `y` is 2 to this power, in canvas pixels. */
  readonly quantumExponent: number;
  /** True if the input device reported no pressure. */
  readonly isFinger: boolean;
  readonly x: number[];
  readonly y: number[];
  readonly pressure: number[];
  readonly tilt: number[];
  readonly azimuth: number[];
  readonly roll: number[];
  readonly widthScale: number[];
}

export interface TimedPoints extends QuantizedPoints {
  /** Relative to the first point. */
  readonly timeMs: number[];
}

/** `screenScale` is screen points per canvas pixel. It sets the precision of positions. */
export function createQuantizedPoints(screenScale: number, isFinger: boolean): TimedPoints {
  return {
    quantumExponent: Math.round(Math.log2(1 / (screenScale * QUANTA_PER_SCREEN_POINT))),
    isFinger,
    x: [],
    y: [],
    timeMs: [],
    pressure: [],
    tilt: [],
    azimuth: [],
    roll: [],
    widthScale: [],
  };
}

export function getQuantumPx(points: QuantizedPoints): number {
  return 2 ** points.quantumExponent;
}

/** Returns the approximate canvas size of one screen point at the time of drawing. */
export function getScreenPointPx(points: QuantizedPoints): number {
  return getQuantumPx(points) * QUANTA_PER_SCREEN_POINT;
}

export function writeSample(points: TimedPoints, index: number, sample: StrokeSample): void {
  const quantumPx = getQuantumPx(points);
  points.x[index] = quantizeValue(sample.x, quantumPx);
  points.y[index] = quantizeValue(sample.y, quantumPx);
  points.timeMs[index] = quantizeValue(sample.timeMs, 1);
  points.pressure[index] = quantizeValue(clamp(sample.pressure, 0, 1), PRESSURE_QUANTUM);
  points.tilt[index] = quantizeValue(clamp(sample.tiltRad, 0, Math.PI / 2), TILT_QUANTUM_RAD);
  points.azimuth[index] = quantizeValue(sample.azimuthRad, ANGLE_QUANTUM_RAD);
  points.roll[index] = quantizeValue(sample.rollRad, ANGLE_QUANTUM_RAD);
  points.widthScale[index] = quantizeValue(sample.widthScale ?? 1, WIDTH_SCALE_QUANTUM);
}

export function readSample(points: TimedPoints, index: number): StrokeSample {
  const quantumPx = getQuantumPx(points);
  return {
    x: points.x[index] * quantumPx,
    y: points.y[index] * quantumPx,
    timeMs: points.timeMs[index],
    pressure: points.pressure[index] * PRESSURE_QUANTUM,
    tiltRad: points.tilt[index] * TILT_QUANTUM_RAD,
    azimuthRad: points.azimuth[index] * ANGLE_QUANTUM_RAD,
    rollRad: points.roll[index] * ANGLE_QUANTUM_RAD,
    widthScale: points.widthScale[index] * WIDTH_SCALE_QUANTUM,
  };
}

/** Maps NaN and negative zero to 0, because the codec represents neither. */
function quantizeValue(value: number, quantum: number): number {
  return Math.round(value / quantum) || 0;
}
