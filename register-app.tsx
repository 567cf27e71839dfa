import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { ServicesProvider } from "@/context/services-context";
import type { Services } from "@/services/services";

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={require.context("./app", true, /\.tsx$/)} />
      </ServicesProvider>
    );
  }

  // The root layout hides the splash screen after the fonts load.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
