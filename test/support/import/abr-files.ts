import { encodeUint32, joinBytes, repeatPixel } from "./image-files";

/** Encoded values by key. See "Descriptor structure" in the Photoshop File Formats Specification. */
type Fields = Record<string, Uint8Array>;

const TIP_ID = "tip";
const TRUE = joinBytes("bool", [1]);
const CONTROL_INDEXES = { off: 0, penPressure: 2, direction: 6 };

function encodeKey(key: string) {
  return joinBytes(encodeUint32(key.length), key);
}

function encodeDescriptor(classId: string, fields: Fields) {
  const entries = Object.entries(fields);
  const items = entries.flatMap(([key, value]) => [encodeKey(key), value]);
  return joinBytes(encodeUint32(0), encodeKey(classId), encodeUint32(entries.length), ...items);
}

function encodeObject(classId: string, fields: Fields) {
  return joinBytes("Objc", encodeDescriptor(classId, fields));
}

function encodeText(text: string) {
  return joinBytes("TEXT", encodeUint32(text.length), Buffer.from(text, "utf16le").swap16());
}

function encodeQuantity(value: number, unit: "#Pxl" | "#Prc" | "#Ang") {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return joinBytes("UntF", unit, bytes);
}

function encodeDynamics(control: keyof typeof CONTROL_INDEXES) {
  return encodeObject("brVr", {
    bVTy: joinBytes("long", encodeUint32(CONTROL_INDEXES[control])),
    jitter: encodeQuantity(0, "#Prc"),
  });
}

function encodeBlock(content: Uint8Array) {
  return joinBytes(encodeUint32(content.length), content, new Uint8Array(-content.length & 3));
}

const TIP_FIELDS = {
  Dmtr: encodeQuantity(30, "#Pxl"),
  Angl: encodeQuantity(90, "#Ang"),
  Rndn: encodeQuantity(50, "#Prc"),
  Intr: TRUE,
  Spcn: encodeQuantity(20, "#Prc"),
};

export const SAMPLED_TIP: Fields = {
  Brsh: encodeObject("sampledBrush", { ...TIP_FIELDS, sampledData: encodeText(TIP_ID) }),
};

export const COMPUTED_TIP: Fields = {
  Brsh: encodeObject("computedBrush", { ...TIP_FIELDS, Hrdn: encodeQuantity(75, "#Prc") }),
};

/** Pressure scales the size down to 25%, and the tip follows the stroke. */
export const SHAPE_DYNAMICS: Fields = {
  useTipDynamics: TRUE,
  minimumDiameter: encodeQuantity(25, "#Prc"),
  szVr: encodeDynamics("penPressure"),
  angleDynamics: encodeDynamics("direction"),
  roundnessDynamics: encodeDynamics("off"),
};

/** Returns a file of version 6 or later, with a 4×2 sample and one brush named "Chalk". */
export function createDescriptorAbrFile(fields: Fields, version = 10, minorVersion = 2) {
  const sample = joinBytes(
    [TIP_ID.length],
    TIP_ID,
    new Uint8Array(minorVersion === 1 ? 10 : 264),
    [0, 0, 2, 4].flatMap(encodeUint32),
    [0, 8, 0],
    repeatPixel([255], 8),
  );
  const brush = encodeObject("brushPreset", { "Nm  ": encodeText("Chalk"), ...fields });
  const root = encodeDescriptor("null", { Brsh: joinBytes("VlLs", encodeUint32(1), brush) });
  return joinBytes(
    [0, version, 0, minorVersion],
    "8BIMsamp",
    encodeBlock(encodeBlock(sample)),
    "8BIMdesc",
    encodeBlock(joinBytes(encodeUint32(16), root)),
  );
}
