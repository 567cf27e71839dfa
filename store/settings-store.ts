import { z } from "zod";

import { definePersistedStore } from "./define-store";

const settingsSchema = z.object({
  appearance: z.enum(["system", "light", "dark"]).catch("system"),
  /** With "automatic", a finger draws until `hasDetectedStylus` is set, then only navigates. */
  fingerDrawing: z.enum(["automatic", "always", "never"]).catch("automatic"),
  hasDetectedStylus: z.boolean().catch(false),
  /** If true, holding still at the end of a stroke snaps it to a shape. */
  snapsToShapes: z.boolean().catch(true),
  /** The `toolBehaviorVersion` of new strokes. */
  acceptedToolVersion: z.int().positive().catch(1),
});

export type Settings = z.infer<typeof settingsSchema>;

export const {
  getStore: getSettingsStore,
  useStore: useSettingsStore,
  useSelector: useSettings,
} = definePersistedStore("settings", settingsSchema);

export function canFingerDraw({ fingerDrawing, hasDetectedStylus }: Settings): boolean {
  return fingerDrawing === "automatic" ? !hasDetectedStylus : fingerDrawing === "always";
}
