import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SnackbarHost } from "@/components/snackbar";
import { FONT_SOURCES } from "@/constants/fonts";
import { ThemeProvider, useTheme } from "@/context/theme-context";
import { useSettings } from "@/store/settings-store";

export default function RootLayout(): ReactElement | null {
  const appearance = useSettings((settings) => settings.appearance);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider colorScheme={appearance === "system" ? systemColorScheme : appearance}>
      <RootNavigator />
    </ThemeProvider>
  );
}

function RootNavigator(): ReactElement {
  const theme = useTheme();
  const backgroundStyle = { backgroundColor: theme.screenBackground };

  return (
    <GestureHandlerRootView style={[styles.root, backgroundStyle]}>
      <SystemBars style={theme.colorScheme === "dark" ? "light" : "dark"} />
      <PortalProvider>
        <Stack screenOptions={{ headerShown: false, contentStyle: backgroundStyle }} />
      </PortalProvider>
      <SnackbarHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
});
