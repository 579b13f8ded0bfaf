import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Banner, Button, Screen } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";

import { PhotoFrame } from "./PhotoFrame";
import { RecipientsCard } from "./RecipientsCard";

/** `draft` is the result of `usePhotoDraft`. */
export function PreviewStep({ draft }) {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const isOnline = useAppStore("device", (state) => state.isOnline);
  const hasRecipients = useAppStore(
    "settings",
    (state) => state.photoRecipients.length > 0,
  );
  const { status, photo, sendPhoto, clearDraft } = draft;

  const footer = (
    <>
      {hasRecipients ? (
        <Button
          icon="send"
          label={t("preview.send")}
          isLoading={status === "saving"}
          onPress={sendPhoto}
        />
      ) : (
        <Button
          icon="plus"
          label={t("preview.addRecipients")}
          onPress={() => navigation.navigate("PhotoRecipients")}
        />
      )}
      <Button
        variant="outlined"
        icon="camera-retake-outline"
        label={t("preview.retake")}
        isDisabled={status === "saving"}
        onPress={clearDraft}
      />
    </>
  );

  return (
    <Screen title={t("title")} footer={footer}>
      {status === "saveFailed" && (
        <Banner isAnnounced tone="error" message={t("preview.saveFailed")} />
      )}
      {!isOnline && (
        <Banner tone="warning" icon="wifi-off" message={t("preview.offline")} />
      )}
      <PhotoFrame>
        <Image
          accessible
          accessibilityLabel={t("preview.photo")}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <RecipientsCard lineCount={3} />
    </Screen>
  );
}
