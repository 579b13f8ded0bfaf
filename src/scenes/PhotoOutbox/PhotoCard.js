import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, IconButton, ListRow, StatusChip, Text } from "~/components";
import { PhotoRecoveryActions } from "~/containers/PhotoRecoveryActions";
import { formatDateTime } from "~/i18n/formatTime";
import { describePhotoMail } from "~/photoMail/describePhotoMail";
import { spacing } from "~/theme";

import { Thumbnail } from "./Thumbnail";

export function PhotoCard({ entry, onDelete }) {
  const { t, i18n } = useTranslation("photoMail");
  const { status, tone, icon, messageKey, unreachedRecipients } =
    describePhotoMail(entry);
  const hasActions = status !== "sent" && status !== "sending";
  const time = formatDateTime(entry.startedAt, i18n.language);

  const deleteButton = (
    <IconButton
      icon="delete-outline"
      tone="muted"
      label={t("outbox.delete.label", { time })}
      onPress={onDelete}
    />
  );

  return (
    <Card>
      <ListRow
        leading={<Thumbnail fileName={entry.fileName} />}
        title={time}
        subtitle={entry.recipients.join(", ")}
        subtitleLineCount={2}
        trailing={hasActions && deleteButton}
        style={[styles.row, hasActions && styles.rowWithButton]}
      >
        <StatusChip
          tone={tone}
          icon={icon}
          label={t(`status.${status}.label`)}
          style={styles.chip}
        />
      </ListRow>
      {hasActions && (
        <View style={styles.details}>
          {status === "partial" && (
            <Text variant="captionStrong">
              {t("outbox.unreached", {
                addresses: unreachedRecipients.join(", "),
              })}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {t(messageKey)}
          </Text>
          <PhotoRecoveryActions entry={entry} size="compact" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  rowWithButton: { paddingRight: spacing.xs },
  chip: { alignSelf: "flex-start", marginTop: spacing.xs },
  details: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
