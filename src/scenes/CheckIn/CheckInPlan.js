import { useTranslation } from "react-i18next";

import { REMINDER_LEAD_MS } from "~/checkIn/selectors";
import { Card, ListRow, Section, Text } from "~/components";
import { formatDueTime } from "~/containers/CheckInBanner/formatTimer";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { listUsableChannels } from "~/readiness/listUsableChannels";

import { BackupMailRow } from "./BackupMailRow";
import {
  describePlannedMail,
  describeScheduledMail,
} from "./describeBackupMail";

const getChannelsName = (channels) =>
  channels.length > 1 ? "both" : (channels[0] ?? "none");

/** Says who is told, how and when, on this phone. `checkIn` is omitted before the timer starts. */
export function CheckInPlan({ checkIn, deadlineMs, nowMs }) {
  const { t, i18n } = useTranslation("checkIn");
  const { services } = useRuntime();
  const { contacts } = useAppStore("contacts");
  const account = useAppStore("account");
  const device = useAppStore("device");
  const formatTime = (timeMs) => formatDueTime(timeMs, nowMs, i18n);

  const mail = checkIn
    ? describeScheduledMail({ contacts, account, checkIn })
    : describePlannedMail({
        contacts,
        account,
        deadlineMs,
        isOnline: device.isOnline,
      });
  const recipients = contacts.map((contact) => ({
    ...contact,
    channels: listUsableChannels(contact, { device, account }),
  }));
  const alertName = services.background.isAvailable ? "automatic" : "manual";
  const canRemind = device.permissions.notifications === "granted";

  return (
    <Section title={t("plan.title")}>
      <Card>
        <ListRow
          icon={canRemind ? "bell-outline" : "bell-off-outline"}
          iconTone={canRemind ? "primary" : "muted"}
          title={t("plan.reminder.title", {
            time: formatTime(deadlineMs - REMINDER_LEAD_MS),
            context: canRemind ? undefined : "blocked",
          })}
        />
        <ListRow
          icon="access-point"
          title={t(`plan.${alertName}.title`, { time: formatTime(deadlineMs) })}
          subtitle={t(`plan.${alertName}.subtitle`)}
        >
          {recipients.map(({ id, name, channels }) => (
            <Text
              key={id}
              variant="captionStrong"
              tone={channels.length > 0 ? "default" : "warning"}
            >
              {t(`plan.recipient.${getChannelsName(channels)}`, { name })}
            </Text>
          ))}
        </ListRow>
        <BackupMailRow mail={mail} formatTime={formatTime} />
      </Card>
    </Section>
  );
}
