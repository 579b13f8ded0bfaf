import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  secondaryAction,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation("common");
  const { colors } = useAppTheme();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onDismiss={onDismiss}
      style={styles.overlay}
    >
      <View
        testID="confirm-dialog"
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.cardOutline },
        ]}
      >
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {icon ? (
            <Icon
              name={icon}
              size={sizes.iconLarge}
              tone={isDestructive ? "error" : "primary"}
            />
          ) : null}
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          {secondaryAction && (
            <Button
              variant="tonal"
              style={styles.secondaryAction}
              {...secondaryAction}
            />
          )}
          <Button
            variant="text"
            label={cancelLabel ?? t("cancel")}
            onPress={onDismiss}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: "center",
    alignItems: "center",
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    borderWidth: 1,
    maxHeight: "85%",
    borderRadius: radii.sheet,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.sm, gap: spacing.md },
  secondaryAction: { marginTop: spacing.xs },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
