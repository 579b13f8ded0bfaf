import { StyleSheet, View } from "react-native";

import { radii, sizes, useAppTheme } from "~/theme";

import { Text } from "./Text";

const HASH_MODULUS = 1009;

export function Avatar({ name, size = sizes.avatar }) {
  const { avatars } = useAppTheme();
  const characters = [...name.trim()];
  const nameHash = characters.reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  const { text, container } = avatars[nameHash % avatars.length];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: container },
      ]}
    >
      <Text
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
