import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { PILL_RADIUS } from "@/constants/layout";
import { LIGHT_THEME } from "@/constants/theme";
import { computeDirectionRad, computeDistance } from "@/engine/geometry/point";
import { convertCanvasToScreen, type Viewport } from "@/engine/geometry/viewport";
import type { Editor } from "@/engine/tools/editor";
import type { LazyString } from "@/engine/tools/stroke-gesture";
import { getLazyStringStore } from "@/features/brushes/store/lazy-string-store";

const LINE_WIDTH = 1.5;
const TIP_SIZE = 7;
/** Keeps the dark string visible over dark artwork. */
const HALO = "0 0 0 1px #FFFFFFCC";

/** In screen points, with the origin at the pointer. */
interface StringLayout {
  readonly x: number;
  readonly y: number;
  readonly angleRad: number;
  readonly length: number;
  readonly radius: number;
}

const HIDDEN_LAYOUT: StringLayout = { x: 0, y: 0, angleRad: 0, length: 0, radius: 0 };

function computeLayout(lazyString: LazyString, viewport: Viewport): StringLayout {
  const pointer = convertCanvasToScreen(viewport, lazyString.pointer);
  const tip = convertCanvasToScreen(viewport, lazyString.tip);
  return {
    ...pointer,
    angleRad: computeDirectionRad(pointer, tip),
    length: computeDistance(pointer, tip),
    radius: lazyString.radiusPx,
  };
}

interface LazyStringOverlayProps {
  readonly editor: Editor;
}

/** Shows the string from the pointer to the brush tip, and its reach. Moving it renders nothing in React. */
export function LazyStringOverlay({ editor }: LazyStringOverlayProps): ReactElement {
  const layout = useSharedValue(HIDDEN_LAYOUT);

  useEffect(
    () =>
      getLazyStringStore(editor).subscribe(({ lazyString }) =>
        layout.set(
          lazyString ? computeLayout(lazyString, editor.getLayerViewport()) : HIDDEN_LAYOUT,
        ),
      ),
    [editor, layout],
  );

  const anchorStyle = useAnimatedStyle(() => {
    const { x, y, angleRad, radius } = layout.get();
    return {
      opacity: radius > 0 ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angleRad}rad` }],
    };
  });
  const reachStyle = useAnimatedStyle(() => {
    const { radius } = layout.get();
    return { left: -radius, top: -radius, width: 2 * radius, height: 2 * radius };
  });
  const stringStyle = useAnimatedStyle(() => ({ width: layout.get().length }));

  return (
    <Animated.View testID="lazy-string" style={[styles.anchor, anchorStyle]}>
      <Animated.View style={[styles.reach, reachStyle]} />
      <Animated.View style={[styles.string, stringStyle]}>
        <View style={styles.tip} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
  reach: {
    position: "absolute",
    borderWidth: 1,
    borderColor: LIGHT_THEME.controlBorder,
    borderRadius: PILL_RADIUS,
  },
  string: {
    position: "absolute",
    top: -LINE_WIDTH / 2,
    height: LINE_WIDTH,
    justifyContent: "center",
    backgroundColor: LIGHT_THEME.labelStrong,
    boxShadow: HALO,
  },
  tip: {
    position: "absolute",
    right: -TIP_SIZE / 2,
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderRadius: PILL_RADIUS,
    backgroundColor: LIGHT_THEME.labelStrong,
    boxShadow: HALO,
  },
});
