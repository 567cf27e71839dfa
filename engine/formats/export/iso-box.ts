import { concatenateBytes } from "@/engine/bytes";

import { encodeText, encodeUint32BigEndian } from "./binary-fields";

export const BOX_HEADER_BYTE_COUNT = 8;

/** ISO/IEC 14496-12, section 4.2. */
export function encodeBoxHeader(type: string, payloadByteCount: number): Uint8Array {
  return concatenateBytes([
    encodeUint32BigEndian(BOX_HEADER_BYTE_COUNT + payloadByteCount),
    encodeText(type),
  ]);
}

export function encodeBox(type: string, ...fields: Uint8Array[]): Uint8Array {
  const payload = concatenateBytes(fields);
  return concatenateBytes([encodeBoxHeader(type, payload.length), payload]);
}
