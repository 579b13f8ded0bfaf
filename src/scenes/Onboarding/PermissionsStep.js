import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Card, Section } from "~/components";
import { RestrictedSettingsHint } from "~/containers/RestrictedSettingsHint";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { isPermissionRefused } from "~/readiness/permissionStatus";
import { logError } from "~/runtime/logError";

import { PermissionRow } from "./PermissionRow";
import { StepScreen } from "./StepScreen";

const PERMISSION_ICONS = {
  location: "map-marker-outline",
  sendSms: "message-text-outline",
  notifications: "bell-outline",
  camera: "camera-outline",
};

export function PermissionsStep({ steps }) {
  const { t } = useTranslation("onboarding");
  const { deviceMonitor, services } = useRuntime();
  const { permissions, restrictions } = useAppStore("device");
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const [isRequesting, setIsRequesting] = useState(false);
  const names = Object.keys(PERMISSION_ICONS).filter(
    (name) => permissions[name] !== "unavailable",
  );
  const hasRefusal = names.some((name) =>
    isPermissionRefused(permissions[name]),
  );

  async function requestRemainingPermissions() {
    setIsRequesting(true);
    // The system shows one prompt at a time. A failed request shows on Home as a missing permission.
    for (const name of names) {
      if (permissions[name] === "undetermined")
        await deviceMonitor.requestPermission(name).catch(logError);
    }
    setIsRequesting(false);
    steps.openNextStep();
  }

  return (
    <StepScreen
      steps={steps}
      footer={
        <Button
          label={t("common:continue")}
          isLoading={isRequesting}
          onPress={requestRemainingPermissions}
        />
      }
    >
      {!services.sms.canSendDirectly && (
        <Banner
          icon="message-text-outline"
          title={t("permissions.composer.title")}
          message={t("permissions.composer.message")}
        />
      )}
      <Section footnote={hasRefusal ? t("permissions.refused") : null}>
        <Card>
          {names.map((name) => (
            <PermissionRow
              key={name}
              name={name}
              icon={PERMISSION_ICONS[name]}
              status={permissions[name]}
              onRequest={() =>
                deviceMonitor.requestPermission(name).catch(reportError)
              }
            />
          ))}
          {services.background.isAvailable && (
            <PermissionRow
              name="battery"
              icon="battery-heart-variant"
              status={restrictions.battery ? "undetermined" : "granted"}
              onRequest={() =>
                services.restrictions.openSettings("battery").catch(reportError)
              }
            />
          )}
        </Card>
      </Section>
      <RestrictedSettingsHint permissionName="sendSms" />
    </StepScreen>
  );
}
