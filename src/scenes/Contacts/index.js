import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  Text,
} from "~/components";
import { isContactListFull, MAX_CONTACT_COUNT } from "~/contacts/contactList";
import { usePhoneBookImport } from "~/containers/ContactFields";
import { useAppStore } from "~/hooks/useAppStore";
import { useMessageSummary } from "~/hooks/useMessageSummary";

import { ContactRow } from "./ContactRow";

export function Contacts({ navigation }) {
  const { t } = useTranslation("contacts");
  const { contacts } = useAppStore("contacts");
  const messageSummary = useMessageSummary();
  const openForm = (params) => navigation.navigate("ContactForm", params);
  const { openPhoneBook, phoneBookPrompts } = usePhoneBookImport((draft) =>
    openForm({ draft }),
  );

  if (contacts.length === 0) {
    return (
      <Screen
        testID="contacts-screen"
        title={t("title")}
        footer={
          <>
            <Button
              icon="contacts-outline"
              label={t("phoneBook.choose")}
              onPress={openPhoneBook}
            />
            <Button
              variant="outlined"
              icon="pencil-outline"
              label={t("enterDetails")}
              onPress={() => openForm()}
            />
          </>
        }
      >
        {phoneBookPrompts}
        <EmptyState
          icon="account-heart-outline"
          title={t("empty.title")}
          message={t("empty.body")}
        />
      </Screen>
    );
  }

  const isFull = isContactListFull(contacts);
  return (
    <Screen
      testID="contacts-screen"
      title={t("title")}
      actions={
        !isFull && (
          <IconButton
            icon="contacts-outline"
            label={t("phoneBook.choose")}
            onPress={openPhoneBook}
          />
        )
      }
      footer={
        isFull ? (
          <Banner message={t("errors.full", { max: MAX_CONTACT_COUNT })} />
        ) : (
          <Button icon="plus" label={t("add")} onPress={() => openForm()} />
        )
      }
    >
      {phoneBookPrompts}
      <Text variant="label" weight="regular" tone="muted">
        {t("intro")}
      </Text>
      <Card>
        {contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            onPress={() => openForm({ contactId: contact.id })}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon="message-text-outline"
          title={t("yourMessage")}
          subtitle={messageSummary}
          subtitleLineCount={1}
          onPress={() => navigation.navigate("Message")}
        />
      </Card>
    </Screen>
  );
}
