import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CurveEditor } from "@/components/curve-editor";
import { CurvePlot } from "@/components/curve-plot";
import { LabeledSlider } from "@/components/labeled-slider";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import { useJobResult } from "@/components/use-job-result";
import { useIsShortWindow } from "@/components/use-window-layout";
import { useTheme } from "@/context/theme-context";
import type { LayerId } from "@/engine/drawing/layer";
import type { CurvesParams, Levels, LevelsParams } from "@/engine/drawing/layer-effect";
import { createToneFunction, type ToneChannel } from "@/engine/drawing/tone-function";
import { createCubicSpline } from "@/engine/geometry/cubic-spline";
import type { Point } from "@/engine/geometry/point";
import { computeInputHistogram } from "@/engine/render/histogram";
import { useCanvasClearOfSheet } from "@/features/canvas";
import { useEditor } from "@/store/editor-store";

import { bindControl, type EffectControlsProps } from "./effect-controls-props";

const SHEET_HEIGHTS_WITHOUT_PLOT = { curves: 280, levels: 500 };
const PLOT_HEIGHTS = { curves: 200, levels: 64 };
const SHORT_WINDOW_PLOT_HEIGHTS = { curves: 130, levels: 40 };
const CHANNEL_OPTIONS: readonly SelectOption<ToneChannel>[] = [
  { value: "composite", label: "All" },
  { value: "red", label: "Red" },
  { value: "green", label: "Green" },
  { value: "blue", label: "Blue" },
];

const LEVEL_RANGE = {
  min: 0,
  max: 1,
  formatValue: (level: number) => String(Math.round(level * 255)),
};
/** The exponent puts a gamma of 1 at the middle of the track. */
const GAMMA_RANGE = {
  min: 0.1,
  max: 10,
  step: 0.01,
  exponent: 3.46,
  formatValue: (gamma: number) => gamma.toFixed(2),
};
const LEVELS_SLIDERS: readonly [keyof Levels, string][] = [
  ["inputBlack", "Shadows"],
  ["gamma", "Midtones"],
  ["inputWhite", "Highlights"],
  ["outputBlack", "Darkest"],
  ["outputWhite", "Lightest"],
];

interface ToneControlsProps extends EffectControlsProps<CurvesParams | LevelsParams> {
  readonly layerId: LayerId;
  readonly isClipped: boolean;
}

/** Edits curves or levels, one channel at a time, over the histogram of the layer's input. */
export function ToneControls({
  params,
  layerId,
  isClipped,
  ...listeners
}: ToneControlsProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const [channel, setChannel] = useState<ToneChannel>("composite");
  const histograms = useJobResult(
    useCallback(
      () =>
        computeInputHistogram(editor.renderContext, editor.getVisibleDrawing(), layerId, isClipped),
      [editor, layerId, isClipped],
    ),
  );
  const histogram = histograms?.[channel];
  const plotHeight = (useIsShortWindow() ? SHORT_WINDOW_PLOT_HEIGHTS : PLOT_HEIGHTS)[params.kind];
  useCanvasClearOfSheet(SHEET_HEIGHTS_WITHOUT_PLOT[params.kind] + plotHeight);

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Channel"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={setChannel}
      />
      <View
        style={[
          styles.plot,
          { backgroundColor: theme.screenBackground, borderColor: theme.dividerColor },
        ]}
      >
        {params.kind === "curves" ? (
          <CurveEditor
            accessibilityLabel="Tone curve"
            height={plotHeight}
            histogram={histogram}
            points={params.channels[channel]}
            createCurve={createCubicSpline}
            {...bindControl<readonly Point[]>(listeners, (points) => ({
              ...params,
              channels: { ...params.channels, [channel]: points },
            }))}
          />
        ) : (
          <CurvePlot
            height={plotHeight}
            histogram={histogram}
            evaluateCurve={createToneFunction(params, channel)}
          />
        )}
      </View>
      {params.kind === "levels" &&
        LEVELS_SLIDERS.map(([field, label]) => (
          <LabeledSlider
            key={field}
            label={label}
            {...(field === "gamma" ? GAMMA_RANGE : LEVEL_RANGE)}
            value={params.channels[channel][field]}
            {...bindControl(listeners, (value) => ({
              ...params,
              channels: {
                ...params.channels,
                [channel]: { ...params.channels[channel], [field]: value },
              },
            }))}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: 12, marginBottom: 4, padding: 6, borderWidth: 1, borderRadius: 18 },
});
