import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/theme-context";

interface ColorSwatchProps {
  readonly hexColor: string;
  readonly size: number;
}

export function ColorSwatch({ hexColor, size }: ColorSwatchProps): ReactElement {
  // The outline separates a color that is close to the surface behind it.
  const boxShadow = `inset 0 0 0 1px ${useTheme().controlBorder}`;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: hexColor,
        boxShadow,
      }}
    />
  );
}
