import { useTranslation } from "react-i18next";

import { hasRealAlert } from "~/alert/selectors";
import { selectFailedAllClears } from "~/checkIn/selectors";
import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/** The backup email went before the check-in, and its all-clear did not follow. */
export function FailedAllClearBanner() {
  const { t } = useTranslation("checkIn");
  const { checkIn } = useRuntime();
  // During a real alert, an all-clear would be untrue.
  const isVisible = useAppStore(
    "outbox",
    (state) => selectFailedAllClears(state).length > 0 && !hasRealAlert(state),
  );
  if (!isVisible) return null;

  return (
    <Banner
      tone="error"
      icon="email-alert-outline"
      title={t("failedAllClear.title")}
      message={t("failedAllClear.message")}
      action={{ label: t("common:retry"), onPress: checkIn.retryAllClears }}
    />
  );
}
