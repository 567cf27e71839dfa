import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import type { Color } from "@/engine/color/color";

import { SwatchButton } from "./swatch-button";

interface SwatchRowProps {
  readonly colors: readonly Color[];
  readonly selectedColor: Color;
  readonly onSelect: (color: Color) => void;
}

export function SwatchRow({ colors, selectedColor, onSelect }: SwatchRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {colors.map((color, index) => (
        <SwatchButton key={index} color={color} selectedColor={selectedColor} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
}
