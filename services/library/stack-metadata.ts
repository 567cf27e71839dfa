import { z } from "zod";

import type { DrawingStore } from "@/services/drawing-store";

import { decodeJson, hashStrings } from "./json-bytes";
import { formatStackMetadataPath, type StackDirectory } from "./library-path";

/**
 * `stackName` and `isLocked` record the directory that the file was written for, which tells an
 * original from a copy. Only the directory itself decides the stack's name and lock.
 */
export const stackMetadataSchema = z.object({
  id: z.string().min(1),
  stackName: z.string(),
  isLocked: z.boolean(),
  order: z.number(),
});

export type StackMetadata = z.infer<typeof stackMetadataSchema>;

/** Resolves with null if the file is truncated or invalid. */
export async function readStackMetadata(
  store: DrawingStore,
  path: string,
): Promise<StackMetadata | null> {
  return decodeJson(await store.read(path), stackMetadataSchema);
}

/** For a directory without a valid file. Every device derives the same id, so nothing is written. */
export function createDefaultMetadata({ stackName, isLocked }: StackDirectory): StackMetadata {
  const id = hashStrings(formatStackMetadataPath({ stackName, isLocked }));
  return { id, stackName, isLocked, order: 0 };
}

/** False if a file browser copied or moved the file to `path`. */
export function isOriginalPath(metadata: StackMetadata, path: string): boolean {
  return formatStackMetadataPath(metadata).normalize() === path.normalize();
}
