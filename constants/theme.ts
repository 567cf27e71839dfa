export type ColorScheme = "light" | "dark";

export interface Theme {
  readonly colorScheme: ColorScheme;
  readonly screenBackground: string;
  /** Cards, sheets and floating controls. */
  readonly surfaceBackground: string;
  /** Resting chips and buttons. */
  readonly controlBackground: string;
  /** Surrounds a zoomed-out drawing. */
  readonly workspaceBackground: string;
  /** Behind layer, pose and brush previews. Text on it takes the colors of the light theme. */
  readonly previewBackground: string;
  readonly scrimBackground: string;
  readonly dividerColor: string;
  readonly controlBorder: string;
  readonly labelStrong: string;
  readonly labelMuted: string;
  readonly labelOnSelection: string;
  readonly labelDestructive: string;
  readonly selectionGradient: readonly string[];
  readonly navigationGradient: readonly string[];
  /** The `boxShadow` of cards and list sections. */
  readonly surfaceShadow: string;
  /** The `boxShadow` of anything that floats over artwork. */
  readonly overlayShadow: string;
}

export type LabelColor = "labelStrong" | "labelMuted" | "labelOnSelection" | "labelDestructive";

export const LIGHT_THEME: Theme = {
  colorScheme: "light",
  screenBackground: "#FAFAFA",
  surfaceBackground: "#FFFFFF",
  controlBackground: "#EFEFEF",
  workspaceBackground: "#E4E4E8",
  previewBackground: "#F6F1EA",
  scrimBackground: "#00000073",
  dividerColor: "#E5E5EA",
  controlBorder: "#8A8A90",
  labelStrong: "#1C1C1E",
  labelMuted: "#636369",
  labelOnSelection: "#FFFFFF",
  labelDestructive: "#C4261D",
  selectionGradient: ["#5E5E5E", "#3E3E3E", "#1F1F1F"],
  navigationGradient: ["#FFFFFF", "#F0F0F0"],
  surfaceShadow: "0 2px 12px #00000012",
  overlayShadow: "0 4px 16px #00000026, 0 0 0 0.5px #0000001A",
};

export const DARK_THEME: Theme = {
  colorScheme: "dark",
  screenBackground: "#0F0F11",
  surfaceBackground: "#1C1C1F",
  controlBackground: "#2C2C30",
  workspaceBackground: "#0F0F11",
  previewBackground: "#F6F1EA",
  scrimBackground: "#00000073",
  dividerColor: "#38383D",
  controlBorder: "#7C7C84",
  labelStrong: "#F5F5F7",
  labelMuted: "#A5A5AD",
  labelOnSelection: "#131313",
  labelDestructive: "#FF8078",
  selectionGradient: ["#FFFFFF", "#E8E8EC", "#CFCFD5"],
  navigationGradient: ["#2C2C30", "#1C1C1F"],
  surfaceShadow: "0 0 0 1px #FFFFFF0D",
  overlayShadow: "0 4px 16px #00000080, 0 0 0 1px #FFFFFF1F",
};
