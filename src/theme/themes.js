import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";

import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";
import { fontFamilies } from "./typography";

function createTheme(paperTheme, palette) {
  const { colors, tones } = palette;
  return {
    ...paperTheme,
    ...palette,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.regular,
        fontWeight: "400",
        letterSpacing: 0,
      },
    }),
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      onPrimaryContainer: colors.primary,
      surfaceVariant: colors.cardOutline,
      outline: colors.textMuted,
      outlineVariant: colors.cardOutline,
      error: tones.error.text,
      errorContainer: tones.error.container,
      onErrorContainer: tones.error.text,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const darkTheme = createTheme(MD3DarkTheme, DARK_PALETTE);
