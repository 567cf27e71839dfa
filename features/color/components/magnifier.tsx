import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFloatingMargins } from "@/components/use-floating-margins";
import { FLOATING_HEADER_HEIGHT, PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { clamp } from "@/engine/geometry/scalar";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import type { ColorSample } from "@/engine/tools/eyedropper-tool";
import { getPaintColor, useColorFormatter } from "@/store/color-store";
import { useEditorScope } from "@/store/editor-store";

const OUTER_SIZE = 128;
const LENS_SIZE = 100;
/** Keeps the magnifier clear of the finger. */
const POINTER_DISTANCE = 32;

interface MagnifierProps {
  readonly sample: ColorSample | null;
}

/** The upper half of its ring shows the sampled color, and the lower half the current one. */
export function Magnifier({ sample }: MagnifierProps): ReactElement | null {
  const scope = useEditorScope();
  const theme = useTheme();
  const formatColor = useColorFormatter();
  const windowWidth = useWindowDimensions().width;
  const minTop = useFloatingMargins().top + FLOATING_HEADER_HEIGHT;
  if (!sample) return null;

  const { screenPoint, magnifiedImage, color } = sample;
  const paintColor = getPaintColor(scope);
  const topAbovePointer = screenPoint.y - POINTER_DISTANCE - OUTER_SIZE;
  const ringStyle = {
    left: clamp(screenPoint.x - OUTER_SIZE / 2, 0, windowWidth - OUTER_SIZE),
    top: topAbovePointer >= minTop ? topAbovePointer : screenPoint.y + POINTER_DISTANCE,
    backgroundColor: formatColor(paintColor),
    boxShadow: `0 0 0 2px #FFFFFF, ${theme.overlayShadow}`,
  };

  return (
    <View testID="magnifier" style={[styles.ring, ringStyle]}>
      <View style={[styles.upperHalf, { backgroundColor: formatColor(color ?? paintColor) }]} />
      <Image
        source={encodePngDataUri(scope.editor.renderContext.skia, magnifiedImage)}
        cachePolicy="none"
        style={[styles.lens, { backgroundColor: theme.workspaceBackground }]}
      />
      <View style={styles.reticle} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    width: OUTER_SIZE,
    height: OUTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
    pointerEvents: "none",
  },
  upperHalf: {
    position: "absolute",
    top: 0,
    width: OUTER_SIZE,
    height: OUTER_SIZE / 2,
    borderTopLeftRadius: OUTER_SIZE / 2,
    borderTopRightRadius: OUTER_SIZE / 2,
  },
  lens: {
    width: LENS_SIZE,
    height: LENS_SIZE,
    borderWidth: 2,
    borderColor: "#FFFFFF",
    borderRadius: LENS_SIZE / 2,
  },
  reticle: {
    position: "absolute",
    width: 10,
    height: 10,
    borderWidth: 1.5,
    borderColor: "#FFFFFF",
    borderRadius: PILL_RADIUS,
    boxShadow: "0 0 0 1px #000000",
  },
});
