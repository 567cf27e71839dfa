import { hashStrings } from "./json-bytes";
import {
  isSameDirectory,
  type DrawingEntry,
  type LibraryDirectory,
  type Stack,
} from "./library-entry";
import {
  formatStackMetadataPath,
  isLockedPath,
  isStackDirectory,
  parseStackMetadataPath,
  type StackDirectory,
} from "./library-path";
import { createDefaultMetadata, isOriginalPath, type StackMetadata } from "./stack-metadata";
import type { StorageLocation } from "./storage-location";

/**
 * Returns the stacks of a location in the gallery's order, with distinct ids. A stack exists while
 * it has a metadata file or a drawing that is not deleted.
 */
export function listStacks(
  location: StorageLocation,
  drawings: readonly DrawingEntry[],
  metadataByPath: ReadonlyMap<string, StackMetadata>,
): Stack[] {
  const metadataPaths = new Set([
    ...listPathsByIdPriority(metadataByPath),
    ...drawings.filter((drawing) => !drawing.isDeleted).map(formatStackMetadataPath),
  ]);
  const stacks: Stack[] = [];
  for (const path of metadataPaths) {
    const directory = parseStackMetadataPath(path);
    if (!directory) continue;
    const { id, order } = metadataByPath.get(path) ?? createDefaultMetadata(directory);
    stacks.push({ ...directory, location, id: findAvailableId(id, directory, stacks), order });
  }
  return stacks.sort(
    (first, second) =>
      first.order - second.order || first.stackName.localeCompare(second.stackName),
  );
}

/**
 * Returns the id of the stack that contains a drawing or is at `directory`, or null at the top
 * level. A directory with only deleted drawings has the id that a restore would give it.
 */
export function getStackId(directory: LibraryDirectory, stacks: readonly Stack[]): string | null {
  if (!isStackDirectory(directory)) return null;
  const stack = stacks.find((candidate) => isSameDirectory(candidate, directory));
  if (stack) return stack.id;
  const locationStacks = stacks.filter(({ location }) => location === directory.location);
  return findAvailableId(createDefaultMetadata(directory).id, directory, locationStacks);
}

/** Of several files with one id, the first keeps it. A copy's name extends that of its original. */
function listPathsByIdPriority(metadataByPath: ReadonlyMap<string, StackMetadata>): string[] {
  return [...metadataByPath]
    .map(([path, metadata]) => ({ path, isOriginal: isOriginalPath(metadata, path) }))
    .sort(
      (first, second) =>
        Number(second.isOriginal) - Number(first.isOriginal) ||
        Number(isLockedPath(second.path)) - Number(isLockedPath(first.path)) ||
        first.path.length - second.path.length ||
        (first.path < second.path ? -1 : 1),
    )
    .map(({ path }) => path);
}

function findAvailableId(id: string, directory: StackDirectory, stacks: readonly Stack[]): string {
  if (!stacks.some((stack) => stack.id === id)) return id;
  return findAvailableId(hashStrings(id, formatStackMetadataPath(directory)), directory, stacks);
}
