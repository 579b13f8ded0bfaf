export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 12, button: 16, card: 20, sheet: 24, pill: 999 };

/** Layouts adapt below this window height, and above this text scale. */
export const breakpoints = { shortWindowHeight: 720, largeFontScale: 1.3 };

export const sizes = {
  touchTarget: 48,
  button: 56,
  emergencyButton: 72,
  header: 56,
  row: 60,
  avatar: 40,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 32,
  illustration: 136,
};
