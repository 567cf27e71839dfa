import type { Catalog } from "./catalog";
import { moveDrawing } from "./drawing-commands";
import {
  appendNameSuffix,
  findAvailableName,
  getCollisionKey,
  sanitizeFileName,
} from "./file-name";
import type { Library } from "./library";
import { isReadable, isSameDirectory, type Stack } from "./library-entry";
import { formatStackMetadataPath, TOP_LEVEL } from "./library-path";
import { listStackEntries, moveStackFiles } from "./stack-files";
import type { StorageLocation } from "./storage-location";

export function createStack(
  library: Library,
  location: StorageLocation,
  name: string,
): Promise<Stack> {
  const catalog = library.catalogs[location];
  return catalog.runExclusively(async () => {
    const order = Math.max(-1, ...catalog.listStacks().map((stack) => stack.order)) + 1;
    const stack = { location, stackName: findStackName(catalog, name), isLocked: false, order };
    await catalog.writeStackOrder(formatStackMetadataPath(stack), order);
    return stack;
  });
}

export function renameStack(library: Library, stack: Stack, name: string): Promise<void> {
  return runWithStack(library, stack, async (catalog) => {
    const safeName = sanitizeFileName(name);
    if (safeName === stack.stackName) return;
    // On a case-insensitive volume, a change of case needs an intermediate directory.
    const isCaseChange = getCollisionKey(safeName) === getCollisionKey(stack.stackName);
    const source = isCaseChange
      ? await moveToName(catalog, stack, appendNameSuffix(safeName, "2"))
      : stack;
    await moveToName(catalog, source, safeName);
  });
}

/** Moves the stack's drawings to the top level. None is deleted. */
export function removeStack(library: Library, stack: Stack): Promise<void> {
  return runWithStack(library, stack, (catalog) => moveStackFiles(catalog, stack, TOP_LEVEL));
}

/** Swaps the stack with its neighbor, if it has one at `indexOffset`. */
export function reorderStack(library: Library, stack: Stack, indexOffset: 1 | -1): Promise<void> {
  const catalog = library.catalogs[stack.location];
  return catalog.runExclusively(async () => {
    const stacks = catalog.listStacks();
    const index = stacks.findIndex((other) => isSameDirectory(other, stack));
    const neighborIndex = index + indexOffset;
    if (index < 0 || neighborIndex < 0 || neighborIndex >= stacks.length) return;
    [stacks[index], stacks[neighborIndex]] = [stacks[neighborIndex], stacks[index]];
    for (const [order, other] of stacks.entries()) {
      if (other.order !== order)
        await catalog.writeStackOrder(formatStackMetadataPath(other), order);
    }
  });
}

/** False for a picked directory, in which every file is visible to other apps. */
export function canLockInLocation({ services }: Library, location: StorageLocation): boolean {
  return location === "device" || services.remoteLocations[location].appContainer !== null;
}

/** Moves the stack to the device if `canLockInLocation` is false for its location. */
export async function addStackLock(library: Library, stack: Stack): Promise<Stack> {
  if (!canLockInLocation(library, stack.location)) return lockOnDevice(library, stack);
  const lockedStack = { ...stack, isLocked: true };
  // An earlier authentication for a stack of the same name must not apply to this lock.
  library.locks.relockStacks();
  await runWithStack(library, stack, (catalog) => moveStackFiles(catalog, stack, lockedStack));
  return lockedStack;
}

export function removeStackLock(library: Library, stack: Stack): Promise<void> {
  return runWithStack(library, stack, (catalog) =>
    moveStackFiles(catalog, stack, { ...stack, isLocked: false }),
  );
}

async function lockOnDevice(library: Library, stack: Stack): Promise<Stack> {
  const deviceStack = await createStack(library, "device", stack.stackName);
  const lockedStack = await addStackLock(library, deviceStack);
  const entries = listStackEntries(library.catalogs[stack.location], stack);
  for (const entry of entries.filter(isReadable)) await moveDrawing(library, entry, lockedStack);
  await runWithStack(library, stack, (catalog) =>
    catalog.writeStackOrder(formatStackMetadataPath(stack), undefined),
  );
  return lockedStack;
}

function runWithStack(
  library: Library,
  stack: Stack,
  task: (catalog: Catalog) => Promise<void>,
): Promise<void> {
  const catalog = library.catalogs[stack.location];
  return catalog.runExclusively(async () => {
    library.locks.assertAccessible(stack);
    await task(catalog);
  });
}

async function moveToName(catalog: Catalog, stack: Stack, name: string): Promise<Stack> {
  const renamedStack = { ...stack, stackName: findStackName(catalog, name) };
  await moveStackFiles(catalog, stack, renamedStack);
  return renamedStack;
}

function findStackName(catalog: Catalog, name: string): string {
  const takenKeys = new Set([
    ...catalog.listStacks().map((stack) => getCollisionKey(stack.stackName)),
    ...catalog.listEntries().map((entry) => entry.collisionKey),
  ]);
  const isTaken = (candidate: string): boolean => takenKeys.has(getCollisionKey(candidate));
  return findAvailableName(sanitizeFileName(name), isTaken);
}
