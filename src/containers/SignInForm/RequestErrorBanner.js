import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppStore } from "~/hooks/useAppStore";

export function RequestErrorBanner({ errorKey }) {
  const { t } = useTranslation("account");
  const isOnline = useAppStore("device", (state) => state.isOnline);
  const title = t(`${errorKey}.title`);
  useAnnouncement(title);
  return (
    <Banner
      tone="warning"
      icon={isOnline ? "alert" : "wifi-off"}
      title={title}
      message={t(isOnline ? `${errorKey}.message` : "errors.offline")}
    />
  );
}
