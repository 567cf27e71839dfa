import { screen } from "@testing-library/react-native";

import { getSettingsStore } from "@/store/settings-store";
import { launchApp, relaunchApp } from "@/test/support/launch-app";

test("the app opens on the gallery", async () => {
  await launchApp();

  expect(await screen.findByText("Filbert")).toBeOnTheScreen();
});

test("a setting survives a relaunch", async () => {
  const services = await launchApp();
  getSettingsStore(services).setState({ hasDetectedStylus: true });

  const relaunchedServices = await relaunchApp(services);

  expect(getSettingsStore(relaunchedServices).getState().hasDetectedStylus).toBe(true);
});
