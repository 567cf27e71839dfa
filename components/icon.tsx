import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import {
  type IconName,
  MATERIAL_PREFIX,
  type MaterialGlyphName,
  type MaterialIconName,
} from "@/constants/icon-name";
import type { LabelColor } from "@/constants/theme";
import { useTheme } from "@/context/theme-context";

/** Centers the glyphs that are drawn off-center in their font. Fractions of the icon size. */
const VERTICAL_OFFSETS = new Map<IconName, number>([["material:format-color-fill", 0.135]]);

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: LabelColor;
}

export function Icon({ name, size = 20, color = "labelStrong" }: IconProps): ReactElement {
  const theme = useTheme();
  const style = { top: size * (VERTICAL_OFFSETS.get(name) ?? 0) };
  const glyphProps = { size, color: theme[color], style, "aria-hidden": true };

  if (!isMaterialIconName(name)) return <Ionicons name={name} {...glyphProps} />;
  const glyphName = name.slice(MATERIAL_PREFIX.length) as MaterialGlyphName;
  return <MaterialCommunityIcons name={glyphName} {...glyphProps} />;
}

function isMaterialIconName(name: IconName): name is MaterialIconName {
  return name.startsWith(MATERIAL_PREFIX);
}
