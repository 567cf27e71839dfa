import { millisecondsInDay } from "date-fns/constants";

import { getCollisionKey } from "@/services/library/file-name";
import { hashStrings } from "@/services/library/json-bytes";
import type { ReadableEntry } from "@/services/library/library-entry";

import type { SyncPass } from "./sync-pass";

// A remote move writes the new file and then deletes the old one, so another device can see both.
// An empty marker, written first, distinguishes the old file from a copy that the user made. It also
// shows which drawing last had the path, after a provider has overwritten one drawing with another.

const MARKER_PREFIX = ".moves/";
const MARKER_LIFETIME_MS = 30 * millisecondsInDay;

export async function writeMoveMarker(pass: SyncPass, source: ReadableEntry): Promise<void> {
  const path = getMarkerPrefix(source) + pass.services.clock.getTimeMs();
  await pass.remoteStore.write(path, new Uint8Array());
  pass.auxiliaryPaths.push(path);
}

export function listMoveMarkers({ auxiliaryPaths }: SyncPass, entry: ReadableEntry): string[] {
  const prefix = getMarkerPrefix(entry);
  return auxiliaryPaths.filter((path) => path.startsWith(prefix));
}

/** Returns the markers of the drawings other than `id` that have left `path`. */
export function listOtherMoveMarkers(pass: SyncPass, path: string, id: string): string[] {
  const pathPrefix = getPathPrefix(path);
  const drawingPrefix = getDrawingPrefix(path, id);
  return pass.auxiliaryPaths.filter(
    (markerPath) => markerPath.startsWith(pathPrefix) && !markerPath.startsWith(drawingPrefix),
  );
}

export async function deleteExpiredMoveMarkers(pass: SyncPass): Promise<void> {
  const nowMs = pass.services.clock.getTimeMs();
  for (const path of pass.auxiliaryPaths.filter((path) => path.startsWith(MARKER_PREFIX))) {
    const createdAtMs = Number(path.split("_").at(-1));
    if (nowMs - createdAtMs > MARKER_LIFETIME_MS) await pass.remoteStore.delete(path);
  }
}

function getPathPrefix(path: string): string {
  return `${MARKER_PREFIX}${hashStrings(getCollisionKey(path))}_`;
}

function getDrawingPrefix(path: string, id: string): string {
  return `${getPathPrefix(path)}${hashStrings(id)}_`;
}

function getMarkerPrefix({ path, summary }: ReadableEntry): string {
  return `${getDrawingPrefix(path, summary.id)}${summary.version}_`;
}
