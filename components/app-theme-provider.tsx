import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { ThemeProvider } from "@/context/theme-context";
import { useSettings } from "@/store/settings-store";

interface AppThemeProviderProps {
  readonly children: ReactNode;
}

/** Provides the theme of the `appearance` setting. */
export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const appearance = useSettings((settings) => settings.appearance);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  return <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>;
}
