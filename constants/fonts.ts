import galadaRegular from "@expo-google-fonts/galada/Galada_400Regular.ttf";
import { MonaSans_500Medium } from "@expo-google-fonts/mona-sans/500Medium";
import { MonaSans_600SemiBold } from "@expo-google-fonts/mona-sans/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";

import { DISPLAY_FONT, MEDIUM_FONT, SEMIBOLD_FONT } from "./typography";

export const FONT_SOURCES: Record<string, FontSource> = {
  [DISPLAY_FONT]: galadaRegular,
  [MEDIUM_FONT]: MonaSans_500Medium,
  [SEMIBOLD_FONT]: MonaSans_600SemiBold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
