import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, ListRow, StatusChip } from "~/components";
import { formatDestinations } from "~/contacts/formatPhoneNumber";
import { spacing } from "~/theme";

const CHANNEL_ICONS = {
  viaSms: "message-text-outline",
  viaEmail: "email-outline",
  sirenTrigger: "alarm-light-outline",
};

export function ContactRow({ contact, onPress }) {
  const { t } = useTranslation("contacts");
  const destinations = formatDestinations(contact);
  const chips = Object.entries(CHANNEL_ICONS)
    .filter(([field]) => contact[field])
    .map(([field, icon]) => ({ icon, label: t(`channels.${field}`) }));

  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={destinations}
      label={[
        contact.name,
        destinations,
        ...chips.map(({ label }) => label),
      ].join(", ")}
      hint={t("editHint")}
      onPress={onPress}
    >
      <View style={styles.chips}>
        {chips.map(({ icon, label }) => (
          <StatusChip key={icon} tone="info" icon={icon} label={label} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
