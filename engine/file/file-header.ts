import { getWords } from "@/engine/bytes";

import {
  areChecksumsEqual,
  type Checksum,
  CHECKSUM_WORD_COUNT,
  computeChecksum,
  readChecksum,
  WORD_BYTE_COUNT,
} from "./checksum";
import { DrawingFileError } from "./drawing-file-error";

export const FORMAT_VERSION = 1;

/** "\x89FILBERT". */
const SIGNATURE = [0x89, 0x46, 0x49, 0x4c, 0x42, 0x45, 0x52, 0x54];
const WORD_INDEXES = { version: 2, generation: 3, parentChecksum: 4, id: 6, checksum: 22 };
const ID_START_OFFSET = WORD_INDEXES.id * WORD_BYTE_COUNT;
const ID_END_OFFSET = WORD_INDEXES.checksum * WORD_BYTE_COUNT;

export const HEADER_BYTE_COUNT = (WORD_INDEXES.checksum + CHECKSUM_WORD_COUNT) * WORD_BYTE_COUNT;

export interface FileHeader {
  /** The id of the drawing. */
  readonly id: string;
  /** The count of compactions. */
  readonly generation: number;
  /** The final checksum of the previous generation. */
  readonly parentChecksum: Checksum;
}

export function hasDrawingFileSignature(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, offset) => bytes[offset] === byte);
}

export function readHeaderChecksum(bytes: Uint8Array): Checksum {
  return readChecksum(getWords(bytes.subarray(0, HEADER_BYTE_COUNT)), WORD_INDEXES.checksum);
}

export function encodeHeader({ id, generation, parentChecksum }: FileHeader): Uint8Array {
  const idBytes = new TextEncoder().encode(id);
  if (idBytes.length > ID_END_OFFSET - ID_START_OFFSET) {
    throw new RangeError(`id "${id}" exceeds ${ID_END_OFFSET - ID_START_OFFSET} bytes`);
  }
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const words = getWords(bytes);
  bytes.set(SIGNATURE);
  bytes.set(idBytes, ID_START_OFFSET);
  words[WORD_INDEXES.version] = FORMAT_VERSION;
  words[WORD_INDEXES.generation] = generation;
  words.set(parentChecksum, WORD_INDEXES.parentChecksum);
  words.set(computeChecksum(words, 0, WORD_INDEXES.checksum), WORD_INDEXES.checksum);
  return bytes;
}

export function decodeHeader(bytes: Uint8Array): FileHeader {
  if (!hasDrawingFileSignature(bytes)) {
    throw new DrawingFileError("notDrawing", "bytes do not start with the file signature");
  }
  const words = getWords(bytes.subarray(0, HEADER_BYTE_COUNT));
  const checksum = computeChecksum(words, 0, WORD_INDEXES.checksum);
  if (!areChecksumsEqual(checksum, readHeaderChecksum(bytes))) {
    throw new DrawingFileError("damaged", "header checksum does not match");
  }
  const version = words[WORD_INDEXES.version];
  if (version > FORMAT_VERSION) {
    const message = `version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`;
    throw new DrawingFileError("newerVersion", message);
  }
  const paddedId = new TextDecoder().decode(bytes.subarray(ID_START_OFFSET, ID_END_OFFSET));
  return {
    id: paddedId.split("\0")[0],
    generation: words[WORD_INDEXES.generation],
    parentChecksum: readChecksum(words, WORD_INDEXES.parentChecksum),
  };
}
