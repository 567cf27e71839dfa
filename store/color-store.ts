import { z } from "zod";

import { type Color, type ColorProfile, replaceAlpha } from "@/engine/color/color";
import { convertColorProfile, formatHexColor } from "@/engine/color/color-conversion";

import { definePersistedStore } from "./define-store";
import { type EditorScope, useDocument } from "./editor-store";

const MAX_RECENT_COLOR_COUNT = 16;

const channelSchema = z.number().min(0).max(1);
export const profiledColorSchema = z.object({
  color: z.tuple([channelSchema, channelSchema, channelSchema, channelSchema]).readonly(),
  colorProfile: z.enum(["srgb", "p3"]),
});

/** An opaque color that keeps its appearance in a drawing with another profile. */
export type ProfiledColor = z.infer<typeof profiledColorSchema>;

const DEFAULT_COLOR: ProfiledColor = {
  color: [28 / 255, 28 / 255, 30 / 255, 1],
  colorProfile: "srgb",
};

const colorStateSchema = z.object({
  currentColor: profiledColorSchema.catch(DEFAULT_COLOR),
  /** Newest first. */
  recentColors: z.array(profiledColorSchema).catch([DEFAULT_COLOR]),
});

export const { getStore: getColorStore, useSelector: useColorState } = definePersistedStore(
  "color",
  colorStateSchema,
);

export function resolveColor(
  { color, colorProfile }: ProfiledColor,
  targetProfile: ColorProfile,
): Color {
  return convertColorProfile(color, colorProfile, targetProfile);
}

/** Returns the sRGB hex color with which the interface shows `profiledColor`. */
export function formatDisplayColor(profiledColor: ProfiledColor): string {
  return formatHexColor(resolveColor(profiledColor, "srgb"));
}

/** Returns the current color, opaque and in the profile of the open drawing. */
export function getPaintColor({ services, editor }: EditorScope): Color {
  return resolveColor(
    getColorStore(services).getState().currentColor,
    editor.getDrawing().colorProfile,
  );
}

/** Returns a function that formats a color of the open drawing for display. */
export function useColorFormatter(): (color: Color) => string {
  const colorProfile = useDocument((state) => state.drawing.colorProfile);
  return (color) => formatDisplayColor({ color, colorProfile });
}

/** `color` is in the profile of the open drawing. */
export function setPaintColor({ services, editor }: EditorScope, color: Color): void {
  const { colorProfile } = editor.getDrawing();
  getColorStore(services).setState({
    currentColor: { color: replaceAlpha(color, 1), colorProfile },
  });
}

/** Moves `color`, which is in the profile of the open drawing, to the front of the history. */
export function addRecentColor({ services, editor }: EditorScope, color: Color): void {
  const { colorProfile } = editor.getDrawing();
  const isDifferent = (recent: ProfiledColor): boolean =>
    formatHexColor(resolveColor(recent, colorProfile)) !== formatHexColor(color);
  getColorStore(services).setState(({ recentColors }) => ({
    recentColors: [
      { color: replaceAlpha(color, 1), colorProfile },
      ...recentColors.filter(isDifferent),
    ].slice(0, MAX_RECENT_COLOR_COUNT),
  }));
}
