import { z } from "zod";

import { decodeHeader } from "@/engine/file/file-header";
import { decodeJson, encodeJson, hashStrings } from "@/services/library/json-bytes";

import { readLineage, type LoadedFile } from "./lineage";
import type { SyncPass } from "./sync-pass";

// A compacted file no longer shows which versions it continues, so a marker lists them. Without it,
// a device could not tell whether its last upload was continued or overwritten by the provider.

const MARKER_PREFIX = ".compactions/";
const markerSchema = z.array(z.string());

/** Call before `local` replaces `remote`. Has no effect unless `local` has a later generation. */
export async function writeCompactionMarker(
  pass: SyncPass,
  local: LoadedFile,
  remote: LoadedFile,
): Promise<void> {
  if (!hasLaterGeneration(local, remote)) return;
  const { id, version } = remote.entry.summary;
  const { versions } = readLineage(remote.bytes);
  await pass.remoteStore.write(`${getMarkerPrefix(id)}.${version}.json`, encodeJson([...versions]));
}

/** Reads no marker unless `file` has a later generation than `otherFile`. */
export async function readCompactedVersions(
  pass: SyncPass,
  file: LoadedFile,
  otherFile: LoadedFile,
): Promise<string[]> {
  if (!hasLaterGeneration(file, otherFile)) return [];
  const markers = listCompactionMarkers(pass, file.entry.summary.id).map(
    async (path) => decodeJson(await pass.remoteStore.read(path), markerSchema) ?? [],
  );
  return (await Promise.all(markers)).flat();
}

export function listCompactionMarkers({ auxiliaryPaths }: SyncPass, id: string): string[] {
  const prefix = getMarkerPrefix(id);
  return auxiliaryPaths.filter((path) => path.startsWith(prefix));
}

function hasLaterGeneration(file: LoadedFile, otherFile: LoadedFile): boolean {
  return decodeHeader(file.bytes).generation > decodeHeader(otherFile.bytes).generation;
}

function getMarkerPrefix(id: string): string {
  return MARKER_PREFIX + hashStrings(id);
}
