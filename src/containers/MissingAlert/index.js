import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "~/components";

/** Shown by a screen whose alert was removed from the history while the screen was in the stack. */
export function MissingAlert() {
  const { t } = useTranslation("alert");
  return (
    <Screen title={t("status.title")}>
      <EmptyState
        icon="history"
        title={t("history.missing.title")}
        message={t("history.missing.message")}
      />
    </Screen>
  );
}
