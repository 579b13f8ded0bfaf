import { useTranslation } from "react-i18next";

import { Banner } from "~/components";

export function NoSignalHint({ alert }) {
  const { t } = useTranslation("alert");
  const isAwaitingSignal = alert.deliveries.some(
    ({ state, error }) => state === "queued" && error === "noService",
  );
  if (!isAwaitingSignal) return null;
  return <Banner icon="airplane" message={t("status.noSignalHint")} />;
}
