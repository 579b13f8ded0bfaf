import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";

// PaperProvider adds its own defaults. Importing Paper's themes would bundle all of its components.
function createTheme(palette, { isDark }) {
  const { colors, tones } = palette;
  return {
    ...palette,
    dark: isDark,
    colors: { ...colors, outline: colors.textMuted, error: tones.error.text },
  };
}

export const lightTheme = createTheme(LIGHT_PALETTE, { isDark: false });
export const darkTheme = createTheme(DARK_PALETTE, { isDark: true });
