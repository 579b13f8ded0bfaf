import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { selectActiveAlert } from "~/alert/selectors";
import { selectBlockingCheckIn } from "~/checkIn/selectors";
import { Banner, Card, ConfirmDialog, ListRow } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { logError } from "~/runtime/logError";
import { spacing } from "~/theme";

/** Returns the route on which the user ends what prevents erasing, or null. */
function getBlockingRoute(outboxState) {
  const alert = selectActiveAlert(outboxState);
  if (alert) {
    return { name: "AlertStatus", params: { alertId: alert.id } };
  }
  return selectBlockingCheckIn(outboxState) ? { name: "CheckIn" } : null;
}

export function EraseDataCard() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const runtime = useRuntime();
  const blockingRoute = getBlockingRoute(useAppStore("outbox"));
  const hasAccount = useAppStore("account", ({ email }) => email !== null);
  const [status, setStatus] = useState("closed");
  const closeDialog = () => setStatus("closed");

  async function eraseData() {
    setStatus("erasing");
    try {
      await runtime.eraseAllData();
    } catch (error) {
      logError(error);
      setStatus("failed");
      return;
    }
    if (runtime.stores.storageStatus.getState().hasWriteFailure) {
      setStatus("failed");
      return;
    }
    closeDialog();
    navigation.reset({ index: 0, routes: [{ name: "Onboarding" }] });
  }

  function openBlockingRoute() {
    closeDialog();
    navigation.navigate(blockingRoute.name, blockingRoute.params);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="trash-can-outline"
        tone="error"
        title={t("erase.title")}
        hasChevron={false}
        onPress={() => setStatus("open")}
      />
      {blockingRoute ? (
        <ConfirmDialog
          isVisible={status !== "closed"}
          title={t(`erase.blocked.${blockingRoute.name}.title`)}
          message={t(`erase.blocked.${blockingRoute.name}.message`)}
          confirmLabel={t(`erase.blocked.${blockingRoute.name}.action`)}
          onConfirm={openBlockingRoute}
          onDismiss={closeDialog}
        />
      ) : (
        <ConfirmDialog
          isVisible={status !== "closed"}
          isDestructive
          icon="trash-can-outline"
          title={t("erase.question")}
          message={
            status !== "failed" &&
            t(hasAccount ? "erase.messageWithAccount" : "erase.message")
          }
          confirmLabel={t("erase.confirm")}
          isLoading={status === "erasing"}
          onConfirm={eraseData}
          onDismiss={closeDialog}
        >
          {status === "failed" && (
            <Banner isAnnounced tone="error" message={t("erase.failed")} />
          )}
        </ConfirmDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
