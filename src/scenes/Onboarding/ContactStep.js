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
import { UserNameField } from "~/containers/UserNameField";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

import { SavedContacts } from "./SavedContacts";
import { StepScreen } from "./StepScreen";

export function ContactStep({ steps }) {
  const { t } = useTranslation("onboarding");
  const { stores } = useRuntime();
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
          <Button label={t("contacts:form.save")} onPress={submitForm} />
        )
      }
    >
      <UserNameField
        onChange={(userName) => stores.settings.setState({ userName })}
      />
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
