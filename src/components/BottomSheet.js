import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing, useAppTheme } from "~/theme";

import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export function BottomSheet({
  isVisible,
  title,
  isScrollable = true,
  footer,
  onDismiss,
  children,
}) {
  const { t } = useTranslation("common");
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onDismiss={onDismiss}
      style={styles.overlay}
    >
      <View
        style={[
          styles.sheet,
          !isScrollable && styles.fill,
          {
            backgroundColor: colors.background,
            borderColor: colors.cardOutline,
            marginTop: insets.top + spacing.sm,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t("close")} onPress={onDismiss} />
        </View>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content, styles.listContent]}>
            {children}
          </View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
  },
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
  listContent: { paddingBottom: 0 },
});
