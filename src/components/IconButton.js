import { StyleSheet } from "react-native";

import { radii, sizes } from "~/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, tone, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
