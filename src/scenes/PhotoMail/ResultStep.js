import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Card, EmptyState, ListRow, Screen } from "~/components";
import { PhotoRecoveryActions } from "~/containers/PhotoRecoveryActions";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { describePhotoMail } from "~/photoMail/describePhotoMail";

import { OutboxButton } from "./OutboxButton";

export function ResultStep({ entry, onTakeAnother }) {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const { status, tone, icon, isFailed, messageKey, unreachedRecipients } =
    describePhotoMail(entry);
  const title = t(`status.${status}.title`);
  useAnnouncement(title);

  const footer = (
    <>
      {isFailed ? (
        <PhotoRecoveryActions entry={entry} />
      ) : (
        <Button label={t("common:done")} onPress={() => navigation.goBack()} />
      )}
      <Button
        variant="outlined"
        icon="camera-outline"
        label={t("takeAnother")}
        onPress={onTakeAnother}
      />
    </>
  );

  // Unreached addresses come first, so that a small screen shows them without scrolling.
  const addresses = [...new Set([...unreachedRecipients, ...entry.recipients])];
  const getRowProps = (address) =>
    unreachedRecipients.includes(address)
      ? {
          icon,
          iconTone: tone,
          subtitle: t(`status.${isFailed ? "failed" : status}.label`),
        }
      : {
          icon: "check",
          iconTone: "success",
          subtitle: t("status.sent.label"),
        };

  return (
    <Screen title={t("title")} actions={<OutboxButton />} footer={footer}>
      <EmptyState
        icon={icon}
        tone={tone}
        isLoading={status === "sending"}
        title={title}
        message={t(messageKey)}
        style={styles.summary}
      />
      <Card>
        {addresses.map((address) => (
          <ListRow key={address} title={address} {...getRowProps(address)} />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
});
