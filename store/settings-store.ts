import { z } from "zod";

import { STORAGE_LOCATIONS } from "@/services/library/storage-location";
import { INITIAL_TOOL_VERSION } from "@/services/tool-behavior";

import { definePersistedStore } from "./define-store";

const settingsSchema = z.object({
  appearance: z.enum(["system", "light", "dark"]).catch("system"),
  /** With "automatic", a finger draws until `hasDetectedStylus` is set, then only navigates. */
  fingerDrawing: z.enum(["automatic", "always", "never"]).catch("automatic"),
  hasDetectedStylus: z.boolean().catch(false),
  hasSeenGestureHint: z.boolean().catch(false),
  /** If true, holding still at the end of a stroke snaps it to a shape. */
  snapsToShapes: z.boolean().catch(true),
  /** The `toolBehaviorVersion` of new strokes. */
  acceptedToolVersion: z.int().positive().catch(INITIAL_TOOL_VERSION),
  /** The newest version that the user has accepted or declined. */
  reviewedToolVersion: z.int().positive().catch(INITIAL_TOOL_VERSION),
  /** The location that the gallery shows and in which new drawings are created. */
  storageLocation: z.enum(STORAGE_LOCATIONS).catch("device"),
  gallerySortKey: z.enum(["modified", "created", "name"]).catch("modified"),
  isDiagnosticsEnabled: z.boolean().catch(false),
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
