import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { ConfirmDialog, EmptyState, Screen, Text } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { selectPhotoMails } from "~/photoMail/createPhotoMail";
import { spacing } from "~/theme";

import { PhotoCard } from "./PhotoCard";

export function PhotoOutbox() {
  const { t } = useTranslation("photoMail");
  const { photoMail } = useRuntime();
  const entries = useAppStore("outbox", selectPhotoMails);
  const [idToDelete, setIdToDelete] = useState(null);

  function deletePhoto() {
    photoMail.deletePhoto(idToDelete);
    setIdToDelete(null);
  }

  if (entries.length === 0) {
    return (
      <Screen title={t("outbox.title")}>
        <EmptyState
          icon="image-multiple-outline"
          title={t("outbox.empty.title")}
          message={t("outbox.empty.message")}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t("outbox.title")} isScrollable={false} isPadded={false}>
      <FlatList
        data={entries}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Text tone="muted">{t("outbox.intro")}</Text>}
        renderItem={({ item }) => (
          <PhotoCard entry={item} onDelete={() => setIdToDelete(item.id)} />
        )}
      />
      <ConfirmDialog
        isVisible={idToDelete !== null}
        isDestructive
        title={t("outbox.delete.title")}
        message={t("outbox.delete.message")}
        confirmLabel={t("common:delete")}
        cancelLabel={t("keepPhoto")}
        onConfirm={deletePhoto}
        onDismiss={() => setIdToDelete(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
