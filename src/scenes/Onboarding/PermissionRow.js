import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Icon, ListRow } from "~/components";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { spacing } from "~/theme";

export function PermissionRow({ name, icon, status, onRequest }) {
  const { t } = useTranslation("onboarding");
  const isStacked = useIsLargeText();
  const title = t(`permissions.${name}.title`);
  const rowProps = { icon, title, subtitle: t(`permissions.${name}.subtitle`) };

  if (status === "granted") {
    return (
      <ListRow
        {...rowProps}
        trailing={
          <View
            accessible
            role="img"
            aria-label={t("permissions.allowed", { name: title })}
          >
            <Icon name="check-circle" tone="success" />
          </View>
        }
      />
    );
  }

  const isBlocked = status === "blocked";
  const button = (
    <Button
      variant="tonal"
      size="compact"
      label={t(isBlocked ? "permissions.settings" : "common:allow")}
      aria-label={t(
        isBlocked ? "permissions.openSettings" : "permissions.allow",
        { name: title },
      )}
      style={isStacked && styles.stackedButton}
      onPress={onRequest}
    />
  );
  return isStacked ? (
    <ListRow {...rowProps}>{button}</ListRow>
  ) : (
    <ListRow {...rowProps} trailing={button} />
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginTop: spacing.sm },
});
