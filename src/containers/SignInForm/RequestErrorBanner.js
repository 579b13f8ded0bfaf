import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";

export function RequestErrorBanner({ errorKey }) {
  const { t } = useTranslation("account");
  const isOnline = useAppStore("device", (state) => state.isOnline);
  return (
    <Banner
      isAnnounced
      tone="warning"
      icon={isOnline ? "alert" : "wifi-off"}
      title={t(`${errorKey}.title`)}
      message={t(isOnline ? `${errorKey}.message` : "errors.offline")}
    />
  );
}
