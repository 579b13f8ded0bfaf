import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) return props;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Simulates the phone's text size setting, which react-native-web fixes at 1. Scaling is linear,
 * so headings are larger than on Android 14 and later. Call it before the first render.
 */
export function applyFontScale(fontScale) {
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
