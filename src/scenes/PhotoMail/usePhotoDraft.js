import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { fitPhotoSize } from "~/photoMail/fitPhotoSize";
import { logError } from "~/runtime/logError";

const NO_DRAFT = { status: "empty", photo: null };

/**
 * Holds a photo from the shutter press until it is queued or discarded. `status` is "empty",
 * "capturing", "captured", "saving" or "saveFailed"; `photo` is null in the first two.
 *
 * @param {(entryId: string) => void} onQueued
 */
export function usePhotoDraft(onQueued) {
  const { t } = useTranslation("photoMail");
  const { photoMail, services } = useRuntime();
  const reportCaptureError = useErrorSnackbar(t("camera.captureFailed"));
  const [{ status, photo }, setDraft] = useState(NO_DRAFT);
  const isDiscarded = useRef(false);

  async function capturePhoto(camera) {
    isDiscarded.current = false;
    setDraft({ status: "capturing", photo: null });
    try {
      const capturedPhoto = await camera.takePhoto();
      if (isDiscarded.current) capturedPhoto.deleteFile().catch(logError);
      else setDraft({ status: "captured", photo: capturedPhoto });
    } catch (error) {
      // Leaving the screen closes the camera, which rejects a capture in progress.
      if (isDiscarded.current) return;
      setDraft(NO_DRAFT);
      reportCaptureError(error);
    }
  }

  function discardPhoto() {
    isDiscarded.current = true;
    photo?.deleteFile().catch(logError);
  }

  function clearDraft() {
    discardPhoto();
    setDraft(NO_DRAFT);
  }

  async function sendPhoto() {
    setDraft({ status: "saving", photo });
    try {
      const fileName = await services.photos.save({
        uri: photo.uri,
        ...fitPhotoSize(photo),
      });
      onQueued(photoMail.sendPhoto(fileName));
      clearDraft();
    } catch (error) {
      logError(error);
      setDraft({ status: "saveFailed", photo });
    }
  }

  return { status, photo, capturePhoto, sendPhoto, discardPhoto, clearDraft };
}
