import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";

/** Without a background service, a queued message is retried only in the foreground. */
export function KeepOpenWarning({ alert }) {
  const { t } = useTranslation("alert");
  const { background } = useRuntime().services;
  const isAwaitingRetry = alert.deliveries.some(
    ({ state, error }) => state === "queued" && error,
  );
  if (background.isAvailable || !isAwaitingRetry) return null;
  return <Banner tone="warning" message={t("status.keepOpen")} />;
}
