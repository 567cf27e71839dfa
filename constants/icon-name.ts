import type Ionicons from "@expo/vector-icons/Ionicons";
import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const MATERIAL_PREFIX = "material:";

export type MaterialGlyphName = keyof typeof MaterialCommunityIcons.glyphMap;
export type MaterialIconName = `${typeof MATERIAL_PREFIX}${MaterialGlyphName}`;

/** An Ionicons glyph name, or a MaterialCommunityIcons glyph name prefixed with "material:". */
export type IconName = keyof typeof Ionicons.glyphMap | MaterialIconName;
