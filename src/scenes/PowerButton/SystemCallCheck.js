import { useTranslation } from "react-i18next";

import { Banner, Button, Card, RadioRow, Section } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

/** No API reports Android's own emergency-call gesture, so the user states its `status`. */
export function SystemCallCheck({ status, onStatusChange }) {
  const { t } = useTranslation("triggers");
  const { powerButton } = useRuntime().services;
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const isCallMandatory = status === "mandatory";
  const textKey = isCallMandatory ? "power.advice" : "power.systemCall";
  const title = t(`${textKey}.title`);
  useAnnouncement(isCallMandatory ? title : null);

  return (
    <>
      <Banner
        tone={isCallMandatory ? "error" : "warning"}
        icon="phone-alert"
        title={title}
        message={t(`${textKey}.message`)}
      />
      <Button
        variant="tonal"
        icon="open-in-new"
        label={t("power.systemCall.openSetting")}
        onPress={() =>
          powerButton.openSystemEmergencySettings().catch(reportError)
        }
      />
      <Section title={t("power.systemCall.question")}>
        <Card role="radiogroup" aria-label={t("power.systemCall.question")}>
          {["disabled", "mandatory"].map((option) => (
            <RadioRow
              key={option}
              title={t(`power.systemCall.${option}`)}
              isSelected={option === status}
              onPress={() => onStatusChange(option)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
