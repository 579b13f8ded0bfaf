import { StyleSheet, View } from "react-native";

import { radii, sizes, useAppTheme } from "~/theme";

export function PhotoFrame({ children }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.viewfinder }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: sizes.illustration,
    overflow: "hidden",
    borderRadius: radii.card,
  },
});
