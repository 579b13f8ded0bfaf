import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { listUsableChannels } from "~/readiness/listUsableChannels";

/** Warns when a missed check-in would tell no one without the user's action. */
export function ReminderOnlyBanner() {
  const { t } = useTranslation("checkIn");
  const canRunInBackground = useRuntime().services.background.isAvailable;
  const { contacts } = useAppStore("contacts");
  const account = useAppStore("account");
  const device = useAppStore("device");
  const hasAutomaticChannel = contacts
    .flatMap((contact) => listUsableChannels(contact, { device, account }))
    .some((channel) => channel === "email" || canRunInBackground);
  if (hasAutomaticChannel) return null;
  return (
    <Banner
      tone="warning"
      title={t("plan.reminderOnly.title")}
      message={t("plan.reminderOnly.message", {
        context: canRunInBackground ? "unreachable" : undefined,
      })}
    />
  );
}
