import type { Catalog } from "./catalog";
import { moveDrawing } from "./drawing-commands";
import {
  appendNameSuffix,
  findAvailableName,
  getCollisionKey,
  sanitizeFileName,
} from "./file-name";
import type { Library } from "./library";
import { isReadable, type Stack, type StackReference } from "./library-entry";
import { LibraryError } from "./library-error";
import { formatStackMetadataPath, TOP_LEVEL } from "./library-path";
import { listStackEntries, moveStackFiles, saveStack } from "./stack-files";
import type { StorageLocation } from "./storage-location";

export function createStack(
  library: Library,
  location: StorageLocation,
  name: string,
): Promise<Stack> {
  const catalog = library.catalogs[location];
  return catalog.runExclusively(async () => {
    const order = Math.max(-1, ...catalog.listStacks().map((stack) => stack.order)) + 1;
    const id = library.services.ids.createUuid();
    const stack = { id, location, stackName: findStackName(catalog, name), isLocked: false, order };
    await saveStack(catalog, stack);
    return stack;
  });
}

export function renameStack(
  library: Library,
  reference: StackReference,
  name: string,
): Promise<void> {
  return runWithStack(library, reference, async (catalog, stack) => {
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
export function removeStack(library: Library, reference: StackReference): Promise<void> {
  return runWithStack(library, reference, (catalog, stack) =>
    moveStackFiles(catalog, stack, TOP_LEVEL),
  );
}

/** Swaps the stack with its neighbor, if it has one at `indexOffset`. */
export function reorderStack(
  library: Library,
  { location, id }: StackReference,
  indexOffset: 1 | -1,
): Promise<void> {
  const catalog = library.catalogs[location];
  return catalog.runExclusively(async () => {
    const stacks = catalog.listStacks();
    const index = stacks.findIndex((stack) => stack.id === id);
    const neighborIndex = index + indexOffset;
    if (index < 0 || neighborIndex < 0 || neighborIndex >= stacks.length) return;
    [stacks[index], stacks[neighborIndex]] = [stacks[neighborIndex], stacks[index]];
    for (const [order, stack] of stacks.entries()) {
      if (stack.order !== order) await saveStack(catalog, { ...stack, order });
    }
  });
}

/** False for a picked directory, in which every file is visible to other apps. */
export function canLockInLocation({ services }: Library, location: StorageLocation): boolean {
  return location === "device" || services.remoteLocations[location].appContainer !== null;
}

/** Moves the stack to the device if `canLockInLocation` is false for its location. */
export function addStackLock(library: Library, reference: StackReference): Promise<Stack> {
  if (!canLockInLocation(library, reference.location)) return lockOnDevice(library, reference);
  // An authentication for an earlier lock of this stack must not apply to this one.
  library.locks.relockStacks();
  return runWithStack(library, reference, async (catalog, stack) => {
    const lockedStack = { ...stack, isLocked: true };
    await moveStackFiles(catalog, stack, lockedStack);
    return lockedStack;
  });
}

export function removeStackLock(library: Library, reference: StackReference): Promise<void> {
  return runWithStack(library, reference, async (catalog, stack) => {
    if (stack.isLocked) await moveStackFiles(catalog, stack, { ...stack, isLocked: false });
  });
}

async function lockOnDevice(library: Library, reference: StackReference): Promise<Stack> {
  const catalog = library.catalogs[reference.location];
  const stack = await runWithStack(library, reference, async (_, currentStack) => currentStack);
  const deviceStack = await createStack(library, "device", stack.stackName);
  const lockedStack = await addStackLock(library, deviceStack);
  const entries = listStackEntries(catalog, stack);
  for (const entry of entries.filter(isReadable)) await moveDrawing(library, entry, lockedStack);
  await catalog.runExclusively(() => catalog.deleteStackMetadata(formatStackMetadataPath(stack)));
  return lockedStack;
}

/** Finds the stack by its id, because a sync may have renamed or locked it since it was displayed. */
function runWithStack<Result>(
  library: Library,
  { location, id }: StackReference,
  task: (catalog: Catalog, stack: Stack) => Promise<Result>,
): Promise<Result> {
  const catalog = library.catalogs[location];
  return catalog.runExclusively(async () => {
    const stack = catalog.listStacks().find((candidate) => candidate.id === id);
    if (!stack) throw new LibraryError("stackMissing", `${location}/${id}`);
    library.locks.assertAccessible(stack);
    return task(catalog, stack);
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
