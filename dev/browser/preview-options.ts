import { z } from "zod";

const previewOptionsSchema = z.object({
  insets: z.stringbool().default(false),
  clockOffsetDays: z.coerce.number().default(0),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Parses the URL parameters that docs/preview.md describes. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
