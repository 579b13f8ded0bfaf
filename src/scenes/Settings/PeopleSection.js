import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card, ListRow, Section } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useMessageSummary } from "~/hooks/useMessageSummary";
import { useRuntime } from "~/hooks/useRuntime";

export function PeopleSection() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { services } = useRuntime();
  const { photoRecipients, remoteSirenSenders } = useAppStore("settings");
  const { contacts } = useAppStore("contacts");
  const messageSummary = useMessageSummary();
  const remoteSirenState = services.remoteSiren.isAvailable
    ? remoteSirenSenders
    : "unavailable";
  const formatCount = (key, { length }) =>
    length === 0 ? t("noneYet") : t(key, { count: length });

  return (
    <Section title={t("sections.people")}>
      <Card>
        <ListRow
          icon="account-multiple-outline"
          title={t("contacts:title")}
          subtitle={formatCount("contactCount", contacts)}
          onPress={() => navigation.navigate("Contacts")}
        />
        <ListRow
          icon="message-text-outline"
          title={t("contacts:yourMessage")}
          subtitle={messageSummary}
          subtitleLineCount={1}
          onPress={() => navigation.navigate("Message")}
        />
        <ListRow
          icon="alarm-light-outline"
          title={t("remoteSiren.title")}
          subtitle={t(`remoteSiren.${remoteSirenState}`)}
          onPress={() => navigation.navigate("RemoteSiren")}
        />
        <ListRow
          icon="camera-outline"
          title={t("photoRecipients.title")}
          subtitle={formatCount("photoRecipients.count", photoRecipients)}
          onPress={() => navigation.navigate("PhotoRecipients")}
        />
      </Card>
    </Section>
  );
}
