import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/theme-context";
import { clamp } from "@/engine/geometry/scalar";

export const PLOT_INSET = 8;

const CURVE_SAMPLE_COUNT = 96;
const VIEW_BOX_SIZE = 300;
const GRID_PATH = [0, 100, 200, 300]
  .map((offset) => `M${offset} 0V${VIEW_BOX_SIZE}M0 ${offset}H${VIEW_BOX_SIZE}`)
  .join("");

/** All coordinates run from 0 to 1, with y pointing up. */
interface CurvePlotProps {
  readonly evaluateCurve: (x: number) => number;
  readonly height: number;
  /** Evenly spaced heights, drawn in place of the area under the curve. */
  readonly histogram?: readonly number[];
}

function formatPolyline(values: readonly number[]): string {
  const points = values.map(
    (value, index) =>
      `${(index / (values.length - 1)) * VIEW_BOX_SIZE} ${(1 - clamp(value, 0, 1)) * VIEW_BOX_SIZE}`,
  );
  return `M${points.join("L")}`;
}

export function CurvePlot({ evaluateCurve, height, histogram }: CurvePlotProps): ReactElement {
  const theme = useTheme();
  const curveValues = Array.from({ length: CURVE_SAMPLE_COUNT + 1 }, (_, index) =>
    evaluateCurve(index / CURVE_SAMPLE_COUNT),
  );

  return (
    <View style={[styles.plot, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`${formatPolyline(histogram ?? curveValues)}V${VIEW_BOX_SIZE}H0Z`}
          fill={theme.labelStrong}
          opacity={histogram ? 0.16 : 0.07}
        />
        <Path d={GRID_PATH} stroke={theme.dividerColor} vectorEffect="non-scaling-stroke" />
        <Path
          d={formatPolyline(curveValues)}
          fill="none"
          stroke={theme.labelStrong}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { padding: PLOT_INSET },
});
