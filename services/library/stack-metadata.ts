import { z } from "zod";

import type { DrawingStore } from "@/services/drawing-store";

import { decodeJson, encodeJson } from "./json-bytes";
import { getDirectoryId, type DrawingEntry, type Stack } from "./library-entry";
import { parseStackMetadataPath, type ParentDirectory } from "./library-path";
import type { StorageLocation } from "./storage-location";

/** The order of a directory that was created in a file browser, and so has no metadata file. */
export const DEFAULT_STACK_ORDER = 0;

const stackMetadataSchema = z.object({ order: z.number() });

export function encodeStackMetadata(order: number): Uint8Array {
  return encodeJson({ order });
}

/** Resolves with null if the file is truncated or invalid. */
export async function readStackOrder(store: DrawingStore, path: string): Promise<number | null> {
  return decodeJson(await store.read(path), stackMetadataSchema)?.order ?? null;
}

/** A stack exists while it has a metadata file or a drawing that is not deleted. */
export function listStacks(
  location: StorageLocation,
  drawings: readonly DrawingEntry[],
  ordersByMetadataPath: ReadonlyMap<string, number>,
): Stack[] {
  const stacksById = new Map<string, Stack>();

  function addStack(directory: ParentDirectory | null, order: number): void {
    if (!directory?.stackName) return;
    const stack = { location, stackName: directory.stackName, isLocked: directory.isLocked, order };
    stacksById.set(getDirectoryId(stack), stack);
  }

  for (const drawing of drawings) if (!drawing.isDeleted) addStack(drawing, DEFAULT_STACK_ORDER);
  for (const [path, order] of ordersByMetadataPath) addStack(parseStackMetadataPath(path), order);
  return [...stacksById.values()].sort(
    (first, second) =>
      first.order - second.order || first.stackName.localeCompare(second.stackName),
  );
}
