import { z } from "zod";

import type { ColorProfile } from "@/engine/color/color";
import { convertHsbToColor } from "@/engine/color/color-conversion";
import type { ImportedPalette, ImportSource } from "@/engine/formats/import/importer";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";

import { nameSchema } from "./field-schemas";

const componentSchema = z.number().transform((value) => clamp(value, 0, 1));

const swatchSchema = z.object({
  hue: componentSchema,
  saturation: componentSchema,
  brightness: componentSchema,
  /** The `hash` of an entry of `colorProfiles`. */
  colorProfile: nameSchema,
});

const paletteSchema = z.object({
  name: nameSchema,
  swatches: z.array(swatchSchema.nullable()),
  colorProfiles: z.array(z.object({ hash: z.string(), iccName: z.string() })).catch([]),
});

export function* importSwatches({ baseName, archive }: ImportSource): Job<ImportedPalette> {
  const root: unknown = JSON.parse(
    new TextDecoder().decode(yield* archive.readEntry("Swatches.json")),
  );
  // Older versions wrap the palette in an array.
  const { name, swatches, colorProfiles } = paletteSchema.parse(
    Array.isArray(root) ? root[0] : root,
  );
  const getProfile = (profileHash: string | null): ColorProfile =>
    colorProfiles.find(({ hash }) => hash === profileHash)?.iccName.includes("P3") ? "p3" : "srgb";
  const colors = swatches
    .filter((swatch) => swatch !== null)
    .map(({ hue, saturation, brightness, colorProfile }) => ({
      color: convertHsbToColor({ hueDeg: hue * 360, saturation, brightness }),
      colorProfile: getProfile(colorProfile),
    }));
  return { kind: "palette", name: name?.trim() || baseName, colors, changes: [] };
}
