import { PixelRatio, Text as NativeText } from "react-native";

import { fontFamilies, maxFontScales, typography, useAppTheme } from "~/theme";

import { addEmailBreaks } from "./addEmailBreaks";
import { getToneColor } from "./toneColor";

export function Text({
  variant = "body",
  tone = "default",
  color,
  weight,
  align,
  style,
  children,
  ...props
}) {
  const theme = useAppTheme();
  // Selectable text stays as it is, so that a copied address is valid.
  const content =
    typeof children === "string" && !props.selectable
      ? addEmailBreaks(children, PixelRatio.getFontScale())
      : children;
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
    >
      {content}
    </NativeText>
  );
}
