import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { isWaitingForSignal } from "~/delivery/delivery";

export function NoSignalHint({ alert }) {
  const { t } = useTranslation("alert");
  if (!alert.deliveries.some(isWaitingForSignal)) return null;
  return <Banner icon="airplane" message={t("status.noSignalHint")} />;
}
