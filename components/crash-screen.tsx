import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { AppThemeProvider } from "./app-theme-provider";
import { Screen } from "./screen";
import { StatusView } from "./status-view";

/** Replaces a route whose rendering threw. That may be the root layout, so it provides its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppThemeProvider>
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
    </AppThemeProvider>
  );
}
