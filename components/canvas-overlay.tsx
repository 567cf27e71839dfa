import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Path, type PathProps } from "react-native-svg";

import { LIGHT_THEME } from "@/constants/theme";
import { useTheme } from "@/context/theme-context";
import { isAnimated } from "@/engine/animation/timeline";
import { transformPoint } from "@/engine/geometry/matrix";
import type { Point } from "@/engine/geometry/point";
import { getCanvasToScreenMatrix, type Viewport } from "@/engine/geometry/viewport";
import { useEditor } from "@/store/editor-store";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Every mark pairs the two colors, so that it shows on any artwork and in either theme.
const DARK_COLOR = LIGHT_THEME.labelStrong;
const LIGHT_COLOR = LIGHT_THEME.surfaceBackground;
const HANDLE_RADII = { ring: 8, heldRing: 11, dot: 3, halo: 22 };

/** In the coordinates of the overlay's `space`. */
export interface OverlayGraphic {
  /** Polygons that are filled with the workspace color by the even-odd rule. */
  readonly coveredArea?: readonly (readonly Point[])[];
  readonly lines?: readonly (readonly Point[])[];
  readonly fineLines?: readonly (readonly Point[])[];
  readonly dashedLines?: readonly (readonly Point[])[];
  readonly handles?: readonly Point[];
  readonly heldHandleIndex?: number | null;
}

/** SVG path data in screen coordinates. */
type OverlayPaths = Record<
  "coveredArea" | "fineLines" | "lines" | "dashedLines" | "halos" | "rings" | "dots",
  string
>;

const PATH_STYLES: readonly [keyof OverlayPaths, PathProps][] = [
  ["fineLines", { stroke: LIGHT_COLOR, strokeWidth: 2, strokeOpacity: 0.5 }],
  ["fineLines", { stroke: DARK_COLOR, strokeWidth: 0.6, strokeOpacity: 0.6 }],
  ["lines", { stroke: DARK_COLOR, strokeWidth: 3, strokeOpacity: 0.75 }],
  ["lines", { stroke: LIGHT_COLOR, strokeWidth: 1.25 }],
  ["dashedLines", { stroke: LIGHT_COLOR, strokeWidth: 3.5 }],
  ["dashedLines", { stroke: DARK_COLOR, strokeWidth: 2, strokeDasharray: "6 5" }],
  ["halos", { fill: LIGHT_THEME.controlBorder, fillOpacity: 0.4 }],
  ["rings", { fill: DARK_COLOR, stroke: LIGHT_COLOR, strokeWidth: 2 }],
  ["dots", { fill: LIGHT_COLOR }],
];

function formatCircle({ x, y }: Point, radius: number): string {
  if (radius === 0) return "";
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function formatPaths(graphic: OverlayGraphic, viewport: Viewport): OverlayPaths {
  const {
    coveredArea = [],
    fineLines = [],
    lines = [],
    dashedLines = [],
    handles = [],
    heldHandleIndex,
  } = graphic;
  const canvasToScreen = getCanvasToScreenMatrix(viewport);

  function formatPolyline(points: readonly Point[]): string {
    return points
      .map((point) => transformPoint(canvasToScreen, point))
      .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join("");
  }

  function formatHandles(radius: number, heldRadius: number): string {
    return handles
      .map((point, index) =>
        formatCircle(
          transformPoint(canvasToScreen, point),
          index === heldHandleIndex ? heldRadius : radius,
        ),
      )
      .join("");
  }

  return {
    coveredArea: coveredArea.map(formatPolyline).join(""),
    fineLines: fineLines.map(formatPolyline).join(""),
    lines: lines.map(formatPolyline).join(""),
    dashedLines: dashedLines.map(formatPolyline).join(""),
    halos: formatHandles(0, HANDLE_RADII.halo),
    rings: formatHandles(HANDLE_RADII.ring, HANDLE_RADII.heldRing),
    dots: formatHandles(HANDLE_RADII.dot, HANDLE_RADII.dot),
  };
}

interface OverlayPathProps extends PathProps {
  readonly paths: SharedValue<OverlayPaths>;
  readonly pathName: keyof OverlayPaths;
}

function OverlayPath({ paths, pathName, ...pathProps }: OverlayPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[pathName] }));
  return (
    <AnimatedPath animatedProps={animatedProps} fill="none" strokeLinejoin="round" {...pathProps} />
  );
}

interface CanvasOverlayProps {
  /** The default, "layer", follows the keyframes of the active track. */
  readonly space?: "layer" | "canvas";
  /** Must keep its identity between renders, unless its result changes. */
  readonly getGraphic: () => OverlayGraphic;
  /** The overlay is redrawn, without a React render, when this store or the viewport changes. */
  readonly store?: { subscribe(listener: () => void): () => void };
}

/** Lines and handles that follow the canvas but keep their size on screen. It takes no touches. */
export function CanvasOverlay({
  getGraphic,
  store,
  space = "layer",
}: CanvasOverlayProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const getViewport = space === "layer" ? editor.getLayerViewport : editor.getViewport;
  const paths = useSharedValue(formatPaths({}, getViewport()));

  useEffect(() => {
    const updatePaths = (): void => paths.set(formatPaths(getGraphic(), getViewport()));
    const unsubscribers = [
      store?.subscribe(updatePaths),
      editor.documentStore.subscribe(({ drawing }) => {
        // Keyframes move the active layer when the playhead, the layer or they themselves change.
        if (isAnimated(drawing)) updatePaths();
      }),
      editor.viewStore.subscribe(({ viewport }, previous) => {
        if (viewport !== previous.viewport) updatePaths();
      }),
    ];
    updatePaths();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  }, [editor, getGraphic, getViewport, paths, store]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <OverlayPath
          paths={paths}
          pathName="coveredArea"
          fill={theme.workspaceBackground}
          fillRule="evenodd"
        />
        {PATH_STYLES.map(([pathName, pathProps], index) => (
          <OverlayPath key={index} paths={paths} pathName={pathName} {...pathProps} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
});
