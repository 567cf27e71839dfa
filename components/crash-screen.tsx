import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "./screen";
import { StatusView } from "./status-view";

/** Replaces a route whose rendering threw. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <StatusView
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved drawings are safe."
        primaryAction={{ label: "Try Again", onPress: () => void retry() }}
        secondaryAction={
          router.canGoBack() ? { label: "Go Back", onPress: router.back } : undefined
        }
      />
    </Screen>
  );
}
