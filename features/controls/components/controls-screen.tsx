import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { Screen, ScreenScrollView } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import {
  type Bindings,
  DEFAULT_BINDINGS,
  useBindingsStore,
} from "@/features/controls/store/bindings-store";
import type { EditorAction } from "@/store/editor-store";

import { QuickMenuEditor } from "./quick-menu-editor";
import { TriggerList } from "./trigger-list";

const TABS: readonly SelectOption<keyof Bindings>[] = [
  { value: "quickMenu", label: "Quick Menu" },
  { value: "shortcuts", label: "Keyboard" },
  { value: "controllerMap", label: "Controller" },
];

interface ControlsScreenProps {
  readonly actions: readonly EditorAction[];
}

/** The route parameter `tab` selects the first tab shown. */
export function ControlsScreen({ actions }: ControlsScreenProps): ReactElement {
  const params = useLocalSearchParams();
  const bindingsStore = useBindingsStore();
  const [tab, setTab] = useState(
    TABS.find(({ value }) => value === params.tab)?.value ?? "quickMenu",
  );
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function restoreDefaults(): void {
    bindingsStore.setState({ [tab]: DEFAULT_BINDINGS[tab] });
    setIsConfirmingReset(false);
  }

  return (
    <Screen>
      <ScreenHeader title="Controls" />
      <ScreenScrollView>
        <SegmentedControl
          accessibilityLabel="Controls"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
        {tab === "quickMenu" ? (
          <QuickMenuEditor actions={actions} />
        ) : (
          <TriggerList key={tab} actions={actions} mapName={tab} />
        )}
        <Button
          label="Restore Defaults"
          variant="secondary"
          onPress={() => setIsConfirmingReset(true)}
        />
      </ScreenScrollView>
      {isConfirmingReset && (
        <ConfirmDialog
          title="Restore defaults?"
          message="Your choices on this tab will be replaced."
          confirmLabel="Restore"
          onConfirm={restoreDefaults}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
