import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "~/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

export function ScreenHeader({ title, hasBackButton, actions, tone }) {
  const { t } = useTranslation("common");
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label={t("back")}
          tone={tone}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.title, !hasBackButton && styles.leadingTitle]}>
        {title ? (
          <Text
            role="heading"
            variant="title"
            tone={tone}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  leadingTitle: { paddingLeft: spacing.md },
});
