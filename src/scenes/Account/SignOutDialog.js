import { useTranslation } from "react-i18next";

import { ConfirmDialog, useSnackbar } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

const countEmailContacts = ({ contacts }) =>
  contacts.filter((contact) => contact.viaEmail).length;

export function SignOutDialog({ onDismiss }) {
  const { t } = useTranslation("account");
  const { account } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const emailContactCount = useAppStore("contacts", countEmailContacts);

  function signOut() {
    onDismiss();
    account
      .signOut()
      .catch(() => showSnackbar({ message: t("signOut.error") }));
  }

  return (
    <ConfirmDialog
      isVisible
      icon="logout"
      title={t("signOut.title")}
      message={t("signOut.message", { count: emailContactCount })}
      confirmLabel={t("signOut.action")}
      onConfirm={signOut}
      onDismiss={onDismiss}
    />
  );
}
