import { useTranslation } from "react-i18next";

import { Avatar, Card, Icon, ListRow, Section } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { MAX_RECIPIENT_COUNT } from "~/photoMail/recipientSchema";

export function ContactSuggestions({ recipients }) {
  const { t } = useTranslation("photoMail");
  const { stores } = useRuntime();
  const contacts = useAppStore("contacts", (state) =>
    state.contacts.filter(({ email }) => email && !recipients.includes(email)),
  );
  if (contacts.length === 0 || recipients.length >= MAX_RECIPIENT_COUNT) {
    return null;
  }

  return (
    <Section title={t("recipients.suggestions")}>
      <Card>
        {contacts.map(({ id, name, email }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={email}
            label={t("recipients.addContact", { name, email })}
            trailing={<Icon name="plus-circle-outline" tone="primary" />}
            onPress={() =>
              stores.settings.setState({
                photoRecipients: [...recipients, email],
              })
            }
          />
        ))}
      </Card>
    </Section>
  );
}
