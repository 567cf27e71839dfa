import type { ReactElement } from "react";

import { formatDegrees } from "@/components/format-text";
import { LabeledSlider } from "@/components/labeled-slider";
import { convertHsbToColor, type HsbColor } from "@/engine/color/color-conversion";
import { useColorFormatter } from "@/store/color-store";

export const HUE_TRACK_COLORS = [
  "#FF0000",
  "#FFFF00",
  "#00FF00",
  "#00FFFF",
  "#0000FF",
  "#FF00FF",
  "#FF0000",
];

interface HsbSlidersProps {
  readonly value: HsbColor;
  readonly onChange: (changes: Partial<HsbColor>) => void;
}

export function HsbSliders({ value, onChange }: HsbSlidersProps): ReactElement {
  const formatColor = useColorFormatter();
  const formatVariant = (changes: Partial<HsbColor>): string =>
    formatColor(convertHsbToColor({ ...value, ...changes }));
  const formatPureHue = (hueDeg: number): string =>
    formatVariant({ hueDeg, saturation: 1, brightness: 1 });

  function renderFractionSlider(
    label: string,
    component: "saturation" | "brightness",
  ): ReactElement {
    return (
      <LabeledSlider
        label={label}
        min={0}
        max={1}
        value={value[component]}
        trackColors={[formatVariant({ [component]: 0 }), formatVariant({ [component]: 1 })]}
        thumbColor={formatVariant({})}
        onChange={(fraction) => onChange({ [component]: fraction })}
      />
    );
  }

  return (
    <>
      <LabeledSlider
        label="Hue"
        min={0}
        max={360}
        value={value.hueDeg}
        formatValue={formatDegrees}
        trackColors={HUE_TRACK_COLORS}
        thumbColor={formatPureHue(value.hueDeg)}
        onChange={(hueDeg) => onChange({ hueDeg })}
      />
      {renderFractionSlider("Saturation", "saturation")}
      {renderFractionSlider("Brightness", "brightness")}
    </>
  );
}
