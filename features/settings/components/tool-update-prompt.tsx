import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { useServices } from "@/context/services-context";
import { useSettings, useSettingsStore } from "@/store/settings-store";

import { ToolComparison } from "./tool-comparison";

/** Asks once about the newest tool behavior. Nothing changes unless the user accepts. */
export function ToolUpdatePrompt(): ReactElement | null {
  const { toolBehaviorUpdates } = useServices();
  const acceptedToolVersion = useSettings((settings) => settings.acceptedToolVersion);
  const reviewedToolVersion = useSettings((settings) => settings.reviewedToolVersion);
  const settingsStore = useSettingsStore();
  const pendingUpdates = toolBehaviorUpdates.filter(({ version }) => version > acceptedToolVersion);
  const newestUpdate = pendingUpdates.at(-1);
  if (!newestUpdate || newestUpdate.version <= reviewedToolVersion) return null;

  const { title, version } = newestUpdate;
  const summary = pendingUpdates.map((update) => update.summary).join(" ");
  return (
    <ConfirmDialog
      title={title}
      message={`${summary} Strokes you’ve already drawn won’t change.`}
      cancelLabel="Keep Current Tools"
      confirmLabel="Use Updated Tools"
      onCancel={() => settingsStore.setState({ reviewedToolVersion: version })}
      onConfirm={() =>
        settingsStore.setState({ reviewedToolVersion: version, acceptedToolVersion: version })
      }
    >
      <ToolComparison update={newestUpdate} />
    </ConfirmDialog>
  );
}
