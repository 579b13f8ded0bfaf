import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useAppStore } from "~/hooks/useAppStore";
import { darkTheme, lightTheme } from "~/theme";

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const themeSetting = useAppStore("settings", (state) => state.theme);
  const scheme = themeSetting === "system" ? systemScheme : themeSetting;
  return (
    <PaperProvider theme={scheme === "dark" ? darkTheme : lightTheme}>
      {children}
    </PaperProvider>
  );
}
