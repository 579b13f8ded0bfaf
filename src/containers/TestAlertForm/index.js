import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Avatar,
  Button,
  Card,
  CheckboxRow,
  EmptyState,
  FieldMessage,
  Section,
  Text,
} from "~/components";
import { formatDestinations } from "~/contacts/formatPhoneNumber";
import { MessagePreview } from "~/containers/MessagePreview";
import { useAlertPreview } from "~/hooks/useAlertPreview";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

/**
 * Previews a test alert, lets the user choose its recipients, and starts it.
 * It fills a scrollable `Screen` and includes its own send button.
 *
 * @param {object} props
 * @param {() => void} [props.onStarted] Called once the alert has started. The
 *   navigator opens the countdown by itself.
 */
export function TestAlertForm({ onStarted }) {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const { engine } = useRuntime();
  const { contacts } = useAppStore("contacts");
  const { text } = useAlertPreview({ testMode: true, hasKeyword: false });
  const [excludedIds, setExcludedIds] = useState([]);
  const [error, setError] = useState(null);
  const contactIds = contacts
    .map(({ id }) => id)
    .filter((id) => !excludedIds.includes(id));

  function setIncluded(contactId, isIncluded) {
    setError(null);
    setExcludedIds(
      isIncluded
        ? excludedIds.filter((id) => id !== contactId)
        : [...excludedIds, contactId],
    );
  }

  async function startTestAlert() {
    if (contactIds.length === 0) {
      setError(t("test.noRecipients"));
      return;
    }
    const result = await engine.startAlert({ trigger: "test", contactIds });
    if (result === "started") {
      setError(null);
      onStarted?.();
    } else {
      setError(t("test.alertActive"));
    }
  }

  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title={t("contacts:empty.title")}
        message={t("test.noContacts")}
        action={{
          icon: "plus",
          label: t("contacts:add"),
          onPress: () => navigation.navigate("ContactForm"),
        }}
      />
    );
  }

  return (
    <View style={styles.form}>
      <Section title={t("test.recipients")}>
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
      <View style={styles.submit}>
        <FieldMessage error={error} />
        <Text variant="caption" tone="muted" align="center">
          {t("test.note")}
        </Text>
        <Button
          icon="send-outline"
          label={t("test.send")}
          onPress={startTestAlert}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md },
  submit: { marginTop: "auto", gap: spacing.sm },
});
