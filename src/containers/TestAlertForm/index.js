import { useTranslation } from "react-i18next";

import { Avatar, Card, CheckboxRow, EmptyState, Section } from "~/components";
import { formatDestinations } from "~/contacts/formatPhoneNumber";
import { MessagePreview } from "~/containers/MessagePreview";
import { useAlertPreview } from "~/hooks/useAlertPreview";

export { TestAlertFooter } from "./TestAlertFooter";
export { useTestAlertForm } from "./useTestAlertForm";

/** The recipients and the preview of a test alert. `form` is from `useTestAlertForm`. */
export function TestAlertForm({ form: { contacts, contactIds, setIncluded } }) {
  const { t } = useTranslation("editor");
  const { text } = useAlertPreview({ testMode: true, hasKeyword: false });

  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title={t("contacts:empty.title")}
        message={t("test.noContacts")}
      />
    );
  }

  return (
    <>
      <Section title={t("test.recipients")} footnote={t("test.note")}>
        <Card>
          {contacts.map((contact) => (
            <CheckboxRow
              key={contact.id}
              leading={<Avatar name={contact.name} />}
              title={contact.name}
              subtitle={formatDestinations(contact)}
              value={contactIds.includes(contact.id)}
              onValueChange={(isIncluded) =>
                setIncluded(contact.id, isIncluded)
              }
            />
          ))}
        </Card>
      </Section>
      <MessagePreview text={text} />
    </>
  );
}
