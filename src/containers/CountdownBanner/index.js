import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useCountdownSeconds } from "~/hooks/useCountdownSeconds";
import { useRuntime } from "~/hooks/useRuntime";

export function CountdownBanner({ alert, onPress }) {
  const { t } = useTranslation("alert");
  const { engine } = useRuntime();
  const secondCount = useCountdownSeconds(alert);
  const titleKey = alert.testMode ? "countdown.testBanner" : "countdown.banner";
  return (
    <Banner
      tone={alert.testMode ? "info" : "sos"}
      icon="timer-outline"
      title={t(secondCount > 0 ? titleKey : "countdown.waiting", {
        secondCount,
      })}
      action={{
        label: t("common:cancel"),
        onPress: () => engine.cancelAlert(),
      }}
      onPress={onPress}
    />
  );
}
