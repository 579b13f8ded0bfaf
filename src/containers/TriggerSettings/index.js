import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner, Card, ListRow, Section, SwitchRow } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { useTriggers } from "~/hooks/useTriggers";

export function TriggerSettings() {
  const { t } = useTranslation("triggers");
  const { deviceMonitor, services } = useRuntime();
  const navigation = useNavigation();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const { triggers, setTriggerEnabled } = useTriggers();
  const permission = useAppStore(
    "device",
    (state) => state.permissions.notifications,
  );
  const isPowerButtonRunning = useAppStore(
    "device",
    (state) => state.isPowerButtonRunning,
  );
  const { isSosPersistent } = services.notifications;
  const hasPowerButton = services.powerButton.isAvailable;

  const requestNotifications = () =>
    deviceMonitor.requestPermission("notifications").catch(reportError);
  const openPowerButton = () => navigation.navigate("PowerButton");

  function toggleNotification(isEnabled) {
    setTriggerEnabled("notification", isEnabled);
    if (isEnabled && ["undetermined", "denied"].includes(permission)) {
      requestNotifications();
    }
  }

  function togglePower(isEnabled) {
    if (isEnabled) openPowerButton();
    else setTriggerEnabled("power", false);
  }

  return (
    <Section
      title={t("settings.title")}
      footnote={isSosPersistent ? null : t("settings.iosLimits")}
    >
      <Card>
        <SwitchRow
          icon="gesture-tap-hold"
          title={t("settings.button")}
          subtitle={t("settings.buttonHint")}
          value={triggers.button}
          onValueChange={(isEnabled) => setTriggerEnabled("button", isEnabled)}
        />
        <SwitchRow
          icon="bell-outline"
          title={t("settings.notification")}
          subtitle={t(
            isSosPersistent
              ? "settings.notificationHint"
              : "settings.iosNotificationHint",
          )}
          value={triggers.notification}
          onValueChange={toggleNotification}
        />
        {hasPowerButton && (
          <SwitchRow
            icon="power"
            title={t("power.title")}
            subtitle={t("power.pattern")}
            value={triggers.power}
            onValueChange={togglePower}
          />
        )}
        {hasPowerButton && triggers.power && (
          <ListRow
            icon={isPowerButtonRunning ? "tune-variant" : "alert"}
            tone={isPowerButtonRunning ? undefined : "warning"}
            title={t(
              isPowerButtonRunning
                ? "settings.powerOptions"
                : "power.stoppedTitle",
            )}
            onPress={openPowerButton}
          />
        )}
      </Card>
      {triggers.notification && permission !== "granted" && (
        <Banner
          tone="warning"
          message={t("settings.notificationsOff")}
          action={{
            label: t(
              permission === "blocked" ? "common:openSettings" : "common:allow",
            ),
            onPress: requestNotifications,
          }}
        />
      )}
    </Section>
  );
}
