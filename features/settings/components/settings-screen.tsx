import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { FLOATING_BAR_CLEARANCE } from "@/components/floating-bar";
import { ListRow, SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { Screen, ScreenScrollView } from "@/components/screen";
import { TabTitle } from "@/components/tab-title";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { LOCATION_LABELS } from "@/constants/storage-labels";
import { FloatingTabBar } from "@/features/gallery";
import { UnlockBanner } from "@/features/purchase";
import { useSettings, useSettingsStore, type Settings } from "@/store/settings-store";

import { AddSamplesRow } from "./add-samples-row";
import { ChoiceRow, type Choice } from "./choice-row";

const APPEARANCE_CHOICES: readonly Choice<Settings["appearance"]>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

const FINGER_DRAWING_CHOICES: readonly Choice<Settings["fingerDrawing"]>[] = [
  {
    value: "automatic",
    label: "Automatic",
    description: "Fingers draw until you first use a pen.",
  },
  { value: "always", label: "Always", description: "Draw with a finger or a pen." },
  { value: "never", label: "Never", description: "Fingers only move and zoom the canvas." },
];

const CONTROLS_ROWS = [
  { tab: "quickMenu", label: "Quick Menu", icon: "material:gesture-tap-hold" },
  { tab: "shortcuts", label: "Keyboard Shortcuts", icon: "material:keyboard-outline" },
  { tab: "controllerMap", label: "Game Controller", icon: "game-controller-outline" },
] as const;

export function SettingsScreen(): ReactElement {
  const settings = useSettings((state) => state);
  const { setState: updateSettings } = useSettingsStore();

  return (
    <Screen>
      <TabTitle title="Settings" maxWidth={MAX_CONTENT_WIDTH}>
        <AppText variant="detailLabel" color="labelMuted">
          Filbert {Constants.expoConfig?.version}
        </AppText>
      </TabTitle>
      <ScreenScrollView bottomPadding={FLOATING_BAR_CLEARANCE}>
        <UnlockBanner />
        <ListSection title="Controls">
          {CONTROLS_ROWS.map(({ tab, ...labelProps }) => (
            <ListRow
              key={tab}
              {...labelProps}
              hasChevron
              onPress={() => router.navigate({ pathname: "/settings/controls", params: { tab } })}
            />
          ))}
          <ChoiceRow
            label="Finger Drawing"
            icon="material:gesture"
            choices={FINGER_DRAWING_CHOICES}
            value={settings.fingerDrawing}
            onChange={(fingerDrawing) => updateSettings({ fingerDrawing })}
          />
          <ListRow
            label="Tool Behavior"
            icon="material:brush"
            valueText={`Version ${settings.acceptedToolVersion}`}
            hasChevron
            onPress={() => router.navigate("/settings/tool-behavior")}
          />
        </ListSection>
        <ListSection title="General">
          <ListRow
            label="Storage Location"
            icon="folder-outline"
            valueText={LOCATION_LABELS[settings.storageLocation]}
            hasChevron
            onPress={() => router.navigate("/settings/storage")}
          />
          <ChoiceRow
            label="Appearance"
            icon="contrast"
            choices={APPEARANCE_CHOICES}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
          <AddSamplesRow />
          <ListRow
            label="Open-Source Licenses"
            icon="document-text-outline"
            hasChevron
            onPress={() => router.navigate("/settings/licenses")}
          />
        </ListSection>
        <ListSection
          title="Privacy"
          footnote="There is no account. Your drawings and your identity are never sent to us."
        >
          <SwitchRow
            label="Anonymous Diagnostics"
            icon="pulse"
            value={settings.isDiagnosticsEnabled}
            onChange={(isDiagnosticsEnabled) => updateSettings({ isDiagnosticsEnabled })}
          />
        </ListSection>
      </ScreenScrollView>
      <FloatingTabBar currentTab="settings" />
    </Screen>
  );
}
