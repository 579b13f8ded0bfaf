import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "~/components";
import { radii, useAppTheme } from "~/theme";

const MAX_DIAMETER = 280;
const WINDOW_HEIGHT_RATIO = 0.34;

export function SoundEmblem({ icon, hasOuterRing }) {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const diameter = Math.min(MAX_DIAMETER, height * WINDOW_HEIGHT_RATIO);
  const haloStyle = { backgroundColor: colors.onColorHalo };

  return (
    <View style={[styles.ring, { width: diameter }, hasOuterRing && haloStyle]}>
      <View style={[styles.ring, styles.innerRing, haloStyle]}>
        <Icon name={icon} size={diameter * 0.38} tone="onColor" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  innerRing: { width: "72%" },
});
