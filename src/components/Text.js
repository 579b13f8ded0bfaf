import { Text as NativeText } from "react-native";

import { fontFamilies, maxFontScales, typography, useAppTheme } from "~/theme";

import { getToneColor } from "./toneColor";

export function Text({
  variant = "body",
  tone = "default",
  color,
  weight,
  align,
  style,
  ...props
}) {
  const theme = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: color ?? getToneColor(theme, tone), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
