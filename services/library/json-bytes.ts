import type { z } from "zod";

import { createContentBlob } from "@/engine/content-blob";
import type { FileSystem } from "@/services/file-system";

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** The result is a safe file name even if `values` are untrusted, and does not reveal them. */
export function hashStrings(...values: readonly string[]): string {
  return createContentBlob(encodeJson(values)).hash;
}

/** Returns null if `bytes` is truncated or does not match `schema`. */
export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return null;
  }
}

/** Resolves with null if the file is missing or invalid. */
export async function readJsonFile<Value>(
  fileSystem: FileSystem,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  if (!(await fileSystem.getFileInfo(path))) return null;
  return decodeJson(await fileSystem.readFile(path), schema);
}
