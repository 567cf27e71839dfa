import type { CanvasSettings } from "@/engine/drawing/drawing";

import { createValueDecoder } from "./value-decoder";
import { encodeValue } from "./value-encoder";
import { createValueTable } from "./value-table";

/** The payload of a metadata record. Its references are relative to it, so it decodes alone. */
export interface MetadataPayload extends CanvasSettings {
  readonly createdAtMs: number;
  /** Set while the drawing is in Recently Deleted. */
  readonly deletedAtMs: number | null;
  /** PNG bytes. */
  readonly thumbnail: Uint8Array | null;
  /** True if there is no thumbnail, or if the drawing changed after it was rendered. */
  readonly isThumbnailStale: boolean;
  /** The length of the animation when the thumbnail was rendered. 0 or absent for a still drawing. */
  readonly durationMs?: number;
  readonly hasModel?: boolean;
  /** True for a copy of a drawing that ships with the app. */
  readonly isSample?: boolean;
}

export function encodeMetadataPayload(metadata: MetadataPayload): Uint8Array {
  return encodeValue(metadata, createValueTable(), 0);
}

export function decodeMetadataPayload(payload: Uint8Array): MetadataPayload {
  const metadata = createValueDecoder(createValueTable(payload)).decodeValue(0) as MetadataPayload;
  // A copy lets the caller keep the thumbnail without keeping the buffer of the file.
  return { ...metadata, thumbnail: metadata.thumbnail && new Uint8Array(metadata.thumbnail) };
}
