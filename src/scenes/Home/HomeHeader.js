import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FlareMark, IconButton, Text } from "~/components";
import { sizes, spacing } from "~/theme";

export function HomeHeader() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <FlareMark size={26} />
      <Text
        role="heading"
        variant="title"
        weight="extraBold"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {t("common:appName")}
      </Text>
      <IconButton
        icon="account-multiple-outline"
        label={t("contacts")}
        onPress={() => navigation.navigate("Contacts")}
      />
      <IconButton
        icon="cog-outline"
        label={t("settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
