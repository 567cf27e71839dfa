import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { PILL_RADIUS } from "@/constants/layout";
import { ThemeProvider } from "@/context/theme-context";
import { formatHexColor } from "@/engine/color/color-conversion";
import type { Light } from "@/engine/drawing/model/model";

export const LIGHT_BUTTON_SIZE = 40;

interface LightButtonProps {
  readonly light: Light;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function LightButton({ light, ...buttonProps }: LightButtonProps): ReactElement {
  return (
    <IconButton
      {...buttonProps}
      variant="floating"
      size={LIGHT_BUTTON_SIZE}
      radius={PILL_RADIUS}
      accessibilityLabel={`${light.name} light`}
      icon={
        <View style={[styles.swatch, { backgroundColor: formatHexColor(light.color) }]}>
          <ThemeProvider colorScheme="light">
            <Icon name="sunny" size={18} />
          </ThemeProvider>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
});
