import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { selectUnsentAllClear } from "~/alert/selectUnsentAllClear";
import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useNow } from "~/hooks/useNow";

export function UnsentAllClearBanner() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const nowMs = useNow(60_000);
  const allClear = useAppStore("outbox", (state) =>
    selectUnsentAllClear(state, nowMs),
  );
  if (!allClear) return null;

  const { alertId, contactCount, hasFailure } = allClear;
  return (
    <Banner
      tone={hasFailure ? "error" : "warning"}
      icon={hasFailure ? "alert-circle" : "clock-outline"}
      title={t(hasFailure ? "allClear.failed" : "allClear.queued")}
      message={t("allClear.message", { count: contactCount })}
      onPress={() => navigation.navigate("AlertStatus", { alertId })}
    />
  );
}
