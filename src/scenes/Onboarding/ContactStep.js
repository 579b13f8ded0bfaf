import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button, Section, useDiscardGuard } from "~/components";
import {
  ContactFields,
  useContactForm,
  usePhoneBookImport,
} from "~/containers/ContactFields";
import { useAppStore } from "~/hooks/useAppStore";

import { SavedContacts } from "./SavedContacts";
import { StepScreen } from "./StepScreen";
import { UserNameField } from "./UserNameField";

export function ContactStep({ steps }) {
  const { t } = useTranslation("onboarding");
  const { contacts } = useAppStore("contacts");
  const hasContacts = contacts.length > 0;
  const [draft, setDraft] = useState();
  const { openPhoneBook, phoneBookPrompts } = usePhoneBookImport(setDraft);
  const { form, isDirty, submitForm } = useContactForm({
    draft,
    onSaved: () => Keyboard.dismiss(),
  });
  // A skipped form stays in the stack, and must not hold up the end of onboarding.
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
          <Button label={t("contacts:form.save")} onPress={submitForm} />
        )
      }
    >
      <UserNameField />
      {hasContacts ? (
        <SavedContacts contacts={contacts} />
      ) : (
        <>
          <Section title={t("contact.first")}>
            <Button
              variant="tonal"
              size="compact"
              icon="contacts-outline"
              label={t("contacts:phoneBook.choose")}
              onPress={openPhoneBook}
            />
            {phoneBookPrompts}
          </Section>
          <ContactFields form={form} hasChannelOptions={false} />
        </>
      )}
      {discardDialog}
    </StepScreen>
  );
}
