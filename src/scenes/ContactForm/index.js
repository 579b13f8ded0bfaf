import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton, Screen, useDiscardGuard } from "~/components";
import {
  ContactFields,
  PhoneBookButton,
  useContactForm,
  usePhoneBookImport,
} from "~/containers/ContactFields";

import { useContactDeletion } from "./useContactDeletion";

export function ContactForm({ navigation, route }) {
  const { t } = useTranslation("contacts");
  const contactId = route.params?.contactId;
  const [draft, setDraft] = useState(route.params?.draft);
  const [isClosing, setIsClosing] = useState(false);
  const { openPhoneBook, phoneBookPrompts } = usePhoneBookImport(setDraft);
  const { form, isDirty, submitForm } = useContactForm({
    contactId,
    draft,
    onSaved: closeForm,
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const deleteWithUndo = useContactDeletion();

  // The buttons stay on screen during the closing transition, and must not act twice.
  function closeForm() {
    setIsClosing(true);
    allowLeaving();
    navigation.goBack();
  }

  function deleteAndClose() {
    deleteWithUndo(contactId);
    closeForm();
  }

  return (
    <Screen
      testID="contact-form-screen"
      title={t(contactId ? "form.editTitle" : "form.addTitle")}
      actions={
        contactId && (
          <IconButton
            icon="trash-can-outline"
            label={t("form.delete")}
            isDisabled={isClosing}
            onPress={deleteAndClose}
          />
        )
      }
      footer={
        <Button
          icon="check"
          label={t("form.save")}
          isDisabled={isClosing}
          onPress={submitForm}
        />
      }
    >
      {!contactId && !draft && <PhoneBookButton onPress={openPhoneBook} />}
      {phoneBookPrompts}
      <ContactFields form={form} />
      {discardDialog}
    </Screen>
  );
}
