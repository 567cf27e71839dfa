import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { LabeledSlider } from "@/components/labeled-slider";
import type { Brush } from "@/engine/brush/brush";
import {
  changeSetting,
  type NumericSetting,
  SETTING_SLIDERS,
} from "@/features/brushes/services/brush-settings";

export interface BrushDraftProps {
  readonly brush: Brush;
  readonly onChange: (brush: Brush) => void;
}

interface SettingSlidersProps extends BrushDraftProps {
  readonly settings: readonly NumericSetting[];
}

export function SettingSliders({ brush, settings, onChange }: SettingSlidersProps): ReactElement {
  return (
    <View>
      {settings.map((setting) => (
        <LabeledSlider
          key={setting}
          {...SETTING_SLIDERS[setting]}
          value={brush[setting]}
          onChange={(value) => onChange(changeSetting(brush, setting, value))}
        />
      ))}
    </View>
  );
}

interface SettingGroupProps {
  readonly title?: string;
  readonly children: ReactNode;
}

export function SettingGroup({ title, children }: SettingGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="itemName" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 4 },
  title: { paddingVertical: 4 },
});
