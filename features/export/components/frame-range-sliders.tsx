import type { ReactElement } from "react";
import { View } from "react-native";

import { LabeledSlider } from "@/components/labeled-slider";
import { getFrameCount } from "@/engine/animation/timeline";
import { resolveFrameRange } from "@/features/export/services/frame-range";
import {
  useExportSettings,
  useExportSettingsStore,
} from "@/features/export/store/export-settings-store";
import { useDocument, useEditorScope } from "@/store/editor-store";

export function FrameRangeSliders(): ReactElement | null {
  const { drawingName } = useEditorScope();
  const settingsStore = useExportSettingsStore();
  const frameCount = useDocument((state) => getFrameCount(state.drawing));
  const range = resolveFrameRange(
    useExportSettings((state) => state.frameRange),
    drawingName,
    frameCount,
  );
  const sliderProps = { min: 1, max: frameCount, step: 1, formatValue: String };
  if (frameCount === 1) return null;

  function setRange(firstNumber: number, lastNumber: number): void {
    settingsStore.setState({ frameRange: { ...range, firstNumber, lastNumber } });
  }

  return (
    <View>
      <LabeledSlider
        {...sliderProps}
        label="First frame"
        value={range.firstNumber}
        onChange={(number) => setRange(number, Math.max(number, range.lastNumber))}
      />
      <LabeledSlider
        {...sliderProps}
        label="Last frame"
        value={range.lastNumber}
        onChange={(number) => setRange(Math.min(number, range.firstNumber), number)}
      />
    </View>
  );
}
