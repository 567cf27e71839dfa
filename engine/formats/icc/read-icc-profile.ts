/** Reads matrix-based RGB profiles. Section numbers refer to ICC.1:2022. */
import { createDataView } from "@/engine/bytes";
import { hasSignature } from "@/engine/formats/import/signature";
import type { Matrix } from "@/engine/geometry/matrix";
import { interpolateLinear } from "@/engine/geometry/scalar";

const COLOR_SPACE_OFFSET = 16;
const TAG_TABLE_OFFSET = 128;
const TAG_ENTRY_BYTE_COUNT = 12;
/** The value of a tag follows its type signature and four reserved bytes. */
const TAG_HEADER_BYTE_COUNT = 8;
/** At this dark input, the sRGB curve is far from every common power function. */
const SRGB_PROBE = { input: 0.1, output: 0.010023, tolerance: 0.0005 };
const MIDTONE = 0.5;

export interface RgbEncoding {
  /** Maps linear RGB to XYZ with a D50 white point. */
  readonly rgbToXyz: Matrix;
  /** The exponent that linearizes a channel, or "srgb" for the curve of IEC 61966-2-1. */
  readonly gamma: number | "srgb";
}

/** Returns the offset of the tag's data (section 7.3). */
function getTagOffset(profile: Uint8Array, signature: string): number {
  const view = createDataView(profile);
  const tagCount = view.getUint32(TAG_TABLE_OFFSET);
  for (let index = 0; index < tagCount; index++) {
    const entryOffset = TAG_TABLE_OFFSET + 4 + index * TAG_ENTRY_BYTE_COUNT;
    const tagOffset = view.getUint32(entryOffset + 4);
    if (hasSignature(profile, signature, entryOffset)) return tagOffset;
  }
  throw new RangeError(`profile has no tag with signature "${signature}"`);
}

function readFixedPoint(view: DataView, offset: number): number {
  return view.getInt32(offset) / 0x10000;
}

/** Evaluates a curveType (section 10.6), or the power segment of a parametricCurveType (10.18). */
function evaluateToneCurve(profile: Uint8Array, input: number): number {
  const view = createDataView(profile);
  const tagOffset = getTagOffset(profile, "gTRC");
  const valueOffset = tagOffset + TAG_HEADER_BYTE_COUNT;
  const listOffset = valueOffset + 4;
  if (hasSignature(profile, "para", tagOffset)) {
    const readParameter = (index: number): number => readFixedPoint(view, listOffset + index * 4);
    const isPurePower = view.getUint16(valueOffset) === 0;
    return (isPurePower ? input : readParameter(1) * input + readParameter(2)) ** readParameter(0);
  }
  const entryCount = view.getUint32(valueOffset);
  const readEntry = (index: number): number => view.getUint16(listOffset + index * 2);
  if (entryCount === 0) return input;
  if (entryCount === 1) return input ** (readEntry(0) / 0x100);
  const position = input * (entryCount - 1);
  const index = Math.floor(position);
  return interpolateLinear(readEntry(index), readEntry(index + 1), position - index) / 0xffff;
}

function readGamma(profile: Uint8Array): RgbEncoding["gamma"] {
  const gamma = Math.log(evaluateToneCurve(profile, MIDTONE)) / Math.log(MIDTONE);
  if (!(gamma > 0 && Number.isFinite(gamma))) throw new RangeError(`gamma ${gamma} is invalid`);
  const probeError = Math.abs(evaluateToneCurve(profile, SRGB_PROBE.input) - SRGB_PROBE.output);
  return probeError < SRGB_PROBE.tolerance ? "srgb" : gamma;
}

function readPrimaries(profile: Uint8Array): Matrix {
  const view = createDataView(profile);
  const [red, green, blue] = ["rXYZ", "gXYZ", "bXYZ"].map((signature) => {
    const offset = getTagOffset(profile, signature) + TAG_HEADER_BYTE_COUNT;
    return [0, 4, 8].map((componentOffset) => readFixedPoint(view, offset + componentOffset));
  });
  return [red[0], green[0], blue[0], red[1], green[1], blue[1], red[2], green[2], blue[2]];
}

/** Returns null if `profile` is absent, malformed, not RGB, or based on lookup tables. */
export function readIccProfile(profile: Uint8Array | null | undefined): RgbEncoding | null {
  if (!profile || !hasSignature(profile, "RGB ", COLOR_SPACE_OFFSET)) return null;
  try {
    return { rgbToXyz: readPrimaries(profile), gamma: readGamma(profile) };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
