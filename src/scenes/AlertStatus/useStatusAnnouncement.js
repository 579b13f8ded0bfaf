import { useTranslation } from "react-i18next";

import { describeAlert } from "~/containers/AlertSummary/describeAlert";
import { describeDelivery } from "~/containers/DeliveryList/describeDelivery";
import { useAnnouncement } from "~/hooks/useAnnouncement";

/** Announces the alert's outcome and its failed deliveries whenever either changes. */
export function useStatusAnnouncement(alert) {
  const { t, i18n } = useTranslation("alert");
  const { title } = describeAlert(alert, { t, language: i18n.language });
  const failures = alert.deliveries
    .filter(({ state }) => state === "failed")
    .map((delivery) => describeDelivery(delivery, t).accessibleName);
  useAnnouncement([title, ...failures].join(". "));
}
