import { useTranslation } from "react-i18next";

import { Banner, Button, Card, RadioRow, Section } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";

/** No API reports Android's own emergency-call gesture, so the user states its `status`. */
export function SystemCallCheck({ status, onStatusChange }) {
  const { t } = useTranslation("triggers");
  const { powerButton } = useRuntime().services;

  return (
    <>
      <Banner
        tone="warning"
        icon="phone-alert"
        title={t("power.systemCall.title")}
        message={t("power.systemCall.message")}
      />
      <Button
        variant="tonal"
        icon="open-in-new"
        label={t("power.systemCall.openSetting")}
        onPress={() => powerButton.openSystemEmergencySettings()}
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
