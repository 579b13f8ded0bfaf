import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ListRow, Screen } from "~/components";
import { useTriggers } from "~/hooks/useTriggers";

import { PracticeButton } from "./PracticeButton";
import { ServiceStatus } from "./ServiceStatus";
import { SystemCallCheck } from "./SystemCallCheck";

export function PowerButton() {
  const { t } = useTranslation("triggers");
  const { triggers, setTriggerEnabled } = useTriggers();
  // Not stored: the system setting can change between visits.
  const [systemCallStatus, setSystemCallStatus] = useState(null);
  const isCallMandatory = systemCallStatus === "mandatory";

  const toggleButton = (
    <Button
      variant={triggers.power || isCallMandatory ? "outlined" : "primary"}
      label={t(getToggleKey(triggers.power, isCallMandatory))}
      isDisabled={!triggers.power && systemCallStatus === null}
      onPress={() => setTriggerEnabled("power", !triggers.power)}
    />
  );

  return (
    // The key resets the scroll position, so that the status is in view after a toggle.
    <Screen
      key={triggers.power}
      testID="power-button-screen"
      title={t("power.title")}
      footer={
        <>
          {triggers.power && !isCallMandatory && (
            <PracticeButton
              isSystemCallDisabled={systemCallStatus === "disabled"}
            />
          )}
          {toggleButton}
        </>
      }
    >
      {triggers.power ? (
        <ServiceStatus />
      ) : (
        <Card>
          <ListRow
            icon="power"
            title={t("power.pattern")}
            subtitle={t("power.explanation")}
          />
        </Card>
      )}
      <SystemCallCheck
        status={systemCallStatus}
        onStatusChange={setSystemCallStatus}
      />
    </Screen>
  );
}

function getToggleKey(isEnabled, isCallMandatory) {
  if (isEnabled) return "power.disable";
  return isCallMandatory ? "power.enableAnyway" : "power.enable";
}
