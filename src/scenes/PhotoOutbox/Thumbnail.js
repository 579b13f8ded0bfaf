import { Image, StyleSheet, View } from "react-native";

import { Icon } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";
import { radii, sizes, useAppTheme } from "~/theme";

/** `fileName` is null once the photo has been sent and deleted. */
export function Thumbnail({ fileName }) {
  const { photos } = useRuntime().services;
  const { tones } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { backgroundColor: tones.neutral.container }]}
    >
      {fileName ? (
        <Image
          aria-hidden
          source={{ uri: photos.getUri(fileName) }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name="image-check-outline"
          size={sizes.iconLarge}
          tone="neutral"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.emergencyButton,
    height: sizes.emergencyButton,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.sm,
  },
});
