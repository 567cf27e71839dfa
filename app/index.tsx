import type { ReactElement } from "react";
import { Text } from "react-native";

import { TYPOGRAPHY } from "@/constants/typography";

export default function GalleryRoute(): ReactElement {
  return <Text style={TYPOGRAPHY.displayMedium}>Filbert</Text>;
}
