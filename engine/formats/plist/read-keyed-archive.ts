import { z } from "zod";

import { PlistUid, readBinaryPlist } from "./read-binary-plist";

const archiveSchema = z.object({
  $objects: z.array(z.unknown()),
  $top: z.object({ root: z.instanceof(PlistUid) }),
});

function isDictionary(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !(value instanceof Uint8Array);
}

/**
 * Returns the root object of an NSKeyedArchiver file, with Foundation's strings, data and arrays
 * unwrapped. The result may contain cycles.
 */
export function readKeyedArchive(bytes: Uint8Array): unknown {
  const { $objects: objects, $top: top } = archiveSchema.parse(readBinaryPlist(bytes));
  const resolvedObjects = new Map<unknown, unknown>();

  function resolveValue(value: unknown): unknown {
    if (!(value instanceof PlistUid)) return value;
    const object = objects[value.index];
    if (!isDictionary(object)) return object === "$null" ? null : object;
    return resolvedObjects.get(object) ?? resolveInstance(object);
  }

  /** Registers a container before its members, so that a member can refer back to it. */
  function resolveInstance(instance: Record<string, unknown>): unknown {
    const wrappedValue = instance["NS.string"] ?? instance["NS.data"];
    if (wrappedValue !== undefined) return resolveValue(wrappedValue);
    if (Array.isArray(instance["NS.objects"])) {
      const items: unknown[] = [];
      resolvedObjects.set(instance, items);
      for (const item of instance["NS.objects"]) items.push(resolveValue(item));
      return items;
    }
    const fields: Record<string, unknown> = Object.create(null);
    resolvedObjects.set(instance, fields);
    for (const [key, field] of Object.entries(instance)) fields[key] = resolveValue(field);
    return fields;
  }

  return resolveValue(top.root);
}
