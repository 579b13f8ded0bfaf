import { useTranslation } from "react-i18next";

import { Card, RadioRow, Section, Text } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

import { SirenStatus } from "./SirenStatus";
import { SoundTestRow } from "./SoundTestRow";

const SENDER_ICONS = {
  off: "alarm-light-off-outline",
  contacts: "account-heart-outline",
  anyone: "earth",
};

export function ReceiverSettings() {
  const { t } = useTranslation("sound");
  const { deviceMonitor, stores } = useRuntime();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const senders = useAppStore("settings", (state) => state.remoteSirenSenders);
  const smsStatus = useAppStore(
    "device",
    (state) => state.permissions.receiveSms,
  );

  function selectSenders(remoteSirenSenders) {
    stores.settings.setState({ remoteSirenSenders });
    // A blocked permission opens the system settings, which needs the banner's explanation first.
    if (
      remoteSirenSenders !== "off" &&
      ["undetermined", "denied"].includes(smsStatus)
    ) {
      deviceMonitor.requestPermission("receiveSms").catch(reportError);
    }
  }

  return (
    <>
      <Text tone="muted">{t("remote.introduction")}</Text>
      <Section title={t("remote.sendersTitle")} footnote={t("remote.privacy")}>
        <Card role="radiogroup" aria-label={t("remote.sendersTitle")}>
          {Object.entries(SENDER_ICONS).map(([option, icon]) => (
            <RadioRow
              key={option}
              icon={icon}
              title={t(`remote.senders.${option}.title`)}
              subtitle={t(`remote.senders.${option}.subtitle`)}
              isSelected={option === senders}
              onPress={() => selectSenders(option)}
            />
          ))}
        </Card>
        {senders !== "off" && <SirenStatus senders={senders} />}
      </Section>
      <Card>
        <SoundTestRow />
      </Card>
    </>
  );
}
