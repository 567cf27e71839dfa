import { getWords } from "@/engine/bytes";
import { CHECKSUM_WORD_COUNT, computeChecksum, WORD_BYTE_COUNT } from "@/engine/file/checksum";
import { HEADER_BYTE_COUNT } from "@/engine/file/file-header";

const VERSION_WORD_INDEX = 2;
const CHECKSUM_WORD_INDEX = HEADER_BYTE_COUNT / WORD_BYTE_COUNT - CHECKSUM_WORD_COUNT;

/** Returns a copy of a drawing file that cannot be opened but can be recovered. */
export function corruptHeader(bytes: Uint8Array): Uint8Array {
  const corruptBytes = bytes.slice();
  corruptBytes[HEADER_BYTE_COUNT / 2] ^= 0xff;
  return corruptBytes;
}

/** Returns a copy of a drawing file with the header that the next format version would write. */
export function incrementFormatVersion(bytes: Uint8Array): Uint8Array {
  const newerBytes = bytes.slice();
  const words = getWords(newerBytes);
  words[VERSION_WORD_INDEX]++;
  words.set(computeChecksum(words, 0, CHECKSUM_WORD_INDEX), CHECKSUM_WORD_INDEX);
  return newerBytes;
}
