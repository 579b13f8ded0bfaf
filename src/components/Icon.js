import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { sizes, useAppTheme } from "~/theme";

import { getToneColor } from "./toneColor";

export function Icon({
  name,
  size = sizes.icon,
  tone = "default",
  color,
  style,
}) {
  const theme = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(theme, tone)}
      style={[{ width: size, height: size, lineHeight: size }, style]}
    />
  );
}
