import { useEffect } from "react";

import { useServices } from "@/context/services-context";
import { useSettings } from "@/store/settings-store";

/** Forwards settings to the services that implement them. */
export function useApplySettings(): void {
  const { diagnostics, systemUi } = useServices();
  const appearance = useSettings((settings) => settings.appearance);
  const isDiagnosticsEnabled = useSettings((settings) => settings.isDiagnosticsEnabled);

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(
    () => diagnostics.setEnabled(isDiagnosticsEnabled),
    [diagnostics, isDiagnosticsEnabled],
  );
}
