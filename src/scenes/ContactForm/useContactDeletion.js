import { useTranslation } from "react-i18next";

import { useSnackbar } from "~/components";
import { deleteContact, restoreContact } from "~/contacts/contactList";
import { useRuntime } from "~/hooks/useRuntime";

/** Returns a function that deletes a contact by id and offers Undo. */
export function useContactDeletion() {
  const { t } = useTranslation("contacts");
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();

  return function deleteWithUndo(contactId) {
    const deletion = deleteContact(runtime, contactId);
    const { name } = deletion.contact;

    function undoDeletion() {
      const result = restoreContact(runtime, deletion);
      if (result !== "restored") {
        showSnackbar({ message: t(`notRestored.${result}`, { name }) });
      }
    }

    showSnackbar({
      message: t("deleted", { name }),
      action: { label: t("common:undo"), onPress: undoDeletion },
    });
  };
}
