import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatPixels } from "@/components/format-text";
import { LabeledSlider } from "@/components/labeled-slider";
import { FRACTION_RANGE } from "@/features/brushes/services/brush-settings";

import { ResponseCurveCard } from "./response-curve-card";
import { type BrushDraftProps, SettingGroup, SettingSliders } from "./setting-controls";

const STABILIZATION_SLIDERS = [
  {
    setting: "lazyRadiusPx",
    label: "Lazy string",
    min: 0,
    max: 100,
    step: 1,
    formatValue: formatPixels,
  },
  { setting: "smoothing", label: "Stabilization", ...FRACTION_RANGE },
  { setting: "motionFilter", label: "Motion filter", ...FRACTION_RANGE },
] as const;

export function StrokeSettings(draft: BrushDraftProps): ReactElement {
  const { brush, onChange } = draft;
  const hasFlow = brush.geometry !== "outline";

  return (
    <>
      {brush.geometry === "stamps" && <SettingSliders {...draft} settings={["spacing"]} />}
      <SettingSliders {...draft} settings={["sizeDefaultPx", "sizeMinPx", "sizeMaxPx"]} />
      <View style={styles.curves}>
        <ResponseCurveCard
          label="Pressure"
          curve={brush.pressureCurve}
          onChange={(pressureCurve) => onChange({ ...brush, pressureCurve })}
        />
        <ResponseCurveCard
          label="Tilt"
          curve={brush.tiltCurve}
          onChange={(tiltCurve) => onChange({ ...brush, tiltCurve })}
        />
      </View>
      <SettingGroup title="Smoothing">
        {STABILIZATION_SLIDERS.map(({ setting, ...slider }) => (
          <LabeledSlider
            key={setting}
            {...slider}
            value={brush.stabilization[setting]}
            onChange={(value) =>
              onChange({ ...brush, stabilization: { ...brush.stabilization, [setting]: value } })
            }
          />
        ))}
      </SettingGroup>
      <SettingGroup title="Pressing harder">
        <SettingSliders
          {...draft}
          settings={hasFlow ? ["pressureSize", "pressureFlow"] : ["pressureSize"]}
        />
      </SettingGroup>
      <SettingGroup title="Tilting the pen">
        <SettingSliders {...draft} settings={hasFlow ? ["tiltSize", "tiltFlow"] : ["tiltSize"]} />
      </SettingGroup>
      <SettingGroup title="Taper">
        <SettingSliders {...draft} settings={["penTaper", "fingerTaper"]} />
      </SettingGroup>
    </>
  );
}

const styles = StyleSheet.create({
  curves: { flexDirection: "row", gap: 8, paddingVertical: 4 },
});
