import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button, useDiscardGuard } from "~/components";
import {
  ContactFields,
  PhoneBookButton,
  useContactForm,
  usePhoneBookImport,
} from "~/containers/ContactFields";
import { useAppStore } from "~/hooks/useAppStore";

import { SavedContacts } from "./SavedContacts";
import { StepScreen } from "./StepScreen";

export function ContactStep({ steps }) {
  const { t } = useTranslation("contacts");
  const { contacts } = useAppStore("contacts");
  const hasContacts = contacts.length > 0;
  const [draft, setDraft] = useState();
  const { openPhoneBook, phoneBookPrompts } = usePhoneBookImport(setDraft);
  const { form, isDirty, submitForm } = useContactForm({
    draft,
    onSaved: () => Keyboard.dismiss(),
  });
  // A skipped form stays in the stack, and must not block the end of onboarding.
  const isFocused = useIsFocused();
  const { discardDialog } = useDiscardGuard(
    isDirty && !hasContacts && isFocused,
  );

  return (
    <StepScreen
      steps={steps}
      footer={
        hasContacts ? (
          <Button label={t("common:continue")} onPress={steps.openNextStep} />
        ) : (
          <Button label={t("form.save")} onPress={submitForm} />
        )
      }
    >
      {hasContacts ? (
        <SavedContacts contacts={contacts} />
      ) : (
        <>
          <PhoneBookButton onPress={openPhoneBook} />
          {phoneBookPrompts}
          <ContactFields form={form} hasChannelOptions={false} />
        </>
      )}
      {discardDialog}
    </StepScreen>
  );
}
