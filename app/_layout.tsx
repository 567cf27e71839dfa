import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppThemeProvider } from "@/components/app-theme-provider";
import { SnackbarHost } from "@/components/snackbar-host";
import { FONT_SOURCES } from "@/constants/fonts";
import { useServices } from "@/context/services-context";
import { useTheme } from "@/context/theme-context";
import { scheduleEditorPreload } from "@/features/editor";
import { ExportProgress } from "@/features/export";
import { PrivacyCover } from "@/features/gallery";
import { ImportDialog } from "@/features/import";
import { watchEntitlement } from "@/features/purchase";
import { ToolUpdatePrompt, useApplySettings } from "@/features/settings";
import { getLibrary } from "@/services/library/library";
import { startLibrary } from "@/services/library/start-library";

export { CrashScreen as ErrorBoundary } from "@/components/crash-screen";

/** Puts the gallery beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useApplySettings();
  useEffect(() => startLibrary(getLibrary(services)), [services]);
  useEffect(() => watchEntitlement(services), [services]);
  useEffect(() => scheduleEditorPreload(services), [services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppThemeProvider>
      <RootNavigator />
    </AppThemeProvider>
  );
}

function RootNavigator(): ReactElement {
  const theme = useTheme();
  const backgroundStyle = { backgroundColor: theme.screenBackground };

  return (
    <GestureHandlerRootView style={[styles.root, backgroundStyle]}>
      <SystemBars style={theme.colorScheme === "dark" ? "light" : "dark"} />
      <PortalProvider>
        <Stack screenOptions={{ headerShown: false, contentStyle: backgroundStyle }}>
          <Stack.Screen name="(tabs)" />
          {/* A stroke that starts at the edge of the screen must not navigate back. */}
          <Stack.Screen name="drawing" options={{ gestureEnabled: false, animation: "fade" }} />
          <Stack.Screen name="unlock" options={{ animation: "slide_from_bottom" }} />
        </Stack>
        <SnackbarHost>
          <ExportProgress />
        </SnackbarHost>
      </PortalProvider>
      <ImportDialog />
      <ToolUpdatePrompt />
      <PrivacyCover />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
});
