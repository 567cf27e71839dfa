import type { Href } from "expo-router";
import { z } from "zod";

import type { DrawingReference, Stack } from "@/services/library/library-entry";
import { STORAGE_LOCATIONS } from "@/services/library/storage-location";

// A deep link can carry any parameters. Invalid ones resolve to a drawing or stack that is missing.
const locationSchema = z.enum(STORAGE_LOCATIONS).catch("device");
export const drawingParamsSchema = z.object({
  location: locationSchema,
  path: z.string().catch(""),
});
export const stackParamsSchema = z.object({
  location: locationSchema,
  id: z.string().catch(""),
  name: z.string().catch(""),
});

export function getDrawingHref({ location, path }: DrawingReference): Href {
  return { pathname: "/drawing", params: { location, path: escapeParam(path) } };
}

export function getStackHref({ location, id, stackName }: Stack): Href {
  return {
    pathname: "/stack",
    params: { location, id: escapeParam(id), name: escapeParam(stackName) },
  };
}

/** Routes the URL of a file that the system opens the app with. Other URLs are unchanged. */
export function redirectFileUrl({ path: url }: { readonly path: string }): string {
  return /^(file|content):/.test(url) ? `/open?uri=${encodeURIComponent(escapeParam(url))}` : url;
}

/** `useLocalSearchParams` decodes a value once more than the router encodes it. */
function escapeParam(value: string): string {
  return value.replaceAll("%", "%25");
}
