import { getWords } from "@/engine/bytes";

import { areChecksumsEqual, CHECKSUM_BYTE_COUNT, readChecksum } from "./checksum";
import type { ReadableDrawingFile } from "./drawing-file";
import { type FileSummary, readFileSummary } from "./file-summary";

/** "ahead" means that the first file continues the second, and "behind" the reverse. */
export type FileRelation = "same" | "ahead" | "behind" | "diverged";

/** Returns true if `file` has every record of `ancestor`, or is the result of compacting it. */
async function isContinuation(
  file: ReadableDrawingFile,
  { header, lastRecord }: FileSummary,
  ancestor: FileSummary,
): Promise<boolean> {
  const { endOffset, checksum } = ancestor.lastRecord;
  if (header.generation > ancestor.header.generation) {
    return areChecksumsEqual(header.parentChecksum, checksum);
  }
  if (lastRecord.endOffset < endOffset) return false;
  const bytes = await file.readBytes(endOffset - CHECKSUM_BYTE_COUNT, CHECKSUM_BYTE_COUNT);
  return areChecksumsEqual(readChecksum(getWords(bytes), 0), checksum);
}

/** Compares the checksum chains by ranged reads, ignoring torn appends. Throws a DrawingFileError. */
export async function compareDrawingFiles(
  firstFile: ReadableDrawingFile,
  secondFile: ReadableDrawingFile,
): Promise<FileRelation> {
  const first = await readFileSummary(firstFile);
  const second = await readFileSummary(secondFile);
  if (areChecksumsEqual(first.lastRecord.checksum, second.lastRecord.checksum)) return "same";
  if (await isContinuation(firstFile, first, second)) return "ahead";
  if (await isContinuation(secondFile, second, first)) return "behind";
  return "diverged";
}
