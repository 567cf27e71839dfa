import { createContext, use, type ReactElement, type ReactNode } from "react";

import { DARK_THEME, LIGHT_THEME, type ColorScheme, type Theme } from "@/constants/theme";

const ThemeContext = createContext<Theme>(LIGHT_THEME);

interface ThemeProviderProps {
  readonly colorScheme: ColorScheme;
  readonly children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  const theme = colorScheme === "dark" ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
