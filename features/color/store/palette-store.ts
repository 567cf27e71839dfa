import { z } from "zod";

import type { Services } from "@/services/services";
import { profiledColorSchema } from "@/store/color-store";
import { definePersistedStore } from "@/store/define-store";

const paletteSchema = z.object({
  id: z.string(),
  name: z.string(),
  colors: z.array(profiledColorSchema).readonly(),
});

export type Palette = z.infer<typeof paletteSchema>;

export const { getStore: getPaletteStore, useSelector: usePalettes } = definePersistedStore(
  "palettes",
  z.object({
    /** Newest first. */
    palettes: z.array(paletteSchema).catch([]),
    colorSheetTab: z.enum(["picker", "palettes"]).catch("picker"),
  }),
);

export function addPalette(services: Services, { name, colors }: Omit<Palette, "id">): Palette {
  const palette = { id: services.ids.createUuid(), name, colors };
  getPaletteStore(services).setState(({ palettes }) => ({ palettes: [palette, ...palettes] }));
  return palette;
}

export function updatePalette(
  services: Services,
  paletteId: string,
  changes: Partial<Omit<Palette, "id">>,
): void {
  getPaletteStore(services).setState(({ palettes }) => ({
    palettes: palettes.map((palette) =>
      palette.id === paletteId ? { ...palette, ...changes } : palette,
    ),
  }));
}

export function deletePalette(services: Services, paletteId: string): void {
  getPaletteStore(services).setState(({ palettes }) => ({
    palettes: palettes.filter(({ id }) => id !== paletteId),
  }));
}
