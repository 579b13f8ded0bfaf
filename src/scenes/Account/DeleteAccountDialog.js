import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmDialog, useSnackbar } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";

export function DeleteAccountDialog({ onDismiss }) {
  const { t } = useTranslation("account");
  const { account } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const [requestState, setRequestState] = useState("idle");
  const hasFailed = ["failed", "revoked"].includes(requestState);

  async function deleteAccount() {
    setRequestState("pending");
    try {
      await account.deleteAccount();
      showSnackbar({ message: t("deleteAccount.success") });
      onDismiss();
    } catch (error) {
      setRequestState(error.status === 401 ? "revoked" : "failed");
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="delete-outline"
      title={t("deleteAccount.title")}
      message={!hasFailed && t("deleteAccount.message")}
      confirmLabel={t("deleteAccount.action")}
      isLoading={requestState === "pending"}
      onConfirm={deleteAccount}
      onDismiss={onDismiss}
    >
      {hasFailed && (
        <Banner
          isAnnounced
          tone="error"
          message={t(`deleteAccount.${requestState}`)}
        />
      )}
    </ConfirmDialog>
  );
}
