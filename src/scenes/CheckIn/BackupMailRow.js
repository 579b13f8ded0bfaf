import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "~/components";

const APPEARANCES = {
  planned: { icon: "email-outline" },
  plannedOffline: { icon: "wifi-off", iconTone: "warning" },
  scheduled: { icon: "email-check-outline", iconTone: "success" },
  scheduling: { icon: "email-sync-outline", iconTone: "warning" },
  rescheduling: { icon: "email-sync-outline", iconTone: "warning" },
  failed: { icon: "email-alert-outline", iconTone: "error" },
};
const NO_MAIL_APPEARANCE = { icon: "email-off-outline", iconTone: "muted" };

/** @param {{ mail: import("./describeBackupMail").BackupMail }} props */
export function BackupMailRow({ mail, formatTime }) {
  const { t } = useTranslation("checkIn");
  const navigation = useNavigation();
  const values = {
    time: mail.sendAtMs && formatTime(mail.sendAtMs),
    names: mail.names?.join(", "),
    reason: mail.error && t(`alert:delivery.reason.${mail.error}`),
  };
  return (
    <ListRow
      {...(APPEARANCES[mail.name] ?? NO_MAIL_APPEARANCE)}
      title={t(`mail.${mail.name}.title`, values)}
      subtitle={t(`mail.${mail.name}.subtitle`, values)}
      onPress={mail.route && (() => navigation.navigate(mail.route))}
    >
      {mail.name === "failed" && mail.sendAtMs !== null && (
        <Text variant="captionStrong" tone="warning">
          {t("mail.stillHeld", values)}
        </Text>
      )}
    </ListRow>
  );
}
