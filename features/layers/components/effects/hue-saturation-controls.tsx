import type { ReactElement } from "react";

import { LabeledSlider } from "@/components/labeled-slider";
import { convertHsbToColor, formatHexColor } from "@/engine/color/color-conversion";
import type { HueSaturationParams } from "@/engine/drawing/layer-effect";
import { useCanvasClearOfSheet } from "@/features/canvas";

import { bindControl, type EffectControlsProps } from "./effect-controls-props";

const HUE_STOPS_DEG = [-180, -120, -60, 0, 60, 120, 180];

const SHEET_HEIGHT = 384;

function formatSigned(value: number): string {
  const rounded = Math.round(value);
  if (rounded === 0) return "0";
  return rounded > 0 ? `+${rounded}` : `−${-rounded}`;
}

function formatHsb(hueDeg: number, saturation: number, brightness: number): string {
  return formatHexColor(convertHsbToColor({ hueDeg, saturation, brightness }));
}

const SHIFT_SLIDER_PROPS = {
  min: -1,
  max: 1,
  step: 0.01,
  formatValue: (shift: number) => formatSigned(shift * 100),
};

export function HueSaturationControls({
  params,
  ...listeners
}: EffectControlsProps<HueSaturationParams>): ReactElement {
  useCanvasClearOfSheet(SHEET_HEIGHT);
  const { hueDeg, saturation, lightness } = params;
  return (
    <>
      <LabeledSlider
        label="Hue"
        min={-180}
        max={180}
        step={1}
        value={hueDeg}
        formatValue={(value) => `${formatSigned(value)}°`}
        trackColors={HUE_STOPS_DEG.map((stopDeg) => formatHsb(stopDeg, 1, 1))}
        thumbColor={formatHsb(hueDeg, 1, 1)}
        {...bindControl(listeners, (value) => ({ ...params, hueDeg: value }))}
      />
      <LabeledSlider
        label="Saturation"
        {...SHIFT_SLIDER_PROPS}
        value={saturation}
        trackColors={[formatHsb(hueDeg, 0, 0.75), formatHsb(hueDeg, 0.85, 1)]}
        thumbColor={formatHsb(hueDeg, (saturation + 1) / 2, 0.85)}
        {...bindControl(listeners, (value) => ({ ...params, saturation: value }))}
      />
      <LabeledSlider
        label="Lightness"
        {...SHIFT_SLIDER_PROPS}
        value={lightness}
        trackColors={["#000000", "#EFEFEF"]}
        thumbColor={formatHsb(0, 0, (lightness + 1) / 2)}
        {...bindControl(listeners, (value) => ({ ...params, lightness: value }))}
      />
    </>
  );
}
