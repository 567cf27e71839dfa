import type { TextStyle } from "react-native";

export const DISPLAY_FONT = "Galada_400Regular";
export const SEMIBOLD_FONT = "MonaSans_600SemiBold";
export const MEDIUM_FONT = "MonaSans_500Medium";

export const TYPOGRAPHY = {
  displayLarge: { fontFamily: DISPLAY_FONT, fontSize: 40, lineHeight: 52, paddingTop: 8 },
  displayMedium: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 44, paddingTop: 6 },
  statusTitle: { fontFamily: SEMIBOLD_FONT, fontSize: 20, lineHeight: 26 },
  panelTitle: { fontFamily: SEMIBOLD_FONT, fontSize: 18, lineHeight: 24 },
  actionLabel: { fontFamily: SEMIBOLD_FONT, fontSize: 16, lineHeight: 20 },
  itemName: { fontFamily: SEMIBOLD_FONT, fontSize: 14, lineHeight: 20 },
  valueLabel: { fontFamily: SEMIBOLD_FONT, fontSize: 12, lineHeight: 16 },
  iconCaption: { fontFamily: SEMIBOLD_FONT, fontSize: 11, lineHeight: 14 },
  rowLabel: { fontFamily: MEDIUM_FONT, fontSize: 16, lineHeight: 22 },
  controlLabel: { fontFamily: MEDIUM_FONT, fontSize: 14, lineHeight: 20 },
  detailLabel: { fontFamily: MEDIUM_FONT, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps the system's text scale at the largest value that fixed-height controls can contain. */
export const MAX_FONT_SCALE = 1.4;
/** The cap for labels that share a row with no room to wrap or scroll. */
export const MAX_DENSE_FONT_SCALE = 1.15;
