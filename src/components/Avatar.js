import { StyleSheet, View } from "react-native";

import { radii, sizes, useAppTheme } from "~/theme";

import { Text } from "./Text";

const HASH_MODULUS = 1009;

export function Avatar({ name }) {
  const { avatars } = useAppTheme();
  const characters = [...name.trim()];
  const nameHash = characters.reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  const { text, container } = avatars[nameHash % avatars.length];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: container }]}>
      <Text
        variant="subtitle"
        weight="bold"
        color={text}
        allowFontScaling={false}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
