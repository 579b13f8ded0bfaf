import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listRecipients } from "~/alert/selectors";
import { Text } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppStore } from "~/hooks/useAppStore";
import { spacing } from "~/theme";

const MAX_NAME_COUNT = 3;

function formatRecipients(names, t) {
  if (names.length <= 1) return t("countdown.toOne", { name: names[0] });
  if (names.length <= MAX_NAME_COUNT) {
    return t("countdown.toSeveral", {
      names: names.slice(0, -1).join(", "),
      lastName: names.at(-1),
    });
  }
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  return t("countdown.toMany", {
    names: shownNames.join(", "),
    otherCount: names.length - shownNames.length,
  });
}

export function CountdownHeading({ alert }) {
  const { t } = useTranslation("alert");
  const names = useAppStore("contacts", ({ contacts }) =>
    listRecipients(contacts, alert).map(({ name }) => name),
  );
  const title = t(alert.testMode ? "countdown.testTitle" : "countdown.title");
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {alert.trigger === "checkIn" && (
        <Text variant="subtitle" tone="onColor" align="center">
          {t("countdown.missedCheckIn")}
        </Text>
      )}
      <Text role="heading" variant="headline" tone="onColor" align="center">
        {title}
      </Text>
      <Text variant="bodyLarge" tone="onColor" align="center">
        {formatRecipients(names, t)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "stretch", gap: spacing.sm },
});
