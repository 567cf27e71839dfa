/**
 * The layout of a storage location:
 *
 *     [.locked/][<stack>/][.deleted/]<name>.filbert
 *     [.locked/]<stack>/.stack.json
 */
import { findAvailableName, getCollisionKey } from "./file-name";

export const DRAWING_EXTENSION = ".filbert";
const LOCKED_DIRECTORY = ".locked";
const DELETED_DIRECTORY = ".deleted";
const STACK_METADATA_FILE = ".stack.json";

/** A stack's directory, or the top level of a location if `stackName` is null. */
export interface ParentDirectory {
  readonly stackName: string | null;
  readonly isLocked: boolean;
}

export interface StackDirectory extends ParentDirectory {
  readonly stackName: string;
}

export const TOP_LEVEL: ParentDirectory = { stackName: null, isLocked: false };

export interface DrawingPathParts extends ParentDirectory {
  readonly name: string;
  readonly isDeleted: boolean;
}

export function isStackDirectory(directory: ParentDirectory): directory is StackDirectory {
  return directory.stackName !== null;
}

export function isLockedPath(path: string): boolean {
  return path.startsWith(`${LOCKED_DIRECTORY}/`);
}

export function formatDrawingPath(parts: DrawingPathParts): string {
  const deletedPrefix = parts.isDeleted ? `${DELETED_DIRECTORY}/` : "";
  return formatDirectoryPrefix(parts) + deletedPrefix + parts.name + DRAWING_EXTENSION;
}

/** Returns null if `path` is not a drawing of the library. */
export function parseDrawingPath(path: string): DrawingPathParts | null {
  const segments = path.split("/");
  const fileName = segments.pop() ?? "";
  if (!fileName.endsWith(DRAWING_EXTENSION) || fileName.startsWith(".")) return null;
  const isDeleted = segments.at(-1) === DELETED_DIRECTORY;
  const directory = parseDirectory(isDeleted ? segments.slice(0, -1) : segments);
  const name = fileName.slice(0, -DRAWING_EXTENSION.length);
  return directory && { ...directory, name, isDeleted };
}

export function formatStackMetadataPath(directory: ParentDirectory): string {
  return formatDirectoryPrefix(directory) + STACK_METADATA_FILE;
}

/** Returns null if `path` is not the metadata file of a stack. */
export function parseStackMetadataPath(path: string): StackDirectory | null {
  if (!path.endsWith(`/${STACK_METADATA_FILE}`)) return null;
  const directory = parseDirectory(path.split("/").slice(0, -1));
  return directory && isStackDirectory(directory) ? directory : null;
}

/** Returns the path of `parts`, with a numbered name if one of `existingFiles` occupies it. */
export function findAvailablePath(
  parts: DrawingPathParts,
  existingFiles: readonly { readonly collisionKey: string }[],
): string {
  const takenKeys = new Set(existingFiles.map((file) => file.collisionKey));
  const formatPath = (name: string): string => formatDrawingPath({ ...parts, name });
  const isTaken = (name: string): boolean => takenKeys.has(getCollisionKey(formatPath(name)));
  return formatPath(findAvailableName(parts.name, isTaken));
}

export function formatDirectoryPrefix({ stackName, isLocked }: ParentDirectory): string {
  if (stackName === null) return "";
  return isLocked ? `${LOCKED_DIRECTORY}/${stackName}/` : `${stackName}/`;
}

/** A nested directory, which only a file browser can create, is one stack named "Outer/Inner". */
function parseDirectory(segments: readonly string[]): ParentDirectory | null {
  if (segments.length === 0) return TOP_LEVEL;
  const isLocked = segments[0] === LOCKED_DIRECTORY;
  const nameSegments = isLocked ? segments.slice(1) : segments;
  const isHidden = nameSegments.some((segment) => segment.startsWith("."));
  if (isHidden || nameSegments.length === 0) return null;
  return { stackName: nameSegments.join("/"), isLocked };
}
