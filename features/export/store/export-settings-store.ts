import { z } from "zod";

import {
  EXPORT_COLOR_SPACES,
  EXPORT_QUALITIES,
  PRESS_PROFILE_IDS,
} from "@/engine/formats/export/export-source";
import { definePersistedStore } from "@/store/define-store";

const exportSettingsSchema = z.object({
  formatId: z.string().catch("png"),
  scale: z.number().positive().catch(1),
  /** Null follows the color profile of the drawing. */
  colorSpace: z.enum(EXPORT_COLOR_SPACES).nullable().catch(null),
  pressProfileId: z.enum(PRESS_PROFILE_IDS).catch("fogra39"),
  bitDepth: z.literal([8, 16]).catch(8),
  jpegQuality: z.enum(EXPORT_QUALITIES).catch("maximum"),
  heicQuality: z.enum(EXPORT_QUALITIES).catch("high"),
  isTransparent: z.boolean().catch(false),
  /** The longer side. */
  videoSidePx: z.number().positive().catch(1920),
  animatedImageSidePx: z.number().positive().catch(720),
  proresProfile: z.enum(["422", "4444"]).catch("422"),
  timelapseLength: z.enum(["full", "short"]).catch("full"),
  /** Frame numbers start at 1. */
  frameRange: z
    .object({
      drawingName: z.string(),
      frameCount: z.int(),
      firstNumber: z.int(),
      lastNumber: z.int(),
    })
    .nullable()
    .catch(null),
});

/** The user's last choices. A format replaces the values that it cannot use. */
export type ExportSettings = z.infer<typeof exportSettingsSchema>;

export const {
  getStore: getExportSettingsStore,
  useStore: useExportSettingsStore,
  useSelector: useExportSettings,
} = definePersistedStore("export", exportSettingsSchema);

/** Returns the changes that open another tab. A size or color space chosen for an image rarely suits a document. */
export function createTabChanges(formatId: string): Partial<ExportSettings> {
  return { formatId, scale: 1, colorSpace: null };
}
