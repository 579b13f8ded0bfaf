import { useState } from "react";
import { useTranslation } from "react-i18next";

import { selectAlerts } from "~/alert/selectors";
import { ConfirmDialog, EmptyState, IconButton, Screen } from "~/components";
import { ShareAlertsButton } from "~/containers/ShareAlertsButton";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

import { HistoryRow } from "./HistoryRow";

export function History({ navigation }) {
  const { t } = useTranslation("alert");
  const { engine } = useRuntime();
  const alerts = useAppStore("outbox", selectAlerts);
  const [isConfirming, setIsConfirming] = useState(false);

  if (alerts.length === 0) {
    return (
      <Screen title={t("history.title")}>
        <EmptyState
          icon="history"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("history.title")}
      actions={
        <IconButton
          icon="delete-outline"
          label={t("history.clear.action")}
          onPress={() => setIsConfirming(true)}
        />
      }
      footer={<ShareAlertsButton alerts={alerts} label={t("history.share")} />}
    >
      {alerts.map((alert) => (
        <HistoryRow
          key={alert.id}
          alert={alert}
          onPress={() =>
            navigation.navigate("HistoryDetail", { alertId: alert.id })
          }
        />
      ))}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title={t("history.clear.title")}
        message={t("history.clear.message")}
        confirmLabel={t("history.clear.confirm")}
        onConfirm={() => {
          setIsConfirming(false);
          engine.clearHistory();
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
