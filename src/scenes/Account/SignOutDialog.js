import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";

const countEmailContacts = ({ contacts }) =>
  contacts.filter((contact) => contact.viaEmail).length;

export function SignOutDialog({ onConfirm, onDismiss }) {
  const { t } = useTranslation("account");
  const emailContactCount = useAppStore("contacts", countEmailContacts);
  return (
    <ConfirmDialog
      isVisible
      icon="logout"
      title={t("signOut.title")}
      message={t("signOut.message", { count: emailContactCount })}
      confirmLabel={t("signOut.action")}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
