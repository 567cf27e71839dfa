import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { Screen, ScreenScrollView } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useServices } from "@/context/services-context";
import { INITIAL_TOOL_VERSION } from "@/services/tool-behavior";
import { useSettings, useSettingsStore } from "@/store/settings-store";

const INITIAL_BEHAVIOR = { version: INITIAL_TOOL_VERSION, summary: "Filbert’s original tools." };

export function ToolBehaviorScreen(): ReactElement {
  const { toolBehaviorUpdates } = useServices();
  const acceptedToolVersion = useSettings((settings) => settings.acceptedToolVersion);
  const settingsStore = useSettingsStore();

  return (
    <Screen>
      <ScreenHeader title="Tool Behavior" />
      <ScreenScrollView>
        <ListSection footnote="An update never changes how your tools behave unless you agree. Strokes you’ve already drawn always stay the same.">
          {[INITIAL_BEHAVIOR, ...toolBehaviorUpdates].map(({ version, summary }) => (
            <ListRow
              key={version}
              label={`Version ${version}`}
              description={summary}
              isSelected={version === acceptedToolVersion}
              onPress={() => settingsStore.setState({ acceptedToolVersion: version })}
            />
          ))}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
