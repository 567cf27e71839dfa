import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { CurveEditor } from "@/components/curve-editor";
import { useTheme } from "@/context/theme-context";
import { evaluateResponseCurve } from "@/engine/brush/response-curve";
import type { Point } from "@/engine/geometry/point";

const PLOT_HEIGHT = 104;

function getOutputs(points: readonly Point[]): number[] {
  return points.map(({ y }) => y);
}

interface ResponseCurveCardProps {
  readonly label: string;
  readonly curve: readonly number[];
  readonly onChange: (curve: readonly number[]) => void;
}

export function ResponseCurveCard({
  label,
  curve,
  onChange,
}: ResponseCurveCardProps): ReactElement {
  const theme = useTheme();
  const handleChange = (points: readonly Point[]): void => onChange(getOutputs(points));

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.screenBackground, borderColor: theme.dividerColor },
      ]}
    >
      <AppText variant="valueLabel" style={styles.label}>
        {label}
      </AppText>
      <CurveEditor
        isPointCountFixed
        accessibilityLabel={`${label} curve`}
        height={PLOT_HEIGHT}
        points={curve.map((y, index) => ({ x: index / (curve.length - 1), y }))}
        createCurve={(points) => (x) => evaluateResponseCurve(getOutputs(points), x)}
        onChange={handleChange}
        onCommit={handleChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: 1, borderRadius: 18 },
  label: { paddingTop: 8, paddingHorizontal: 12 },
});
