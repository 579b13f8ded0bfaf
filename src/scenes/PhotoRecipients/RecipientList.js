import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, IconButton, ListRow, Section, useSnackbar } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

export function RecipientList({ recipients }) {
  const { t } = useTranslation("photoMail");
  const { stores } = useRuntime();
  const { showSnackbar } = useSnackbar();

  function restoreRecipient(address, index) {
    stores.settings.setState(({ photoRecipients }) => {
      const restored = [...photoRecipients];
      restored.splice(index, 0, address);
      return { photoRecipients: [...new Set(restored)] };
    });
  }

  function removeRecipient(address, index) {
    stores.settings.setState({
      photoRecipients: recipients.filter((other) => other !== address),
    });
    showSnackbar({
      message: t("recipients.removed", { address }),
      action: {
        label: t("common:undo"),
        onPress: () => restoreRecipient(address, index),
      },
    });
  }

  return (
    <Section title={t("recipients.count", { count: recipients.length })}>
      <Card>
        {recipients.map((address, index) => (
          <ListRow
            key={address}
            icon="email-outline"
            title={address}
            style={styles.row}
            trailing={
              <IconButton
                icon="close"
                tone="muted"
                label={t("recipients.remove", { address })}
                onPress={() => removeRecipient(address, index)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
