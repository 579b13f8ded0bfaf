import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useLocationAccessProblem } from "~/hooks/useLocationAccessProblem";
import { formatDateTime } from "~/i18n/formatTime";
import { isFreshFix } from "~/location/selectUsableFix";

/** Says why `fix` may not be where the user is now, if there is a reason. */
export function FixNotice({ fix, nowMs }) {
  const { t, i18n } = useTranslation("location");
  const isOnline = useAppStore("device", (state) => state.isOnline);
  const accessProblem = useLocationAccessProblem();

  if (fix.source === "ip") {
    return (
      <Banner
        tone="warning"
        title={t("notice.approximate")}
        message={t("notice.approximateMessage")}
        action={accessProblem?.action}
      />
    );
  }

  const message = t("notice.takenAt", {
    time: formatDateTime(fix.takenAt, i18n.language),
  });
  if (accessProblem) {
    return <Banner tone="warning" {...accessProblem} message={message} />;
  }
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="wifi-off"
        title={t("notice.offline")}
        message={message}
      />
    );
  }
  if (!isFreshFix(fix, nowMs)) {
    return (
      <Banner
        tone="warning"
        icon="clock-outline"
        title={t("notice.old")}
        message={message}
      />
    );
  }
  return null;
}
