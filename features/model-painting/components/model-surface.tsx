import { lazy, type ReactElement, Suspense } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/context/theme-context";
import { useDocument } from "@/store/editor-store";

import { LoadingIndicator } from "./loading-indicator";

// three is evaluated only when a model is first shown.
const ModelView = lazy(() => import("./model-view"));

const GLOW_COLORS = { light: "#B4B4BE", dark: "#3A3A44" };

/** Shows the drawing as the texture of its model. */
export function ModelSurface(): ReactElement {
  const theme = useTheme();
  const mesh = useDocument((state) => state.drawing.model?.mesh);

  return (
    <View testID="model-surface" style={[StyleSheet.absoluteFill, styles.surface]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="model-glow" cx="50%" cy="50%" r="65%">
            <Stop offset={0} stopColor={GLOW_COLORS[theme.colorScheme]} />
            <Stop offset={1} stopColor={theme.workspaceBackground} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#model-glow)" />
      </Svg>
      <Suspense fallback={<LoadingIndicator />}>{mesh && <ModelView mesh={mesh} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: "none" },
});
