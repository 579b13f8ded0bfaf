/** Returns the foreground colour of `tone`: default, muted, primary, onColor or a key of `theme.tones`. */
export function getToneColor({ colors, tones }, tone) {
  const baseColors = {
    default: colors.text,
    muted: colors.textMuted,
    primary: colors.primary,
    onColor: colors.onColor,
  };
  return baseColors[tone] ?? tones[tone].text;
}
