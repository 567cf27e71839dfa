import { z } from "zod";

import { BIOMETRICS_CONDITIONS } from "@/dev/fakes/fake-biometrics";
import { STORE_CONDITIONS } from "@/dev/fakes/fake-entitlements";
import { PHOTO_LIBRARY_CONDITIONS } from "@/dev/fakes/fake-photo-library";
import { REMOTE_CONDITIONS } from "@/dev/fakes/fake-remote-location";
import { STORAGE_CONDITIONS } from "@/dev/fakes/faulty-file-system";

const previewOptionsSchema = z.object({
  insets: z.stringbool().default(false),
  samples: z.stringbool().default(false),
  drawingCount: z.coerce.number().default(0),
  clockOffsetDays: z.coerce.number().default(0),
  storage: z.enum(STORAGE_CONDITIONS).default("available"),
  cloud: z.enum(REMOTE_CONDITIONS).default("available"),
  cloudPicker: z.stringbool().default(false),
  folder: z.enum(REMOTE_CONDITIONS).default("available"),
  folderName: z.string().default("Sketchbook"),
  biometrics: z.enum(BIOMETRICS_CONDITIONS).default("granted"),
  photos: z.enum(PHOTO_LIBRARY_CONDITIONS).default("granted"),
  store: z.enum(STORE_CONDITIONS).default("available"),
  unlocked: z.stringbool().default(false),
  toolUpdate: z.stringbool().default(false),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Parses the URL parameters that docs/preview.md describes. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
