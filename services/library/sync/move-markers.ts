import { millisecondsInDay } from "date-fns/constants";

import { hashStrings } from "@/services/library/json-bytes";
import type { ReadableEntry } from "@/services/library/library-entry";

import type { SyncPass } from "./sync-pass";

// A remote move writes the new file and then deletes the old one, so another device can see both.
// An empty marker, written first, distinguishes the old file from a copy that the user made.

const MARKER_PREFIX = ".moves/";
const MARKER_LIFETIME_MS = 30 * millisecondsInDay;

export function writeMoveMarker(pass: SyncPass, source: ReadableEntry): Promise<void> {
  const path = getMarkerPrefix(source) + pass.services.clock.getTimeMs();
  return pass.remoteStore.write(path, new Uint8Array());
}

export function listMoveMarkers({ auxiliaryPaths }: SyncPass, entry: ReadableEntry): string[] {
  const prefix = getMarkerPrefix(entry);
  return auxiliaryPaths.filter((path) => path.startsWith(prefix));
}

export async function deleteExpiredMoveMarkers(pass: SyncPass): Promise<void> {
  const nowMs = pass.services.clock.getTimeMs();
  for (const path of pass.auxiliaryPaths.filter((path) => path.startsWith(MARKER_PREFIX))) {
    const createdAtMs = Number(path.split("_").at(-1));
    if (nowMs - createdAtMs > MARKER_LIFETIME_MS) await pass.remoteStore.delete(path);
  }
}

function getMarkerPrefix({ collisionKey, summary }: ReadableEntry): string {
  return `${MARKER_PREFIX}${hashStrings(collisionKey, summary.version)}_`;
}
