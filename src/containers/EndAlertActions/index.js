import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { countUnsentMessages } from "~/alert/selectors";
import { Banner, Button, ConfirmDialog } from "~/components";
import { listAllClearRecipients } from "~/delivery/followUps";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

export function EndAlertActions({ alert, size }) {
  const { t } = useTranslation("alert");
  const { engine } = useRuntime();
  const [openDialog, setOpenDialog] = useState(null);
  const unsentCount = countUnsentMessages(alert);
  const reachedCount = new Set(
    listAllClearRecipients(alert).map(({ contactId }) => contactId),
  ).size;

  const closeDialog = () => setOpenDialog(null);
  const unsentWarning = unsentCount > 0 && (
    <Banner
      tone="warning"
      icon="clock-outline"
      message={t("end.unsent", { count: unsentCount })}
    />
  );

  return (
    <View style={styles.actions}>
      {!alert.testMode && (
        <Button
          variant="outlined"
          size={size}
          icon="shield-check"
          label={t("end.safe.action")}
          onPress={() => setOpenDialog("safe")}
          style={styles.button}
        />
      )}
      <Button
        variant="outlined"
        size={size}
        label={t("end.stop.action")}
        onPress={() => setOpenDialog("stop")}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={openDialog === "safe"}
        icon="shield-check"
        title={t("end.safe.title")}
        message={t("end.safe.message", { count: reachedCount })}
        confirmLabel={t("end.safe.confirm")}
        cancelLabel={t("end.keepActive")}
        onConfirm={() => {
          closeDialog();
          engine.sendAllClear();
        }}
        onDismiss={closeDialog}
      >
        {unsentWarning}
      </ConfirmDialog>
      <ConfirmDialog
        isVisible={openDialog === "stop"}
        isDestructive
        icon="stop-circle-outline"
        title={t("end.stop.title")}
        message={t(
          reachedCount > 0 && !alert.testMode
            ? "end.stop.reachedMessage"
            : "end.stop.message",
        )}
        confirmLabel={t("end.stop.confirm")}
        cancelLabel={t("end.keepActive")}
        onConfirm={() => {
          closeDialog();
          engine.stopAlert();
        }}
        onDismiss={closeDialog}
      >
        {unsentWarning}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  button: { flexGrow: 1, minWidth: "40%", paddingHorizontal: spacing.sm },
});
