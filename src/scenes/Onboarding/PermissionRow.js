import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, ListRow } from "~/components";

export function PermissionRow({ name, icon, status, onRequest }) {
  const { t } = useTranslation("onboarding");
  const title = t(`permissions.${name}.title`);
  const isBlocked = status === "blocked";
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`permissions.${name}.subtitle`)}
      trailing={
        status === "granted" ? (
          <View
            accessible
            role="img"
            aria-label={t("permissions.allowed", { name: title })}
          >
            <Icon name="check-circle" tone="success" />
          </View>
        ) : (
          <Button
            variant="tonal"
            size="compact"
            label={t(isBlocked ? "permissions.settings" : "common:allow")}
            aria-label={t(
              isBlocked ? "permissions.openSettings" : "permissions.allow",
              { name: title },
            )}
            onPress={onRequest}
          />
        )
      }
    />
  );
}
