import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Banner, Button, Screen } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { fitPhotoSize } from "~/photoMail/fitPhotoSize";
import { logError } from "~/runtime/logError";

import { DiscardPhotoDialog } from "./DiscardPhotoDialog";
import { PhotoFrame } from "./PhotoFrame";
import { RecipientsCard } from "./RecipientsCard";

export function PreviewStep({ photo, onRetake, onQueued }) {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const { services, photoMail } = useRuntime();
  const isOnline = useAppStore("device", (state) => state.isOnline);
  const hasRecipients = useAppStore(
    "settings",
    (state) => state.photoRecipients.length > 0,
  );
  const [saveState, setSaveState] = useState("idle");

  function deleteCapture() {
    photo.deleteFile().catch(logError);
  }

  function retakePhoto() {
    deleteCapture();
    onRetake();
  }

  async function sendPhoto() {
    setSaveState("saving");
    try {
      const fileName = await services.photos.save({
        uri: photo.uri,
        ...fitPhotoSize(photo),
      });
      onQueued(photoMail.sendPhoto(fileName));
      deleteCapture();
    } catch {
      setSaveState("failed");
    }
  }

  const footer = (
    <>
      {hasRecipients ? (
        <Button
          icon="send"
          label={t("preview.send")}
          isLoading={saveState === "saving"}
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
        isDisabled={saveState === "saving"}
        onPress={retakePhoto}
      />
    </>
  );

  return (
    <Screen title={t("title")} footer={footer}>
      {saveState === "failed" && (
        <Banner role="alert" tone="error" message={t("preview.saveFailed")} />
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
      <DiscardPhotoDialog
        isSaving={saveState === "saving"}
        onDiscard={deleteCapture}
      />
    </Screen>
  );
}
