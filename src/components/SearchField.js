import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { radii, sizes, spacing, typography, useAppTheme } from "~/theme";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const { t } = useTranslation("common");
  const { colors, dark } = useAppTheme();
  return (
    <Card style={[styles.field, style]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.text }]}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close"
          tone="muted"
          label={t("clearSearch")}
          onPress={() => onChangeText("")}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
